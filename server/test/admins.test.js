import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  changeRecord,
  createAdmin,
  createOrganization,
  logInAdmin,
  REPLACEMENT_PASSWORD,
  requestAdminLogin,
} from './support/builders.js';
import { holdLock, waitForBlockedQueries } from './support/locks.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

async function createSecondAdmin() {
  const organization = await createOrganization(application);
  const admin = await createAdmin(organization);
  const { adminClient } = await logInAdmin(organization, admin);
  return { organization, admin, adminClient, path: `/api/admins/${admin.id}` };
}

function requestDeactivation({ adminClient }, admin) {
  return adminClient.patch(`/api/admins/${admin.id}`).send({ active: false });
}

test('lists admins without their passwords or hashes', async () => {
  const { adminClient, admin } = await createOrganization(application);

  await adminClient.get('/api/admins').expect(200, {
    items: [
      {
        id: admin.id,
        loginId: 'admin',
        displayName: 'Office Admin',
        active: true,
      },
    ],
    totalCount: 1,
  });
});

test("rejects another admin's login ID", async () => {
  const { adminClient, path } = await createSecondAdmin();

  const response = await adminClient
    .patch(path)
    .send({ loginId: 'ADMIN' })
    .expect(409);

  assert.equal(response.body.code, 'alreadyExists');
});

test('lets one admin set the password of another', async () => {
  const { organization, admin, path } = await createSecondAdmin();
  const password = REPLACEMENT_PASSWORD;

  await changeRecord(organization, path, { password });

  await requestAdminLogin(organization, { admin }).expect(401);
  await requestAdminLogin(organization, { admin, password }).expect(201);
});

test('ends the sessions of an admin whose password is reset', async () => {
  const { organization, adminClient, path } = await createSecondAdmin();

  await changeRecord(organization, path, { password: REPLACEMENT_PASSWORD });

  await adminClient.get('/api/admins').expect(401);
});

test('keeps only the current session when admins change their own password', async () => {
  const { organization, admin, adminClient, path } = await createSecondAdmin();
  const otherSession = await logInAdmin(organization, admin);

  await changeRecord({ adminClient }, path, { password: REPLACEMENT_PASSWORD });

  await adminClient.get('/api/admins').expect(200);
  await otherSession.adminClient.get('/api/admins').expect(401);
});

test('rejects the login of a deactivated admin', async () => {
  const { organization, admin } = await createSecondAdmin();

  await requestDeactivation(organization, admin).expect(200);

  await requestAdminLogin(organization, { admin }).expect(401);
});

test('does not restore sessions when an admin is reactivated', async () => {
  const { organization, adminClient, path } = await createSecondAdmin();

  await changeRecord(organization, path, { active: false });
  await changeRecord(organization, path, { active: true });

  await adminClient.get('/api/admins').expect(401);
});

test('refuses to deactivate the last active admin', async () => {
  const { organization, admin } = await createSecondAdmin();
  await requestDeactivation(organization, admin).expect(200);

  const response = await requestDeactivation(
    organization,
    organization.admin,
  ).expect(409);

  assert.equal(response.body.code, 'lastAdmin');
  await organization.adminClient.get('/api/admins').expect(200);
});

test('keeps one of two admins who deactivate each other concurrently', async () => {
  const { organization, admin, adminClient } = await createSecondAdmin();
  // Deleting sessions follows the check for a remaining admin.
  const releaseLock = await holdLock(
    application.pool,
    'LOCK admin_sessions IN SHARE MODE',
  );

  const [firstResponse, secondResponse] = await Promise.all([
    requestDeactivation(organization, admin),
    requestDeactivation({ adminClient }, organization.admin),
    waitForBlockedQueries(application.pool, 2).finally(releaseLock),
  ]);

  assert.deepEqual(
    [firstResponse.status, secondResponse.status].sort(),
    [200, 409],
  );
});
