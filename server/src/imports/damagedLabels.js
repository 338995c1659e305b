// A program that treats a label as a number changes its digits. One real label
// can look like that by chance, but not every label of a file.
import { appendCheckDigit } from '@tallybay/domain';
import { createRoundedError, createValueError } from './cellValues.js';

const ZEROS_AFTER_15_DIGITS = /^0*[1-9]\d{14}0{2,}$/;
const SSCC_LENGTH = 18;

function isSsccWithOptionalZero(label) {
  if (!/^\d{17,18}$/.test(label)) {
    return false;
  }
  const sscc = label.padStart(SSCC_LENGTH, '0');
  return appendCheckDigit(sscc.slice(0, -1)) === sscc;
}

/** Returns `checkLabel(label)`, which throws for a label of `records` that has lost digits. */
export function createLabelDamageCheck(records) {
  const labels = records.flatMap(({ values }) => values?.label || []);
  const hasOnly = predicate => labels.length > 1 && labels.every(predicate);
  const isRounded = hasOnly(label => ZEROS_AFTER_15_DIGITS.test(label));
  const hasOnlySsccs = hasOnly(isSsccWithOptionalZero);

  return function checkLabel(label) {
    if (isRounded) {
      throw createRoundedError('label', label);
    }
    if (hasOnlySsccs && label.length < SSCC_LENGTH) {
      const problem =
        'is an SSCC that has lost its leading zero. Get the original file, and open it with this column formatted as text.';
      throw createValueError('label', label, problem);
    }
  };
}
