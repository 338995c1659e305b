import Papa from 'papaparse';

// Papa's default pattern misses a formula that contains a line break.
const FORMULA_START = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]/;

function formatLines(rows) {
  const text = Papa.unparse(rows, {
    escapeFormulae: FORMULA_START,
    quotes: value => typeof value === 'string',
  });
  return `${text}\r\n`;
}

/** Yields the chunks of a CSV file. Excel needs the byte order mark to read UTF-8. */
export async function* generateCsv(columns, rowBatches) {
  const headers = columns.map(column => column.header);
  yield Papa.BYTE_ORDER_MARK + formatLines([headers]);
  for await (const rows of rowBatches) {
    yield formatLines(rows.map(row => columns.map(({ key }) => row[key])));
  }
}
