import {
  LABEL_FORMAT_KINDS,
  MAX_LABEL_LENGTH,
  SYMBOLOGIES,
  validateLabelFormat,
} from '@tallybay/domain';
import { z } from 'zod';
import {
  createChangesSchema,
  labelTextSchema,
  nameSchema,
} from '../validation/schemas.js';
import { parseInput } from '../validation/validation.pipe.js';

const offsetSchema = z.int().min(0).max(MAX_LABEL_LENGTH);
const lengthSchema = z.int().min(1).max(MAX_LABEL_LENGTH);

const fieldSchemas = {
  name: nameSchema,
  kind: z.enum(LABEL_FORMAT_KINDS),
  symbology: z.enum(SYMBOLOGIES),
  length: lengthSchema.nullable(),
  prefix: labelTextSchema.nullable().overwrite(prefix => prefix || null),
  storeCodeStart: offsetSchema,
  storeCodeLength: lengthSchema,
  serialStart: offsetSchema,
  serialLength: lengthSchema,
  sampleLabel: labelTextSchema,
};

export const labelFormatSchema = z.object({
  ...fieldSchemas,
  length: fieldSchemas.length.default(null),
  prefix: fieldSchemas.prefix.default(null),
  sampleLabel: fieldSchemas.sampleLabel.default(''),
});

export const labelFormatChangesSchema = createChangesSchema(fieldSchemas);

const crossFieldSchema = z.any().superRefine((labelFormat, context) => {
  for (const { field, message } of validateLabelFormat(labelFormat)) {
    const input = labelFormat[field];
    context.issues.push({ code: 'custom', path: [field], input, message });
  }
});

/** Checks the rules that span fields; a PATCH is checked after it is merged. */
export function assertValidLabelFormat(labelFormat) {
  parseInput(crossFieldSchema, labelFormat);
}
