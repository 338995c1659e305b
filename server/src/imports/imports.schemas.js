import iconv from 'iconv-lite';
import { z } from 'zod';
import { localDateSchema, textSchema } from '../validation/schemas.js';

// One-based; 0 means none, and absent means detect.
const positionSchema = z.coerce.number().int().min(0).optional();

const importQuerySchema = z.object({
  dryRun: z.stringbool().default(false),
  encoding: z
    .string()
    .refine(iconv.encodingExists, 'Choose an encoding such as UTF-8.')
    .optional(),
  sheetName: textSchema.optional(),
  headerRowNumber: positionSchema,
  storeCodeColumn: positionSchema,
});

export const storeImportQuerySchema = importQuerySchema.extend({
  storeNameColumn: positionSchema,
});

export const planImportQuerySchema = importQuerySchema.extend({
  shipDate: localDateSchema,
  casesColumn: positionSchema,
  labelColumn: positionSchema,
});
