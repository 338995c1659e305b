// One valid request for every route, against one record of every kind.
import assert from 'node:assert/strict';
import { issueTestInvoices, sendInspectionAt } from './billing.js';
import {
  buildLabelFormat,
  changeRecord,
  createDocumentSetting,
  createUniqueCode,
  logInAdmin,
  TEST_PASSWORD,
} from './builders.js';
import { importPlan } from './imports.js';
import {
  buildScan,
  buildUpload,
  createWarehouse,
  fetchItems,
  sendInspection,
  SHIP_DATE,
} from './inspections.js';
import { formatRoutePath } from './routes.js';

const PLAN_CSV = 'Store code,Label\n0012,HD0012000001\n0021,HD0021000001\n';
const INVOICE_MONTH = '2020-01';
// Routes ignore the query parameters that they don't declare.
const EXAMPLE_QUERY = {
  from: SHIP_DATE,
  to: SHIP_DATE,
  shipDate: SHIP_DATE,
  format: 'csv',
};

/** Every such warehouse has the same store codes, labels and shipping date. */
export async function createPopulatedWarehouse(application) {
  const warehouse = await createWarehouse(application);
  const { organization, customer } = warehouse;
  const { id: documentSettingId } = await createDocumentSetting(organization);
  await changeRecord(organization, `/api/customers/${customer.id}`, {
    documentSettingId,
  });
  await importPlan(organization, customer, SHIP_DATE, PLAN_CSV);
  await sendInspectionAt(application.pool, warehouse, `${INVOICE_MONTH}-15`);
  await issueTestInvoices(application.pool, INVOICE_MONTH);
  // This one overlaps the first, and is the current month's usage.
  await sendInspection(warehouse);
  await organization.adminClient
    .put('/api/billing/details')
    .send({ companyName: organization.code })
    .expect(200);
  return { ...warehouse, documentSettingId };
}

function buildExampleInput(route, warehouse) {
  const { labelFormat, documentSettingId, stores, user } = warehouse;
  const code = createUniqueCode('example');
  const account = { loginId: code, displayName: code, password: TEST_PASSWORD };
  const customer = {
    code,
    name: code,
    labelFormatIds: [labelFormat.id],
    documentSettingId,
  };
  const voidScan = buildScan(stores[0], 1, {
    void: true,
    voidedAt: `${SHIP_DATE}T06:31:00.000Z`,
    voidedByUserId: user.id,
  });
  const scans = [voidScan, buildScan(stores[0], 2)];

  const inputsByRouteName = {
    'GET /api/cases': { query: { search: voidScan.raw } },
    'PATCH /api/customers/{id}': { body: customer },
    'PATCH /api/inspections/{id}': { body: { exclusionReason: 'Practice' } },
    'POST /api/admins': { body: account },
    'POST /api/customers': { body: customer },
    'POST /api/customers/{customerId}/plan-imports': { file: PLAN_CSV },
    'POST /api/customers/{customerId}/store-imports': {
      file: `Store code,Store name\n0012,${code}\n`,
    },
    'POST /api/customers/{customerId}/stores': { body: { code, name: code } },
    'POST /api/document-settings': {
      body: { title: code, layout: 'combined', paper: 'A4' },
    },
    'POST /api/label-formats': { body: buildLabelFormat() },
    'POST /api/recovery-codes': { body: { password: TEST_PASSWORD } },
    'POST /api/terminals': { body: { name: code } },
    'POST /api/users': { body: { ...account, role: 'lead' } },
    'POST /inspections': { body: buildUpload(warehouse, { scans }) },
    'PUT /api/billing/details': { body: { companyName: code } },
  };
  const changes = { name: code, displayName: code, title: code, active: true };
  const defaultInput = route.method === 'patch' ? { body: changes } : {};
  return inputsByRouteName[route.name] ?? defaultInput;
}

// Each parameter is the first id of the collection that precedes it in the path.
async function fetchPathParameters(route, warehouse) {
  const parameters = {};
  for (const { 1: name, index } of route.path.matchAll(/\/\{(\w+)\}/g)) {
    const collectionPath = formatRoutePath(
      route.path.slice(0, index),
      key => parameters[key],
    );
    const [record] = await fetchItems(warehouse, collectionPath, EXAMPLE_QUERY);
    parameters[name] = record.id;
  }
  return parameters;
}

/** Returns `{ path, query, body, file }`, with the ids of `warehouse`. */
export async function buildExampleRequest(route, warehouse) {
  return {
    path: await fetchPathParameters(route, warehouse),
    query: { ...EXAMPLE_QUERY },
    ...buildExampleInput(route, warehouse),
  };
}

export async function sendRouteRequest(
  route,
  { organization, terminalClient },
  { path, query, body, file },
) {
  // Each request has a session of its own, because one of the routes logs out.
  const client = route.isManagementRoute
    ? (await logInAdmin(organization)).adminClient
    : terminalClient;
  const request = client[route.method](
    formatRoutePath(route.path, name => path[name]),
  ).query(query);
  return file
    ? request.attach('file', Buffer.from(file), 'example.csv')
    : request.send(body);
}

export async function sendExampleRequest(route, warehouse) {
  return sendRouteRequest(
    route,
    warehouse,
    await buildExampleRequest(route, warehouse),
  );
}

/** Returns the text of each GET route's response: all that `warehouse` can read. */
export async function readAllRoutes(routes, warehouse) {
  const textsByRouteName = {};
  for (const route of routes.filter(({ method }) => method === 'get')) {
    const { status, text } = await sendExampleRequest(route, warehouse);
    assert.equal(status, 200, `${route.name}: ${text}`);
    // GET /masters changes lastSyncAt.
    textsByRouteName[route.name] = text.replace(/"lastSyncAt":[^,]+,/g, '');
  }
  return textsByRouteName;
}
