import { appendCheckDigit } from './checkDigits.js';
import { getFieldRanges, parseLabel } from './labelParsing.js';
import { normalizeStoreCode } from './normalization.js';

const EAN13_LENGTH = 13;
const ENCODABLE_TEXT_PATTERNS = {
  code128: /^[ -~]+$/,
  itf: /^(\d\d)+$/,
  qr: /^.+$/,
  ean13: /^\d{13}$/,
};

function writeField(text, { start, end }, value) {
  return (
    text.slice(0, start) + value.padStart(end - start, '0') + text.slice(end)
  );
}

/**
 * Builds label text that `labelFormat` parses to `storeCode`, with zeros outside
 * the fields. Returns null when the field or the symbology can't hold the values.
 */
export function buildSampleLabel(labelFormat, { storeCode, sequenceNumber }) {
  const ranges = getFieldRanges(labelFormat);
  const isEan13 = labelFormat.symbology === 'ean13';
  const minimumLength = Math.max(ranges.storeCode.end, ranges.serial.end);
  const length = labelFormat.length || (isEan13 ? EAN13_LENGTH : minimumLength);
  const storeCodeKey = normalizeStoreCode(storeCode);
  const prefix = labelFormat.prefix ?? '';

  // The serial can span the store code and the prefix, so it is written first.
  let text = '0'.repeat(length);
  text = writeField(text, ranges.serial, String(sequenceNumber));
  text = writeField(text, ranges.storeCode, storeCodeKey);
  text = prefix + text.slice(prefix.length);
  if (isEan13) {
    text = appendCheckDigit(text.slice(0, EAN13_LENGTH - 1));
  }

  const parsedLabel = parseLabel(text, [labelFormat]);
  const isValid =
    parsedLabel !== null &&
    normalizeStoreCode(parsedLabel.storeCode) === storeCodeKey &&
    ENCODABLE_TEXT_PATTERNS[labelFormat.symbology].test(text);
  return isValid ? text : null;
}
