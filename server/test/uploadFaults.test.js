import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startServerProcess } from '../../test/support/serverProcess.mjs';
import { createTerminalClient } from './support/builders.js';
import { importPlan } from './support/imports.js';
import {
  assertFields,
  buildScans,
  buildUpload,
  createWarehouse,
  fetchItems,
  fetchJson,
  fetchShipment,
  postUpload,
  selectFields,
  sendInspection,
  SHIP_DATE,
} from './support/inspections.js';
import { holdLock, waitForBlockedQueries } from './support/locks.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

/** Returns `warehouse` with its terminal connected to a new process on the same database. */
async function connectToNewProcess(testContext, warehouse) {
  const { serverUrl, stopServer } = await startServerProcess(application);
  testContext.after(() => stopServer('SIGKILL'));
  const terminalClient = createTerminalClient(serverUrl, warehouse.token);
  return { ...warehouse, terminalClient, stopServer };
}

// Stops each transaction after it has written and counted its scans.
function blockCommits() {
  return holdLock(application.pool, 'LOCK shipment_stores IN SHARE MODE');
}

/** Lets none of the requests commit until `transactionCount` of them are in progress. */
async function runConcurrently(transactionCount, startRequests) {
  const releaseLock = await blockCommits();
  const resultsPromise = Promise.all(startRequests());
  await waitForBlockedQueries(application.pool, transactionCount).finally(
    releaseLock,
  );
  return resultsPromise;
}

async function killServerDuringUpload(testContext, warehouse, upload) {
  const sender = await connectToNewProcess(testContext, warehouse);
  const releaseLock = await blockCommits();
  const rejectionPromise = assert.rejects(postUpload(sender, upload));
  await waitForBlockedQueries(application.pool, 1);
  await sender.stopServer('SIGKILL');
  await releaseLock();
  await rejectionPromise;
}

async function countStoredScans({ id }) {
  const sql = 'SELECT FROM scans WHERE inspection_id = $1';
  const { rowCount } = await application.pool.query(sql, [id]);
  return rowCount;
}

test('answers ten identical uploads to two processes with one 200 and nine 409', async testContext => {
  const warehouse = await createWarehouse(application);
  const senders = [
    warehouse,
    await connectToNewProcess(testContext, warehouse),
  ];
  const upload = buildUpload(warehouse, {
    scans: buildScans(warehouse.stores[0], 200),
  });

  const responses = await runConcurrently(8, () =>
    Array.from({ length: 10 }, (_, index) =>
      postUpload(senders[index % 2], upload),
    ),
  );

  const statuses = responses.map(response => response.status).sort();
  assert.deepEqual(statuses, [200, ...Array(9).fill(409)]);
  assert.equal(await countStoredScans(upload), 200);
});

test('merges concurrent uploads for one shipment', async testContext => {
  const warehouse = await createWarehouse(application);
  const senders = [
    warehouse,
    await connectToNewProcess(testContext, warehouse),
  ];
  await sendInspection(warehouse);

  // Each inspection starts with the last case of the one before it.
  await runConcurrently(6, () =>
    Array.from({ length: 6 }, (_, index) =>
      sendInspection(senders[index % 2], {
        scans: buildScans(warehouse.stores[0], 11, 1 + index * 10),
      }),
    ),
  );

  assertFields(await fetchShipment(warehouse), {
    inspectionCount: 7,
    totalCases: 61,
    overlapCount: 6,
  });
});

test('compares an upload with a plan that is imported at the same time', async () => {
  const warehouse = await createWarehouse(application);
  const { organization, customer } = warehouse;
  await runConcurrently(2, () => [
    sendInspection(warehouse),
    importPlan(organization, customer, SHIP_DATE, 'Store code,Cases\n12,3'),
  ]);
  assertFields(await fetchShipment(warehouse), {
    totalCases: 1,
    missingCases: 2,
  });
});

test('keeps the highest of concurrent revisions', async () => {
  const warehouse = await createWarehouse(application);
  const upload = await sendInspection(warehouse);
  await runConcurrently(3, () =>
    [3, 4, 2].map(revision =>
      postUpload(warehouse, {
        ...upload,
        revision,
        scans: buildScans(warehouse.stores[0], revision),
      }),
    ),
  );
  assertFields(await fetchShipment(warehouse), { totalCases: 4 });
  assert.equal(await countStoredScans(upload), 4);
});

test('swaps the shipping dates of two inspections without a deadlock', async () => {
  const warehouse = await createWarehouse(application);
  const nextDate = '2027-03-11';
  const firstUpload = await sendInspection(warehouse);
  const secondUpload = await sendInspection(warehouse, {
    shipDate: nextDate,
    scans: buildScans(warehouse.stores[1], 2),
  });
  await runConcurrently(2, () => [
    sendInspection(warehouse, {
      ...firstUpload,
      revision: 2,
      shipDate: nextDate,
    }),
    sendInspection(warehouse, {
      ...secondUpload,
      revision: 2,
      shipDate: SHIP_DATE,
    }),
  ]);
  const shipments = await fetchItems(warehouse, '/api/shipments');
  assert.deepEqual(selectFields(shipments, 'shipDate', 'totalCases'), [
    [nextDate, 1],
    [SHIP_DATE, 2],
  ]);
});

test('stores nothing of an upload when the server is killed before the commit', async testContext => {
  const warehouse = await createWarehouse(application);
  const upload = buildUpload(warehouse, {
    scans: buildScans(warehouse.stores[0], 500),
  });

  await killServerDuringUpload(testContext, warehouse, upload);

  assert.equal(await countStoredScans(upload), 0);
  await postUpload(warehouse, upload).expect(200);
  assertFields(await fetchShipment(warehouse), { totalCases: 500 });
});

test('keeps the earlier revision whole when the server is killed while replacing it', async testContext => {
  const warehouse = await createWarehouse(application);
  const upload = await sendInspection(warehouse);
  const scans = buildScans(warehouse.stores[1], 500);

  await killServerDuringUpload(testContext, warehouse, {
    ...upload,
    revision: 2,
    scans,
  });

  // The retry waits for the killed transaction's row lock.
  await postUpload(warehouse, upload).expect(409);
  assertFields(await fetchJson(warehouse, `/api/inspections/${upload.id}`), {
    revision: 1,
    totalCases: 1,
  });
});
