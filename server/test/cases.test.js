import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { CASE_SEARCH_SCAN_LIMIT } from '@tallybay/domain';
import {
  addSecondTerminal,
  assertFields,
  buildScan,
  createWarehouse,
  fetchItems,
  selectFields,
  sendInspection,
  setExclusion,
} from './support/inspections.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

const SSCC = '095212340000001010';

function searchCases(warehouse, search, filter) {
  return fetchItems(warehouse, '/api/cases', { search, ...filter });
}

async function createWarehouseWithScan(scanOverrides) {
  const warehouse = await createWarehouse(application);
  const scan = buildScan(warehouse.stores[0], 47, scanOverrides);
  const upload = await sendInspection(warehouse, { scans: [scan] });
  return { warehouse, upload };
}

test('says when, by whom and on which terminal a case was scanned', async () => {
  const warehouse = await createWarehouse(application);
  await sendInspection(await addSecondTerminal(warehouse));
  const [scan] = await searchCases(warehouse, 'HD0012000001');
  assertFields(scan, {
    scannedAt: '2027-03-10T06:30:00.000Z',
    userName: 'Shift Lead',
    terminalName: 'Dock 2',
    customerName: 'Maple Foods',
    storeCode: '0012',
  });
});

for (const [description, search, scanOverrides] of [
  ['its serial', '000047', {}],
  ['its label as a keyboard scanner types it', ']C1hd0012000047\r', {}],
  ['an SSCC without 00', SSCC, { raw: `00${SSCC}` }],
  ['an SSCC with 00', `00${SSCC}`, { serial: SSCC }],
]) {
  test(`finds a case by ${description}`, async () => {
    const { warehouse } = await createWarehouseWithScan(scanOverrides);
    assert.equal((await searchCases(warehouse, search)).length, 1);
  });
}

test('compares long labels beyond the indexed prefix', async () => {
  const prefix = 'Q'.repeat(300);
  const { warehouse } = await createWarehouseWithScan({ raw: `${prefix}1` });
  assert.equal((await searchCases(warehouse, `${prefix}1`)).length, 1);
  assert.equal((await searchCases(warehouse, `${prefix}2`)).length, 0);
});

test('finds scans that do not count, with their status', async () => {
  const { warehouse, upload } = await createWarehouseWithScan({ void: true });
  await setExclusion(warehouse, upload, 'Practice run');
  const [scan] = await searchCases(warehouse, '000047');
  assertFields(scan, { void: true, inspectionStatus: 'excluded' });
});

test('narrows a serial that is reused daily by shipping date', async () => {
  const warehouse = await createWarehouse(application);
  await sendInspection(warehouse);
  await sendInspection(warehouse, { shipDate: '2027-03-11' });
  const scans = await searchCases(warehouse, '000001', { from: '2027-03-11' });
  assert.deepEqual(selectFields(scans, 'shipDate'), [['2027-03-11']]);
});

test('lists a scan once when both its label and its serial match', async () => {
  const { warehouse } = await createWarehouseWithScan({
    raw: `00${SSCC}`,
    serial: SSCC,
  });
  assert.equal((await searchCases(warehouse, SSCC)).length, 1);
});

/** Sends serial 000001 once on March 10, and `scanCount` times on March 11. */
async function createWarehouseWithReusedSerial(scanCount) {
  const warehouse = await createWarehouse(application);
  const scans = Array.from({ length: scanCount }, () =>
    buildScan(warehouse.stores[0], 1),
  );
  await sendInspection(warehouse);
  await sendInspection(warehouse, { shipDate: '2027-03-11', scans });
  return warehouse;
}

test('completes the date that reaches the limit, and omits earlier ones', async () => {
  const scanCount = CASE_SEARCH_SCAN_LIMIT + 1;
  const warehouse = await createWarehouseWithReusedSerial(scanCount);
  const scans = await searchCases(warehouse, '000001', { pageSize: 1000 });
  assert.deepEqual(
    scans.map(scan => scan.shipDate),
    Array(scanCount).fill('2027-03-11'),
  );
});

test('applies the date filter before the limit', async () => {
  const warehouse = await createWarehouseWithReusedSerial(
    CASE_SEARCH_SCAN_LIMIT,
  );
  const scans = await searchCases(warehouse, '000001', { to: '2027-03-10' });
  assert.deepEqual(selectFields(scans, 'shipDate'), [['2027-03-10']]);
});

test("does not find another organization's case", async () => {
  await createWarehouseWithScan();
  const warehouse = await createWarehouse(application);
  assert.deepEqual(await searchCases(warehouse, '000047'), []);
});
