import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { createTemporaryDatabase } from '../../test/support/temporaryDatabase.mjs';
import {
  changeRecord,
  createStore,
  createTerminalClient,
  logInAdmin,
  logInTerminal,
} from './support/builders.js';
import {
  createPopulatedWarehouse,
  readAllRoutes,
} from './support/exampleRequests.js';
import {
  createWarehouse,
  postUpload,
  sendInspection,
} from './support/inspections.js';
import { listProtectedRoutes } from './support/routes.js';
import { startTestApplication } from './support/testApplication.js';

const DEPLOYMENT_GUIDE_URL = new URL(
  '../../docs/deployment.md',
  import.meta.url,
);

const application = await startTestApplication();
const backupDirectory = await mkdtemp(path.join(tmpdir(), 'tallybay-backup-'));
after(application.stopApplication);
after(() => rm(backupDirectory, { recursive: true }));

/** Runs the deployment guide's shell block that starts with `programName`. */
async function runDocumentedCommands(programName, { databaseUrl }) {
  const guide = await readFile(DEPLOYMENT_GUIDE_URL, 'utf8');
  const [, script] = guide.match(
    new RegExp(`\`\`\`sh\n(${programName} [^\`]+)`),
  );
  await promisify(execFile)('sh', ['-ec', script], {
    cwd: backupDirectory,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

function createBackup() {
  return runDocumentedCommands('pg_dump', application);
}

/** Restores the backup, and returns `warehouse` logged in to a server that uses it. */
async function restoreBackup(testContext, warehouse) {
  const database = await createTemporaryDatabase();
  await runDocumentedCommands('pg_restore', database);
  const { serverUrl, stopApplication } = await startTestApplication(
    {},
    database,
  );
  testContext.after(stopApplication);

  const organization = { ...warehouse.organization, serverUrl };
  return {
    ...warehouse,
    organization: { ...organization, ...(await logInAdmin(organization)) },
    ...(await logInTerminal(organization, warehouse)),
  };
}

async function syncMasters({ terminalClient }, since) {
  const { body } = await terminalClient
    .get('/masters')
    .query({ since })
    .expect(200);
  return { ...body, storeNames: body.stores.map(({ name }) => name) };
}

/** The terminal syncs a store name that the restored backup does not contain. */
async function restoreAfterSyncedEdit(testContext) {
  const warehouse = await createWarehouse(application);
  const { organization, customer, stores } = warehouse;
  await createBackup();
  await changeRecord(
    organization,
    `/api/customers/${customer.id}/stores/${stores[0].id}`,
    { name: 'Not in the backup' },
  );
  const { masterVersion: cursor } = await syncMasters(warehouse, 0);
  return {
    cursor,
    restoredWarehouse: await restoreBackup(testContext, warehouse),
  };
}

test('returns the same from every GET route after a restore', async testContext => {
  const routes = await listProtectedRoutes(application);
  const warehouse = await createPopulatedWarehouse(application);
  await createBackup();

  const restoredWarehouse = await restoreBackup(testContext, warehouse);

  assert.deepEqual(
    await readAllRoutes(routes, restoredWarehouse),
    await readAllRoutes(routes, warehouse),
  );
});

test('deduplicates an upload that the backup contains', async testContext => {
  const warehouse = await createWarehouse(application);
  const upload = await sendInspection(warehouse);
  await createBackup();

  const restoredWarehouse = await restoreBackup(testContext, warehouse);

  await postUpload(restoredWarehouse, upload).expect(409);
});

test('does not restore a token that was revoked after the backup', async testContext => {
  const warehouse = await createWarehouse(application);
  await createBackup();
  await warehouse.organization.adminClient
    .post(`/api/terminals/${warehouse.terminal.id}/release`)
    .expect(200);

  const { organization } = await restoreBackup(testContext, warehouse);

  await createTerminalClient(organization.serverUrl, warehouse.token)
    .get('/masters')
    .expect(401);
});

test('resets a sync cursor that was issued after the backup', async testContext => {
  const { restoredWarehouse, cursor } =
    await restoreAfterSyncedEdit(testContext);

  const { isCursorReset, storeNames } = await syncMasters(
    restoredWarehouse,
    cursor,
  );

  assert.equal(isCursorReset, true);
  assert.deepEqual(storeNames, ['Store 0012', 'Store 0021']);
});

test('resets that cursor also when masters were edited after the restore', async testContext => {
  const { restoredWarehouse, cursor } =
    await restoreAfterSyncedEdit(testContext);
  const { organization, customer } = restoredWarehouse;

  await createStore(organization, customer, { name: 'After the restore' });

  const { isCursorReset, storeNames } = await syncMasters(
    restoredWarehouse,
    cursor,
  );
  assert.equal(isCursorReset, true);
  assert.deepEqual(storeNames, [
    'Store 0012',
    'Store 0021',
    'After the restore',
  ]);
});
