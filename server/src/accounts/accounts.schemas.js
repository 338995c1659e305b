import { USER_ROLES } from '@tallybay/domain';
import { z } from 'zod';
import {
  codeSchema,
  createChangesSchema,
  createTextSchema,
  nameSchema,
  textSchema,
} from '../validation/schemas.js';

const MAX_LOGIN_ID_LENGTH = 64;
const MAX_DEVICE_ID_LENGTH = 200;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

export const adminSchema = z.object({
  loginId: createTextSchema(MAX_LOGIN_ID_LENGTH).min(1),
  displayName: nameSchema,
  password: newPasswordSchema,
});
export const adminChangesSchema = createChangesSchema(adminSchema.shape);

export const userSchema = adminSchema.extend({ role: z.enum(USER_ROLES) });
export const userChangesSchema = createChangesSchema(userSchema.shape);

export const terminalSchema = z.object({ name: nameSchema });
export const terminalChangesSchema = createChangesSchema(terminalSchema.shape);

export const registrationSchema = z.object({
  code: codeSchema.regex(
    /^[\w-]+$/,
    'Use only letters, digits, hyphens and underscores.',
  ),
  name: nameSchema,
  admin: adminSchema,
});

// Any text is accepted, so that every wrong value gets the same 401.
export const adminLoginSchema = z.object({
  orgCode: textSchema,
  loginId: textSchema,
  password: z.string(),
});

export const terminalLoginSchema = adminLoginSchema.extend({
  terminalCode: textSchema,
  deviceId: textSchema.max(MAX_DEVICE_ID_LENGTH).default(''),
});

export const recoverySchema = adminLoginSchema.extend({
  recoveryCode: z.string(),
  password: newPasswordSchema,
});

export const currentPasswordSchema = adminLoginSchema.pick({ password: true });
