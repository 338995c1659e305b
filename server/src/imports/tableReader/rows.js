import { sanitizeText, truncateText } from '@tallybay/domain';

export const MAX_COLUMN_COUNT = 256;
// Excel's limit, far above any field's. Megabytes overflow the regular expression stack.
const MAX_CELL_LENGTH = 32767;
const MAX_EXCERPT_LENGTH = 60;
const ZERO_WIDTH_SPACES = /[\u200B\uFEFF]/g;
// U+3000, the ideographic space, is part of many Japanese names and is kept.
const SPACES_AND_CONTROL_CHARACTERS = /[ \u00A0\u202F\p{Cc}]+/gu;

function cleanCellText(text) {
  return sanitizeText(
    text
      .trim()
      .slice(0, MAX_CELL_LENGTH)
      .normalize('NFC')
      .replace(ZERO_WIDTH_SPACES, '')
      .replace(SPACES_AND_CONTROL_CHARACTERS, ' ')
      .trim(),
  );
}

/**
 * Returns `{ rowNumber, cells }` with one line of trimmed text per cell, or null
 * when every cell is empty. `rowNumber` is the one that a spreadsheet shows.
 */
export function createRow(rowNumber, texts) {
  const cells = texts.slice(0, MAX_COLUMN_COUNT).map(cleanCellText);
  return cells.some(Boolean) ? { rowNumber, cells } : null;
}

/** Shortens `text` for a message or the preview. */
export function createExcerpt(text) {
  return text.length > MAX_EXCERPT_LENGTH
    ? `${truncateText(text, MAX_EXCERPT_LENGTH)}…`
    : text;
}

export function createRowExcerpt({ cells }) {
  return createExcerpt(cells.filter(Boolean).join(', '));
}

export function countFilledCells({ cells }) {
  return cells.filter(Boolean).length;
}

/** Returns a header in the form that the patterns of tableFields.js match. */
export function normalizeTitle(title) {
  return title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}#]/gu, '');
}
