import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {
  createTooManyRowsError,
  createUnreadableFileError,
  FileError,
  MAX_SHEET_ROW_COUNT,
} from './fileErrors.js';
import { createRow } from './rows.js';

// In order of preference: names contain commas more often than the others.
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
// xls, PDF and image files have these; no text export does.
// eslint-disable-next-line no-control-regex
const BINARY_CHARACTERS = /[\u0001-\u0003\u0005-\u0008]/;

// papaparse's own detection averages the field counts, so one title line makes
// it reject the delimiter of a two-column table.
function detectDelimiter(text) {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const splitRowCounts = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse(sample, { delimiter, newline: '\n' });
    return data.filter(cells => cells.length > 1).length;
  });
  return DELIMITERS[splitRowCounts.indexOf(Math.max(...splitRowCounts))];
}

function parseRows(text) {
  const delimiter = detectDelimiter(text);
  const spacesBeforeQuote = new RegExp(`([${delimiter}]) +"(?!")`, 'g');
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text.replace(spacesBeforeQuote, '$1"'), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new FileError(
          'unreadableFile',
          `Row ${rowNumber} has a value that starts with a quotation mark (") and doesn't end with one.`,
        );
      }
      const row = createRow(rowNumber, data);
      if (row) {
        rows.push(row);
      }
      if (rows.length > MAX_SHEET_ROW_COUNT) {
        throw createTooManyRowsError();
      }
    },
  });
  return rows;
}

/** Returns `{ encoding, sheets }`, with the file's rows as one unnamed sheet. */
export function readCsv(buffer, encoding = chardet.detect(buffer)) {
  if (!iconv.encodingExists(encoding)) {
    throw createUnreadableFileError();
  }
  const text = iconv.decode(buffer, encoding);
  if (BINARY_CHARACTERS.test(text)) {
    throw createUnreadableFileError();
  }
  const rows = parseRows(text.replace(/\r\n?/g, '\n'));
  return { encoding, sheets: [{ name: null, rows }] };
}
