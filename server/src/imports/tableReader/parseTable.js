import { MAX_IMPORT_ROW_COUNT } from '@tallybay/domain';
import { SHIP_DATE_TITLE_PATTERN } from '../tableFields.js';
import { listColumnsWithTitle } from './columnMatching.js';
import { readCsv } from './csvReader.js';
import { createTooManyRowsError, FileError } from './fileErrors.js';
import { detectLayout, HEADER_SEARCH_ROW_COUNT } from './layoutDetection.js';
import { extractRecords } from './records.js';
import { countFilledCells, createExcerpt, createRowExcerpt } from './rows.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const NON_ASCII_CHARACTER = /\P{ASCII}/u;
const TIME_OF_DAY = /[ T]\d\d?:\d\d.*/;
const ENCODING_SAMPLE_CELL_COUNT = 3;

async function readSheets(buffer, encoding) {
  if (!buffer.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    return readCsv(buffer, encoding);
  }
  // Loading exceljs takes longer than parsing most CSV files.
  const { readXlsx } = await import('./xlsxReader.js');
  return readXlsx(buffer);
}

// Returns undefined unless exactly one sheet can be the table.
function chooseSheet(sheets, fields, { sheetName }) {
  if (sheets.length === 1) {
    return sheets[0];
  }
  const candidates = sheets.filter(({ name, rows }) =>
    sheetName ? name === sheetName : !detectLayout(rows, fields, {}).tableError,
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

// A wrong encoding is visible only in non-ASCII text, which can be in any row.
function createEncodingSample(rows) {
  return rows
    .flatMap(({ cells }) =>
      cells.filter(cell => NON_ASCII_CHARACTER.test(cell)),
    )
    .slice(0, ENCODING_SAMPLE_CELL_COUNT)
    .map(createExcerpt)
    .join(', ');
}

// A column with no header is identified by its first value.
function listColumns({ headerRow, bodyRows }) {
  const titles = headerRow?.cells ?? [];
  const values = bodyRows.find(row => countFilledCells(row) > 1)?.cells ?? [];
  const columnCount = Math.max(titles.length, values.length);
  return Array.from({ length: columnCount }, (_, index) => ({
    columnNumber: index + 1,
    title: createExcerpt(titles[index] || values[index] || ''),
  })).filter(({ title }) => title);
}

function findRowCountError(records) {
  const rowCount = records.filter(({ status }) => status !== 'skipped').length;
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw createTooManyRowsError();
  }
  return rowCount === 0 ? 'The file has no rows below its header.' : null;
}

// A week's export would otherwise become one day's plan.
function findShipDateError({ headerRow, bodyRows }, records, { shipDate }) {
  if (!shipDate || !headerRow) {
    return null;
  }
  const [number] = listColumnsWithTitle(headerRow, SHIP_DATE_TITLE_PATTERN);
  const rowNumbers = new Set(
    records.filter(({ values }) => values).map(({ rowNumber }) => rowNumber),
  );
  const [firstDate, secondDate] = new Set(
    bodyRows
      .filter(({ rowNumber }) => number && rowNumbers.has(rowNumber))
      .map(({ cells }) => createExcerpt(cells[number - 1] ?? ''))
      .map(text => text.replace(TIME_OF_DAY, ''))
      .filter(Boolean),
  );
  return secondDate
    ? `The file has several dates, such as "${firstDate}" and "${secondDate}", and a plan is for one shipping date. Delete the rows of other dates, or the date column if it is not the shipping date.`
    : null;
}

function parseSheet({ name, rows }, fields, { encoding, ...options }) {
  const layout = detectLayout(rows, fields, options);
  const records = layout.tableError
    ? []
    : extractRecords(rows, layout, { isDelimited: encoding !== null });
  return {
    sheet: {
      name,
      encodingSample: encoding ? createEncodingSample(rows) : '',
      firstRows: rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(row => ({
        rowNumber: row.rowNumber,
        excerpt: createRowExcerpt(row),
      })),
      headerRowNumber: layout.headerRowNumber,
      columns: listColumns(layout),
      columnNumbers: layout.columnNumbers,
    },
    tableError:
      layout.tableError ??
      findRowCountError(records) ??
      findShipDateError(layout, records, options),
    records,
  };
}

async function parseFile(buffer, fields, options) {
  const { encoding, sheets } = await readSheets(buffer, options.encoding);
  const filledSheets = sheets.filter(({ rows }) => rows.length > 0);
  if (filledSheets.length === 0) {
    throw new FileError('unreadableFile', 'The file has no rows.');
  }
  const sheetNames = filledSheets.flatMap(({ name }) => name ?? []);
  const sheet = chooseSheet(filledSheets, fields, options);
  if (!sheet) {
    const tableError = `The workbook has ${sheetNames.length} sheets, and it isn't clear which one to import. Choose the sheet.`;
    return { encoding, sheetNames, sheet: null, tableError, records: [] };
  }
  return {
    encoding,
    sheetNames,
    ...parseSheet(sheet, fields, { ...options, encoding }),
  };
}

/** The worker's task. A thrown error would lose its `code` between threads. */
export default async function parseTable({ bytes, fields, options }) {
  try {
    return { table: await parseFile(Buffer.from(bytes), fields, options) };
  } catch (error) {
    if (error instanceof FileError) {
      return { fileError: { code: error.code, message: error.message } };
    }
    throw error;
  }
}
