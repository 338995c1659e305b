import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readMasterVersion } from '../src/masters/masterVersion.js';
import {
  changeRecord,
  createCustomerWithStores,
  createOrganization,
  logInTerminal,
} from './support/builders.js';
import { readFixture } from './support/importFiles.js';
import {
  importStores,
  listRowValues,
  requestStoreImport,
} from './support/imports.js';
import { holdLock, waitForBlockedQueries } from './support/locks.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

const HEADER = 'Store code,Store name\n';

async function createImportTarget(storeCodes = []) {
  const organization = await createOrganization(application);
  const { customer, stores } = await createCustomerWithStores(organization, {
    storeCodes,
  });
  return { organization, customer, stores };
}

async function fetchMasters({ adminClient }) {
  const { body } = await adminClient.get('/api/masters').expect(200);
  return body;
}

async function fetchStores(organization) {
  const { stores } = await fetchMasters(organization);
  return stores.map(({ code, name }) => [code, name]);
}

async function importFixture(fileName) {
  const { organization, customer } = await createImportTarget();
  await importStores(organization, customer, readFixture(fileName));
  return fetchStores(organization);
}

test('imports codes 0001 to 0400 from a workbook with a title and an extra column', async () => {
  const stores = await importFixture('stores-400.xlsx');
  const expectedCodes = Array.from({ length: 400 }, (_, index) =>
    String(index + 1).padStart(4, '0'),
  );
  assert.deepEqual(
    stores.map(([code]) => code),
    expectedCodes,
  );
});

test('imports a CSV file saved by Japanese Excel', async () => {
  assert.deepEqual(await importFixture('stores-cp932.csv'), [
    ['8', '駅前店'],
    ['12', '川崎店, 本館'],
    ['13', '㈱丘の上ストア'],
    ['21', '東門店'],
  ]);
});

test('imports a semicolon file and keeps a formula as text', async () => {
  assert.deepEqual(await importFixture('stores-semicolon.csv'), [
    ['012', 'Café Müller'],
    ['101', 'Saint-Étienne'],
    ['110', '=1+1'],
  ]);
});

test('previews added, changed and unchanged rows', async () => {
  const { organization, customer } = await createImportTarget(['0012', '0021']);
  const content = `${HEADER}12,Store 0012\n21,Hillside\n30,Harbor`;
  const { rows } = await importStores(organization, customer, content, {
    dryRun: true,
  });
  assert.deepEqual(
    rows.map(({ storeCode, status }) => [storeCode, status]),
    [
      ['0012', 'unchanged'],
      ['0021', 'changed'],
      ['30', 'added'],
    ],
  );
});

test('saves nothing in a dry run', async () => {
  const { organization, customer } = await createImportTarget();
  await importStores(organization, customer, `${HEADER}30,Harbor`, {
    dryRun: true,
  });
  assert.deepEqual(await fetchStores(organization), []);
});

test('saves no row when one has an error', async () => {
  const { organization, customer } = await createImportTarget();
  const { body } = await requestStoreImport(
    organization,
    customer,
    `${HEADER}30,Harbor\n31,`,
  ).expect(422);
  assert.equal(
    body.message,
    'Nothing was imported. The file has 1 row with an error. Row 3 (31): The store name is empty.',
  );
  assert.deepEqual(await fetchStores(organization), []);
});

test('changes no row and no master version when a file is imported again', async () => {
  const { organization, customer } = await createImportTarget();
  const content = readFixture('stores-400.xlsx');
  await importStores(organization, customer, content);
  const expectedMasters = await fetchMasters(organization);
  const expectedVersion = await readMasterVersion(
    application.pool,
    organization.id,
  );

  const { counts } = await importStores(organization, customer, content);

  assert.equal(counts.unchanged, 400);
  assert.deepEqual(await fetchMasters(organization), expectedMasters);
  assert.equal(
    await readMasterVersion(application.pool, organization.id),
    expectedVersion,
  );
});

test('renames a store whose code differs in zeros or case, and keeps its code', async () => {
  const { organization, customer } = await createImportTarget(['0012', 'A1']);
  await importStores(
    organization,
    customer,
    `${HEADER}12,Riverside\na1,Airport`,
  );
  assert.deepEqual(await fetchStores(organization), [
    ['0012', 'Riverside'],
    ['A1', 'Airport'],
  ]);
});

test('appends new stores after the existing ones, in file order', async () => {
  const { organization, customer } = await createImportTarget(['50']);
  await importStores(organization, customer, `${HEADER}9,Harbor\n3,Airport`);
  assert.deepEqual(await fetchStores(organization), [
    ['50', 'Store 50'],
    ['9', 'Harbor'],
    ['3', 'Airport'],
  ]);
});

test('leaves a deactivated store inactive', async () => {
  const { organization, customer, stores } = await createImportTarget(['12']);
  await changeRecord(
    organization,
    `/api/customers/${customer.id}/stores/${stores[0].id}`,
    { active: false },
  );
  await importStores(organization, customer, `${HEADER}12,Riverside`);
  const {
    stores: [store],
  } = await fetchMasters(organization);
  assert.deepEqual([store.name, store.active], ['Riverside', false]);
});

test('sends a terminal only the stores that the import changed', async () => {
  const { organization, customer } = await createImportTarget(['12', '21']);
  const { terminalClient } = await logInTerminal(organization);
  const masterVersion = await readMasterVersion(
    application.pool,
    organization.id,
  );
  await importStores(
    organization,
    customer,
    `${HEADER}12,Store 12\n21,Hillside\n30,Harbor`,
  );
  const { body } = await terminalClient
    .get(`/masters?since=${masterVersion}`)
    .expect(200);
  assert.deepEqual(
    body.stores.map(({ code }) => code),
    ['21', '30'],
  );
});

test('adds a store once when two imports run concurrently', async () => {
  const { organization, customer } = await createImportTarget();
  const releaseLock = await holdLock(
    application.pool,
    'SELECT FROM organizations WHERE id = $1 FOR NO KEY UPDATE',
    [organization.id],
  );
  const imports = [1, 2].map(() =>
    importStores(organization, customer, `${HEADER}30,Harbor`),
  );
  await waitForBlockedQueries(application.pool, imports.length);
  await releaseLock();

  const results = await Promise.all(imports);

  assert.deepEqual(
    results.flatMap(result => listRowValues(result, 'added', 'storeCode')),
    [['30']],
  );
});

test("treats another organization's customer as unknown", async () => {
  const { customer } = await createImportTarget();
  const otherOrganization = await createOrganization(application);
  await requestStoreImport(
    otherOrganization,
    customer,
    `${HEADER}30,Harbor`,
  ).expect(404);
});

test('names the field when the request has no file', async () => {
  const { organization, customer } = await createImportTarget();
  const { body } = await organization.adminClient
    .post(`/api/customers/${customer.id}/store-imports`)
    .expect(400);
  assert.deepEqual(body.fieldErrors, { file: 'Choose a file.' });
});
