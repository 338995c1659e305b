import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { BILLING_ENVIRONMENT, sendInspectionAt } from './support/billing.js';
import { logInTerminal } from './support/builders.js';
import {
  addSecondTerminal,
  assertFields,
  createWarehouse,
  fetchJson,
  postUpload,
  selectFields,
  sendInspection,
} from './support/inspections.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication(BILLING_ENVIRONMENT);
after(application.stopApplication);

function fetchUsage(warehouse) {
  return fetchJson(warehouse, '/api/billing/usage');
}

test('charges once for each terminal that sent results this month', async () => {
  const warehouse = await createWarehouse(application);
  await sendInspection(warehouse);
  await sendInspection(warehouse);
  await sendInspection(await addSecondTerminal(warehouse));

  const { terminals, totalMinorUnits } = await fetchUsage(warehouse);

  assert.deepEqual(selectFields(terminals, 'name', 'inspectionCount'), [
    ['Dock 1', 2],
    ['Dock 2', 1],
  ]);
  assert.equal(totalMinorUnits, 3998);
});

test('does not charge for a terminal that only logged in', async () => {
  const warehouse = await createWarehouse(application);
  assertFields(await fetchUsage(warehouse), {
    terminals: [],
    totalMinorUnits: 0,
  });
});

test('does not charge for a second user of a terminal', async () => {
  const warehouse = await createWarehouse(application);
  const { organization, terminal } = warehouse;
  await sendInspection(warehouse);
  await sendInspection({
    ...warehouse,
    ...(await logInTerminal(organization, { terminal })),
  });
  assertFields(await fetchUsage(warehouse), { totalMinorUnits: 1999 });
});

test("does not charge for the retry of an earlier month's upload", async () => {
  const warehouse = await createWarehouse(application);
  const upload = await sendInspectionAt(
    application.pool,
    warehouse,
    '2024-01-15T00:00Z',
  );
  await postUpload(warehouse, upload).expect(409);
  assertFields(await fetchUsage(warehouse), { totalMinorUnits: 0 });
});

test("defaults the billing details to the organization's name", async () => {
  const warehouse = await createWarehouse(application);
  assertFields(await fetchJson(warehouse, '/api/billing/details'), {
    companyName: 'North Dock Logistics',
    address: '',
  });
});

test('requires a company name in the billing details', async () => {
  const { organization } = await createWarehouse(application);
  const { body } = await organization.adminClient
    .put('/api/billing/details')
    .send({ companyName: ' ' })
    .expect(400);
  assert.deepEqual(Object.keys(body.fieldErrors), ['companyName']);
});
