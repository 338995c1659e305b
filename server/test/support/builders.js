// Builders use only the HTTP API, so they also work against a server process.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import supertest from 'supertest';

export const TEST_PASSWORD = 'test-password-1';
export const REPLACEMENT_PASSWORD = 'test-password-2';

export function createUniqueCode(prefix) {
  return `${prefix}-${randomBytes(5).toString('hex')}`;
}

export function createTerminalClient(serverUrl, token) {
  return supertest.agent(serverUrl).set('Authorization', `Bearer ${token}`);
}

export function createAdminClient(serverUrl, cookie) {
  return supertest.agent(serverUrl).set('Cookie', cookie);
}

/** Returns the `name=value` pair that `response` sets. */
export function readCookie(response) {
  return response.get('Set-Cookie')[0].split(';')[0];
}

export function buildRegistration(overrides = {}) {
  return {
    code: createUniqueCode('org'),
    name: 'North Dock Logistics',
    admin: {
      loginId: 'admin',
      displayName: 'Office Admin',
      password: TEST_PASSWORD,
    },
    ...overrides,
  };
}

export async function createOrganization({ serverUrl }, overrides) {
  const response = await supertest(serverUrl)
    .post('/api/organizations')
    .send(buildRegistration(overrides));
  assert.equal(response.status, 201, response.text);
  const { organization, admin, recoveryCode } = response.body;
  const cookie = readCookie(response);
  const adminClient = createAdminClient(serverUrl, cookie);
  return {
    ...organization,
    serverUrl,
    admin,
    recoveryCode,
    cookie,
    adminClient,
  };
}

async function createRecord({ adminClient }, path, body) {
  const response = await adminClient.post(path).send(body);
  assert.equal(response.status, 201, response.text);
  return response.body;
}

/** Sends a PATCH as the organization's admin and returns the changed record. */
export async function changeRecord({ adminClient }, path, changes) {
  const response = await adminClient.patch(path).send(changes);
  assert.equal(response.status, 200, response.text);
  return response.body;
}

/** The default format parses `HD0012000001` as store 0012 and serial 000001. */
export function buildLabelFormat(overrides = {}) {
  return {
    name: 'House label',
    kind: 'custom',
    symbology: 'code128',
    length: 12,
    prefix: 'HD',
    storeCodeStart: 2,
    storeCodeLength: 4,
    serialStart: 6,
    serialLength: 6,
    ...overrides,
  };
}

export function createLabelFormat(organization, overrides) {
  return createRecord(
    organization,
    '/api/label-formats',
    buildLabelFormat(overrides),
  );
}

export function createDocumentSetting(organization, overrides = {}) {
  return createRecord(organization, '/api/document-settings', {
    title: 'Delivery list',
    layout: 'combined',
    paper: 'A4',
    ...overrides,
  });
}

export function createCustomer(organization, overrides = {}) {
  return createRecord(organization, '/api/customers', {
    code: createUniqueCode('customer'),
    name: 'Maple Foods',
    ...overrides,
  });
}

export function createStore(organization, customer, overrides = {}) {
  const { code = createUniqueCode('store') } = overrides;
  return createRecord(organization, `/api/customers/${customer.id}/stores`, {
    code,
    name: `Store ${code}`,
    ...overrides,
  });
}

export async function createCustomerWithStores(
  organization,
  { storeCodes = ['0012', '0021'], ...overrides } = {},
) {
  const labelFormat = await createLabelFormat(organization);
  const customer = await createCustomer(organization, {
    labelFormatIds: [labelFormat.id],
    ...overrides,
  });
  const stores = [];
  for (const code of storeCodes) {
    stores.push(await createStore(organization, customer, { code }));
  }
  return { customer, stores, labelFormat };
}

export function createAdmin(organization, overrides = {}) {
  return createRecord(organization, '/api/admins', {
    loginId: createUniqueCode('admin'),
    displayName: 'Second Admin',
    password: TEST_PASSWORD,
    ...overrides,
  });
}

export function createUser(organization, overrides = {}) {
  return createRecord(organization, '/api/users', {
    loginId: createUniqueCode('user'),
    displayName: 'Dock Operator',
    role: 'operator',
    password: TEST_PASSWORD,
    ...overrides,
  });
}

export function createTerminal(organization, overrides = {}) {
  return createRecord(organization, '/api/terminals', {
    name: 'Dock 1',
    ...overrides,
  });
}

/** Returns the pending POST /api/sessions request of `admin`. */
export function requestAdminLogin(
  organization,
  { admin = organization.admin, ...overrides } = {},
) {
  return supertest(organization.serverUrl)
    .post('/api/sessions')
    .send({
      orgCode: organization.code,
      loginId: admin.loginId,
      password: TEST_PASSWORD,
      ...overrides,
    });
}

/** Starts another session of `admin`, and returns `{ cookie, adminClient }`. */
export async function logInAdmin(organization, admin) {
  const response = await requestAdminLogin(organization, { admin }).expect(201);
  const cookie = readCookie(response);
  return {
    cookie,
    adminClient: createAdminClient(organization.serverUrl, cookie),
  };
}

/** Returns the pending POST /auth/login request of `user` on `terminal`. */
export function requestTerminalLogin(
  { organization, user, terminal },
  overrides = {},
) {
  return supertest(organization.serverUrl)
    .post('/auth/login')
    .send({
      orgCode: organization.code,
      loginId: user.loginId,
      password: TEST_PASSWORD,
      terminalCode: terminal.code,
      deviceId: 'device-1',
      ...overrides,
    });
}

/** Logs `user` in on `terminal`; each defaults to a new record. */
export async function logInTerminal(organization, { user, terminal } = {}) {
  const { body } = await requestTerminalLogin({
    organization,
    user: user ?? (await createUser(organization)),
    terminal: terminal ?? (await createTerminal(organization)),
  }).expect(200);
  return {
    user: body.user,
    terminal: body.terminal,
    token: body.token,
    terminalClient: createTerminalClient(organization.serverUrl, body.token),
  };
}

/** Returns a new `{ organization, user, terminal }`; the terminal is unbound. */
export async function createTerminalAccount(application) {
  const organization = await createOrganization(application);
  return {
    organization,
    user: await createUser(organization),
    terminal: await createTerminal(organization),
  };
}

/** Returns the pending POST /api/recoveries request of the first admin. */
export function requestRecovery(organization, overrides = {}) {
  const { serverUrl, code: orgCode, admin, recoveryCode } = organization;
  return supertest(serverUrl)
    .post('/api/recoveries')
    .send({
      orgCode,
      loginId: admin.loginId,
      recoveryCode,
      password: REPLACEMENT_PASSWORD,
      ...overrides,
    });
}
