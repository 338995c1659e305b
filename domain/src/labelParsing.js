import { hasPrefix, sanitizeText } from './normalization.js';

/** Returns the zero-based, end-exclusive ranges of a format's two fields. */
export function getFieldRanges(labelFormat) {
  const { storeCodeStart, storeCodeLength, serialStart, serialLength } =
    labelFormat;
  return {
    storeCode: { start: storeCodeStart, end: storeCodeStart + storeCodeLength },
    serial: { start: serialStart, end: serialStart + serialLength },
  };
}

function matchesFormat(raw, labelFormat) {
  const { storeCode, serial } = getFieldRanges(labelFormat);
  // A partial read that ends inside a field would count as another case.
  const coversBothFields = raw.length >= Math.max(storeCode.end, serial.end);
  const hasExpectedLength =
    !labelFormat.length || raw.length === labelFormat.length;
  return (
    coversBothFields &&
    hasExpectedLength &&
    hasPrefix(raw, labelFormat.prefix ?? '')
  );
}

// A field boundary can split a surrogate pair.
function extractField(raw, { start, end }) {
  return sanitizeText(raw.slice(start, end));
}

/**
 * Parses the normalized text `raw` with the first of `labelFormats` that matches.
 * Returns `{ labelFormatId, storeCode, serial }`, or null when none matches.
 */
export function parseLabel(raw, labelFormats) {
  const labelFormat = labelFormats.find(format => matchesFormat(raw, format));
  if (!labelFormat) {
    return null;
  }
  const { storeCode, serial } = getFieldRanges(labelFormat);
  return {
    labelFormatId: labelFormat.id,
    storeCode: extractField(raw, storeCode),
    serial: extractField(raw, serial),
  };
}
