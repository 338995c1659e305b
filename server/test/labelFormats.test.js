import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  buildLabelFormat,
  changeRecord,
  createCustomer,
  createCustomerWithStores,
  createLabelFormat,
  createOrganization,
} from './support/builders.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

const INVALID_FORMATS = [
  ['an empty store code', { storeCodeLength: 0 }, 'storeCodeLength'],
  ['a serial beyond the length', { serialLength: 7 }, 'serialLength'],
  [
    'a serial inside the store code',
    { serialStart: 3, serialLength: 2 },
    'serialLength',
  ],
  ['neither prefix nor length', { prefix: '', length: null }, 'length'],
  ['ITF and no length', { symbology: 'itf', length: null }, 'length'],
];

for (const [description, overrides, expectedField] of INVALID_FORMATS) {
  test(`rejects a format with ${description}`, async () => {
    const { adminClient } = await createOrganization(application);

    const response = await adminClient
      .post('/api/label-formats')
      .send(buildLabelFormat(overrides))
      .expect(400);

    assert.deepEqual(Object.keys(response.body.fieldErrors), [expectedField]);
  });
}

test('validates a PATCH together with the stored fields', async () => {
  const organization = await createOrganization(application);
  const { id } = await createLabelFormat(organization);

  const response = await organization.adminClient
    .patch(`/api/label-formats/${id}`)
    .send({ length: 11 })
    .expect(400);

  assert.match(
    response.body.message,
    /^serialLength is 6: .* outside the label's 11 characters/,
  );
});

test('stores every field of a PATCH', async () => {
  const organization = await createOrganization(application);
  const { id } = await createLabelFormat(organization);
  const path = `/api/label-formats/${id}`;
  const changes = {
    name: 'Carton label',
    kind: 'scm',
    symbology: 'qr',
    length: null,
    prefix: 'Q',
    storeCodeStart: 1,
    storeCodeLength: 3,
    serialStart: 4,
    serialLength: 5,
    sampleLabel: 'Q01200001',
    active: false,
  };

  const { updatedAt } = await changeRecord(organization, path, changes);

  await organization.adminClient
    .get(path)
    .expect(200, { ...changes, id, updatedAt, customers: [] });
});

test('normalizes the prefix like label text', async () => {
  const organization = await createOrganization(application);

  const { prefix } = await createLabelFormat(organization, {
    prefix: ']C1ＨＤ',
  });

  assert.equal(prefix, 'HD');
});

test('stores an empty prefix as null', async () => {
  const organization = await createOrganization(application);

  const { prefix } = await createLabelFormat(organization, { prefix: '' });

  assert.equal(prefix, null);
});

test('lists the customers that use each format', async () => {
  const organization = await createOrganization(application);
  const { customer } = await createCustomerWithStores(organization);
  await createCustomer(organization);

  const { body } = await organization.adminClient.get('/api/label-formats');

  assert.deepEqual(body.items[0].customers, [
    { id: customer.id, name: customer.name },
  ]);
});
