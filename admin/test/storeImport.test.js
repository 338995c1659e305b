import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { MAX_IMPORT_FILE_BYTES } from '@tallybay/domain';
import { readFixture } from '../../server/test/support/importFiles.js';
import { assertAccessible, waitUntilIdle } from './support/accessibility.js';
import { setUpBrowserTests } from './support/browserTests.js';
import { createCustomerWithNamedStores } from './support/masterBuilders.js';
import {
  chooseFile,
  getButton,
  getField,
  getRow,
  openDialog,
  readTable,
  submitDialog,
} from './support/pageSteps.js';

const { openAdminSession } = setUpBrowserTests();

async function openImportDialog(testContext, stores = []) {
  const session = await openAdminSession(testContext);
  const customer = await createCustomerWithNamedStores(session, { stores });
  await session.page.goto(`/customers/${customer.id}`);
  await openDialog(session.page, 'Import stores');
  return session;
}

async function createTemporaryFile(testContext, content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'tallybay-import-'));
  testContext.after(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'stores.csv');
  await writeFile(filePath, content);
  return filePath;
}

// A scripted drop event has no default action, so this uses Chromium's input protocol.
async function dropFile(page, filePath) {
  await waitUntilIdle(page);
  const { x, y } = await page
    .getByText('Drop an Excel or CSV file')
    .boundingBox();
  const data = { items: [], files: [filePath], dragOperationsMask: 1 };
  const protocolSession = await page.context().newCDPSession(page);
  for (const type of ['dragEnter', 'dragOver', 'drop']) {
    await protocolSession.send('Input.dispatchDragEvent', { type, x, y, data });
  }
}

test('a dropped file is previewed', async t => {
  const { page } = await openImportDialog(t);

  await dropFile(page, await createTemporaryFile(t, 'Code,Name\n8,Old Town'));

  assert.deepEqual(await readTable(page, 'Added'), [['2', '8', 'Old Town']]);
});

test('the preview separates changed, added and unchanged rows', async t => {
  const { page } = await openImportDialog(t, [
    { code: '0012', name: 'Riverside' },
    { code: '101', name: 'Saint-Étienne' },
  ]);

  await chooseFile(page, readFixture('stores-semicolon.csv'));

  await getRow(page, '0012', 'Café Müller', 'Was "Riverside".').waitFor();
  assert.deepEqual(await page.getByRole('tab').allTextContents(), [
    'Changed 1',
    'Added 1',
    'Unchanged 1',
  ]);
  await assertAccessible(page);
});

test('a CSV file from Japanese Excel is imported in its detected encoding', async t => {
  const { page } = await openImportDialog(t);

  await chooseFile(page, readFixture('stores-cp932.csv'));
  await submitDialog(page, 'Import');

  await getRow(page, '13', '㈱丘の上ストア').waitFor();
});

test('the chosen encoding is used for the import', async t => {
  const { page } = await openImportDialog(t);
  await chooseFile(page, Buffer.from('Code,Name\n1,\xDE\xE3', 'latin1'));

  await page.getByLabel('Encoding').selectOption('Cyrillic (Windows)');
  await submitDialog(page, 'Import');

  await getRow(page, 'Юг', 'Active').waitFor();
});

test('the chosen column is used for the import', async t => {
  const { page } = await openImportDialog(t);
  await chooseFile(page, 'Code,Name,District\n8,Branch 8,Old Town');

  await page.getByLabel('Store name column').selectOption('C: District');
  await submitDialog(page, 'Import');

  await getRow(page, '8', 'Old Town', 'Active').waitFor();
});

test('a row error is listed and disables Import', async t => {
  const { page } = await openImportDialog(t);

  await chooseFile(page, 'Code,Name\n8,Old Town\n008,Hilltop');

  const [[rowNumber, , message]] = await readTable(page, 'Errors');
  assert.equal(rowNumber, '3');
  assert.match(message, /repeated: it is also in row 2/);
  assert.ok(await getButton(page, 'Import').isDisabled());
});

test('a corrected file can be chosen again from the same path', async t => {
  const { page } = await openImportDialog(t);
  const filePath = await createTemporaryFile(
    t,
    'Code,Name\n8,Old Town\n8,Hilltop',
  );
  await getField(page, 'File').setInputFiles(filePath);
  await page.getByText('1 row can’t be imported').waitFor();

  await writeFile(filePath, 'Code,Name\n8,Old Town\n9,Hilltop');
  await getField(page, 'File').setInputFiles(filePath);

  await page.getByRole('tab', { name: 'Added 2' }).waitFor();
});

test('a file that changes nothing disables Import', async t => {
  const { page } = await openImportDialog(t, [
    { code: '0012', name: 'Riverside' },
  ]);

  await chooseFile(page, 'Code,Name\n12,Riverside');

  await page.getByText('Nothing to import').waitFor();
  assert.ok(await getButton(page, 'Import').isDisabled());
});

test('a file with only a header row disables Import', async t => {
  const { page } = await openImportDialog(t);

  await chooseFile(page, 'Code,Name');

  await page.getByRole('status').getByText('no rows').waitFor();
  assert.ok(await getButton(page, 'Import').isDisabled());
});

test('a file over the size limit is refused', async t => {
  const { page } = await openImportDialog(t);
  const filePath = await createTemporaryFile(
    t,
    Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1),
  );

  await getField(page, 'File').setInputFiles(filePath);

  await page.getByRole('alert').getByText('larger than 10 MB').waitFor();
});

test('a truncated xlsx file shows the server’s explanation', async t => {
  const { page, allowHttpStatus } = await openImportDialog(t);
  allowHttpStatus(422);

  await chooseFile(page, readFixture('stores-400.xlsx').subarray(0, 2000));

  await page.getByRole('alert').getByText('xlsx').waitFor();
});
