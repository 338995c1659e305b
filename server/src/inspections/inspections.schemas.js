import { MAX_REASON_LENGTH, SCAN_RESULTS } from '@tallybay/domain';
import { z } from 'zod';
import { shipmentQuerySchema } from '../shipments/shipments.schemas.js';
import {
  createTextSchema,
  idSchema,
  pageQuerySchema,
} from '../validation/schemas.js';

export const inspectionQuerySchema = shipmentQuerySchema.extend({
  terminalId: idSchema.optional(),
  userId: idSchema.optional(),
});

export const scanQuerySchema = pageQuerySchema.extend({
  result: z.enum(SCAN_RESULTS).optional(),
  void: z.stringbool().optional(),
});

export const exclusionSchema = z.object({
  exclusionReason: createTextSchema(MAX_REASON_LENGTH)
    .min(1)
    .nullable()
    .describe('Excludes the inspection from totals; null includes it again'),
});
