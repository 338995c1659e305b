import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  changeRecord,
  createCustomer,
  createCustomerWithStores,
  createDocumentSetting,
  createLabelFormat,
  createOrganization,
} from './support/builders.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

async function createCustomers(names) {
  const organization = await createOrganization(application);
  const customers = [];
  for (const [index, name] of names.entries()) {
    customers.push(
      await createCustomer(organization, { code: `C${index}`, name }),
    );
  }
  return { organization, customers, path: `/api/customers/${customers[0].id}` };
}

async function listCustomerNames({ adminClient }, query) {
  const { body } = await adminClient
    .get('/api/customers')
    .query(query)
    .expect(200);
  return {
    names: body.items.map(({ name }) => name),
    totalCount: body.totalCount,
  };
}

test('keeps label formats in the order given', async () => {
  const { organization, path } = await createCustomers(['Maple']);
  const { id: firstId } = await createLabelFormat(organization);
  const { id: secondId } = await createLabelFormat(organization);

  for (const labelFormatIds of [
    [firstId, secondId],
    [secondId, firstId],
  ]) {
    const customer = await changeRecord(organization, path, { labelFormatIds });
    assert.deepEqual(customer.labelFormatIds, labelFormatIds);
  }
});

test('changes only the fields of a PATCH', async () => {
  const organization = await createOrganization(application);
  const { id: documentSettingId } = await createDocumentSetting(organization);
  const { customer } = await createCustomerWithStores(organization, {
    storeCodes: [],
    documentSettingId,
    ignoredPrefixes: ['420'],
  });
  const path = `/api/customers/${customer.id}`;

  const { updatedAt } = await changeRecord(organization, path, {
    name: 'Sunrise',
  });

  await organization.adminClient
    .get(path)
    .expect(200, { ...customer, name: 'Sunrise', updatedAt });
});

test('removes the document setting when documentSettingId is null', async () => {
  const { organization, path } = await createCustomers(['Maple']);
  const { id } = await createDocumentSetting(organization);
  await changeRecord(organization, path, { documentSettingId: id });

  const customer = await changeRecord(organization, path, {
    documentSettingId: null,
  });

  assert.equal(customer.documentSettingId, null);
});

test('changes nothing when a label format is unknown', async () => {
  const { organization, customers, path } = await createCustomers(['Maple']);

  await organization.adminClient
    .patch(path)
    .send({ name: 'Sunrise', labelFormatIds: [randomUUID()] })
    .expect(422);

  await organization.adminClient.get(path).expect(200, customers[0]);
});

test('rejects a repeated label format', async () => {
  const { organization, path } = await createCustomers(['Maple']);
  const { id } = await createLabelFormat(organization);

  await organization.adminClient
    .patch(path)
    .send({ labelFormatIds: [id, id.toUpperCase()] })
    .expect(400);
});

test("rejects another customer's code", async () => {
  const { organization, path } = await createCustomers(['Maple', 'Sunrise']);

  await organization.adminClient.patch(path).send({ code: 'c1' }).expect(409);
});

test('normalizes ignored prefixes like label text', async () => {
  const organization = await createOrganization(application);

  const customer = await createCustomer(organization, {
    ignoredPrefixes: [' ４２０ ', ']C191'],
  });

  assert.deepEqual(customer.ignoredPrefixes, ['420', '91']);
});

test('rejects an empty ignored prefix, which would match every read', async () => {
  const { organization, path } = await createCustomers(['Maple']);

  await organization.adminClient
    .patch(path)
    .send({ ignoredPrefixes: [' '] })
    .expect(400);
});

test('counts only active stores in storeCount', async () => {
  const organization = await createOrganization(application);
  const { customer, stores } = await createCustomerWithStores(organization);
  const path = `/api/customers/${customer.id}`;

  await changeRecord(organization, `${path}/stores/${stores[0].id}`, {
    active: false,
  });

  const { body } = await organization.adminClient.get(path);
  assert.equal(body.storeCount, stores.length - 1);
});

test('returns one page and the count of all pages', async () => {
  const { organization } = await createCustomers([
    'Maple',
    'Sunrise',
    'Harbor',
  ]);

  const page = await listCustomerNames(organization, { page: 2, pageSize: 2 });

  assert.deepEqual(page, { names: ['Harbor'], totalCount: 3 });
});

for (const [search, expectedName] of [
  ['RISE', 'Sunrise'],
  ['c0', 'Sunrise'],
  ['%', '100% Fresh'],
  ['_', 'A_B'],
  ['\\', 'A\\B'],
]) {
  test(`finds only ${expectedName} with the search ${search}`, async () => {
    const { organization } = await createCustomers([
      'Sunrise',
      '100% Fresh',
      'A_B',
      'A\\B',
    ]);

    const page = await listCustomerNames(organization, { search });

    assert.deepEqual(page, { names: [expectedName], totalCount: 1 });
  });
}

test('filters by active', async () => {
  const { organization, path } = await createCustomers(['Maple', 'Sunrise']);
  await changeRecord(organization, path, { active: false });

  const { names } = await listCustomerNames(organization, { active: true });

  assert.deepEqual(names, ['Sunrise']);
});
