// The tests are generated from the route list, so a new route is included. If
// it needs input, its last test fails until exampleRequests.js provides that.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { queryRows } from '../src/database/queries.js';
import {
  buildExampleRequest,
  createPopulatedWarehouse,
  readAllRoutes,
  sendExampleRequest,
  sendRouteRequest,
} from './support/exampleRequests.js';
import {
  buildCancellation,
  fetchItems,
  postUpload,
} from './support/inspections.js';
import { listProtectedRoutes } from './support/routes.js';
import { startTestApplication } from './support/testApplication.js';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const COLLECTIONS_BY_ID_FIELD = {
  customerId: 'customers',
  documentSettingId: 'document-settings',
  labelFormatId: 'label-formats',
  terminalId: 'terminals',
  userId: 'users',
};

const application = await startTestApplication();
const routes = await listProtectedRoutes(application);
const otherWarehouse = await createPopulatedWarehouse(application);
after(application.stopApplication);

/** Returns the object of `request` that holds the id at `idPath`, and its key. */
function locateId(request, idPath) {
  const keys = idPath.split('.');
  const field = keys.pop();
  return [keys.reduce((parent, key) => parent[key], request), field];
}

async function fetchOtherOrganizationId(route, idPath) {
  const [parent, field] = locateId(
    await buildExampleRequest(route, otherWarehouse),
    idPath,
  );
  const collection =
    idPath === 'body.id' ? 'inspections' : COLLECTIONS_BY_ID_FIELD[field];
  const id = collection
    ? (await fetchItems(otherWarehouse, `/api/${collection}`))[0].id
    : parent[field];
  assert.ok(id, `COLLECTIONS_BY_ID_FIELD has no entry for ${field}`);
  return id;
}

/** Sends the route's example with `id` at `idPath`; the result has no ids. */
async function sendWithId(route, warehouse, idPath, id) {
  const request = await buildExampleRequest(route, warehouse);
  const [parent, field] = locateId(request, idPath);
  parent[field] = id;
  const { status, text } = await sendRouteRequest(route, warehouse, request);
  return { status, text: text.replace(UUID_PATTERN, '<id>') };
}

async function readOtherOrganizationRows() {
  const tables = await queryRows(
    application.pool,
    "SELECT table_name AS name FROM information_schema.columns WHERE column_name = 'org_id'",
  );
  const selects = tables.map(
    ({ name }) => `SELECT ${name}::text FROM ${name} WHERE org_id = $1`,
  );
  return queryRows(
    application.pool,
    `${selects.join(' UNION ALL ')} ORDER BY 1`,
    [otherWarehouse.organization.id],
  );
}

async function assertOtherOrganizationUnchanged(sendRequests) {
  const expectedRows = await readOtherOrganizationRows();
  await sendRequests();
  assert.deepEqual(await readOtherOrganizationRows(), expectedRows);
}

for (const route of routes) {
  test(route.name, async testContext => {
    const warehouse = await createPopulatedWarehouse(application);

    for (const idPath of route.idPaths) {
      await testContext.test(
        `treats another organization's ${idPath} like an unknown id`,
        async () => {
          const otherId = await fetchOtherOrganizationId(route, idPath);

          await assertOtherOrganizationUnchanged(async () => {
            assert.deepEqual(
              await sendWithId(route, warehouse, idPath, otherId),
              await sendWithId(route, warehouse, idPath, randomUUID()),
            );
          });
        },
      );
    }

    await testContext.test(
      "succeeds without changing another organization's rows",
      () =>
        assertOtherOrganizationUnchanged(async () => {
          const response = await sendExampleRequest(route, warehouse);
          assert.ok(response.ok, response.text);
        }),
    );
  });
}

test('returns the same from every GET route after another organization adds similar data', async () => {
  const warehouse = await createPopulatedWarehouse(application);
  const expectedTexts = await readAllRoutes(routes, warehouse);

  await createPopulatedWarehouse(application);

  assert.deepEqual(await readAllRoutes(routes, warehouse), expectedTexts);
});

test("does not cancel another organization's inspection", async () => {
  const warehouse = await createPopulatedWarehouse(application);
  const [inspection] = await fetchItems(otherWarehouse, '/api/inspections');

  await assertOtherOrganizationUnchanged(() =>
    postUpload(warehouse, buildCancellation(inspection)).expect(200),
  );
});

test("includes org_id in every primary and foreign key of an organization's data", async () => {
  const keysWithoutOrgId = await queryRows(
    application.pool,
    `SELECT conname AS name FROM pg_constraint
     WHERE connamespace = 'public'::regnamespace AND contype IN ('p', 'f')
       AND pg_get_constraintdef(oid) NOT LIKE '%org_id%'
     ORDER BY conname`,
  );

  assert.deepEqual(
    keysWithoutOrgId.map(({ name }) => name),
    ['migrations_pkey', 'organizations_pkey', 'throttled_attempts_pkey'],
  );
});
