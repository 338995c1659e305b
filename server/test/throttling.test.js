import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  createOrganization,
  createTerminalAccount,
  createUser,
  requestAdminLogin,
  requestRecovery,
  requestTerminalLogin,
} from './support/builders.js';
import { startTestApplication } from './support/testApplication.js';

const MAX_FAILURE_COUNT = 10;
const INCORRECT_PASSWORD = { password: 'incorrect' };

const application = await startTestApplication();
const proxiedApplication = await startTestApplication({
  TRUSTED_PROXY_COUNT: '1',
});
after(application.stopApplication);
after(proxiedApplication.stopApplication);

async function exhaustFailures(sendRequest) {
  for (let index = 0; index < MAX_FAILURE_COUNT; index++) {
    await sendRequest(index).expect(401);
  }
}

async function createThrottledAccount() {
  const account = await createTerminalAccount(application);
  await exhaustFailures(() =>
    requestTerminalLogin(account, INCORRECT_PASSWORD),
  );
  return account;
}

async function countParallelStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, sendRequest),
  );
  const countsByStatus = {};
  for (const { status } of responses) {
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}

function backdateAttempts(minuteCount) {
  return application.pool.query(
    'UPDATE throttled_attempts SET expires_at = expires_at - make_interval(mins => $1)',
    [minuteCount],
  );
}

test('refuses the correct password after 10 failures', async () => {
  const account = await createThrottledAccount();

  const response = await requestTerminalLogin(account).expect(429);

  assert.equal(response.body.code, 'tooManyAttempts');
  assert.equal(
    Number(response.get('Retry-After')),
    response.body.retryAfterSeconds,
  );
});

test('still refuses a login 13 minutes after the failures', async () => {
  const account = await createThrottledAccount();

  await backdateAttempts(13);

  await requestTerminalLogin(account).expect(429);
});

test('accepts a login 15 minutes after the failures', async () => {
  const account = await createThrottledAccount();

  await backdateAttempts(15);

  await requestTerminalLogin(account).expect(200);
});

test('does not lock out another user at the same address', async () => {
  const account = await createThrottledAccount();
  const user = await createUser(account.organization);

  await requestTerminalLogin({ ...account, user }).expect(200);
});

test('does not lock out the same login ID in another organization', async () => {
  const { user: throttledUser } = await createThrottledAccount();
  const account = await createTerminalAccount(application);
  const user = await createUser(account.organization, {
    loginId: throttledUser.loginId,
  });

  await requestTerminalLogin({ ...account, user }).expect(200);
});

test('counts every spelling of a login ID together', async () => {
  const account = await createThrottledAccount();
  const loginId = ` ${account.user.loginId.toUpperCase()}`;

  await requestTerminalLogin(account, { loginId }).expect(429);
});

test('throttles an unknown login ID like an existing one', async () => {
  const account = await createTerminalAccount(application);

  await exhaustFailures(() =>
    requestTerminalLogin(account, { loginId: 'unknown' }),
  );

  await requestTerminalLogin(account, { loginId: 'unknown' }).expect(429);
});

test('reveals the result of only 10 of 40 parallel guesses', async () => {
  const account = await createTerminalAccount(application);

  const countsByStatus = await countParallelStatuses(40, () =>
    requestTerminalLogin(account, INCORRECT_PASSWORD),
  );

  assert.deepEqual(countsByStatus, { 401: 10, 429: 30 });
});

test('accepts 40 parallel logins with the correct password', async () => {
  const account = await createTerminalAccount(application);

  const countsByStatus = await countParallelStatuses(40, () =>
    requestTerminalLogin(account),
  );

  assert.deepEqual(countsByStatus, { 200: 40 });
});

test('throttles admin logins', async () => {
  const organization = await createOrganization(application);

  await exhaustFailures(() =>
    requestAdminLogin(organization, INCORRECT_PASSWORD),
  );

  await requestAdminLogin(organization).expect(429);
});

test('throttles recovery codes', async () => {
  const organization = await createOrganization(application);

  await exhaustFailures(() =>
    requestRecovery(organization, { recoveryCode: 'incorrect' }),
  );

  await requestRecovery(organization).expect(429);
});

test('ignores X-Forwarded-For when no proxy is trusted', async () => {
  const account = await createThrottledAccount();

  await requestTerminalLogin(account)
    .set('X-Forwarded-For', '192.0.2.1')
    .expect(429);
});

test('throttles each client address separately behind a trusted proxy', async () => {
  const account = await createTerminalAccount(proxiedApplication);

  await exhaustFailures(() =>
    requestTerminalLogin(account, INCORRECT_PASSWORD).set(
      'X-Forwarded-For',
      '192.0.2.1',
    ),
  );

  await requestTerminalLogin(account)
    .set('X-Forwarded-For', '192.0.2.2')
    .expect(200);
});

test("ignores addresses that a client prepends to the proxy's X-Forwarded-For", async () => {
  const account = await createTerminalAccount(proxiedApplication);

  await exhaustFailures(index =>
    requestTerminalLogin(account, INCORRECT_PASSWORD).set(
      'X-Forwarded-For',
      `198.51.100.${index}, 192.0.2.1`,
    ),
  );

  await requestTerminalLogin(account)
    .set('X-Forwarded-For', '192.0.2.1')
    .expect(429);
});
