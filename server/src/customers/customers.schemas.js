import { z } from 'zod';
import {
  codeSchema,
  createArraySchema,
  createChangesSchema,
  idSchema,
  labelTextSchema,
  nameSchema,
} from '../validation/schemas.js';

const MAX_LABEL_FORMAT_COUNT = 20;
const MAX_IGNORED_PREFIX_COUNT = 20;

const fieldSchemas = {
  code: codeSchema,
  name: nameSchema,
  labelFormatIds: createArraySchema(idSchema, MAX_LABEL_FORMAT_COUNT).refine(
    ids => new Set(ids).size === ids.length,
    'Choose each label format only once.',
  ),
  documentSettingId: idSchema.nullable(),
  ignoredPrefixes: createArraySchema(
    labelTextSchema.min(1),
    MAX_IGNORED_PREFIX_COUNT,
  ),
};

export const customerSchema = z.object({
  ...fieldSchemas,
  labelFormatIds: fieldSchemas.labelFormatIds.default([]),
  documentSettingId: fieldSchemas.documentSettingId.default(null),
  ignoredPrefixes: fieldSchemas.ignoredPrefixes.default([]),
});

export const customerChangesSchema = createChangesSchema(fieldSchemas);
