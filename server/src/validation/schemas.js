import {
  MAX_CODE_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  normalizeLabelText,
  sanitizeText,
} from '@tallybay/domain';
import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 25;
const MAX_PAGE_SIZE = 1000;
const MAX_PAGE_NUMBER = 1000000;

/** A UUID, in the lower case that PostgreSQL returns. */
export const idSchema = z.guid().toLowerCase();

/** `YYYY-MM-DD`. PostgreSQL has no year 0. */
export const localDateSchema = z.iso
  .date()
  .refine(localDate => !localDate.startsWith('0000'), 'Enter a later year.');

/** Any string, in a form that PostgreSQL can store. */
export const textSchema = z.string().overwrite(sanitizeText);

export function createTextSchema(maxLength) {
  return textSchema.trim().max(maxLength);
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const codeSchema = createTextSchema(MAX_CODE_LENGTH).min(1);

/** A label or a prefix of one, normalized as a terminal normalizes a read. */
export const labelTextSchema = z
  .string()
  .overwrite(normalizeLabelText)
  .max(MAX_LABEL_LENGTH);

/**
 * Like `z.array(itemSchema).max(maxLength)`, but checks the length first. Zod
 * validates the items first, and millions of invalid ones exhaust the memory.
 */
export function createArraySchema(itemSchema, maxLength) {
  return z.preprocess((input, context) => {
    if (Array.isArray(input) && input.length > maxLength) {
      context.issues.push({
        code: 'too_big',
        origin: 'array',
        maximum: maxLength,
        input,
      });
    }
    return input;
  }, z.array(itemSchema).max(maxLength));
}

const positiveIntegerSchema = z.coerce.number().int().min(1);

export const pageQuerySchema = z.object({
  page: positiveIntegerSchema.max(MAX_PAGE_NUMBER).default(1),
  pageSize: positiveIntegerSchema.max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  search: createTextSchema(MAX_LABEL_LENGTH).default(''),
});

/** The query of a collection whose records can be deactivated. */
export const activePageQuerySchema = pageQuerySchema.extend({
  active: z.stringbool().optional(),
});

/** A PATCH body: any subset of `fieldSchemas`, which have no defaults, and `active`. */
export function createChangesSchema(fieldSchemas) {
  return z.object({ ...fieldSchemas, active: z.boolean() }).partial();
}
