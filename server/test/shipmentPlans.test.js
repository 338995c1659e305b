import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { changeRecord } from './support/builders.js';
import { fetchXlsxRows } from './support/exportFiles.js';
import { readFixture } from './support/importFiles.js';
import { importPlan } from './support/imports.js';
import {
  addSecondTerminal,
  assertFields,
  buildScan,
  buildScans,
  createWarehouse,
  fetchItems,
  fetchJson,
  fetchShipment,
  selectFields,
  sendInspection,
  SHIP_DATE,
} from './support/inspections.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

const LABEL_PLAN = readFixture('plan-labels.csv').toString();
const STORE_CODES = ['0008', '0012', '0021'];

async function createPlannedWarehouse(csvText) {
  const warehouse = await createWarehouse(application, {
    storeCodes: STORE_CODES,
  });
  await replacePlan(warehouse, csvText);
  return warehouse;
}

function replacePlan({ organization, customer }, csvText) {
  return importPlan(organization, customer, SHIP_DATE, csvText);
}

/** Returns one scan per line of LABEL_PLAN, as a phone records an SSCC. */
function buildPlannedScans({ stores }) {
  const [, ...lines] = LABEL_PLAN.trim().split(/\r?\n/);
  return lines.map(line => {
    const [storeCode, label] = line.split(',');
    const store = stores.find(({ code }) => code === storeCode);
    return buildScan(store, label, { raw: `00${label}` });
  });
}

test('shows a plan with nothing scanned as short', async () => {
  const warehouse = await createPlannedWarehouse('Store code,Cases\n12,48');
  assertFields(await fetchShipment(warehouse), {
    inspectionCount: 0,
    totalCases: 0,
    plannedCases: 48,
    missingCases: 48,
  });
});

test('shows a short store with the reason from the phone', async () => {
  const warehouse = await createPlannedWarehouse('Store code,Cases\n12,48');
  await sendInspection(warehouse, {
    scans: buildScans(warehouse.stores[1], 47),
    differenceReason: 'Out of stock',
  });
  const { stores, inspections } = await fetchShipment(warehouse);
  assertFields(stores[0], { storeCode: '0012', cases: 47, missingCases: 1 });
  assert.equal(inspections[0].differenceReason, 'Out of stock');
});

test("does not offset one store's shortage with another's surplus", async () => {
  const warehouse = await createPlannedWarehouse('Store code,Cases\n12,2');
  await sendInspection(warehouse, {
    scans: buildScans(warehouse.stores[0], 2),
  });
  const expectedFields = { plannedCases: 2, missingCases: 2, extraCases: 2 };
  const report = await fetchJson(warehouse, '/api/reports?view=customers');
  assertFields(await fetchShipment(warehouse), expectedFields);
  assertFields(report.items[0], expectedFields);
  assertFields(report.totals, expectedFields);
});

test('completes a plan from two terminals with one case in common', async () => {
  const warehouse = await createPlannedWarehouse(LABEL_PLAN);
  const scans = buildPlannedScans(warehouse);
  await sendInspection(warehouse, { scans: scans.slice(0, 4) });
  await sendInspection(await addSecondTerminal(warehouse), {
    scans: scans.slice(3),
  });
  assertFields(await fetchShipment(warehouse), {
    totalCases: 6,
    overlapCount: 1,
    missingCases: 0,
    extraCases: 0,
  });
});

test('names the missing label in the report and its export', async () => {
  const warehouse = await createPlannedWarehouse(LABEL_PLAN);
  await sendInspection(warehouse, {
    scans: buildPlannedScans(warehouse).slice(0, 5),
  });
  const query = { view: 'missingLabels' };
  const items = await fetchItems(warehouse, '/api/reports', query);
  const [, ...exportedRows] = await fetchXlsxRows(warehouse, query);
  const expectedRows = [['0021', 'Store 0021', '095212340000001065']];
  assert.deepEqual(
    selectFields(items, 'storeCode', 'storeName', 'label'),
    expectedRows,
  );
  assert.deepEqual(
    exportedRows.map(row => row.slice(3)),
    expectedRows,
  );
});

test('matches a planned label with a scan that has no serial', async () => {
  const warehouse = await createPlannedWarehouse(LABEL_PLAN);
  const [scan] = buildPlannedScans(warehouse);
  await sendInspection(warehouse, { scans: [{ ...scan, serial: null }] });
  assertFields(await fetchShipment(warehouse), {
    missingCases: 5,
    extraCases: 0,
  });
});

test('does not let an unlisted case replace a missing label', async () => {
  const warehouse = await createPlannedWarehouse(LABEL_PLAN);
  const scans = buildPlannedScans(warehouse);
  await sendInspection(warehouse, {
    scans: scans.with(0, buildScan(warehouse.stores[0], 1)),
  });
  assertFields(await fetchShipment(warehouse), {
    totalCases: 6,
    missingCases: 1,
    extraCases: 1,
  });
});

test('compares received inspections with a plan that is replaced later', async () => {
  const warehouse = await createPlannedWarehouse(LABEL_PLAN);
  await sendInspection(warehouse);
  await replacePlan(warehouse, 'Store code,Cases\n8,1');
  assertFields(await fetchShipment(warehouse), {
    planKind: 'counts',
    missingCases: 0,
    extraCases: 0,
  });
  assert.deepEqual(
    await fetchItems(warehouse, '/api/reports?view=missingLabels'),
    [],
  );
});

test('has no planned figures after the plan is withdrawn', async () => {
  const warehouse = await createPlannedWarehouse(LABEL_PLAN);
  await sendInspection(warehouse);
  const [plan] = await fetchItems(warehouse, '/api/shipping-plans');
  await changeRecord(warehouse.organization, `/api/shipping-plans/${plan.id}`, {
    active: false,
  });
  assertFields(await fetchShipment(warehouse), {
    totalCases: 1,
    plannedCases: null,
    missingCases: null,
  });
});

test('includes planned stores with no scans in the quantity list', async () => {
  const warehouse = await createPlannedWarehouse('Store code,Cases\n12,48');
  const { id } = await sendInspection(warehouse);
  const path = `/api/inspections/${id}/quantity-list`;
  const { hasPlan, storeRows } = await fetchJson(warehouse, path);
  assert.equal(hasPlan, true);
  assert.deepEqual(selectFields(storeRows, 'code', 'cases', 'plannedCases'), [
    ['0008', 1, 0],
    ['0012', 0, 48],
  ]);
});
