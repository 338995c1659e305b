import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { incrementMasterVersion } from '../src/masters/masterVersion.js';
import {
  changeRecord,
  createCustomerWithStores,
  createDocumentSetting,
  createOrganization,
  createStore,
  logInTerminal,
} from './support/builders.js';
import { holdLock, waitForBlockedQueries } from './support/locks.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

const NO_CHANGES = {
  customers: [],
  stores: [],
  labelFormats: [],
  documentSettings: [],
  shippingPlans: [],
};

async function createSyncedTerminal() {
  const organization = await createOrganization(application);
  const { customer, stores, labelFormat } =
    await createCustomerWithStores(organization);
  const documentSetting = await createDocumentSetting(organization);
  const { terminalClient } = await logInTerminal(organization);

  async function syncMasters(since) {
    const response = await terminalClient
      .get('/masters')
      .query({ since })
      .expect(200);
    return response.body;
  }

  const pathsByCollection = {
    customers: `/api/customers/${customer.id}`,
    stores: `/api/customers/${customer.id}/stores/${stores[0].id}`,
    labelFormats: `/api/label-formats/${labelFormat.id}`,
    documentSettings: `/api/document-settings/${documentSetting.id}`,
  };
  const firstSync = await syncMasters(0);
  return {
    organization,
    customer,
    stores,
    pathsByCollection,
    syncMasters,
    firstSync,
  };
}

function collectStoreNames(syncResponses) {
  const stores = syncResponses.flatMap(response => response.stores);
  return Object.fromEntries(stores.map(({ code, name }) => [code, name]));
}

test('returns every master for since=0', async () => {
  const { customer, stores, firstSync } = await createSyncedTerminal();

  assert.deepEqual(firstSync.stores, stores);
  assert.deepEqual(
    firstSync.customers.map(({ id }) => id),
    [customer.id],
  );
  assert.deepEqual(
    firstSync.labelFormats.map(({ id }) => id),
    customer.labelFormatIds,
  );
  assert.equal(firstSync.documentSettings.length, 1);
});

for (const since of [
  undefined,
  '2999-01-01T00:00:00Z',
  '2999-01-01T09:00:00+09:00',
]) {
  test(`returns every master when since is ${since}`, async () => {
    const { syncMasters, firstSync } = await createSyncedTerminal();

    assert.deepEqual(await syncMasters(since), firstSync);
  });
}

test('returns nothing for the current masterVersion', async () => {
  const { syncMasters, firstSync } = await createSyncedTerminal();
  const { masterVersion } = firstSync;

  assert.deepEqual(await syncMasters(masterVersion), {
    masterVersion,
    ...NO_CHANGES,
  });
});

for (const collection of [
  'customers',
  'stores',
  'labelFormats',
  'documentSettings',
]) {
  test(`returns only the deactivated record of ${collection}`, async () => {
    const { organization, pathsByCollection, syncMasters, firstSync } =
      await createSyncedTerminal();

    const { updatedAt } = await changeRecord(
      organization,
      pathsByCollection[collection],
      { active: false },
    );

    const { masterVersion, ...changes } = await syncMasters(
      firstSync.masterVersion,
    );
    const expectedRecord = {
      ...firstSync[collection][0],
      active: false,
      updatedAt,
    };
    assert.deepEqual(changes, {
      ...NO_CHANGES,
      [collection]: [expectedRecord],
    });
    assert.ok(masterVersion > firstSync.masterVersion);
  });
}

test('gives an admin the same masters as a terminal', async () => {
  const { organization, firstSync } = await createSyncedTerminal();
  const { customers, stores, labelFormats, documentSettings } = firstSync;

  await organization.adminClient
    .get('/api/masters')
    .expect(200, { customers, stores, labelFormats, documentSettings });
});

test('raises masterVersion to the epoch milliseconds', async () => {
  const { customer, firstSync } = await createSyncedTerminal();

  assert.ok(firstSync.masterVersion >= Date.parse(customer.updatedAt));
});

test('increments a masterVersion that is ahead of the clock', async () => {
  const { id } = await createOrganization(application);
  const futureVersion = Date.parse('2999-01-01');
  await application.pool.query(
    'UPDATE organizations SET master_version = $2 WHERE id = $1',
    [id, futureVersion],
  );

  assert.equal(
    await incrementMasterVersion(application.pool, id),
    futureVersion + 1,
  );
});

test('returns none of an edit that commits between the queries of one sync', async () => {
  const { organization, syncMasters, firstSync } = await createSyncedTerminal();
  // The sync reads customers, then waits here until the edit of both commits.
  const commitEdit = await holdLock(
    application.pool,
    `LOCK stores;
     UPDATE customers SET name = 'Edited' WHERE org_id = '${organization.id}';
     UPDATE stores SET name = 'Edited' WHERE org_id = '${organization.id}'`,
  );

  const [concurrentSync] = await Promise.all([
    syncMasters(0),
    waitForBlockedQueries(application.pool, 1).finally(commitEdit),
  ]);

  assert.deepEqual(concurrentSync, firstSync);
});

test('misses no row when a later edit starts before an earlier one commits', async () => {
  const {
    organization,
    customer,
    stores,
    pathsByCollection,
    syncMasters,
    firstSync,
  } = await createSyncedTerminal();
  const { pool } = application;
  const releaseLock = await holdLock(
    pool,
    'SELECT FROM stores WHERE id = $1 FOR SHARE',
    [stores[0].id],
  );

  const [concurrentSync] = await Promise.all([
    waitForBlockedQueries(pool, 2)
      .then(() => syncMasters(firstSync.masterVersion))
      .finally(releaseLock),
    changeRecord(organization, pathsByCollection.stores, { name: 'Earlier' }),
    waitForBlockedQueries(pool, 1).then(() =>
      createStore(organization, customer, { code: '0030', name: 'Later' }),
    ),
  ]);
  const finalSync = await syncMasters(concurrentSync.masterVersion);

  assert.deepEqual(collectStoreNames([concurrentSync, finalSync]), {
    '0012': 'Earlier',
    '0030': 'Later',
  });
});

test('misses no row when syncing repeatedly during edits by five writers', async () => {
  const { organization, customer, syncMasters, firstSync } =
    await createSyncedTerminal();
  async function createTwentyStores() {
    for (let index = 0; index < 20; index++) {
      await createStore(organization, customer);
    }
  }
  let isWriting = true;
  const writers = Promise.all(
    Array.from({ length: 5 }, createTwentyStores),
  ).finally(() => {
    isWriting = false;
  });

  const syncResponses = [firstSync];
  while (isWriting) {
    syncResponses.push(await syncMasters(syncResponses.at(-1).masterVersion));
  }
  await writers;
  syncResponses.push(await syncMasters(syncResponses.at(-1).masterVersion));

  assert.deepEqual(
    collectStoreNames(syncResponses),
    collectStoreNames([await syncMasters(0)]),
  );
});
