import { z } from 'zod';
import {
  shipmentFilterSchema,
  shipmentQuerySchema,
} from '../shipments/shipments.schemas.js';

const REPORT_VIEWS = [
  'customers',
  'days',
  'stores',
  'storeDays',
  'missingLabels',
];

export const reportQuerySchema = shipmentQuerySchema.extend({
  view: z.enum(REPORT_VIEWS).default('storeDays'),
});

export const exportQuerySchema = shipmentFilterSchema.extend({
  view: z.enum([...REPORT_VIEWS, 'cases']).default('storeDays'),
  format: z.enum(['xlsx', 'csv']).default('xlsx'),
});
