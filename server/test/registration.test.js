import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import {
  buildRegistration,
  createCustomerWithStores,
  createLabelFormat,
  createOrganization,
  logInTerminal,
  requestAdminLogin,
} from './support/builders.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

function requestRegistration({ serverUrl }, overrides) {
  return supertest(serverUrl)
    .post('/api/organizations')
    .send(buildRegistration(overrides));
}

async function listCompletedSteps({ adminClient }) {
  const { body } = await adminClient.get('/api/setup-checklist').expect(200);
  return Object.keys(body).filter(step => body[step]);
}

test('registers an organization whose admin can log in', async () => {
  const organization = await createOrganization(application, {
    code: 'North-1',
  });

  const response = await requestAdminLogin(organization, {
    orgCode: ' NORTH-1 ',
  }).expect(201);

  assert.equal(response.body.organization.code, 'North-1');
});

test('rejects an organization code that differs from an existing one only in case', async () => {
  await createOrganization(application, { code: 'south' });

  const response = await requestRegistration(application, {
    code: 'SOUTH',
  }).expect(409);

  assert.deepEqual(response.body.fieldErrors, {
    code: 'SOUTH is already in use.',
  });
});

test('limits the registrations per hour from one address', async context => {
  const limitedApplication = await startTestApplication({
    REGISTRATIONS_PER_HOUR: '2',
  });
  context.after(limitedApplication.stopApplication);

  const responses = await Promise.all(
    Array.from({ length: 4 }, () => requestRegistration(limitedApplication)),
  );

  assert.deepEqual(
    responses.map(({ status }) => status).sort(),
    [201, 201, 429, 429],
  );
});

test('with REGISTRATION_ENABLED=false', async context => {
  const closedApplication = await startTestApplication({
    REGISTRATION_ENABLED: 'false',
  });
  context.after(closedApplication.stopApplication);

  await context.test('refuses a registration', async () => {
    const response = await requestRegistration(closedApplication).expect(403);

    assert.equal(response.body.code, 'registrationDisabled');
  });

  await context.test('reports the setting to the login page', async () => {
    const response = await supertest(closedApplication.serverUrl).get(
      '/api/sessions/current',
    );

    assert.equal(response.body.isRegistrationEnabled, false);
  });
});

test('lists the setup steps that an organization has completed', async () => {
  const organization = await createOrganization(application);

  await createCustomerWithStores(organization);
  await logInTerminal(organization);

  assert.deepEqual(await listCompletedSteps(organization), [
    'hasCustomer',
    'hasStore',
    'hasLabelFormat',
    'hasTerminal',
    'hasUser',
  ]);
});

test('does not count a label format that no customer uses as a setup step', async () => {
  const organization = await createOrganization(application);

  await createLabelFormat(organization);

  assert.deepEqual(await listCompletedSteps(organization), []);
});
