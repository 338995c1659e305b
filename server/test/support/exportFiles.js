import ExcelJS from 'exceljs';
import Papa from 'papaparse';

export async function downloadExport({ organization }, query) {
  const response = await organization.adminClient
    .get('/api/reports/export')
    .query(query)
    .responseType('blob')
    .expect(200);
  return response.body;
}

// Spreadsheet programs decode `_xHHHH_` in every string cell; ExcelJS doesn't.
function decodeCellValue(value) {
  return typeof value === 'string'
    ? value.replace(/_x([\dA-F]{4})_/g, (_, hexDigits) =>
        String.fromCharCode(parseInt(hexDigits, 16)),
      )
    : value;
}

/** Returns the rows of cell values. A formula would be an object. */
export async function fetchXlsxRows(warehouse, query) {
  const file = await downloadExport(warehouse, { ...query, format: 'xlsx' });
  const workbook = await new ExcelJS.Workbook().xlsx.load(file);
  const [, ...rows] = workbook.worksheets[0].getSheetValues();
  return rows.map(([, ...values]) => values.map(decodeCellValue));
}

export async function fetchCsvRows(warehouse, query) {
  const file = await downloadExport(warehouse, { ...query, format: 'csv' });
  const options = { delimiter: ',', newline: '\r\n', skipEmptyLines: true };
  return Papa.parse(file.toString(), options).data;
}
