// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u001F\u007F-\u009F]/g;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const SYMBOLOGY_IDENTIFIER = /^\][a-z][0-9a-z]/i;
const NUMERIC_LEADING_ZEROS = /^0+(?=\d+$)/;
const SSCC_APPLICATION_IDENTIFIER = /^00(?=\d{18}$)/;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Replaces NUL and lone surrogates, which neither database stores, with U+FFFD. */
export function sanitizeText(text) {
  return text
    .replaceAll('\0', REPLACEMENT_CHARACTER)
    .replace(SURROGATES, match =>
      match.length === 2 ? match : REPLACEMENT_CHARACTER,
    );
}

/** Returns at most `maxLength` code units of `text`, with no lone surrogate. */
export function truncateText(text, maxLength) {
  return sanitizeText(text.slice(0, maxLength));
}

/** Removes the differences between readers from the text of one label. */
export function normalizeLabelText(text) {
  return sanitizeText(text.normalize('NFKC').replace(CONTROL_CHARACTERS, ''))
    .trim()
    .replace(SYMBOLOGY_IDENTIFIER, '')
    .trimStart();
}

/** Returns the comparison key of a store code: `0012` equals `12`, `a1` equals `A1`. */
export function normalizeStoreCode(storeCode) {
  return storeCode
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(NUMERIC_LEADING_ZEROS, '');
}

/**
 * Returns the comparison key of a scan's `raw`, a serial or a plan's label.
 * It is upper case because Caps Lock affects keyboard scanners, and an SSCC has
 * the same key with and without its application identifier `00`.
 */
export function getLabelKey(text) {
  return text.toUpperCase().replace(SSCC_APPLICATION_IDENTIFIER, '');
}

/** Compares the start of `raw` with `prefix`, case-insensitively. */
export function hasPrefix(raw, prefix) {
  return raw.slice(0, prefix.length).toUpperCase() === prefix.toUpperCase();
}

/** Returns the comparison key of a login ID, or of an organization, customer or terminal code. */
export function normalizeIdentifier(identifier) {
  return identifier.normalize('NFKC').trim().toLowerCase();
}
