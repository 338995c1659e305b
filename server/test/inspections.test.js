import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { formatDocumentNumber } from '@tallybay/domain';
import { changeRecord, createDocumentSetting } from './support/builders.js';
import {
  addSecondCustomer,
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
  setExclusion,
} from './support/inspections.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

async function fetchInspectionIds(warehouse, query) {
  const inspections = await fetchItems(warehouse, '/api/inspections', query);
  return inspections.map(inspection => inspection.id);
}

function sendMixedInspection(warehouse) {
  const [firstStore, secondStore] = warehouse.stores;
  return sendInspection(warehouse, {
    scans: [
      ...buildScans(secondStore, 2),
      buildScan(firstStore, 3),
      buildScan(firstStore, 3, { result: 'duplicate' }),
      buildScan(firstStore, 5, { void: true }),
    ],
  });
}

test('filters inspections by an inclusive date range, latest first', async () => {
  const warehouse = await createWarehouse(application);
  for (const day of [10, 11, 12, 13]) {
    await sendInspection(warehouse, { shipDate: `2027-03-${day}` });
  }
  const inspections = await fetchItems(warehouse, '/api/inspections', {
    from: '2027-03-11',
    to: '2027-03-12',
  });
  assert.deepEqual(
    inspections.map(inspection => inspection.shipDate),
    ['2027-03-12', '2027-03-11'],
  );
});

for (const field of ['customerId', 'terminalId', 'userId']) {
  test(`filters inspections by ${field}`, async () => {
    const warehouse = await createWarehouse(application);
    await sendInspection(warehouse);
    const upload = await sendInspection(
      await addSecondCustomer(await addSecondTerminal(warehouse)),
    );
    const query = { [field]: upload[field] };
    assert.deepEqual(await fetchInspectionIds(warehouse, query), [upload.id]);
  });
}

test('totals the counted scans per store, inactive stores included', async () => {
  const warehouse = await createWarehouse(application);
  const { organization, customer, stores } = warehouse;
  const { id } = await sendMixedInspection(warehouse);
  const storePath = `/api/customers/${customer.id}/stores/${stores[0].id}`;
  await changeRecord(organization, storePath, { active: false });
  const inspection = await fetchJson(warehouse, `/api/inspections/${id}`);
  assert.deepEqual(selectFields(inspection.stores, 'storeCode', 'cases'), [
    ['0012', 1],
    ['0021', 2],
  ]);
});

for (const [query, expectedSequenceNumbers] of [
  [{ result: 'duplicate' }, [4]],
  [{ void: true }, [5]],
  [{ search: 'hd0021000002' }, [2]],
  [{ search: 'store 0021' }, [1, 2]],
  [{ page: 2, pageSize: 3 }, [4, 5]],
]) {
  test(`selects scans by ${JSON.stringify(query)}`, async () => {
    const warehouse = await createWarehouse(application);
    const { id } = await sendMixedInspection(warehouse);
    const path = `/api/inspections/${id}/scans`;
    const scans = await fetchItems(warehouse, path, query);
    assert.deepEqual(
      scans.map(scan => scan.sequenceNumber),
      expectedSequenceNumbers,
    );
  });
}

test("returns a quantity list with the customer's document setting", async () => {
  const warehouse = await createWarehouse(application);
  const { organization, customer } = warehouse;
  const setting = await createDocumentSetting(organization, {
    showSerials: true,
  });
  await changeRecord(organization, `/api/customers/${customer.id}`, {
    documentSettingId: setting.id,
  });
  const { id } = await sendMixedInspection(warehouse);

  const path = `/api/inspections/${id}/quantity-list`;
  const quantityList = await fetchJson(warehouse, path);

  assert.equal(quantityList.documentSetting.title, 'Delivery list');
  assertFields(quantityList, {
    documentNumber: formatDocumentNumber(id),
    revision: 1,
    terminalName: 'Dock 1',
  });
  assert.deepEqual(selectFields(quantityList.storeRows, 'code', 'serials'), [
    ['0012', ['000003']],
    ['0021', ['000001', '000002']],
  ]);
});

async function createExcludedInspection() {
  const warehouse = await createWarehouse(application);
  await sendInspection(warehouse);
  const upload = await sendInspection(warehouse, {
    scans: buildScans(warehouse.stores[1], 4),
  });
  const inspection = await setExclusion(warehouse, upload, 'Practice run');
  return { warehouse, upload, inspection };
}

test('leaves an excluded inspection out of the totals', async () => {
  const { warehouse } = await createExcludedInspection();
  assertFields(await fetchShipment(warehouse), {
    totalCases: 1,
    inspectionCount: 1,
  });
});

test('records who excluded an inspection and why', async () => {
  const { inspection } = await createExcludedInspection();
  assertFields(inspection, {
    status: 'excluded',
    exclusionReason: 'Practice run',
    excludedByAdminName: 'Office Admin',
  });
});

test('counts an inspection again when its exclusion is reversed', async () => {
  const { warehouse, upload } = await createExcludedInspection();
  await setExclusion(warehouse, upload, null);
  assertFields(await fetchShipment(warehouse), { totalCases: 5 });
});

test('keeps an exclusion when a higher revision arrives', async () => {
  const { warehouse, upload } = await createExcludedInspection();
  await sendInspection(warehouse, { ...upload, revision: 2 });
  assertFields(await fetchShipment(warehouse), { totalCases: 1 });
});

test('requires a reason for an exclusion', async () => {
  const warehouse = await createWarehouse(application);
  const { id } = await sendInspection(warehouse);
  const { body } = await warehouse.organization.adminClient
    .patch(`/api/inspections/${id}`)
    .send({ exclusionReason: ' ' })
    .expect(400);
  assert.deepEqual(Object.keys(body.fieldErrors), ['exclusionReason']);
});
