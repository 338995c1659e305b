import {
  DOCUMENT_LAYOUTS,
  MAX_FOOTER_TEXT_LENGTH,
  PAPER_NAMES,
} from '@tallybay/domain';
import { z } from 'zod';
import {
  createChangesSchema,
  createTextSchema,
  nameSchema,
} from '../validation/schemas.js';

const fieldSchemas = {
  title: nameSchema,
  layout: z.enum(DOCUMENT_LAYOUTS),
  paper: z.enum(PAPER_NAMES),
  showSerials: z.boolean(),
  footerText: createTextSchema(MAX_FOOTER_TEXT_LENGTH),
};

export const documentSettingSchema = z.object({
  ...fieldSchemas,
  showSerials: fieldSchemas.showSerials.default(false),
  footerText: fieldSchemas.footerText.default(''),
});

export const documentSettingChangesSchema = createChangesSchema(fieldSchemas);
