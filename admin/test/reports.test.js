import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import {
  buildScans,
  sendInspection,
} from '../../server/test/support/inspections.js';
import { setUpBrowserTests } from './support/browserTests.js';
import { createPlan } from './support/masterBuilders.js';
import {
  chooseTab,
  getButton,
  readTable,
  waitForDefinition,
} from './support/pageSteps.js';

const { openWarehouseSession } = setUpBrowserTests();

/** Opens March, which has 5 cases on the 10th and 1 on the 11th. April has 1 more. */
async function openMarchReport(testContext) {
  const session = await openWarehouseSession(testContext);
  const { page, stores } = session;
  await sendInspection(session, {
    scans: [...buildScans(stores[0], 2), ...buildScans(stores[1], 3)],
  });
  await sendInspection(session, { shipDate: '2027-03-11' });
  await sendInspection(session, { shipDate: '2027-04-01' });
  await page.goto('/reports?from=2027-03-01&to=2027-03-31');
  return session;
}

async function downloadFromMenu(page, menuItemName) {
  await getButton(page, 'Export').click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: menuItemName }).click();
  return downloadPromise;
}

for (const [tabName, expectedRows] of Object.entries({
  'By store and day': [
    ['Mar 10, 2027', 'Maple Foods', '0012', 'Store 0012', '2'],
    ['Mar 10, 2027', 'Maple Foods', '0021', 'Store 0021', '3'],
    ['Mar 11, 2027', 'Maple Foods', '0012', 'Store 0012', '1'],
  ],
  'By store': [
    ['Maple Foods', '0012', 'Store 0012', '3'],
    ['Maple Foods', '0021', 'Store 0021', '3'],
  ],
  'By day': [
    ['Mar 10, 2027', 'Maple Foods', '5'],
    ['Mar 11, 2027', 'Maple Foods', '1'],
  ],
  'By customer': [['Maple Foods', '6']],
})) {
  test(`"${tabName}" groups the cases of the date range`, async t => {
    const { page } = await openMarchReport(t);

    await chooseTab(page, tabName);

    assert.deepEqual(await readTable(page, 'Report'), expectedRows);
    await waitForDefinition(page, 'Cases', '6');
  });
}

test('"Missing labels" lists each label with its shipment', async t => {
  const session = await openMarchReport(t);
  await createPlan(
    session,
    'Store code,Label\n12,HD0012000001\n12,HD0012000009',
  );

  await chooseTab(session.page, 'Missing labels');

  assert.deepEqual(await readTable(session.page, 'Missing labels'), [
    ['Mar 10, 2027', 'Maple Foods', '0012', 'Store 0012', 'HD0012000009'],
  ]);
});

test('the CSV export has the rows of the current tab and date range', async t => {
  const { page, customer } = await openMarchReport(t);
  await chooseTab(page, 'By customer');

  const download = await downloadFromMenu(page, 'This table (CSV)');

  const [, ...lines] = (await readFile(await download.path(), 'utf8'))
    .trim()
    .split('\r\n');
  assert.deepEqual(lines, [`"${customer.code}","Maple Foods",6,0,,,`]);
});

test('the Excel export of cases is downloaded for the date range', async t => {
  const { page } = await openMarchReport(t);

  const download = await downloadFromMenu(page, 'One row per case (Excel)');

  assert.equal(await download.failure(), null);
  assert.equal(
    download.suggestedFilename(),
    'tallybay_cases_2027-03-01_2027-03-31.xlsx',
  );
});
