const RANGE_PATTERN = /^(\d{1,4})(?:\s*(?:to|-|–)\s*(\d{1,4}))?$/i;

/** Formats a zero-based, end-exclusive range as one-based, inclusive text. */
export function formatRange({ start, end }) {
  return `${start + 1} to ${end}`;
}

/** Parses `6 to 9`, `6-9` or `6`. Returns null for any other `text`. */
export function parseRange(text) {
  const match = text.normalize('NFKC').trim().match(RANGE_PATTERN);
  if (!match) {
    return null;
  }
  const start = Number(match[1]) - 1;
  const end = Number(match[2] ?? match[1]);
  return start >= 0 && end > start ? { start, end } : null;
}

export function isInRange(index, range) {
  return range !== null && index >= range.start && index < range.end;
}
