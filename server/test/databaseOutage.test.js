import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { queryMaintenanceDatabase } from '../../dev/maintenanceDatabase.mjs';
import { startServerProcess } from '../../test/support/serverProcess.mjs';
import { createCustomer, createOrganization } from './support/builders.js';
import { holdLock, waitForBlockedQueries, waitUntil } from './support/locks.js';
import { startTestApplication } from './support/testApplication.js';

// Distinguishes the server's connections from those of the test.
const APPLICATION_NAME = 'server-under-test';

const { databaseUrl, pool, stopApplication } = await startTestApplication();
const databaseName = new URL(databaseUrl).pathname.slice(1);
const server = await startServerProcess({
  databaseUrl,
  environment: { PGAPPNAME: APPLICATION_NAME },
});
after(async () => {
  await server.stopServer();
  await stopApplication();
});

function terminateServerConnections() {
  return waitUntil(async () => {
    const { rowCount } = await queryMaintenanceDatabase(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND application_name = $2`,
      [databaseName, APPLICATION_NAME],
    );
    return rowCount === 0;
  }, "the end of the server's connections");
}

async function runDuringOutage(sendRequest) {
  await queryMaintenanceDatabase(
    `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`,
  );
  try {
    await terminateServerConnections();
    return await sendRequest();
  } finally {
    await queryMaintenanceDatabase(
      `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`,
    );
  }
}

function requestHealth() {
  return supertest(server.serverUrl).get('/health');
}

test('keeps serving after its idle connections are lost', async () => {
  const { adminClient } = await createOrganization(server);

  await terminateServerConnections();

  await adminClient.get('/api/customers').expect(200);
});

test('rolls back a write whose connection is lost in the transaction', async () => {
  const organization = await createOrganization(server);
  const customer = await createCustomer(organization);
  const path = `/api/customers/${customer.id}`;
  // The write stops here, after it has updated the customer's row.
  const releaseLock = await holdLock(
    pool,
    'LOCK customer_label_formats IN SHARE MODE',
  );

  await Promise.all([
    organization.adminClient.patch(path).send({ name: 'Sunrise' }).expect(500),
    waitForBlockedQueries(pool, 1)
      .then(terminateServerConnections)
      .finally(releaseLock),
  ]);

  await organization.adminClient.get(path).expect(200, customer);
});

test('fails the health check only while the database is unavailable', async () => {
  const { status, body } = await runDuringOutage(requestHealth);

  assert.deepEqual([status, body.code], [503, 'databaseUnavailable']);
  await requestHealth().expect(200, { status: 'ok' });
});

test('returns 500, and not the 401 that ends a login, during an outage', async () => {
  const { adminClient } = await createOrganization(server);

  await runDuringOutage(() =>
    adminClient.get('/api/customers').expect(500, {
      code: 'internalError',
      message: 'the request failed; the server log has the cause',
    }),
  );
});
