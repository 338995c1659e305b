import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  changeRecord,
  createAdmin,
  createAdminClient,
  createOrganization,
  logInAdmin,
  readCookie,
  REPLACEMENT_PASSWORD,
  requestAdminLogin,
  requestRecovery,
  TEST_PASSWORD,
} from './support/builders.js';
import { holdLock, waitForBlockedQueries } from './support/locks.js';
import { runCommand } from './support/runCommand.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

function requestNewRecoveryCode({ adminClient }, password) {
  return adminClient.post('/api/recovery-codes').send({ password });
}

test("replaces the password, given the registration's recovery code", async () => {
  const organization = await createOrganization(application);

  await requestRecovery(organization).expect(201);

  await requestAdminLogin(organization).expect(401);
  await requestAdminLogin(organization, {
    password: REPLACEMENT_PASSWORD,
  }).expect(201);
});

test('accepts a recovery code in lower case with spaces', async () => {
  const organization = await createOrganization(application);
  const recoveryCode = organization.recoveryCode
    .toLowerCase()
    .replaceAll('-', ' ');

  await requestRecovery(organization, { recoveryCode }).expect(201);
});

test("replaces the admin's sessions with a new one", async () => {
  const organization = await createOrganization(application);

  const cookie = readCookie(await requestRecovery(organization));

  await organization.adminClient.get('/api/admins').expect(401);
  await createAdminClient(application.serverUrl, cookie)
    .get('/api/admins')
    .expect(200);
});

test('replaces a used recovery code with a new one', async () => {
  const organization = await createOrganization(application);

  const { body } = await requestRecovery(organization).expect(201);

  await requestRecovery(organization).expect(401);
  await requestRecovery(organization, {
    recoveryCode: body.recoveryCode,
  }).expect(201);
});

test('accepts only one of two concurrent uses of a recovery code', async () => {
  const organization = await createOrganization(application);
  const releaseLock = await holdLock(
    application.pool,
    'SELECT FROM admins FOR SHARE',
  );

  const [firstResponse, secondResponse] = await Promise.all([
    requestRecovery(organization),
    requestRecovery(organization),
    waitForBlockedQueries(application.pool, 2).finally(releaseLock),
  ]);

  assert.deepEqual(
    [firstResponse.status, secondResponse.status].sort(),
    [201, 401],
  );
});

test("rejects another admin's recovery code", async () => {
  const organization = await createOrganization(application);
  const { loginId } = await createAdmin(organization);

  await requestRecovery(organization, { loginId }).expect(401);
});

for (const [description, changes] of Object.entries({
  deactivated: { active: false },
  'given a password': { password: REPLACEMENT_PASSWORD },
})) {
  test(`rejects the recovery code of an admin who was ${description} by another`, async () => {
    const organization = await createOrganization(application);
    const otherSession = await logInAdmin(
      organization,
      await createAdmin(organization),
    );

    await changeRecord(
      otherSession,
      `/api/admins/${organization.admin.id}`,
      changes,
    );

    await requestRecovery(organization).expect(401);
  });
}

test("replaces a logged-in admin's recovery code on request", async () => {
  const organization = await createOrganization(application);

  const { body } = await requestNewRecoveryCode(
    organization,
    TEST_PASSWORD,
  ).expect(201);

  await requestRecovery(organization).expect(401);
  await requestRecovery(organization, body).expect(201);
});

test('requires the current password for a new recovery code', async () => {
  const organization = await createOrganization(application);

  const { body } = await requestNewRecoveryCode(
    organization,
    'incorrect',
  ).expect(400);

  assert.deepEqual(body.fieldErrors, {
    password: 'This is not your current password.',
  });
});

test('issue-recovery-code prints a code that recovers the account', async () => {
  const organization = await createOrganization(application);
  const { loginId } = await createAdmin(organization);

  const { stdout } = await runCommand(application, [
    'issue-recovery-code',
    organization.code,
    loginId,
  ]);

  await requestRecovery(organization, { loginId, recoveryCode: stdout }).expect(
    201,
  );
});

test('issue-recovery-code fails for an unknown admin', async () => {
  const { exitCode, stderr } = await runCommand(application, [
    'issue-recovery-code',
    'north',
    'unknown',
  ]);

  assert.equal(exitCode, 1);
  assert.match(
    stderr,
    /orgCode "north" has no active admin with loginId "unknown"/,
  );
});

test('a server command with a missing argument prints the usage', async () => {
  const { exitCode, stderr } = await runCommand(application, [
    'issue-recovery-code',
  ]);

  assert.equal(exitCode, 1);
  assert.match(stderr, /issue-recovery-code <orgCode> <loginId>/);
});
