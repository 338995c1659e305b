import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildCancellation,
  buildScan,
  fetchShipment,
  postUpload,
  sendInspection,
} from '../../server/test/support/inspections.js';
import { setUpBrowserTests } from './support/browserTests.js';
import { openQuantityList } from './support/dataPages.js';
import {
  chooseOption,
  chooseTab,
  getButton,
  getLink,
  getRow,
  openDialog,
  readFieldError,
  readTable,
  submitDialog,
  waitForDefinition,
} from './support/pageSteps.js';

const { openWarehouseSession } = setUpBrowserTests();

/** Opens revision 2 of an inspection with a counted, a duplicate and a void scan. */
async function openInspection(testContext) {
  const session = await openWarehouseSession(testContext);
  const [store] = session.stores;
  const inspection = await sendInspection(session, {
    revision: 2,
    scans: [
      buildScan(store, 1),
      buildScan(store, 1, { result: 'duplicate', source: 'bluetooth' }),
      buildScan(store, 2, {
        source: 'manual',
        void: true,
        voidedAt: '2027-03-10T06:45:00.000Z',
        voidedByUserId: session.user.id,
      }),
    ],
  });
  await session.page.goto(`/inspections/${inspection.id}`);
  return { ...session, inspection };
}

async function excludeInspection(page) {
  await openDialog(page, 'Exclude from totals');
  await submitDialog(page, 'Exclude', { Reason: 'Practice run' });
}

test('an inspection shows its revision and its counted cases per store', async t => {
  const { page } = await openInspection(t);

  await waitForDefinition(page, 'Revision', '2');
  assert.deepEqual(await readTable(page, 'Stores'), [
    ['0012', 'Store 0012', '1'],
  ]);
});

test('every scan is listed with its user, source, result and void', async t => {
  const { page } = await openInspection(t);

  await chooseTab(page, 'Scans');

  const rows = await readTable(page, 'Scans');
  const scanned = 'Mar 9, 2027, 22:30:00 Dock Operator';
  assert.deepEqual(
    rows.map(cells => cells.slice(3)),
    [
      [scanned, 'Camera', 'OK'],
      [scanned, 'Bluetooth', 'Duplicate'],
      [scanned, 'Manual entry', 'OK Void Dock Operator, Mar 9, 2027, 22:45'],
    ],
  );
});

test('scans can be filtered by result', async t => {
  const { page } = await openInspection(t);
  await chooseTab(page, 'Scans');

  await chooseOption(page, 'Result', 'Duplicate');

  await page.getByText('1 to 1 of 1').waitFor();
  await getRow(page, 'Bluetooth', 'Duplicate').waitFor();
});

test('the reprinted quantity list has the revision and the counted cases', async t => {
  const { page } = await openInspection(t);

  const quantityList = await openQuantityList(page);

  await quantityList.getByText('revision 2').waitFor();
  await getRow(quantityList, 'Store 0012', '1').waitFor();
});

test('an exclusion requires a reason', async t => {
  const { page } = await openInspection(t);
  await openDialog(page, 'Exclude from totals');

  await getButton(page, 'Exclude').click();

  assert.match(await readFieldError(page, 'Reason'), /Enter a reason/);
});

test('an excluded inspection shows the reason and leaves its shipment’s total', async t => {
  const { page } = await openInspection(t);

  await excludeInspection(page);

  await page
    .getByRole('status', { name: 'Excluded from totals by Office Admin' })
    .getByText('Practice run')
    .waitFor();
  await getLink(page, 'Maple Foods, Mar 10, 2027').click();
  await waitForDefinition(page, 'Cases', '0');
});

test('an inspection counts again after its exclusion is reversed', async t => {
  const session = await openInspection(t);
  const { page } = session;
  await excludeInspection(page);

  await openDialog(page, 'Include in totals');
  await submitDialog(page, 'Include');

  await getButton(page, 'Exclude from totals').waitFor();
  assert.equal((await fetchShipment(session)).totalCases, 1);
});

test('a cancelled inspection has no quantity list', async t => {
  const session = await openInspection(t);
  const { page, inspection } = session;
  await postUpload(session, buildCancellation(inspection)).expect(200);

  await page.reload();

  await page.getByText('Deleted on the terminal').waitFor();
  assert.equal(await getButton(page, 'Quantity list').count(), 0);
});
