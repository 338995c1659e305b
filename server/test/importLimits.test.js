import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from '@tallybay/domain';
import {
  buildStoreCsv,
  buildWorkbook,
  readFixture,
} from './support/importFiles.js';
import { startMemoryLimitedServer } from './support/memoryLimitedServer.js';
import { setUpStorePreviews } from './support/storePreviews.js';

const { previewStores, readStores, requestImport } = await setUpStorePreviews(
  startMemoryLimitedServer,
);

// The offsets of two fields in a ZIP central directory header.
const UNCOMPRESSED_SIZE_OFFSET = 24;
const FILE_NAME_OFFSET = 46;

const expandingWorkbook = await buildWorkbook({
  Stores: [['x'.repeat(60 * 2 ** 20)]],
});

function understateEntrySize(zipFile, entryName) {
  const copy = Buffer.from(zipFile);
  const headerOffset = copy.lastIndexOf(entryName) - FILE_NAME_OFFSET;
  copy.writeUInt32LE(1000, headerOffset + UNCOMPRESSED_SIZE_OFFSET);
  return copy;
}

test('accepts 50,000 rows with a title and a total', async () => {
  const { counts } = await previewStores(
    `Stores\n${buildStoreCsv(MAX_IMPORT_ROW_COUNT)}\nTotal,50000`,
  );
  assert.equal(counts.added, MAX_IMPORT_ROW_COUNT);
});

test('lists at most 500 rows of each status in a preview', async () => {
  const { rows } = await previewStores(`${buildStoreCsv(600)}\n601,`);
  assert.equal(rows.length, 501);
  assert.equal(rows.at(-1).status, 'error');
});

test('refuses 50,001 rows', async () => {
  const { body } = await requestImport(
    buildStoreCsv(MAX_IMPORT_ROW_COUNT + 1),
  ).expect(413);
  assert.match(body.message, /more than 50,000 rows/);
});

test('refuses a workbook of 50,001 rows', async () => {
  const lines = buildStoreCsv(MAX_IMPORT_ROW_COUNT + 1).split('\n');
  const workbook = await buildWorkbook({
    Stores: lines.map(line => line.split(',')),
  });
  const { body } = await requestImport(workbook).expect(413);
  assert.equal(body.code, 'tooManyRows');
});

test('stops reading 2 million rows before they exhaust the heap limit', async () => {
  const { body } = await requestImport('1,a\n'.repeat(2000000)).expect(413);
  assert.equal(body.code, 'tooManyRows');
});

test('accepts a file of exactly 10 MB', async () => {
  const content = buildStoreCsv(1).padEnd(MAX_IMPORT_FILE_BYTES);
  assert.deepEqual(await readStores(content), [['1', 'Store 1']]);
});

test('refuses a file of more than 10 MB', async () => {
  const content = buildStoreCsv(1).padEnd(MAX_IMPORT_FILE_BYTES + 1);
  const { body } = await requestImport(content).expect(413);
  assert.match(body.message, /larger than 10 MB/);
});

test('refuses a small workbook that expands past the limit', async () => {
  assert.ok(expandingWorkbook.length < 100000);
  const { body } = await requestImport(expandingWorkbook).expect(413);
  assert.match(body.message, /larger than 50 MB once opened/);
});

test('refuses a workbook that understates its expanded size', async () => {
  const workbook = understateEntrySize(
    expandingWorkbook,
    'xl/sharedStrings.xml',
  );
  const { body } = await requestImport(workbook).expect(422);
  assert.equal(body.code, 'unreadableFile');
});

test('refuses a workbook that exhausts the heap limit, and reads the next file', async () => {
  const { body } = await requestImport(
    readFixture('whole-sheet-range.xlsx'),
  ).expect(413);
  assert.match(body.message, /too many cells/);
  assert.deepEqual(await readStores(buildStoreCsv(1)), [['1', 'Store 1']]);
});

const UNREADABLE_FILES = {
  'an empty file': ['', /has no rows/],
  'a header with no rows': [buildStoreCsv(0), /no rows below its header/],
  'a truncated workbook': [
    readFixture('stores-400.xlsx').subarray(0, 5000),
    /not a readable xlsx or CSV/,
  ],
  'an xls file': [
    Buffer.from(
      `d0cf11e0a1b11ae1${'00'.repeat(16)}3e000300feff0900060000`,
      'hex',
    ),
    /save it as xlsx or CSV/,
  ],
};

for (const [description, [content, expectedPattern]] of Object.entries(
  UNREADABLE_FILES,
)) {
  test(`refuses ${description} and names the cause`, async () => {
    const { body } = await requestImport(content).expect(422);
    assert.match(body.message, expectedPattern);
  });
}
