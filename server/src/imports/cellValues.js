import {
  formatCount,
  MAX_CODE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SERIAL_LENGTH,
  normalizeLabelText,
} from '@tallybay/domain';
import { createExcerpt } from './tableReader/rows.js';

const MAX_CASES_PER_STORE = 1000000;

const UNDECODABLE_CHARACTER = '\uFFFD';
const SPREADSHEET_ERROR = /^#(N\/A|[A-Z/0]+[!?]|#+)$/;
// Exports write ="0012" or '0012 so that a spreadsheet keeps the zeros.
const TEXT_GUARD = /^="(.*)"$|^'(\d+)$/;
const EXPONENT_NOTATION = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const ZERO_FRACTION = /^(\d+)[.,]00?$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,' ]\d{3})+$/;
const DATE =
  /^(\d{4}([-/])\d\d?\2\d\d?|\d\d?\/\d\d?\/\d{4}|\d\d?-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)|\d+月\d+日)$/;
// Words with no digit, as in `Printed by` or `Note:`.
const FOOTER_TEXT = /^(?!.*\p{N}).*[\s:：]/u;
const CASE_UNIT = / ?(cases?|cartons?|ctns?|cs|box|boxes|ケース|箱|個口)$/i;
const DECIMAL_NUMBER = /^\+?\d+(\.\d+)?(E[+-]?\d+)?$/i;
// ERP exports write 36 as `36.000` or `36,000`, and `1.250` can be a fraction.
const AMBIGUOUS_NUMBER = /^\d{1,3}(\.\d{3}|,000)$/;
// The text under a GS1 barcode has brackets and spaces that the barcode lacks.
const PRINTED_SSCC = /^(\(00\)[\d() ]+|(\d ?){18}|00 ?(\d ?){18})$/;

/** A fault of one row. Admins read `message`. */
export class RowError extends Error {}

export function createValueError(title, text, problem) {
  return new RowError(`The ${title} "${createExcerpt(text)}" ${problem}`);
}

function checkText(title, text, maxLength) {
  if (text === '') {
    throw new RowError(`The ${title} is empty.`);
  }
  if (text.length > maxLength) {
    const problem = `has ${formatCount(text.length)} characters; the maximum is ${maxLength}.`;
    throw createValueError(title, text, problem);
  }
  if (SPREADSHEET_ERROR.test(text)) {
    throw createValueError(title, text, 'is a spreadsheet error.');
  }
  if (text.includes(UNDECODABLE_CHARACTER)) {
    const problem = 'has unreadable characters. Choose another encoding.';
    throw createValueError(title, text, problem);
  }
}

export function createRoundedError(title, text) {
  const problem =
    'was rounded by a spreadsheet, and its last digits are lost. Get the original file, and open it with this column formatted as text.';
  return createValueError(title, text, problem);
}

function parseIdentifier(title, text, maxLength) {
  const identifier = text.replace(TEXT_GUARD, '$1$2');
  checkText(title, identifier, maxLength);
  if (EXPONENT_NOTATION.test(identifier)) {
    throw createRoundedError(title, text);
  }
  if (DATE.test(text)) {
    const problem = 'is a date. Format the column as text and enter it again.';
    throw createValueError(title, text, problem);
  }
  if (GROUPED_DIGITS.test(text)) {
    const problem = 'has a thousands separator. Format the column as text.';
    throw createValueError(title, text, problem);
  }
  return identifier.replace(ZERO_FRACTION, '$1');
}

export function parseStoreCode(text) {
  if (FOOTER_TEXT.test(text)) {
    const problem = 'looks like a note. Delete the row, or correct the code.';
    throw createValueError('store code', text, problem);
  }
  return parseIdentifier('store code', text, MAX_CODE_LENGTH);
}

export function parseStoreName(text) {
  checkText('store name', text, MAX_NAME_LENGTH);
  return text;
}

/** The limit is a serial's, because a planned label becomes its scan's serial. */
export function parsePlannedLabel(text) {
  const label = normalizeLabelText(text);
  return parseIdentifier(
    'label',
    PRINTED_SSCC.test(label) ? label.replace(/\D/g, '') : label,
    MAX_SERIAL_LENGTH,
  );
}

function parseUnsignedNumber(text) {
  if (GROUPED_DIGITS.test(text)) {
    return Number(text.replace(/\D/g, ''));
  }
  return DECIMAL_NUMBER.test(text) ? Number(text) : NaN;
}

export function parseCaseCount(text) {
  const title = 'number of cases';
  checkText(title, text, MAX_CODE_LENGTH);
  const numberText = text
    .normalize('NFKC')
    .replace(CASE_UNIT, '')
    .replace(ZERO_FRACTION, '$1');
  if (AMBIGUOUS_NUMBER.test(numberText)) {
    const problem =
      'has either decimals or a thousands separator. Write it with digits only.';
    throw createValueError(title, text, problem);
  }
  const cases = parseUnsignedNumber(numberText);
  if (!Number.isInteger(cases) || cases > MAX_CASES_PER_STORE) {
    const problem = `is not a whole number from 0 to ${formatCount(MAX_CASES_PER_STORE)}.`;
    throw createValueError(title, text, problem);
  }
  return cases;
}
