import { readFileSync } from 'node:fs';
import ExcelJS from 'exceljs';

const FIXTURES_URL = new URL('../../../test/fixtures/', import.meta.url);

export function readFixture(fileName) {
  return readFileSync(new URL(fileName, FIXTURES_URL));
}

/** `editWorksheet(worksheet)` can change the first sheet before it is saved. */
export async function buildWorkbook(rowsBySheetName, editWorksheet) {
  const workbook = new ExcelJS.Workbook();
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    workbook.addWorksheet(sheetName).addRows(rows);
  }
  editWorksheet?.(workbook.worksheets[0]);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

/** Returns a CSV file of the stores 1 to `storeCount`. */
export function buildStoreCsv(storeCount) {
  const lines = Array.from(
    { length: storeCount },
    (_, index) => `${index + 1},Store ${index + 1}`,
  );
  return ['Store code,Store name', ...lines].join('\n');
}
