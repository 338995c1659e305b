import { MAX_IMPORT_FILE_BYTES } from '@tallybay/domain';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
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
const ENCODING_DETECTION_OPTIONS = {
  // With every encoding, upper-case Western names are detected as Arabic or Thai.
  includeEncodings: [
    'ascii',
    'utf-8',
    'utf-16',
    'utf-16-le',
    'utf-16-be',
    'cp932',
    'euc-jp',
    'cp949',
    'gb18030',
    'windows-1250',
    'windows-1251',
    'windows-1252',
  ],
  maxBytes: MAX_IMPORT_FILE_BYTES,
};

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
export function readCsv(buffer, chosenEncoding) {
  // The detected encoding is null for a binary file.
  const encoding =
    chosenEncoding ??
    chardet.detect(buffer, ENCODING_DETECTION_OPTIONS).encoding;
  if (!iconv.encodingExists(encoding)) {
    throw createUnreadableFileError();
  }
  const text = iconv.decode(buffer, encoding);
  const rows = parseRows(text.replace(/\r\n?/g, '\n'));
  return { encoding: encoding.toLowerCase(), sheets: [{ name: null, rows }] };
}
