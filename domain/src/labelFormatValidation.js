import { getFieldRanges } from './labelParsing.js';
import {
  MAX_CODE_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_SERIAL_LENGTH,
} from './limits.js';

function findRangeError(
  { start, end },
  { title, maxFieldLength, labelLength },
) {
  if (!Number.isInteger(start) || !Number.isInteger(end) || end <= start) {
    return `The ${title} needs at least one character.`;
  }
  if (end - start > maxFieldLength) {
    return `The ${title} has ${end - start} characters; the maximum is ${maxFieldLength}.`;
  }
  if (start < 0 || end > labelLength) {
    return `The ${title} (characters ${start + 1} to ${end}) is outside the label's ${labelLength} characters.`;
  }
  return null;
}

function findLengthError({ length, prefix, symbology }) {
  if (!length && symbology === 'itf') {
    return 'An ITF format needs a length, because partial ITF reads are common.';
  }
  if (!length && !prefix) {
    return 'A format needs a prefix or a length.';
  }
  if (length && prefix?.length > length) {
    return `The length ${length} is shorter than the prefix "${prefix}".`;
  }
  return null;
}

function findContainmentError({ storeCode, serial }) {
  const isContained =
    serial.start >= storeCode.start && serial.end <= storeCode.end;
  return isContained
    ? `The case number (characters ${serial.start + 1} to ${serial.end}) is inside the store code, so every case after a store's first would be a duplicate.`
    : null;
}

/**
 * Returns one `{ field, message }` per invalid field of `labelFormat`, or an
 * empty array. Admins read the messages, so character positions are one-based.
 */
export function validateLabelFormat(labelFormat) {
  const ranges = getFieldRanges(labelFormat);
  const labelLength = labelFormat.length || MAX_LABEL_LENGTH;
  const messagesByField = {
    length: findLengthError(labelFormat),
    storeCodeLength: findRangeError(ranges.storeCode, {
      title: 'store code',
      maxFieldLength: MAX_CODE_LENGTH,
      labelLength,
    }),
    serialLength:
      findRangeError(ranges.serial, {
        title: 'case number',
        maxFieldLength: MAX_SERIAL_LENGTH,
        labelLength,
      }) ?? findContainmentError(ranges),
  };
  return Object.entries(messagesByField)
    .filter(([, message]) => message !== null)
    .map(([field, message]) => ({ field, message }));
}
