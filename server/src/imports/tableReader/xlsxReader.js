import { finished } from 'node:stream/promises';
import ExcelJS from 'exceljs';
import { format, getFormatInfo } from 'numfmt';
import yauzl from 'yauzl';
import {
  createTooManyRowsError,
  createUnreadableFileError,
  FileError,
  MAX_SHEET_ROW_COUNT,
} from './fileErrors.js';
import { createRow, MAX_COLUMN_COUNT } from './rows.js';

const MAX_EXPANDED_MEGABYTES = 50;
// The precision with which a spreadsheet stores and shows a number.
const SIGNIFICANT_DIGIT_COUNT = 15;
// These hold no cell text. exceljs expands a validation into one object per
// cell, and fails on some drawings and tables.
const IGNORED_NODES = [
  'conditionalFormatting',
  'dataValidations',
  'drawing',
  'extLst',
  'hyperlinks',
  'picture',
  'tableParts',
];

// exceljs inflates each entry into memory that the heap limit doesn't cover.
async function checkExpandedSize(buffer) {
  const zipFile = await yauzl.fromBufferPromise(buffer);
  let expandedBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    expandedBytes += entry.uncompressedSize;
    if (expandedBytes > MAX_EXPANDED_MEGABYTES * 1024 * 1024) {
      throw new FileError(
        'payloadTooLarge',
        `The workbook is larger than ${MAX_EXPANDED_MEGABYTES} MB once opened. Save the sheet as CSV, or delete the other sheets and columns.`,
      );
    }
    // The stream fails as soon as it exceeds the declared uncompressedSize.
    const stream = await zipFile.openReadStreamPromise(entry);
    await finished(stream.resume());
  }
}

async function loadWorkbook(buffer) {
  try {
    await checkExpandedSize(buffer);
    const { xlsx } = new ExcelJS.Workbook();
    return await xlsx.load(buffer, { ignoreNodes: IGNORED_NODES });
  } catch (error) {
    throw error instanceof FileError ? error : createUnreadableFileError();
  }
}

// A format such as 0000 or "S"000 is part of a code. Formats that round, group
// or scale the number would change its value, so they are not applied.
function formatNumberCell(number, numberFormat = 'General') {
  if (Math.abs(number) >= 10 ** SIGNIFICANT_DIGIT_COUNT) {
    return format('0.#####E+00', number);
  }
  const { type, maxDecimals, scale } = getFormatInfo(numberFormat);
  const isCodeFormat = type === 'number' && maxDecimals === 0 && scale === 1;
  return isCodeFormat && Number.isInteger(number) && number >= 0
    ? format(numberFormat, number)
    : String(Number(number.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

function formatCellValue(value, numberFormat) {
  if (typeof value === 'number') {
    return formatNumberCell(value, numberFormat);
  }
  if (value instanceof Date) {
    return format('yyyy-mm-dd', value, { ignoreTimezone: true });
  }
  if (value?.richText) {
    return value.richText.map(({ text }) => text).join('');
  }
  return String(value?.error ?? value ?? '');
}

function getCellText(cell) {
  // A merged value applies to each of its rows, but only to its first column.
  if (!cell || cell.master.col !== cell.col) {
    return '';
  }
  const { type, result, value, numFmt } = cell.master;
  const isFormula = type === ExcelJS.ValueType.Formula;
  return formatCellValue(isFormula ? result : value, numFmt);
}

function readWorksheet(worksheet) {
  if (worksheet.actualRowCount > MAX_SHEET_ROW_COUNT) {
    throw createTooManyRowsError();
  }
  const rows = [];
  worksheet.eachRow((worksheetRow, rowNumber) => {
    const cellCount = Math.min(worksheetRow.cellCount, MAX_COLUMN_COUNT);
    const cells = Array.from({ length: cellCount }, (_, index) =>
      worksheetRow.findCell(index + 1),
    );
    const row = createRow(rowNumber, cells.map(getCellText));
    if (row) {
      const mergedColumnNumbers = cells
        .filter(cell => cell && cell.master.row !== rowNumber)
        .map(cell => cell.col);
      rows.push({ ...row, isHidden: worksheetRow.hidden, mergedColumnNumbers });
    }
  });
  return { name: worksheet.name, rows };
}

/** Returns `{ encoding: null, sheets }` with the workbook's visible sheets. */
export async function readXlsx(buffer) {
  const { worksheets } = await loadWorkbook(buffer);
  const sheets = worksheets
    .filter(worksheet => worksheet.state === 'visible')
    .map(readWorksheet);
  return { encoding: null, sheets };
}
