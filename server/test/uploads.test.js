import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { changeRecord } from './support/builders.js';
import {
  addSecondTerminal,
  assertFields,
  buildCancellation,
  buildScan,
  buildScans,
  buildUpload,
  createWarehouse,
  fetchItems,
  fetchJson,
  postUpload,
  selectFields,
  sendInspection,
} from './support/inspections.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

function fetchInspection(warehouse, { id }) {
  return fetchJson(warehouse, `/api/inspections/${id}`);
}

function fetchScans(warehouse, { id }) {
  return fetchItems(warehouse, `/api/inspections/${id}/scans`);
}

test('recomputes totalCases from the counted scans', async () => {
  const warehouse = await createWarehouse(application);
  const [store] = warehouse.stores;
  const upload = await sendInspection(warehouse, {
    totalCases: 99,
    scans: [
      buildScan(store, 1),
      buildScan(store, 1, { result: 'duplicate' }),
      buildScan(store, 2, { void: true }),
      buildScan(store, 3, {
        result: 'unreadable',
        storeId: null,
        serial: null,
      }),
    ],
  });
  assertFields(await fetchInspection(warehouse, upload), {
    totalCases: 1,
    scanCount: 4,
  });
});

test('stores every field of a scan as the phone classified it', async () => {
  const warehouse = await createWarehouse(application);
  const { user: lead } = await addSecondTerminal(warehouse);
  const scan = buildScan(warehouse.stores[0], 1, {
    raw: 'matches no format',
    labelFormatId: warehouse.labelFormat.id,
    sequenceNumber: 7,
    source: 'manual',
    scannedAt: '2027-03-10T06:30:00.123Z',
    userId: lead.id,
    void: true,
    voidedAt: '2027-03-10T06:31:00.999Z',
    voidedByUserId: warehouse.user.id,
  });
  const upload = await sendInspection(warehouse, { scans: [scan] });
  const [storedScan] = await fetchScans(warehouse, upload);
  assertFields(storedScan, scan);
});

test('defaults sequenceNumber to the array order and userId to the author', async () => {
  const warehouse = await createWarehouse(application);
  const scans = buildScans(warehouse.stores[0], 2).reverse();
  const upload = await sendInspection(warehouse, { scans });
  const storedScans = await fetchScans(warehouse, upload);
  assert.deepEqual(selectFields(storedScans, 'serial', 'userId'), [
    ['000002', warehouse.user.id],
    ['000001', warehouse.user.id],
  ]);
});

test('replaces the content with a higher revision', async () => {
  const warehouse = await createWarehouse(application);
  const { id } = await sendInspection(warehouse, { differenceReason: 'Late' });
  const scans = buildScans(warehouse.stores[1], 3);
  await sendInspection(warehouse, { id, revision: 2, memo: 'Bay 4', scans });
  assertFields(await fetchInspection(warehouse, { id }), {
    revision: 2,
    totalCases: 3,
    memo: 'Bay 4',
    differenceReason: null,
  });
  const storedScans = await fetchScans(warehouse, { id });
  assert.deepEqual(selectFields(storedScans, 'id'), selectFields(scans, 'id'));
});

test('changes nothing on a content conflict', async () => {
  const warehouse = await createWarehouse(application);
  const upload = await sendInspection(warehouse);
  const expectedInspection = await fetchInspection(warehouse, upload);
  const scans = [...upload.scans, buildScan(warehouse.stores[0], 2)];
  await postUpload(warehouse, { ...upload, scans }).expect(422);
  assert.deepEqual(
    await fetchInspection(warehouse, upload),
    expectedInspection,
  );
});

test('keeps a cancelled inspection for auditing, outside the totals', async () => {
  const warehouse = await createWarehouse(application);
  const upload = await sendInspection(warehouse);
  await postUpload(warehouse, buildCancellation(upload)).expect(200);
  assertFields(await fetchInspection(warehouse, upload), {
    status: 'cancelled',
    revision: 2,
    scanCount: 1,
  });
  assert.deepEqual(await fetchItems(warehouse, '/api/shipments'), []);
});

test('lists no inspection for the cancellation of an unknown id', async () => {
  const warehouse = await createWarehouse(application);
  const cancellation = buildCancellation(buildUpload(warehouse));
  await postUpload(warehouse, cancellation).expect(200);
  assert.deepEqual(await fetchItems(warehouse, '/api/inspections'), []);
});

test('records an inactive author, their terminal and a different sender', async () => {
  const warehouse = await createWarehouse(application);
  const { organization, user, terminal } = warehouse;
  const sender = await addSecondTerminal(warehouse);
  await changeRecord(organization, `/api/users/${user.id}`, { active: false });
  const upload = buildUpload(warehouse);
  await postUpload(sender, upload).expect(200);
  assertFields(await fetchInspection(warehouse, upload), {
    userId: user.id,
    terminalId: terminal.id,
    sentByUserId: sender.user.id,
  });
});

for (const clockValue of [
  '1970-01-01T00:00:00.000Z',
  '0000-06-01T00:00:00.000Z',
  '+275760-09-13T00:00:00.000Z',
  '-271821-04-20T00:00:00.000Z',
  '2027-03-10T15:30:00+09:00',
]) {
  test(`accepts the clock value ${clockValue}`, async () => {
    const warehouse = await createWarehouse(application);
    const upload = await sendInspection(warehouse, {
      createdAt: clockValue,
      scans: [buildScan(warehouse.stores[0], 1, { scannedAt: clockValue })],
    });
    assert.equal((await fetchScans(warehouse, upload)).length, 1);
  });
}

test('replaces NUL and lone surrogates', async () => {
  const warehouse = await createWarehouse(application);
  const upload = await sendInspection(warehouse, { memo: 'a\0b\uD800' });
  assertFields(await fetchInspection(warehouse, upload), {
    memo: 'a\uFFFDb\uFFFD',
  });
});

test('stores one id separately for two organizations', async () => {
  const warehouse = await createWarehouse(application);
  const { id } = await sendInspection(warehouse);
  await sendInspection(await createWarehouse(application), { id, revision: 2 });
  assertFields(await fetchInspection(warehouse, { id }), { revision: 1 });
  assert.equal((await fetchScans(warehouse, { id })).length, 1);
});

const FOREIGN_REFERENCES = {
  terminalId: other => other.terminal.id,
  userId: other => other.user.id,
  customerId: other => other.customer.id,
  'scans.0.storeId': other => other.stores[0].id,
  'scans.0.labelFormatId': other => other.labelFormat.id,
  'scans.0.userId': other => other.user.id,
  'scans.0.voidedByUserId': other => other.user.id,
};

function setField(upload, field, value) {
  const keys = field.split('.');
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], upload);
  parent[keys.at(-1)] = value;
}

for (const [field, getForeignId] of Object.entries(FOREIGN_REFERENCES)) {
  test(`refuses another organization's id in ${field}`, async () => {
    const warehouse = await createWarehouse(application);
    const foreignId = getForeignId(await createWarehouse(application));
    const upload = buildUpload(warehouse);
    setField(upload, field, foreignId);
    const { body } = await postUpload(warehouse, upload).expect(422);
    assert.equal(
      body.message,
      `${field} "${foreignId}" is not a record of this organization`,
    );
  });
}

const INVALID_VALUES = {
  revision: 0,
  shipDate: '10/03/2027',
  'scans.0.result': 'counted',
  'scans.0.storeId': null,
  'scans.0.scannedAt': 'yesterday',
  'scans.1.sequenceNumber': 1,
  'scans.1.id': '00000000-0000-4000-8000-000000000001',
};

for (const [field, value] of Object.entries(INVALID_VALUES)) {
  test(`names the field and value when ${field} is invalid`, async () => {
    const warehouse = await createWarehouse(application);
    const scans = buildScans(warehouse.stores[0], 2);
    scans[0].id = INVALID_VALUES['scans.1.id'];
    const upload = buildUpload(warehouse, { scans });
    setField(upload, field, value);
    const { body } = await postUpload(warehouse, upload).expect(400);
    assert.equal(
      body.message.split(':')[0],
      `${field} is ${JSON.stringify(value)}`,
    );
  });
}
