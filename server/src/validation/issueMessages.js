import { truncateText } from '@tallybay/domain';

const SECRET_FIELD_PATTERN = /password|token|recoveryCode/i;
const MAX_QUOTED_LENGTH = 64;
const REQUIRED_MESSAGE = 'This field is required.';

const EXPECTED_VALUE_DESCRIPTIONS = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
  guid: 'a UUID',
  date: 'a date as YYYY-MM-DD',
  datetime: 'an ISO 8601 time',
};

const UNITS_BY_ORIGIN = { string: ' characters', array: ' items' };

function formatSize(size, origin) {
  return `${size}${UNITS_BY_ORIGIN[origin] ?? ''}`;
}

/** Zod's error map: the text that an admin reads, unless the schema has its own. */
export function formatFieldError(issue) {
  const { code, input, origin } = issue;
  if (input === undefined || input === null || input === '') {
    return REQUIRED_MESSAGE;
  }
  switch (code) {
    case 'too_small':
      return `Enter at least ${formatSize(issue.minimum, origin)}.`;
    case 'too_big':
      return `Enter at most ${formatSize(issue.maximum, origin)}.`;
    case 'invalid_value':
      return `Choose one of: ${issue.values.join(', ')}.`;
    default:
      return `Enter ${EXPECTED_VALUE_DESCRIPTIONS[issue.expected ?? issue.format] ?? 'a valid value'}.`;
  }
}

// An object or array is never quoted, because it can contain a password.
function formatValue(value) {
  if (value === undefined) {
    return 'missing';
  }
  if (typeof value === 'string') {
    const ellipsis = value.length > MAX_QUOTED_LENGTH ? '…' : '';
    return JSON.stringify(truncateText(value, MAX_QUOTED_LENGTH) + ellipsis);
  }
  if (typeof value === 'object' && value !== null) {
    return Array.isArray(value) ? 'an array' : 'an object';
  }
  return String(value);
}

/** Returns the message that names `field` and, unless it is secret, its value. */
export function formatIssueMessage(field, issue) {
  const { code, input, origin, message } = issue;
  // A string in place of an object can be JSON that contains a password.
  const isEncodedObject =
    issue.expected === 'object' && typeof input === 'string';
  if (SECRET_FIELD_PATTERN.test(field) || isEncodedObject) {
    return `${field} is invalid: ${message}`;
  }
  if (code === 'too_big' && origin in UNITS_BY_ORIGIN) {
    return `${field} has ${formatSize(input.length, origin)}; the maximum is ${issue.maximum}`;
  }
  return `${field} is ${formatValue(input)}: ${message}`;
}
