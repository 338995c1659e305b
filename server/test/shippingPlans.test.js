import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays } from '@tallybay/domain';
import { importPlan, requestPlanImport } from './support/imports.js';
import {
  addSecondCustomer,
  assertFields,
  createWarehouse,
  fetchItems,
  fetchJson,
  selectFields,
} from './support/inspections.js';
import { changeRecord } from './support/builders.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

const COUNT_PLAN = 'Store,Cases\n12,48\n21,60';
const LABEL_PLAN = 'Store,Label\n21,095212340000001065\n12,A2';

function getUtcDate() {
  return new Date().toISOString().slice(0, 10);
}

const shipDate = getUtcDate();

async function createPlan(
  { organization, customer },
  content,
  planDate = shipDate,
) {
  const { plan } = await importPlan(organization, customer, planDate, content);
  return plan;
}

function setPlanActive({ organization }, plan, active) {
  return changeRecord(organization, `/api/shipping-plans/${plan.id}`, {
    active,
  });
}

async function syncMasters({ terminalClient }, since = 0) {
  const { body } = await terminalClient
    .get('/masters')
    .query({ since })
    .expect(200);
  return body;
}

/** Creates a warehouse whose terminal has synced COUNT_PLAN. */
async function createSyncedPlan() {
  const warehouse = await createWarehouse(application, {
    storeCodes: ['0012', '0021', '0030'],
  });
  const plan = await createPlan(warehouse, COUNT_PLAN);
  const { masterVersion, shippingPlans } = await syncMasters(warehouse);
  return { warehouse, plan, masterVersion, syncedPlan: shippingPlans[0] };
}

test('syncs a plan as one record with all its lines', async () => {
  const { warehouse, plan, syncedPlan } = await createSyncedPlan();
  assertFields(syncedPlan, {
    id: plan.id,
    customerId: warehouse.customer.id,
    shipDate,
    kind: 'counts',
    active: true,
    lines: [
      { storeId: warehouse.stores[0].id, cases: 48, label: null },
      { storeId: warehouse.stores[1].id, cases: 60, label: null },
    ],
  });
});

test('replaces all lines and keeps the id when a plan is imported again', async () => {
  const { warehouse, plan, masterVersion } = await createSyncedPlan();
  await createPlan(warehouse, 'Store,Label\n30,A1');
  const { shippingPlans } = await syncMasters(warehouse, masterVersion);
  assert.deepEqual(selectFields(shippingPlans, 'id', 'kind', 'lines'), [
    [
      plan.id,
      'labels',
      [{ storeId: warehouse.stores[2].id, cases: 1, label: 'A1' }],
    ],
  ]);
});

test('previews the lines that a replacement adds, changes and removes', async () => {
  const {
    warehouse: { organization, customer },
  } = await createSyncedPlan();
  const { rows } = await importPlan(
    organization,
    customer,
    shipDate,
    'Store,Cases\n12,47\n30,5',
    { dryRun: true },
  );
  assert.deepEqual(selectFields(rows, 'storeCode', 'status'), [
    ['0012', 'changed'],
    ['0030', 'added'],
    ['0021', 'removed'],
  ]);
});

test('saves a replacement that only moves a label to another store', async () => {
  const warehouse = await createWarehouse(application);
  await createPlan(warehouse, 'Store,Label\n12,A1');
  const plan = await createPlan(warehouse, 'Store,Label\n21,A1');
  const lines = await fetchItems(
    warehouse,
    `/api/shipping-plans/${plan.id}/lines`,
  );
  assert.deepEqual(selectFields(lines, 'storeCode', 'label'), [['0021', 'A1']]);
});

test('does not advance the master version for an identical file', async () => {
  const { warehouse, masterVersion } = await createSyncedPlan();
  await createPlan(warehouse, COUNT_PLAN);
  assertFields(await syncMasters(warehouse, masterVersion), {
    masterVersion,
    shippingPlans: [],
  });
});

test('keeps the current plan when its replacement has an error', async () => {
  const { warehouse, syncedPlan } = await createSyncedPlan();
  const { organization, customer } = warehouse;
  await requestPlanImport(organization, customer, 'Store,Cases\n12,1\n99,1', {
    shipDate,
  }).expect(422);
  assertFields(await syncMasters(warehouse), { shippingPlans: [syncedPlan] });
});

test('syncs a withdrawn plan as inactive, without lines', async () => {
  const { warehouse, plan, masterVersion } = await createSyncedPlan();
  await setPlanActive(warehouse, plan, false);
  const { shippingPlans } = await syncMasters(warehouse, masterVersion);
  assert.deepEqual(selectFields(shippingPlans, 'id', 'active', 'lines'), [
    [plan.id, false, []],
  ]);
});

test('restores a withdrawn plan with its lines', async () => {
  const { warehouse, plan, syncedPlan } = await createSyncedPlan();
  await setPlanActive(warehouse, plan, false);
  await setPlanActive(warehouse, plan, true);
  const { shippingPlans } = await syncMasters(warehouse);
  assertFields(shippingPlans[0], { active: true, lines: syncedPlan.lines });
});

test('reactivates a withdrawn plan when the same file is imported', async () => {
  const { warehouse, plan } = await createSyncedPlan();
  await setPlanActive(warehouse, plan, false);
  await createPlan(warehouse, COUNT_PLAN);
  assertFields(await fetchJson(warehouse, `/api/shipping-plans/${plan.id}`), {
    active: true,
    totalCases: 108,
    storeCount: 2,
  });
});

test('syncs only the plans from the last 7 days onward', async () => {
  const warehouse = await createWarehouse(application);
  const planDates = [-8, -7, 30].map(dayCount =>
    addDays(getUtcDate(), dayCount),
  );
  for (const planDate of planDates) {
    await createPlan(warehouse, COUNT_PLAN, planDate);
  }
  const { shippingPlans } = await syncMasters(warehouse);
  assert.deepEqual(
    shippingPlans.map(plan => plan.shipDate),
    planDates.slice(1),
  );
});

test("does not sync another organization's plan", async () => {
  await createSyncedPlan();
  const { shippingPlans } = await syncMasters(
    await createWarehouse(application),
  );
  assert.deepEqual(shippingPlans, []);
});

test('filters the list by customer and shipping date', async () => {
  const { warehouse, plan } = await createSyncedPlan();
  await createPlan(warehouse, COUNT_PLAN, addDays(shipDate, -1));
  await createPlan(warehouse, COUNT_PLAN, addDays(shipDate, 1));
  await createPlan(await addSecondCustomer(warehouse), COUNT_PLAN);
  const plans = await fetchItems(warehouse, '/api/shipping-plans', {
    customerId: warehouse.customer.id,
    from: shipDate,
    to: shipDate,
  });
  assert.deepEqual(selectFields(plans, 'id'), [[plan.id]]);
});

test('finds the line of an SSCC that is scanned with its 00', async () => {
  const warehouse = await createWarehouse(application);
  const plan = await createPlan(warehouse, LABEL_PLAN);
  const lines = await fetchItems(
    warehouse,
    `/api/shipping-plans/${plan.id}/lines`,
    { search: '00095212340000001065' },
  );
  assert.deepEqual(selectFields(lines, 'storeCode'), [['0021']]);
});
