import { formatLocalDate, normalizeIdentifier } from '@tallybay/domain';
import pg from 'pg';
import { normalizeGeneratedCode } from '../server/src/accounts/secrets.js';
import { registerOrganization } from './managementClient.mjs';
import { customers, organization, terminals, users } from './seedData.mjs';

function createCsvForm(csvText) {
  const form = new FormData();
  form.set('file', new Blob([csvText]), 'seed.csv');
  return form;
}

async function createCustomer({ sendRequest }, seedCustomer) {
  const { labelFormats, documentSetting, stores, planCsv, ...fields } =
    seedCustomer;
  const createRecord = async (path, body) =>
    (await sendRequest('POST', path, body)).id;

  const customerId = await createRecord('/api/customers', {
    ...fields,
    documentSettingId: await createRecord(
      '/api/document-settings',
      documentSetting,
    ),
    labelFormatIds: await Promise.all(
      labelFormats.map(format => createRecord('/api/label-formats', format)),
    ),
  });
  for (const store of stores) {
    await createRecord(`/api/customers/${customerId}/stores`, store);
  }
  if (planCsv) {
    const shipDate = formatLocalDate(new Date());
    await sendRequest(
      'POST',
      `/api/customers/${customerId}/plan-imports?shipDate=${shipDate}`,
      createCsvForm(planCsv),
    );
  }
}

async function createOrganization(serverUrl, database) {
  // The final code is set last, so an interrupted run doesn't count as seeded.
  const temporaryCode = `SEED-${Date.now()}`;
  const client = await registerOrganization(serverUrl, {
    ...organization,
    code: temporaryCode,
  });

  for (const user of users) {
    await client.sendRequest('POST', '/api/users', user);
  }
  for (const customer of customers) {
    await createCustomer(client, customer);
  }
  for (const { name, code } of terminals) {
    const { id } = await client.sendRequest('POST', '/api/terminals', { name });
    // The API issues only random codes.
    await database.query(
      'UPDATE terminals SET code = $1, code_key = $2 WHERE id = $3',
      [code, normalizeGeneratedCode(code), id],
    );
  }
  await database.query(
    'UPDATE organizations SET code = $1, code_key = $2 WHERE code = $3',
    [organization.code, normalizeIdentifier(organization.code), temporaryCode],
  );
}

/** Creates the development organization through the management API, once. */
export async function seedDatabase({ serverUrl, databaseUrl }) {
  const database = new pg.Client(databaseUrl);
  await database.connect();
  try {
    const { rowCount } = await database.query(
      'SELECT FROM organizations WHERE code = $1',
      [organization.code],
    );
    if (rowCount === 0) {
      await createOrganization(serverUrl, database);
    }
  } finally {
    await database.end();
  }
}
