const ENCODING_TITLES = {
  ascii: 'Plain text (ASCII)',
  'utf-8': 'Unicode (UTF-8)',
  'utf-16': 'Unicode (UTF-16)',
  cp932: 'Japanese (Shift JIS)',
  'euc-jp': 'Japanese (EUC-JP)',
  'windows-1252': 'Western European (Windows)',
  macintosh: 'Western European (Mac)',
  'windows-1250': 'Central European (Windows)',
  'windows-1251': 'Cyrillic (Windows)',
  'windows-1253': 'Greek (Windows)',
  'windows-1254': 'Turkish (Windows)',
  gb18030: 'Chinese, simplified (GB18030)',
  big5: 'Chinese, traditional (Big5)',
  cp949: 'Korean (EUC-KR)',
  'windows-874': 'Thai (Windows)',
};
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns a spreadsheet's name for a one-based column: 1 is `A`, 27 is `AA`. */
function formatColumnNumber(columnNumber) {
  const index = columnNumber - 1;
  return index < 0
    ? ''
    : formatColumnNumber(Math.floor(index / LETTERS.length)) +
        LETTERS[index % LETTERS.length];
}

/** Includes `currentEncoding`, since the server detects more than are listed. */
export function listEncodingOptions(currentEncoding) {
  const encodings = new Set([...Object.keys(ENCODING_TITLES), currentEncoding]);
  return Array.from(encodings, value => ({
    value,
    label: ENCODING_TITLES[value] ?? value,
  }));
}

export function listHeaderRowOptions(firstRows) {
  return [
    { value: '0', label: 'No header row' },
    ...firstRows.map(({ rowNumber, excerpt }) => ({
      value: String(rowNumber),
      label: `Row ${rowNumber}: ${excerpt}`,
    })),
  ];
}

export function listColumnOptions(columns) {
  return [
    { value: '0', label: 'None' },
    ...columns.map(({ columnNumber, title }) => ({
      value: String(columnNumber),
      label: `${formatColumnNumber(columnNumber)}: ${title}`,
    })),
  ];
}
