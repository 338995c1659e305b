import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  changeRecord,
  createOrganization,
  createUser,
  logInTerminal,
  REPLACEMENT_PASSWORD,
  requestTerminalLogin,
} from './support/builders.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

async function createLoggedInUser(overrides) {
  const organization = await createOrganization(application);
  const user = await createUser(organization, overrides);
  const login = await logInTerminal(organization, { user });
  return { ...login, organization, path: `/api/users/${user.id}` };
}

test('returns a user without its password or hash', async () => {
  const organization = await createOrganization(application);

  const user = await createUser(organization, {
    loginId: 'Lead1',
    role: 'lead',
  });

  assert.deepEqual(user, {
    id: user.id,
    loginId: 'Lead1',
    displayName: 'Dock Operator',
    role: 'lead',
    active: true,
  });
  await organization.adminClient
    .get('/api/users')
    .expect(200, { items: [user], totalCount: 1 });
});

test('rejects a login ID that differs from an existing one only in case', async () => {
  const { organization, path } = await createLoggedInUser();
  await createUser(organization, { loginId: 'operator' });

  const response = await organization.adminClient
    .patch(path)
    .send({ loginId: 'OPERATOR' })
    .expect(409);

  assert.deepEqual(response.body.fieldErrors, {
    loginId: 'OPERATOR is already in use.',
  });
});

test('accepts only the new password after a reset', async () => {
  const account = await createLoggedInUser();
  const password = REPLACEMENT_PASSWORD;

  await changeRecord(account.organization, account.path, { password });

  await requestTerminalLogin(account).expect(401);
  await requestTerminalLogin(account, { password }).expect(200);
});

for (const [description, changes] of Object.entries({
  'a password reset': { password: REPLACEMENT_PASSWORD },
  'a role change': { role: 'operator' },
  deactivation: { active: false },
})) {
  test(`revokes the user's tokens permanently on ${description}`, async () => {
    const { organization, path, terminalClient } = await createLoggedInUser({
      role: 'lead',
    });

    await changeRecord(organization, path, changes);
    await changeRecord(organization, path, { active: true });

    await terminalClient.get('/masters').expect(401);
  });
}

test('keeps tokens valid when only the display name changes', async () => {
  const { organization, path, terminalClient } = await createLoggedInUser();

  await changeRecord(organization, path, {
    displayName: 'Night Operator',
    role: 'operator',
  });

  await terminalClient.get('/masters').expect(200);
});

test("keeps other users' tokens valid when one user is deactivated", async () => {
  const { organization, path, terminal } = await createLoggedInUser();
  const { terminalClient } = await logInTerminal(organization, { terminal });

  await changeRecord(organization, path, { active: false });

  await terminalClient.get('/masters').expect(200);
});
