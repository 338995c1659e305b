import { MAX_NAME_LENGTH } from '@tallybay/domain';
import { z } from 'zod';
import {
  createTextSchema,
  localDateSchema,
  nameSchema,
} from '../validation/schemas.js';

const MAX_ADDRESS_LENGTH = 500;

export const billingDetailsSchema = z.object({
  companyName: nameSchema,
  contact: createTextSchema(MAX_NAME_LENGTH).default(''),
  address: createTextSchema(MAX_ADDRESS_LENGTH).default(''),
  taxId: createTextSchema(MAX_NAME_LENGTH).default(''),
});

export const invoicingSchema = z.object({
  month: z
    .string()
    .regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Enter a month as YYYY-MM.'),
});

export const paymentSchema = z.object({ paymentDate: localDateSchema });
