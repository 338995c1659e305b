import { PassThrough } from 'node:stream';
import ExcelJS from 'exceljs';

// Excel opens at most 1,048,576 rows of a worksheet.
const MAX_ROWS_PER_WORKSHEET = 1000000;
const TEXT_STYLE = { numFmt: '@' };
const NUMBER_STYLE = { numFmt: '#,##0' };

// Characters that XML can't hold, and an underscore that would start an escape.
const ESCAPED_CHARACTERS = /[\p{Cc}\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4})/gu;

// Writes them in SpreadsheetML's `_xHHHH_` notation, which ExcelJS doesn't do.
function escapeCellValue(value) {
  if (typeof value !== 'string') {
    return value;
  }
  return value.replace(ESCAPED_CHARACTERS, character => {
    const hexDigits = character.charCodeAt(0).toString(16).toUpperCase();
    return `_x${hexDigits.padStart(4, '0')}_`;
  });
}

function addWorksheet(workbook, columns, worksheetNumber) {
  const worksheet = workbook.addWorksheet(`Report ${worksheetNumber}`, {
    views: [{ state: 'frozen', ySplit: 1 }],
  });
  worksheet.columns = columns.map(({ header, width, isNumeric }) => ({
    header,
    width,
    style: isNumeric ? NUMBER_STYLE : TEXT_STYLE,
  }));
  worksheet.getRow(1).font = { bold: true };
  return worksheet;
}

/** Yields the chunks of an xlsx file in which every string is a text cell. */
export async function* generateXlsx(columns, rowBatches) {
  const chunks = [];
  const stream = new PassThrough().on('data', chunk => chunks.push(chunk));
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
  });
  let worksheet = addWorksheet(workbook, columns, 1);
  let rowCount = 0;

  for await (const rows of rowBatches) {
    if (rowCount + rows.length > MAX_ROWS_PER_WORKSHEET) {
      worksheet.commit();
      worksheet = addWorksheet(workbook, columns, worksheet.id + 1);
      rowCount = 0;
    }
    for (const row of rows) {
      const values = columns.map(({ key }) => escapeCellValue(row[key]));
      worksheet.addRow(values).commit();
    }
    rowCount += rows.length;
    yield* chunks.splice(0);
  }
  await workbook.commit();
  yield* chunks;
}
