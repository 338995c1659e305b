import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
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

const LATER_TIME = '2027-03-10T08:00:00.000Z';

// The later inspection is sent first.
async function createOverlappingShipment() {
  const warehouse = await createWarehouse(application);
  const [store] = warehouse.stores;
  const laterUpload = await sendInspection(await addSecondTerminal(warehouse), {
    createdAt: LATER_TIME,
    scans: buildScans(store, 3, 3),
  });
  const earlierUpload = await sendInspection(warehouse, {
    scans: buildScans(store, 3),
  });
  const shipment = await fetchShipment(warehouse);
  return { warehouse, earlierUpload, laterUpload, shipment };
}

for (const [description, buildSecondScan, totalCases, overlapCount] of [
  ['the same label', ([store]) => buildScan(store, 'A1'), 1, 1],
  [
    'the same store and serial',
    ([store]) => buildScan(store, 'a1', { raw: 'QR-12-A1' }),
    1,
    1,
  ],
  [
    'the same raw',
    ([, store]) => buildScan(store, 9, { raw: 'hd00120000a1' }),
    1,
    1,
  ],
  ["another store's serial", ([, store]) => buildScan(store, 'A1'), 2, 0],
  [
    'a void scan of the label',
    ([store]) => buildScan(store, 'A1', { void: true }),
    1,
    0,
  ],
]) {
  test(`has totalCases ${totalCases} when a second inspection has ${description}`, async () => {
    const warehouse = await createWarehouse(application);
    const { stores } = warehouse;
    await sendInspection(warehouse, { scans: [buildScan(stores[0], 'A1')] });
    await sendInspection(warehouse, { scans: [buildSecondScan(stores)] });
    assertFields(await fetchShipment(warehouse), { totalCases, overlapCount });
  });
}

test('does not merge different labels that have no serial', async () => {
  const warehouse = await createWarehouse(application);
  for (const caseNumber of [1, 2]) {
    const scan = buildScan(warehouse.stores[0], caseNumber, { serial: null });
    await sendInspection(warehouse, { scans: [scan] });
  }
  assertFields(await fetchShipment(warehouse), { totalCases: 2 });
});

test('keeps other customers and shipping dates in separate shipments', async () => {
  const warehouse = await createWarehouse(application);
  await sendInspection(warehouse);
  await sendInspection(warehouse, { shipDate: '2027-03-11' });
  await sendInspection(await addSecondCustomer(warehouse));
  const shipments = await fetchItems(warehouse, '/api/shipments');
  assert.deepEqual(
    selectFields(shipments, 'shipDate', 'customerName', 'totalCases'),
    [
      ['2027-03-11', 'Maple Foods', 1],
      ['2027-03-10', 'Maple Foods', 1],
      ['2027-03-10', 'Sunrise Market', 1],
    ],
  );
});

test('counts an overlap for the inspection that was started first', async () => {
  const { warehouse, earlierUpload, laterUpload, shipment } =
    await createOverlappingShipment();
  const path = `/api/shipments/${shipment.id}/overlaps`;
  const overlaps = await fetchItems(warehouse, path);
  assert.deepEqual(
    selectFields(overlaps, 'raw', 'firstInspectionId', 'inspectionId'),
    [['HD0012000003', earlierUpload.id, laterUpload.id]],
  );
});

test('counts an overlap when its first inspection is excluded', async () => {
  const { warehouse, earlierUpload } = await createOverlappingShipment();
  await setExclusion(warehouse, earlierUpload, 'Practice run');
  assertFields(await fetchShipment(warehouse), {
    totalCases: 3,
    overlapCount: 0,
  });
});

test('returns one quantity list for all terminals', async () => {
  const { warehouse, shipment } = await createOverlappingShipment();
  const path = `/api/shipments/${shipment.id}/quantity-list`;
  const { terminalName, storeRows } = await fetchJson(warehouse, path);
  assert.equal(terminalName, 'Dock 1; Dock 2');
  assert.deepEqual(selectFields(storeRows, 'code', 'cases'), [['0012', 5]]);
});

test('recounts both shipments when a revision changes the shipping date', async () => {
  const { warehouse, earlierUpload } = await createOverlappingShipment();
  await sendInspection(warehouse, {
    ...earlierUpload,
    revision: 2,
    shipDate: '2027-03-11',
  });
  const shipments = await fetchItems(warehouse, '/api/shipments');
  assert.deepEqual(
    selectFields(shipments, 'shipDate', 'totalCases', 'overlapCount'),
    [
      ['2027-03-11', 3, 0],
      ['2027-03-10', 3, 0],
    ],
  );
});

test('counts the union of any inspections', async () => {
  const warehouse = await createWarehouse(application);
  const caseNumbersArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: 15 }));
  const property = fc.asyncProperty(
    fc.array(caseNumbersArbitrary, { minLength: 1, maxLength: 4 }),
    async caseNumberLists => {
      const sender = await addSecondCustomer(warehouse);
      const [store] = sender.stores;
      for (const caseNumbers of caseNumberLists) {
        const scans = caseNumbers.map(number => buildScan(store, number));
        await sendInspection(sender, { scans });
      }
      const [shipment] = await fetchItems(sender, '/api/shipments', {
        customerId: sender.customer.id,
      });
      const totalCases = new Set(caseNumberLists.flat()).size;
      const overlapCount = caseNumberLists.flat().length - totalCases;
      assertFields(shipment, { totalCases, overlapCount });
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 15 });
});
