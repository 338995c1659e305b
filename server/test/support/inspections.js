import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import {
  changeRecord,
  createCustomerWithStores,
  createOrganization,
  createTerminal,
  createUser,
  logInTerminal,
} from './builders.js';

export const SHIP_DATE = '2027-03-10';

/** Creates an organization with a customer, its stores and a logged-in terminal. */
export async function createWarehouse(application, customerOverrides) {
  const organization = await createOrganization(application);
  return {
    organization,
    ...(await createCustomerWithStores(organization, customerOverrides)),
    ...(await logInTerminal(organization)),
  };
}

/** Returns `warehouse` with Shift Lead logged in on a new terminal, Dock 2. */
export async function addSecondTerminal(warehouse) {
  const { organization } = warehouse;
  const session = await logInTerminal(organization, {
    user: await createUser(organization, { displayName: 'Shift Lead' }),
    terminal: await createTerminal(organization, { name: 'Dock 2' }),
  });
  return { ...warehouse, ...session };
}

/** Returns `warehouse` with a new customer, Sunrise Market, and its stores. */
export async function addSecondCustomer(warehouse) {
  const masters = await createCustomerWithStores(warehouse.organization, {
    name: 'Sunrise Market',
  });
  return { ...warehouse, ...masters };
}

export function buildScan(store, caseNumber, overrides = {}) {
  const serial = String(caseNumber).padStart(6, '0');
  return {
    id: randomUUID(),
    raw: `HD${store.code}${serial}`,
    labelFormatId: null,
    storeId: store.id,
    serial,
    result: 'ok',
    void: false,
    source: 'camera',
    scannedAt: '2027-03-10T06:30:00.000Z',
    ...overrides,
  };
}

export function buildScans(store, scanCount, firstCaseNumber = 1) {
  return Array.from({ length: scanCount }, (_, index) =>
    buildScan(store, firstCaseNumber + index),
  );
}

/** By default the body has one scan and none of the optional fields. */
export function buildUpload(
  { terminal, user, customer, stores },
  overrides = {},
) {
  return {
    id: randomUUID(),
    terminalId: terminal.id,
    userId: user.id,
    customerId: customer.id,
    shipDate: SHIP_DATE,
    memo: '',
    state: 'closed',
    createdAt: '2027-03-10T06:00:00.000Z',
    closedAt: '2027-03-10T07:00:00.000Z',
    sentAt: null,
    totalCases: 1,
    scans: buildScans(stores[0], 1),
    ...overrides,
  };
}

export function buildCancellation({ id, revision = 1 }) {
  return { id, revision: revision + 1, cancelled: true };
}

export function postUpload({ terminalClient }, upload) {
  return terminalClient.post('/inspections').send(upload);
}

/** Builds an upload, expects the server to store it, and returns it. */
export async function sendInspection(warehouse, overrides) {
  const upload = buildUpload(warehouse, overrides);
  const response = await postUpload(warehouse, upload);
  assert.equal(response.status, 200, response.text);
  return upload;
}

export function setExclusion({ organization }, { id }, exclusionReason) {
  return changeRecord(organization, `/api/inspections/${id}`, {
    exclusionReason,
  });
}

export async function fetchJson({ organization }, path, query = {}) {
  const response = await organization.adminClient.get(path).query(query);
  assert.equal(response.status, 200, response.text);
  return response.body;
}

export async function fetchItems(warehouse, path, query) {
  const { items } = await fetchJson(warehouse, path, query);
  return items;
}

/** Returns the detail of the latest shipment. */
export async function fetchShipment(warehouse) {
  const [{ id }] = await fetchItems(warehouse, '/api/shipments');
  return fetchJson(warehouse, `/api/shipments/${id}`);
}

/** Returns one array per row, with the values of `fields`. */
export function selectFields(rows, ...fields) {
  return rows.map(row => fields.map(field => row[field]));
}

export function assertFields(actual, expectedFields) {
  const fields = Object.keys(expectedFields);
  assert.deepEqual(
    Object.fromEntries(fields.map(field => [field, actual[field]])),
    expectedFields,
  );
}
