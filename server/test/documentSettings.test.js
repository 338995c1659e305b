import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  changeRecord,
  createCustomer,
  createDocumentSetting,
  createOrganization,
} from './support/builders.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

test('defaults to no serials and no footer text', async () => {
  const organization = await createOrganization(application);

  const { showSerials, footerText } = await createDocumentSetting(organization);

  assert.deepEqual([showSerials, footerText], [false, '']);
});

test('stores every field of a PATCH', async () => {
  const organization = await createOrganization(application);
  const { id } = await createDocumentSetting(organization);
  const path = `/api/document-settings/${id}`;
  const changes = {
    title: '店別数量表',
    layout: 'perStore',
    paper: 'Letter',
    showSerials: true,
    footerText: '<b>Check on receipt</b>',
    active: false,
  };

  const { updatedAt } = await changeRecord(organization, path, changes);

  await organization.adminClient
    .get(path)
    .expect(200, { ...changes, id, updatedAt, customers: [] });
});

test('lists the customers that use each setting', async () => {
  const organization = await createOrganization(application);
  const { id: documentSettingId } = await createDocumentSetting(organization);
  const { id, name } = await createCustomer(organization, {
    documentSettingId,
  });
  await createCustomer(organization);

  const { body } = await organization.adminClient.get('/api/document-settings');

  assert.deepEqual(body.items[0].customers, [{ id, name }]);
});
