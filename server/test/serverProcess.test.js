import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { getDatabaseUrl } from '../../dev/databaseUrl.mjs';
import { startServerProcess } from '../../test/support/serverProcess.mjs';
import { createTemporaryDatabase } from '../../test/support/temporaryDatabase.mjs';
import { runMigrations } from '../src/database/migrations.js';
import { createLogger } from '../src/logging/logger.js';
import {
  createAdminClient,
  createOrganization,
  createTerminal,
} from './support/builders.js';
import { holdLock, waitForBlockedQueries, waitUntil } from './support/locks.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

function waitForClosedPort({ serverUrl }) {
  return waitUntil(
    () =>
      supertest(serverUrl)
        .get('/health')
        .then(
          () => false,
          () => true,
        ),
    `${serverUrl} to refuse connections`,
  );
}

test('applies the migrations once when three servers start together', async testContext => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  testContext.after(dropDatabase);
  const logger = createLogger('silent');

  await assert.doesNotReject(
    Promise.all(
      Array.from({ length: 3 }, () => runMigrations(databaseUrl, logger)),
    ),
  );
});

test('accepts a session that another process started', async testContext => {
  const { cookie } = await createOrganization(application);

  const { serverUrl, stopServer } = await startServerProcess(application);
  testContext.after(() => stopServer());

  await createAdminClient(serverUrl, cookie).get('/api/users').expect(200);
});

test('completes a request in progress before it exits on SIGTERM', async testContext => {
  const server = await startServerProcess(application);
  testContext.after(() => server.stopServer('SIGKILL'));
  const organization = await createOrganization(server);
  const releaseLock = await holdLock(application.pool, 'LOCK terminals');

  const [terminal, exitCode] = await Promise.all([
    createTerminal(organization),
    waitForBlockedQueries(application.pool, 1).then(() =>
      server.stopServer('SIGTERM'),
    ),
    waitForClosedPort(server).finally(releaseLock),
  ]);

  assert.deepEqual([terminal.name, exitCode], ['Dock 1', 0]);
});

test('exits with the cause when the database does not exist', async () => {
  await assert.rejects(
    startServerProcess({ databaseUrl: getDatabaseUrl('tallybay_missing') }),
    /exited with code 1.*Startup failed\. database "tallybay_missing" does not exist/s,
  );
});
