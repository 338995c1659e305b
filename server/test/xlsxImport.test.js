import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildWorkbook } from './support/importFiles.js';
import { assertRowError } from './support/imports.js';
import { setUpStorePreviews } from './support/storePreviews.js';

const { previewStores, readStores } = await setUpStorePreviews();

const HEADER = ['Store code', 'Store name'];
const NORTH_STORE = ['8', 'North'];
const SOUTH_STORE = ['12', 'South'];

function buildStoreWorkbook(rows, editWorksheet) {
  return buildWorkbook({ Stores: [HEADER, ...rows] }, editWorksheet);
}

function buildRegionalWorkbook(editWorksheet) {
  return buildWorkbook(
    { North: [HEADER, NORTH_STORE], South: [HEADER, SOUTH_STORE] },
    editWorksheet,
  );
}

const NUMERIC_CODES = [
  [12, '0000', '0012'],
  [12, '"S"000', 'S012'],
  [1234, '#,##0', '1234'],
  [12, '0.000', '12'],
  [4901234000012, 'General', '4901234000012'],
];

for (const [number, numberFormat, expectedCode] of NUMERIC_CODES) {
  test(`reads ${number} formatted ${numberFormat} as code ${expectedCode}`, async () => {
    const workbook = await buildStoreWorkbook(
      [[number, 'North']],
      worksheet => {
        worksheet.getCell('A2').numFmt = numberFormat;
      },
    );
    assert.deepEqual(await readStores(workbook), [[expectedCode, 'North']]);
  });
}

const NAME_CELLS = {
  'rich text': {
    richText: [{ text: 'Nor' }, { text: 'th', font: { bold: true } }],
  },
  'a hyperlink': { text: 'North', hyperlink: 'https://example.com' },
  'a formula': { formula: 'PROPER("north")', result: 'North' },
};

for (const [description, cellValue] of Object.entries(NAME_CELLS)) {
  test(`reads the displayed text of ${description}`, async () => {
    const workbook = await buildStoreWorkbook([[8, cellValue]]);
    assert.deepEqual(await readStores(workbook), [NORTH_STORE]);
  });
}

test('reads a formula whose result is 0', async () => {
  const workbook = await buildStoreWorkbook([
    [{ formula: '1-1', result: 0 }, 'Depot'],
  ]);
  assert.deepEqual(await readStores(workbook), [['0', 'Depot']]);
});

test('rejects a code that is a date', async () => {
  const workbook = await buildStoreWorkbook([
    [new Date('2027-01-02'), 'North'],
  ]);
  assertRowError(await previewStores(workbook), 2, /"2027-01-02" is a date/);
});

test('rejects an error cell', async () => {
  const workbook = await buildStoreWorkbook([[8, { error: '#REF!' }]]);
  assertRowError(await previewStores(workbook), 2, /spreadsheet error/);
});

test('rejects a hidden row', async () => {
  const workbook = await buildStoreWorkbook(
    [NORTH_STORE, SOUTH_STORE],
    worksheet => {
      worksheet.getRow(3).hidden = true;
    },
  );
  assertRowError(await previewStores(workbook), 3, /hidden or filtered out/);
});

test('does not read a heading merged across both columns as a store', async () => {
  const workbook = await buildStoreWorkbook(
    [['Region 1'], NORTH_STORE],
    worksheet => worksheet.mergeCells('A2:B2'),
  );
  assertRowError(await previewStores(workbook), 2, /store name is empty/);
});

test('finds the table behind a sheet of notes', async () => {
  const workbook = await buildWorkbook({
    Notes: [['Updated in January']],
    Stores: [HEADER, NORTH_STORE],
  });
  assert.deepEqual(await readStores(workbook), [NORTH_STORE]);
});

test('asks for the sheet when two have a table', async () => {
  const preview = await previewStores(await buildRegionalWorkbook());
  assert.match(preview.tableError, /Choose the sheet/);
  assert.deepEqual(preview.sheetNames, ['North', 'South']);
});

test('reads the chosen sheet', async () => {
  const workbook = await buildRegionalWorkbook();
  assert.deepEqual(await readStores(workbook, { sheetName: 'South' }), [
    SOUTH_STORE,
  ]);
});

test('ignores a hidden sheet', async () => {
  const workbook = await buildRegionalWorkbook(worksheet => {
    worksheet.state = 'hidden';
  });
  assert.deepEqual(await readStores(workbook), [SOUTH_STORE]);
});
