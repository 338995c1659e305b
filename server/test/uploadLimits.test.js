import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import {
  MAX_LABEL_LENGTH,
  MAX_SCANS_PER_INSPECTION,
  MAX_SERIAL_LENGTH,
  MAX_UPLOAD_BYTES,
} from '@tallybay/domain';
import fc from 'fast-check';
import {
  assertFields,
  buildScan,
  buildScans,
  buildUpload,
  createWarehouse,
  fetchJson,
  postUpload,
  sendInspection,
} from './support/inspections.js';
import { WAIT_TIMEOUT_MS } from './support/locks.js';
import { startMemoryLimitedServer } from './support/memoryLimitedServer.js';

const server = await startMemoryLimitedServer();
after(server.stopApplication);

const warehouse = await createWarehouse(server);
const [store] = warehouse.stores;

const UPLOAD_URL = `${server.serverUrl}/inspections`;
const UPLOAD_HEADERS = {
  Authorization: `Bearer ${warehouse.token}`,
  'Content-Type': 'application/json',
};

function postBytes(body, headers) {
  return fetch(UPLOAD_URL, {
    method: 'POST',
    headers: { ...UPLOAD_HEADERS, ...headers },
    body,
  });
}

/** Sends only the start of a body, like a terminal that has lost its signal. */
async function startStalledUpload(testContext, headers) {
  const request = http.request(UPLOAD_URL, {
    method: 'POST',
    headers: { ...UPLOAD_HEADERS, 'Content-Length': 1000, ...headers },
  });
  const responsePromise = once(request, 'response');
  testContext.after(() => {
    request.destroy();
    return Promise.allSettled([responsePromise]);
  });
  await new Promise(resolve => request.write('{"scans":[', resolve));
  return { responsePromise };
}

async function assertTooLarge(response, expectedMessage) {
  assert.equal(response.status, 413);
  assert.match((await response.json()).message, expectedMessage);
}

test('accepts the largest inspection that a phone can hold', async () => {
  const { user, labelFormat } = warehouse;
  const scans = buildScans(store, MAX_SCANS_PER_INSPECTION).map(
    (scan, index) => ({
      ...scan,
      sequenceNumber: index + 1,
      raw: scan.raw.padEnd(MAX_LABEL_LENGTH, '倉'),
      serial: scan.serial.padEnd(MAX_SERIAL_LENGTH, '庫'),
      labelFormatId: labelFormat.id,
      userId: user.id,
      voidedAt: scan.scannedAt,
      voidedByUserId: user.id,
    }),
  );
  const { id } = await sendInspection(warehouse, { scans });
  assertFields(await fetchJson(warehouse, `/api/inspections/${id}`), {
    totalCases: 5000,
  });
});

test('accepts a label whose key is larger than an index entry', async () => {
  // The upper case of each of these letters has three code points.
  const unit = fc.constantFrom(...'ΐΰᾷῇῒῗῢῧῷὒὔὖ');
  const lengths = { minLength: MAX_LABEL_LENGTH, maxLength: MAX_LABEL_LENGTH };
  const [raw] = fc.sample(fc.string({ unit, ...lengths }), { seed: 1 });
  const scans = [buildScan(store, 1, { raw })];
  await postUpload(warehouse, buildUpload(warehouse, { scans })).expect(200);
});

test('refuses 5,001 scans', async () => {
  const upload = buildUpload(warehouse, { scans: buildScans(store, 5001) });
  const { body } = await postUpload(warehouse, upload).expect(400);
  assert.equal(body.message, 'scans has 5001 items; the maximum is 5000');
});

test('refuses a label of 513 characters', async () => {
  const scans = [buildScan(store, 1, { raw: 'A'.repeat(513) })];
  const upload = buildUpload(warehouse, { scans });
  const { body } = await postUpload(warehouse, upload).expect(400);
  assert.equal(
    body.message,
    'scans.0.raw has 513 characters; the maximum is 512',
  );
});

test('answers 5,000 invalid scans with a short message', async () => {
  const upload = buildUpload(warehouse, { scans: Array(5000).fill({}) });
  const { text } = await postUpload(warehouse, upload).expect(400);
  assert.ok(text.length < 10000, `response has ${text.length} characters`);
});

test('refuses millions of empty scans without parsing them', async () => {
  const response = await postBytes(`{"scans":[${'{},'.repeat(5000000)}{}]}`);
  await assertTooLarge(response, /JSON values; the maximum is 500000/);
});

test('does not count punctuation in labels as JSON values', async () => {
  const raw = '\\"{[,,,,'.repeat(MAX_LABEL_LENGTH / 8);
  const scans = buildScans(store, 2000).map(scan => ({ ...scan, raw }));
  await postUpload(warehouse, buildUpload(warehouse, { scans })).expect(200);
});

test('refuses a body over 16 MB', async () => {
  const response = await postBytes(' '.repeat(MAX_UPLOAD_BYTES + 1));
  await assertTooLarge(response, /maximum of 16777216 bytes/);
});

test('refuses a compressed body that expands past 16 MB', async () => {
  const body = gzipSync(Buffer.alloc(4 * MAX_UPLOAD_BYTES, ' '));
  const response = await postBytes(body, { 'Content-Encoding': 'gzip' });
  await assertTooLarge(response, /maximum of 16777216 bytes/);
});

test('refuses an unknown token without waiting for the body', async testContext => {
  const { responsePromise } = await startStalledUpload(testContext, {
    Authorization: 'Bearer unknown',
  });
  const [response] = await responsePromise;
  assert.equal(response.statusCode, 401);
});

test('stores an upload while 20 others are stalled', async testContext => {
  for (let index = 0; index < 20; index += 1) {
    await startStalledUpload(testContext);
  }
  await postUpload(warehouse, buildUpload(warehouse))
    .timeout(WAIT_TIMEOUT_MS)
    .expect(200);
});
