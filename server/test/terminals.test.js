import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  changeRecord,
  createOrganization,
  createTerminalAccount,
  createTerminalClient,
  logInTerminal,
  requestTerminalLogin,
} from './support/builders.js';
import { holdLock, waitForBlockedQueries } from './support/locks.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

const SECOND_DEVICE = { deviceId: 'device-2' };

async function createBoundTerminal() {
  const organization = await createOrganization(application);
  const login = await logInTerminal(organization);
  return {
    ...login,
    organization,
    path: `/api/terminals/${login.terminal.id}`,
  };
}

async function fetchFirstTerminal({ adminClient }) {
  const { body } = await adminClient.get('/api/terminals').expect(200);
  return body.items[0];
}

test('creates an unbound terminal with a generated code', async () => {
  const { terminal } = await createTerminalAccount(application);

  assert.match(terminal.code, /^[2-9A-Z]{4}-[2-9A-Z]{4}$/);
  assert.equal(terminal.boundAt, null);
});

test('lists the device that the first login bound', async () => {
  const { organization, terminal } = await createBoundTerminal();

  const { deviceId, boundAt } = await fetchFirstTerminal(organization);

  assert.deepEqual([deviceId, boundAt], ['device-1', terminal.boundAt]);
});

test('does not bind a device whose login fails', async () => {
  const account = await createTerminalAccount(application);

  await requestTerminalLogin(account, { password: 'incorrect' }).expect(401);

  await requestTerminalLogin(account, SECOND_DEVICE).expect(200);
});

test('keeps boundAt when another user logs in on the same device', async () => {
  const { organization, terminal } = await createBoundTerminal();

  const secondLogin = await logInTerminal(organization, { terminal });

  assert.equal(secondLogin.terminal.boundAt, terminal.boundAt);
});

test('returns 404 to a second device', async () => {
  const account = await createBoundTerminal();

  await requestTerminalLogin(account, SECOND_DEVICE).expect(404);
});

test('binds only one of two devices that log in concurrently', async () => {
  const account = await createTerminalAccount(application);
  const releaseLock = await holdLock(
    application.pool,
    'SELECT FROM terminals FOR SHARE',
  );

  const [firstResponse, secondResponse] = await Promise.all([
    requestTerminalLogin(account),
    requestTerminalLogin(account, SECOND_DEVICE),
    waitForBlockedQueries(application.pool, 2).finally(releaseLock),
  ]);

  assert.deepEqual(
    [firstResponse.status, secondResponse.status].sort(),
    [200, 404],
  );
});

test('binds a released terminal to the next device', async () => {
  const account = await createBoundTerminal();

  await account.organization.adminClient
    .post(`${account.path}/release`)
    .expect(200);

  await requestTerminalLogin(account, SECOND_DEVICE).expect(200);
  await requestTerminalLogin(account).expect(404);
});

test("revokes only the released terminal's tokens", async () => {
  const { organization, user, path, terminalClient } =
    await createBoundTerminal();
  const otherLogin = await logInTerminal(organization, { user });

  await organization.adminClient.post(`${path}/release`).expect(200);

  await terminalClient.get('/masters').expect(401);
  await otherLogin.terminalClient.get('/masters').expect(200);
});

test('revokes the token of a login that is in progress during the release', async () => {
  const account = await createBoundTerminal();
  const { pool, serverUrl } = application;
  const releaseLock = await holdLock(
    pool,
    'LOCK terminal_sessions IN SHARE MODE',
  );

  const [loginResponse] = await Promise.all([
    requestTerminalLogin(account).expect(200),
    waitForBlockedQueries(pool, 1).then(() =>
      account.organization.adminClient
        .post(`${account.path}/release`)
        .expect(200),
    ),
    waitForBlockedQueries(pool, 2).finally(releaseLock),
  ]);

  await createTerminalClient(serverUrl, loginResponse.body.token)
    .get('/masters')
    .expect(401);
});

test('returns 404 to a login on a deactivated terminal', async () => {
  const account = await createBoundTerminal();

  await changeRecord(account.organization, account.path, { active: false });

  await requestTerminalLogin(account).expect(404);
});

test('does not restore tokens when a terminal is reactivated', async () => {
  const { organization, path, terminalClient } = await createBoundTerminal();

  await changeRecord(organization, path, { active: false });
  await changeRecord(organization, path, { active: true });

  await terminalClient.get('/masters').expect(401);
});

test('keeps tokens valid when a terminal is renamed', async () => {
  const { organization, path, terminalClient } = await createBoundTerminal();

  const { name } = await changeRecord(organization, path, { name: 'Dock 2' });

  assert.equal(name, 'Dock 2');
  await terminalClient.get('/masters').expect(200);
});

test('records the time of the last master sync', async () => {
  const { organization, terminalClient } = await createBoundTerminal();
  assert.equal((await fetchFirstTerminal(organization)).lastSyncAt, null);

  await terminalClient.get('/masters').expect(200);

  const { lastSyncAt, boundAt } = await fetchFirstTerminal(organization);
  assert.ok(lastSyncAt >= boundAt, `lastSyncAt is ${lastSyncAt}`);
});
