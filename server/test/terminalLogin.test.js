import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  changeRecord,
  createOrganization,
  createTerminalAccount,
  createUser,
  logInTerminal,
  requestTerminalLogin,
  TEST_PASSWORD,
} from './support/builders.js';
import { holdLock, waitForBlockedQueries } from './support/locks.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

test('returns the user, the terminal and the organization', async () => {
  const account = await createTerminalAccount(application);
  const { organization, user, terminal } = account;

  const { body } = await requestTerminalLogin(account).expect(200);

  assert.deepEqual(body, {
    token: body.token,
    user: {
      id: user.id,
      orgId: organization.id,
      loginId: user.loginId,
      displayName: 'Dock Operator',
      role: 'operator',
    },
    terminal: {
      id: terminal.id,
      orgId: organization.id,
      code: terminal.code,
      name: 'Dock 1',
      boundAt: new Date(body.terminal.boundAt).toISOString(),
    },
    organization: {
      id: organization.id,
      code: organization.code,
      name: organization.name,
    },
  });
});

test('ignores case and surrounding spaces in the codes and the login ID', async () => {
  const account = await createTerminalAccount(application);

  await requestTerminalLogin(account, {
    orgCode: ` ${account.organization.code.toUpperCase()} `,
    loginId: ` ${account.user.loginId.toUpperCase()} `,
    terminalCode: ` ${account.terminal.code.toLowerCase()} `,
  }).expect(200);
});

test('accepts a terminal code without its hyphen', async () => {
  const account = await createTerminalAccount(application);
  const terminalCode = account.terminal.code.replace('-', '');

  await requestTerminalLogin(account, { terminalCode }).expect(200);
});

test('accepts repeated logins with no deviceId', async () => {
  const account = await createTerminalAccount(application);

  await requestTerminalLogin(account, { deviceId: undefined }).expect(200);
  await requestTerminalLogin(account, { deviceId: undefined }).expect(200);
});

test('returns an identical 401 for every kind of invalid credentials', async () => {
  const account = await createTerminalAccount(application);
  const { organization } = account;
  const inactiveUser = await createUser(organization);
  await changeRecord(organization, `/api/users/${inactiveUser.id}`, {
    active: false,
  });
  const otherOrganization = await createOrganization(application);

  for (const overrides of [
    { orgCode: 'unknown' },
    { orgCode: otherOrganization.code },
    { loginId: 'unknown' },
    { loginId: '' },
    { loginId: 'nul\0' },
    { loginId: inactiveUser.loginId },
    { loginId: organization.admin.loginId },
    { password: TEST_PASSWORD.toUpperCase() },
  ]) {
    await requestTerminalLogin(account, overrides).expect(401, {
      code: 'invalidCredentials',
      message: 'the credentials do not match an active account',
    });
  }
});

test('checks the credentials before the terminal code', async () => {
  const account = await createTerminalAccount(application);

  await requestTerminalLogin(account, {
    password: 'incorrect',
    terminalCode: 'unknown',
  }).expect(401);
});

test("returns 404 for another organization's terminal code", async () => {
  const account = await createTerminalAccount(application);
  const { terminal } = await createTerminalAccount(application);

  const response = await requestTerminalLogin({ ...account, terminal }).expect(
    404,
  );

  assert.equal(response.body.code, 'terminalNotRegistered');
});

test('rejects an expired token', async () => {
  const organization = await createOrganization(application);
  const { terminalClient } = await logInTerminal(organization);

  await application.pool.query(
    'UPDATE terminal_sessions SET expires_at = now() WHERE org_id = $1',
    [organization.id],
  );

  await terminalClient.get('/masters').expect(401);
});

test('issues no token if the password is reset while it is being verified', async () => {
  const account = await createTerminalAccount(application);
  const commitReset = await holdLock(
    application.pool,
    "UPDATE users SET password_hash = 'replaced' WHERE org_id = $1",
    [account.organization.id],
  );

  const [response] = await Promise.all([
    requestTerminalLogin(account),
    waitForBlockedQueries(application.pool, 1).finally(commitReset),
  ]);

  assert.equal(response.status, 401);
});
