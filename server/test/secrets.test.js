import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { startServerProcess } from '../../test/support/serverProcess.mjs';
import {
  createOrganization,
  createUser,
  logInTerminal,
  TEST_PASSWORD,
} from './support/builders.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

/** Sends one secret of each kind to `server`, and returns them. */
async function exchangeSecrets(server) {
  const organization = await createOrganization(server);
  const { token, terminalClient } = await logInTerminal(organization);
  await terminalClient.get('/masters').expect(200);
  const adminToken = organization.cookie.split('=')[1];
  return [TEST_PASSWORD, organization.recoveryCode, adminToken, token];
}

async function captureServerLog(sendRequests) {
  const server = await startServerProcess(application);
  const result = await sendRequests(server).finally(() => server.stopServer());
  return { result, logText: server.outputLines.join('\n') };
}

// pg_dump writes bytea columns in hexadecimal.
function findSecrets(text, secrets) {
  return secrets.filter(
    secret =>
      text.includes(secret) ||
      text.includes(Buffer.from(secret).toString('hex')),
  );
}

test('stores no password, token or recovery code in the database', async () => {
  const secrets = await exchangeSecrets(application);

  const { stdout: dumpText } = await promisify(execFile)('pg_dump', [
    application.databaseUrl,
  ]);

  assert.match(dumpText, /Dock Operator/);
  assert.deepEqual(findSecrets(dumpText, secrets), []);
});

test('logs requests as JSON with no password, token or recovery code', async () => {
  const { result: secrets, logText } = await captureServerLog(exchangeSecrets);

  assert.match(logText, /"method":"GET","url":"\/masters".*"statusCode":200/);
  assert.deepEqual(findSecrets(logText, secrets), []);
});

test('logs a database error without the values of the failing row', async () => {
  await application.pool.query(
    "ALTER TABLE users ADD CONSTRAINT test_failure CHECK (login_id <> 'failing')",
  );

  const { logText } = await captureServerLog(async server => {
    const organization = await createOrganization(server);
    await assert.rejects(createUser(organization, { loginId: 'failing' }));
  });

  assert.match(logText, /violates check constraint/);
  assert.doesNotMatch(logText, /scrypt\$/);
});
