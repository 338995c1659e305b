import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  downloadExport,
  fetchCsvRows,
  fetchXlsxRows,
} from './support/exportFiles.js';
import {
  addSecondCustomer,
  assertFields,
  buildScan,
  buildScans,
  createWarehouse,
  fetchItems,
  fetchJson,
  selectFields,
  sendInspection,
  setExclusion,
} from './support/inspections.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

/** March has 7 cases, one overlap and an excluded inspection; April has 1 case. */
async function createReportedWarehouse() {
  const warehouse = await createWarehouse(application, { code: '007' });
  const [firstStore, secondStore] = warehouse.stores;
  await sendInspection(warehouse, { scans: buildScans(firstStore, 2) });
  await sendInspection(warehouse, {
    createdAt: '2027-03-10T06:10:00.000Z',
    scans: [buildScan(firstStore, 2), ...buildScans(secondStore, 3)],
  });
  await sendInspection(warehouse, { shipDate: '2027-03-31' });
  await sendInspection(warehouse, { shipDate: '2027-04-01' });
  await sendInspection(await addSecondCustomer(warehouse));
  const practiceRun = await sendInspection(warehouse, {
    scans: buildScans(firstStore, 9, 100),
  });
  await setExclusion(warehouse, practiceRun, 'Practice run');
  return warehouse;
}

const reportedWarehouse = await createReportedWarehouse();

const EXPECTED_ROWS_BY_VIEW = {
  customers: [
    [null, 'Maple Foods', null, 6],
    [null, 'Sunrise Market', null, 1],
  ],
  days: [
    ['2027-03-10', 'Maple Foods', null, 5],
    ['2027-03-10', 'Sunrise Market', null, 1],
    ['2027-03-31', 'Maple Foods', null, 1],
  ],
  stores: [
    [null, 'Maple Foods', '0012', 3],
    [null, 'Maple Foods', '0021', 3],
    [null, 'Sunrise Market', '0012', 1],
  ],
  storeDays: [
    ['2027-03-10', 'Maple Foods', '0012', 2],
    ['2027-03-10', 'Maple Foods', '0021', 3],
    ['2027-03-10', 'Sunrise Market', '0012', 1],
    ['2027-03-31', 'Maple Foods', '0012', 1],
  ],
};

for (const [view, expectedRows] of Object.entries(EXPECTED_ROWS_BY_VIEW)) {
  const query = { ...MARCH, view };

  test(`groups cases in the ${view} view`, async () => {
    const items = await fetchItems(reportedWarehouse, '/api/reports', query);
    assert.deepEqual(
      selectFields(items, 'shipDate', 'customerName', 'storeCode', 'cases'),
      expectedRows,
    );
  });

  test(`exports the counts of the ${view} view`, async () => {
    const [headers, ...rows] = await fetchXlsxRows(reportedWarehouse, query);
    assert.deepEqual(
      rows.map(row => row[headers.indexOf('Cases')]),
      expectedRows.map(row => row.at(-1)),
    );
  });
}

test('has the same totals as the shipments', async () => {
  const { totals } = await fetchJson(reportedWarehouse, '/api/reports', MARCH);
  const shipments = await fetchItems(
    reportedWarehouse,
    '/api/shipments',
    MARCH,
  );
  assertFields(totals, { totalCases: 7, overlapCount: 1 });
  assert.deepEqual(selectFields(shipments, 'totalCases', 'overlapCount'), [
    [1, 0],
    [5, 1],
    [1, 0],
  ]);
});

test('filters by customer', async () => {
  const { totals } = await fetchJson(reportedWarehouse, '/api/reports', {
    ...MARCH,
    customerId: reportedWarehouse.customer.id,
  });
  assert.equal(totals.totalCases, 6);
});

for (const [format, fetchRows] of [
  ['xlsx', fetchXlsxRows],
  ['CSV', fetchCsvRows],
]) {
  test(`exports each case once to ${format}, with codes and serials as text`, async () => {
    const query = { ...MARCH, view: 'cases' };
    const [, ...rows] = await fetchRows(reportedWarehouse, query);
    assert.equal(rows.length, 7);
    assert.deepEqual(rows[0], [
      '2027-03-10',
      '007',
      'Maple Foods',
      '0012',
      'Store 0012',
      '000001',
      'HD0012000001',
    ]);
  });

  test(`exports 1,234 cases to ${format} in order`, async () => {
    const warehouse = await createWarehouse(application);
    const scans = buildScans(warehouse.stores[0], 1234);
    await sendInspection(warehouse, { scans });
    const [, ...rows] = await fetchRows(warehouse, { view: 'cases' });
    assert.deepEqual(
      rows.map(row => row.at(-1)),
      scans.map(scan => scan.raw),
    );
  });

  test(`exports only a header to ${format} for an organization with no results`, async () => {
    const rows = await fetchRows(await createWarehouse(application), MARCH);
    assert.deepEqual(
      rows.map(row => row[0]),
      ['Shipping date'],
    );
  });
}

test('starts a CSV file with a byte order mark', async () => {
  const file = await downloadExport(reportedWarehouse, { format: 'csv' });
  assert.equal(file.subarray(0, 3).toString('hex'), 'efbbbf');
});

test('names the file after the view and the dates alone', async () => {
  const { organization, customer } = reportedWarehouse;
  await organization.adminClient
    .get('/api/reports/export')
    .query({ ...MARCH, customerId: customer.id, view: 'days', format: 'csv' })
    .expect(
      'Content-Disposition',
      'attachment; filename=tallybay_days_2027-03-01_2027-03-31.csv',
    );
});

for (const raw of ['=1+1', '+1', '-1', '@A1', '\t=1', ' =1', '=1\n+1', '＝1']) {
  test(`keeps ${JSON.stringify(raw)} from starting a formula in CSV`, async () => {
    const warehouse = await createWarehouse(application);
    const scan = buildScan(warehouse.stores[0], 1, { raw });
    await sendInspection(warehouse, { scans: [scan] });
    const [, row] = await fetchCsvRows(warehouse, { view: 'cases' });
    assert.equal(row.at(-1), `'${raw}`);
  });
}
