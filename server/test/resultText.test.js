import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { normalizeLabelText, sanitizeText } from '@tallybay/domain';
import fc from 'fast-check';
import { createCustomer, createStore } from './support/builders.js';
import { fetchCsvRows, fetchXlsxRows } from './support/exportFiles.js';
import {
  buildScan,
  createWarehouse,
  fetchItems,
  fetchJson,
  postUpload,
  sendInspection,
} from './support/inspections.js';
import { unicodeTextArbitrary } from './support/unicodeText.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

const warehouse = await createWarehouse(application);

/** Sends, for a new customer, one scan with `text` as its label, serial, memo and store name. */
async function sendText(text) {
  const { organization } = warehouse;
  const customer = await createCustomer(organization);
  const store = await createStore(organization, customer, { name: text });
  return sendInspection(warehouse, {
    customerId: customer.id,
    memo: text,
    scans: [buildScan(store, 1, { raw: text, serial: text })],
  });
}

function assertForAnyText(checkText) {
  const property = fc.asyncProperty(unicodeTextArbitrary, checkText);
  return fc.assert(property, { seed: 1, numRuns: 40 });
}

test('stores and returns any text', () =>
  assertForAnyText(async text => {
    const path = `/api/inspections/${(await sendText(text)).id}`;
    const { memo } = await fetchJson(warehouse, path);
    const [{ raw, serial }] = await fetchItems(warehouse, `${path}/scans`);
    assert.deepEqual([memo, raw, serial], Array(3).fill(sanitizeText(text)));
  }));

test('recognizes a repeated upload of any text', () =>
  assertForAnyText(async text => {
    await postUpload(warehouse, await sendText(text)).expect(409);
  }));

test('finds any label that a phone has recorded', () =>
  assertForAnyText(async text => {
    const search = sanitizeText(text);
    const raw = normalizeLabelText(search);
    fc.pre(raw !== '');
    const { customerId } = await sendText(raw);
    const query = { customerId, search };
    assert.equal((await fetchItems(warehouse, '/api/cases', query)).length, 1);
  }));

test('exports any text to xlsx as string cells', () =>
  assertForAnyText(async text => {
    const { customerId } = await sendText(text);
    const query = { customerId, view: 'cases' };
    const [, row] = await fetchXlsxRows(warehouse, query);
    const storedText = sanitizeText(text);
    assert.deepEqual(row.slice(4), [storedText.trim(), storedText, storedText]);
  }));

test('exports any text to CSV in one cell that starts no formula', () =>
  assertForAnyText(async text => {
    const { customerId } = await sendText(text);
    const query = { customerId, view: 'cases' };
    const [headers, row] = await fetchCsvRows(warehouse, query);
    const storedText = sanitizeText(text);
    assert.equal(row.length, headers.length);
    assert.ok([storedText, `'${storedText}`].includes(row.at(-1)));
    row.forEach(cell => assert.doesNotMatch(cell, /^\s*[=+\-@]/));
  }));
