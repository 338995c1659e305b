import { z } from 'zod';
import {
  codeSchema,
  createChangesSchema,
  nameSchema,
} from '../validation/schemas.js';

const MAX_SORT_ORDER = 1000000000;

export const storeSchema = z.object({
  code: codeSchema,
  name: nameSchema,
  sortOrder: z.int().min(0).max(MAX_SORT_ORDER).optional(),
});

export const storeChangesSchema = createChangesSchema(storeSchema.shape);
