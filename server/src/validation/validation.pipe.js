import { Injectable } from '@nestjs/common';
import { createValidationError } from '../http/apiErrors.js';
import { formatFieldError, formatIssueMessage } from './issueMessages.js';

const MAX_REPORTED_ISSUES = 20;

/**
 * Returns `value` as `schema` parses it, or throws the 400 error. `rootName`
 * is the field name of an issue with the value as a whole.
 */
export function parseInput(schema, value, rootName = 'body') {
  const { data, error } = schema.safeParse(value, {
    error: formatFieldError,
    reportInput: true,
  });
  if (!error) {
    return data;
  }
  const messages = [];
  const fieldErrors = {};
  for (const issue of error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    const field = issue.path.join('.') || rootName;
    if (!Object.hasOwn(fieldErrors, field)) {
      fieldErrors[field] = issue.message;
      messages.push(formatIssueMessage(field, issue));
    }
  }
  throw createValidationError(messages.join('\n'), fieldErrors);
}

/** Nest's StandardSchemaValidationPipe does not report the invalid values. */
@Injectable()
export class ValidationPipe {
  transform(value, { schema, type, data: parameterName }) {
    return schema ? parseInput(schema, value, parameterName ?? type) : value;
  }
}
