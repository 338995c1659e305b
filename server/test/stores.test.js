import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  changeRecord,
  createCustomer,
  createCustomerWithStores,
  createOrganization,
} from './support/builders.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

async function createStores(storeCodes) {
  const organization = await createOrganization(application);
  const { customer, stores } = await createCustomerWithStores(organization, {
    storeCodes,
  });
  return { organization, stores, path: `/api/customers/${customer.id}/stores` };
}

async function listStoreCodes({ adminClient }, path) {
  const { body } = await adminClient.get(path).expect(200);
  return body.items.map(({ code }) => code);
}

test('lists stores in the order of creation, with their codes as entered', async () => {
  const { organization, path } = await createStores(['0021', 'a1', '012']);

  assert.deepEqual(await listStoreCodes(organization, path), [
    '0021',
    'a1',
    '012',
  ]);
});

test('reorders a store by sortOrder', async () => {
  const { organization, stores, path } = await createStores(['1', '2', '3']);

  await changeRecord(organization, `${path}/${stores[2].id}`, { sortOrder: 0 });

  assert.deepEqual(await listStoreCodes(organization, path), ['3', '1', '2']);
});

for (const [existingCode, code] of [
  ['0012', '12'],
  ['A1', 'a1'],
  ['12', '１２'],
]) {
  test(`rejects the code ${code} when the customer has ${existingCode}`, async () => {
    const { organization, path } = await createStores([existingCode]);

    const response = await organization.adminClient
      .post(path)
      .send({ code, name: 'Riverside' })
      .expect(409);

    assert.deepEqual(response.body.fieldErrors, {
      code: `${code} is already in use.`,
    });
  });
}

test('allows two customers to have the same store code', async () => {
  const { organization, path } = await createStores(['0012']);

  await createCustomerWithStores(organization, { storeCodes: ['0012'] });

  assert.deepEqual(await listStoreCodes(organization, path), ['0012']);
});

test('finds a store by the code on its label, with leading zeros', async () => {
  const { organization, path } = await createStores(['12', '21']);

  assert.deepEqual(await listStoreCodes(organization, `${path}?search=0012`), [
    '12',
  ]);
});

test("returns 404 for a store in another customer's path", async () => {
  const { organization, stores } = await createStores(['0012']);
  const otherCustomer = await createCustomer(organization);

  await organization.adminClient
    .patch(`/api/customers/${otherCustomer.id}/stores/${stores[0].id}`)
    .send({ name: 'Riverside' })
    .expect(404);
});
