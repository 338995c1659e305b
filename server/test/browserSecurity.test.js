import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import {
  createOrganization,
  createTerminalAccount,
  requestTerminalLogin,
} from './support/builders.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

const CROSS_SITE_HEADERS = {
  Origin: 'https://other.example',
  'Sec-Fetch-Site': 'cross-site',
};

for (const [description, headers] of Object.entries({
  'another site': CROSS_SITE_HEADERS,
  'a sibling subdomain': { 'Sec-Fetch-Site': 'same-site' },
  'another origin, in a browser without Fetch Metadata': {
    Origin: 'https://other.example',
  },
})) {
  test(`refuses a management write from ${description}`, async () => {
    const { adminClient } = await createOrganization(application);

    const response = await adminClient
      .post('/api/terminals')
      .set(headers)
      .send({ name: 'Dock 1' })
      .expect(403);

    assert.equal(response.body.code, 'forbidden');
  });
}

test('accepts a terminal login from another origin', async () => {
  const account = await createTerminalAccount(application);

  await requestTerminalLogin(account).set(CROSS_SITE_HEADERS).expect(200);
});

test("allows only the server's own scripts and no remote resource", async () => {
  const response = await supertest(application.serverUrl).get('/health');

  const policy = response.get('Content-Security-Policy');
  assert.match(policy, /script-src 'self';/);
  assert.doesNotMatch(policy, /https?:|\*/);
});

test('forbids caching of management responses', async () => {
  const { adminClient } = await createOrganization(application);

  await adminClient.get('/api/users').expect('Cache-Control', 'no-store');
});
