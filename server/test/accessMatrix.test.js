import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { SESSION_COOKIE_NAME } from '../src/adminSessions/sessionCookie.js';
import {
  changeRecord,
  createAdmin,
  createOrganization,
  logInAdmin,
  logInTerminal,
} from './support/builders.js';
import {
  formatRoutePath,
  listProtectedRoutes,
  listRoutes,
} from './support/routes.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
const routes = await listProtectedRoutes(application);
const managementRoutes = routes.filter(route => route.isManagementRoute);
const terminalRoutes = routes.filter(route => !route.isManagementRoute);
after(application.stopApplication);

/** Presents `token` both as a bearer token and as the session cookie. */
function buildHeaders(token) {
  return {
    Authorization: `Bearer ${token}`,
    Cookie: `${SESSION_COOKIE_NAME}=${token}`,
  };
}

async function createSessions() {
  const organization = await createOrganization(application);
  const admin = await createAdmin(organization);
  const { cookie } = await logInAdmin(organization, admin);
  const { user, terminal, token } = await logInTerminal(organization);
  return {
    organization,
    admin,
    user,
    terminal,
    adminHeaders: buildHeaders(cookie.split('=')[1]),
    terminalHeaders: buildHeaders(token),
  };
}

async function assertUnauthorized(selectedRoutes, headers) {
  assert.ok(selectedRoutes.length > 0);
  for (const { name, method, path } of selectedRoutes) {
    const client = supertest(application.serverUrl);
    const { status, body } = await client[method](
      formatRoutePath(path, () => randomUUID()),
    ).set(headers);
    assert.deepEqual([name, status, body.code], [name, 401, 'unauthorized']);
  }
}

test('lists every registered route in the OpenAPI document', async () => {
  const { router } = application.nestApplication.getHttpAdapter().getInstance();
  const registeredNames = router.stack
    .filter(({ route }) => route)
    .map(({ route }) => {
      const method = Object.keys(route.methods).join().toUpperCase();
      return `${method} ${route.path.replace(/:(\w+)/g, '{$1}')}`;
    });
  const documentedNames = (await listRoutes(application)).map(
    ({ name }) => name,
  );

  assert.deepEqual(
    registeredNames.filter(name => !documentedNames.includes(name)),
    // The second serves the management screen's index.html.
    ['GET /openapi.json', 'GET {*any}'],
  );
});

test('refuses every protected route without credentials', async () => {
  await assertUnauthorized(routes, {});
});

test('refuses every protected route with an unknown token', async () => {
  await assertUnauthorized(routes, buildHeaders('unknown'));
});

test("refuses every management route with a terminal's token", async () => {
  const { terminalHeaders } = await createSessions();

  await assertUnauthorized(managementRoutes, terminalHeaders);
});

test("refuses every terminal route with an admin's token", async () => {
  const { adminHeaders } = await createSessions();

  await assertUnauthorized(terminalRoutes, adminHeaders);
});

test("refuses every protected route with a deactivated admin's token", async () => {
  const { organization, admin, adminHeaders } = await createSessions();

  await changeRecord(organization, `/api/admins/${admin.id}`, {
    active: false,
  });

  await assertUnauthorized(routes, adminHeaders);
});

test("refuses every protected route with a deactivated user's token", async () => {
  const { organization, user, terminalHeaders } = await createSessions();

  await changeRecord(organization, `/api/users/${user.id}`, { active: false });

  await assertUnauthorized(routes, terminalHeaders);
});

test("refuses every protected route with a deactivated terminal's token", async () => {
  const { organization, terminal, terminalHeaders } = await createSessions();

  await changeRecord(organization, `/api/terminals/${terminal.id}`, {
    active: false,
  });

  await assertUnauthorized(routes, terminalHeaders);
});

test("refuses every protected route with a released terminal's token", async () => {
  const { organization, terminal, terminalHeaders } = await createSessions();

  await organization.adminClient
    .post(`/api/terminals/${terminal.id}/release`)
    .expect(200);

  await assertUnauthorized(routes, terminalHeaders);
});
