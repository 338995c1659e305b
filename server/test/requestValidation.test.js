import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import {
  buildRegistration,
  createCustomer,
  createOrganization,
  logInTerminal,
} from './support/builders.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

async function readRegistrationError(body) {
  const response = await supertest(application.serverUrl)
    .post('/api/organizations')
    .type('json')
    .send(body)
    .expect(400);
  return response.body;
}

test('names the field and the value in the message', async () => {
  const error = await readRegistrationError(
    buildRegistration({ code: 'north dock' }),
  );

  assert.deepEqual(error, {
    code: 'validationFailed',
    message:
      'code is "north dock": Use only letters, digits, hyphens and underscores.',
    fieldErrors: { code: 'Use only letters, digits, hyphens and underscores.' },
  });
});

test('reports each invalid field under its dotted path', async () => {
  const { fieldErrors } = await readRegistrationError({
    code: ' ',
    name: 12,
    admin: { displayName: 'x'.repeat(101), password: 'short' },
  });

  assert.deepEqual(fieldErrors, {
    code: 'This field is required.',
    name: 'Enter text.',
    'admin.loginId': 'This field is required.',
    'admin.displayName': 'Enter at most 100 characters.',
    'admin.password': 'Enter at least 8 characters.',
  });
});

test('gives the length of an oversized value instead of the value', async () => {
  const { message } = await readRegistrationError(
    buildRegistration({ name: 'x'.repeat(5000) }),
  );

  assert.equal(message, 'name has 5000 characters; the maximum is 100');
});

test('refuses an oversized array without validating its items', async () => {
  const { adminClient } = await createOrganization(application);

  const response = await adminClient
    .post('/api/customers')
    .send({
      code: 'C1',
      name: 'Maple Foods',
      labelFormatIds: Array(21).fill(0),
    })
    .expect(400);

  assert.equal(
    response.body.message,
    'labelFormatIds has 21 items; the maximum is 20',
  );
});

test('reports at most 20 fields', async () => {
  const { adminClient } = await createOrganization(application);

  const response = await adminClient
    .post('/api/customers')
    .send({ labelFormatIds: Array(20).fill(0) })
    .expect(400);

  assert.equal(Object.keys(response.body.fieldErrors).length, 20);
});

for (const [description, body] of Object.entries({
  'that is too short': { admin: { password: 's3cret' } },
  'inside a value of the wrong type': { admin: [{ password: 's3cret' }] },
  'inside doubly encoded JSON': { admin: '{"password":"s3cret"}' },
  'inside malformed JSON': '{"password":s3cret}',
})) {
  test(`does not echo a password ${description}`, async () => {
    const error = await readRegistrationError(body);

    assert.doesNotMatch(JSON.stringify(error), /s3cret/);
  });
}

test('returns 400 for a request with no body', async () => {
  const response = await supertest(application.serverUrl)
    .post('/auth/login')
    .expect(400);

  assert.match(response.body.message, /^body is missing/);
});

test('names an invalid path parameter', async () => {
  const { adminClient } = await createOrganization(application);

  const response = await adminClient.get('/api/customers/12').expect(400);

  assert.equal(response.body.message, 'id is "12": Enter a UUID.');
});

test('names an invalid query parameter', async () => {
  const { terminalClient } = await logInTerminal(
    await createOrganization(application),
  );

  const response = await terminalClient
    .get('/masters?since=yesterday')
    .expect(400);

  assert.match(response.body.message, /^since is "yesterday"/);
});

test('returns 413 for a management body over 100 kB', async () => {
  const { adminClient } = await createOrganization(application);

  await adminClient
    .post('/api/customers')
    .send({ name: 'x'.repeat(102400) })
    .expect(413, {
      code: 'payloadTooLarge',
      message: 'body is larger than the maximum of 102400 bytes',
    });
});

test('replaces NUL and lone surrogates, which PostgreSQL cannot store', async () => {
  const organization = await createOrganization(application);

  const { name } = await createCustomer(organization, { name: 'A\0B\uD800' });

  assert.equal(name, 'A\uFFFDB\uFFFD');
});

test('returns a JSON error for an unknown API route', async () => {
  const response = await supertest(application.serverUrl)
    .get('/api/unknown')
    .expect(404);

  assert.equal(response.body.code, 'notFound');
});

test('publishes the validation schemas in the OpenAPI document', async () => {
  const response = await supertest(application.serverUrl)
    .get('/openapi.json')
    .expect(200);

  const { content } = response.body.paths['/auth/login'].post.requestBody;
  assert.deepEqual(content['application/json'].schema.required, [
    'orgCode',
    'loginId',
    'password',
    'terminalCode',
  ]);
});
