import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import {
  createAdminClient,
  createOrganization,
  createTerminalAccount,
  logInAdmin,
  requestAdminLogin,
} from './support/builders.js';
import { holdLock, waitForBlockedQueries } from './support/locks.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

async function readCookieAttributes(loginRequest) {
  const response = await loginRequest.expect(201);
  return response.get('Set-Cookie')[0].split('; ');
}

test('returns the organization and the admin of the current session', async () => {
  const organization = await createOrganization(application);
  const { id, code, name, admin } = organization;

  const { adminClient } = await logInAdmin(organization, admin);

  await adminClient.get('/api/sessions/current').expect(200, {
    organization: { id, code, name },
    admin,
    isRegistrationEnabled: true,
  });
});

test('returns no organization or admin without a session', async () => {
  await supertest(application.serverUrl)
    .get('/api/sessions/current')
    .expect(200, {
      organization: null,
      admin: null,
      isRegistrationEnabled: true,
    });
});

test('sets a cookie that scripts and other sites cannot use', async () => {
  const organization = await createOrganization(application);

  const attributes = await readCookieAttributes(
    requestAdminLogin(organization),
  );

  assert.ok(attributes.includes('HttpOnly'));
  assert.ok(attributes.includes('SameSite=Strict'));
});

test('sets a Secure cookie when the page was loaded over HTTPS', async () => {
  const organization = await createOrganization(application);

  const attributes = await readCookieAttributes(
    requestAdminLogin(organization).set({
      Origin: 'https://tallybay.example',
      'Sec-Fetch-Site': 'same-origin',
    }),
  );

  assert.ok(attributes.includes('Secure'));
});

test("rejects a terminal user's credentials", async () => {
  const { organization, user } = await createTerminalAccount(application);

  const response = await requestAdminLogin(organization, {
    loginId: user.loginId,
  }).expect(401);

  assert.equal(response.body.code, 'invalidCredentials');
});

test('ends only the current session on logout', async () => {
  const organization = await createOrganization(application);
  const { adminClient, cookie } = await logInAdmin(
    organization,
    organization.admin,
  );

  await adminClient.delete('/api/sessions/current').expect(204);

  await createAdminClient(application.serverUrl, cookie)
    .get('/api/admins')
    .expect(401);
  await organization.adminClient.get('/api/admins').expect(200);
});

test('rejects an expired session', async () => {
  const { id, adminClient } = await createOrganization(application);

  await application.pool.query(
    'UPDATE admin_sessions SET expires_at = now() WHERE org_id = $1',
    [id],
  );

  await adminClient.get('/api/admins').expect(401);
});

test('rejects a cookie that contains JSON', async () => {
  const adminClient = createAdminClient(
    application.serverUrl,
    'tallybay_session=j:{}',
  );

  await adminClient.get('/api/admins').expect(401);
});

test('starts no session if the password is reset while it is being verified', async () => {
  const organization = await createOrganization(application);
  const commitReset = await holdLock(
    application.pool,
    "UPDATE admins SET password_hash = 'replaced' WHERE org_id = $1",
    [organization.id],
  );

  const [response] = await Promise.all([
    requestAdminLogin(organization),
    waitForBlockedQueries(application.pool, 1).finally(commitReset),
  ]);

  assert.equal(response.status, 401);
});
