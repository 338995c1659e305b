import assert from 'node:assert/strict';
import { selectFields } from './inspections.js';

function postFile({ adminClient }, path, content, query) {
  return adminClient
    .post(path)
    .query(query)
    .attach('file', Buffer.from(content), 'upload');
}

async function getSuccessBody(request) {
  const response = await request;
  assert.equal(response.status, 200, response.text);
  return response.body;
}

/** Returns the pending request. `content` is a string or a Buffer. */
export function requestStoreImport(
  organization,
  customer,
  content,
  query = {},
) {
  return postFile(
    organization,
    `/api/customers/${customer.id}/store-imports`,
    content,
    query,
  );
}

/** Returns the pending request. `query` needs a `shipDate`. */
export function requestPlanImport(organization, customer, content, query) {
  return postFile(
    organization,
    `/api/customers/${customer.id}/plan-imports`,
    content,
    query,
  );
}

export function importStores(organization, customer, content, query) {
  return getSuccessBody(
    requestStoreImport(organization, customer, content, query),
  );
}

export function importPlan(organization, customer, shipDate, content, query) {
  return getSuccessBody(
    requestPlanImport(organization, customer, content, { shipDate, ...query }),
  );
}

/** Returns the values of `fieldNames` for each of the preview's rows with `status`. */
export function listRowValues(preview, status, ...fieldNames) {
  const rows = preview.rows.filter(row => row.status === status);
  return selectFields(rows, ...fieldNames);
}

/** Asserts that the preview's only error is in `expectedRowNumber`. */
export function assertRowError(preview, expectedRowNumber, expectedPattern) {
  assert.deepEqual(listRowValues(preview, 'error', 'rowNumber'), [
    [expectedRowNumber],
  ]);
  const [[message]] = listRowValues(preview, 'error', 'message');
  assert.match(message, expectedPattern);
}
