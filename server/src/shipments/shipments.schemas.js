import { z } from 'zod';
import {
  idSchema,
  localDateSchema,
  pageQuerySchema,
} from '../validation/schemas.js';

export const pagingSchema = pageQuerySchema.omit({ search: true });

/** `from` and `to` are inclusive shipping dates. */
export const shipmentFilterSchema = z.object({
  customerId: idSchema.optional(),
  from: localDateSchema.optional(),
  to: localDateSchema.optional(),
});

export const shipmentQuerySchema = pagingSchema.extend(
  shipmentFilterSchema.shape,
);
