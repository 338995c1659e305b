import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { changeRecord } from './support/builders.js';
import { buildWorkbook, readFixture } from './support/importFiles.js';
import {
  assertRowError,
  importPlan,
  listRowValues,
} from './support/imports.js';
import {
  assertFields,
  createWarehouse,
  SHIP_DATE,
} from './support/inspections.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

const COUNT_HEADER = 'Store code,Cases\n';
const LABEL_HEADER = 'Store code,Label\n';
const SSCC = '095212340000001010';

const { organization, customer, stores } = await createWarehouse(application, {
  storeCodes: ['CLOSED', '0008', '0012', '0013', '0021'],
});
await changeRecord(
  organization,
  `/api/customers/${customer.id}/stores/${stores[0].id}`,
  { active: false },
);

function previewPlan(content, query) {
  return importPlan(organization, customer, SHIP_DATE, content, {
    ...query,
    dryRun: true,
  });
}

async function readLines(content, query) {
  const preview = await previewPlan(content, query);
  return listRowValues(preview, 'added', 'storeCode', 'cases', 'label');
}

test('reads 196 cases for 4 stores from a plan of counts', async () => {
  const { plan } = await previewPlan(readFixture('plan-counts.csv'));
  assertFields(plan, { kind: 'counts', totalCases: 196, storeCount: 4 });
});

test('reads 6 cases for 3 stores from a plan of labels', async () => {
  const { plan } = await previewPlan(readFixture('plan-labels.csv'));
  assertFields(plan, { kind: 'labels', totalCases: 6, storeCount: 3 });
});

for (const text of [
  '1250.0',
  '1250,00',
  '1,250',
  '1 250',
  '1.25E+03',
  '１２５０',
  '1250 cases',
]) {
  test(`reads "${text}" as 1250 cases`, async () => {
    assert.deepEqual(await readLines(`${COUNT_HEADER}8,"${text}"`), [
      ['0008', 1250, null],
    ]);
  });
}

for (const header of [
  '店番,ケース数',
  'STORE #,QTY',
  'Branch,No. of cartons',
]) {
  test(`detects the columns "${header}"`, async () => {
    assert.deepEqual(await readLines(`${header}\n8,12`), [['0008', 12, null]]);
  });
}

test('prefers a cases column to a quantity column', async () => {
  assert.deepEqual(await readLines('Store,Quantity,Cases\n8,288,12'), [
    ['0008', 12, null],
  ]);
});

test('prefers a barcode to a carton number that counts from 1', async () => {
  assert.deepEqual(await readLines(`Store,Carton No.,Barcode\n8,1,${SSCC}`), [
    ['0008', 1, SSCC],
  ]);
});

test('does not read a row number as a label', async () => {
  assert.deepEqual(await readLines('Serial No.,Store,Cases\n1,8,1'), [
    ['0008', 1, null],
  ]);
});

test('refuses a file with several shipping dates', async () => {
  const { tableError } = await previewPlan(
    'Ship date,Store,Label\n2027-03-10,8,A1\n2027-03-11,8,A2',
  );
  assert.match(tableError, /several dates.*"2027-03-10" and "2027-03-11"/);
});

test('accepts one shipping date with several times', async () => {
  const lines = await readLines(
    'Date,Store,Cases\n3/10/2027 9:00,8,1\n3/10/2027 14:30,12,2\nTotal,,3',
  );
  assert.equal(lines.length, 2);
});

test('reads a computed count as the spreadsheet shows it', async () => {
  const workbook = await buildWorkbook({
    Plan: [
      ['Store', 'Cases'],
      [8, { formula: '50*1.1', result: 50 * 1.1 }],
    ],
  });
  assert.deepEqual(await readLines(workbook), [['0008', 55, null]]);
});

test('removes the brackets and spaces of a printed SSCC', async () => {
  assert.deepEqual(
    await readLines(`${LABEL_HEADER}8,(00) 0 9521234 000000101 0`),
    [['0008', 1, `00${SSCC}`]],
  );
});

test('reads a plan of labels with no header', async () => {
  assert.deepEqual(await readLines(`${SSCC},8`), [['0008', 1, SSCC]]);
});

test('asks for the columns when either could be the store or the count', async () => {
  const { tableError } = await previewPlan('8,12\n13,21');
  assert.match(tableError, /Choose the columns/);
});

test('applies a vertically merged store code to each of its labels', async () => {
  const workbook = await buildWorkbook(
    {
      Plan: [
        ['Store', 'Label'],
        [8, 'A1'],
        [null, 'A2'],
      ],
    },
    worksheet => worksheet.mergeCells('A2:A3'),
  );
  assert.deepEqual(await readLines(workbook), [
    ['0008', 1, 'A1'],
    ['0008', 1, 'A2'],
  ]);
});

test('rejects a count that is merged across two stores', async () => {
  const workbook = await buildWorkbook(
    { Plan: [['Store', 'Cases'], [8, 36], [12]] },
    worksheet => worksheet.mergeCells('B2:B3'),
  );
  assertRowError(await previewPlan(workbook), 3, /merged with the row above/);
});

test('skips a store with 0 cases', async () => {
  const { counts } = await previewPlan(`${COUNT_HEADER}8,0\n12,3`);
  assertFields(counts, { added: 1, skipped: 1, error: 0 });
});

test('refuses a plan with no cases', async () => {
  const { tableError } = await previewPlan(`${COUNT_HEADER}8,0`);
  assert.equal(tableError, 'Every row has 0 cases.');
});

const INVALID_PLANS = {
  'an unknown store': [`${COUNT_HEADER}8,1\n99,1`, /Unknown store "99"/],
  'an inactive store': [`${COUNT_HEADER}8,1\nclosed,1`, /"closed" is inactive/],
  'a repeated store': [`${COUNT_HEADER}8,1\n008,2`, /repeated.*row 2/],
  'an empty count': [`${COUNT_HEADER}8,1\n12,`, /number of cases is empty/],
  'a fractional count': [
    `${COUNT_HEADER}8,1\n12,2.5`,
    /"2.5" is not a whole number/,
  ],
  'a negative count': [
    `${COUNT_HEADER}8,1\n12,-2`,
    /"-2" is not a whole number/,
  ],
  'an ambiguous count': [
    `${COUNT_HEADER}8,1\n12,1.000`,
    /decimals or a thousands separator/,
  ],
  'a label repeated in lower case': [
    `${LABEL_HEADER}8,A1\n12,a1`,
    /label "a1" is repeated.*row 2/,
  ],
  'an SSCC repeated with 00': [
    `${LABEL_HEADER}8,${SSCC}\n12,00${SSCC}`,
    /repeated.*row 2/,
  ],
  'a rounded label': [
    `${LABEL_HEADER}8,A1\n12,9.52123E+16`,
    /"9.52123E\+16" was rounded by a spreadsheet/,
  ],
  'an SSCC without its leading zero': [
    `${LABEL_HEADER}8,${SSCC}\n12,95212340000001027`,
    /lost its leading zero/,
  ],
  'an unquoted thousands separator before an empty column': [
    'Store,Cases,Note\n8,5,\n12,1,200,',
    /more values than the table has columns; check "200"/,
  ],
  'a label longer than a serial': [
    `${LABEL_HEADER}8,A1\n12,${'A'.repeat(129)}`,
    /the maximum is 128/,
  ],
  'a label with several cases': [
    'Store,Label,Qty\n8,A1,1\n12,A2,24',
    /A label is one case/,
  ],
};

for (const [description, [content, expectedPattern]] of Object.entries(
  INVALID_PLANS,
)) {
  test(`names the row and the cause of ${description}`, async () => {
    assertRowError(await previewPlan(content), 3, expectedPattern);
  });
}

test('ignores a detected column that the admin deselects', async () => {
  assert.deepEqual(
    await readLines('Store,Label,Qty\n8,A1,24', { casesColumn: 0 }),
    [['0008', 1, 'A1']],
  );
});

test('rejects an SSCC that a workbook stores as a number', async () => {
  const workbook = await buildWorkbook(
    {
      Plan: [
        ['Store', 'SSCC'],
        [8, Number(SSCC)],
      ],
    },
    worksheet => {
      worksheet.getCell('B2').numFmt = '0'.repeat(18);
    },
  );
  assertRowError(await previewPlan(workbook), 2, /rounded by a spreadsheet/);
});

test('rejects labels that all have only zeros after 15 digits', async () => {
  const { counts } = await previewPlan(
    `${LABEL_HEADER}8,95212340000001000\n12,095212340000002000`,
  );
  assert.equal(counts.error, 2);
});

test('accepts one label that ends in zeros among others', async () => {
  const { counts } = await previewPlan(
    `${LABEL_HEADER}8,195212340000001000\n12,195212340000001017`,
  );
  assert.equal(counts.added, 2);
});
