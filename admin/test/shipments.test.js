import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFixture } from '../../server/test/support/importFiles.js';
import {
  addSecondTerminal,
  buildScans,
  sendInspection,
} from '../../server/test/support/inspections.js';
import { assertAccessible } from './support/accessibility.js';
import { setUpBrowserTests } from './support/browserTests.js';
import { openQuantityList, openShipment } from './support/dataPages.js';
import { createPlan, PLAN_STORE_CODES } from './support/masterBuilders.js';
import {
  chooseOption,
  chooseTab,
  getRow,
  readTable,
  waitForDefinition,
} from './support/pageSteps.js';

const { openWarehouseSession } = setUpBrowserTests();

/** Opens a shipment that matches plan-counts.csv, except for 47 of 48 at store 0012. */
async function openShortShipment(testContext) {
  const session = await openWarehouseSession(testContext, {
    storeCodes: PLAN_STORE_CODES,
  });
  await createPlan(session, readFixture('plan-counts.csv'));
  await sendInspection(session, {
    differenceReason: 'Out of stock',
    scans: [36, 47, 52, 60].flatMap((caseCount, index) =>
      buildScans(session.stores[index], caseCount),
    ),
  });
  await openShipment(session);
  return session.page;
}

/** Opens a shipment of 5 planned cases. Dock 1 scanned cases 1 to 3, and Dock 2 cases 3 to 5. */
async function openOverlappingShipment(testContext) {
  const session = await openWarehouseSession(testContext);
  const [store] = session.stores;
  await createPlan(session, 'Store code,Cases\n12,5');
  await sendInspection(session, { scans: buildScans(store, 3) });
  await sendInspection(await addSecondTerminal(session), {
    createdAt: '2027-03-10T06:10:00.000Z',
    scans: buildScans(store, 3, 3),
  });
  await openShipment(session);
  return session.page;
}

test('a shortage is shown with its reason', async t => {
  const page = await openShortShipment(t);

  assert.deepEqual(await readTable(page, 'Stores'), [
    ['0008', 'Store 0008', '36', '36', 'Complete'],
    ['0012', 'Store 0012', '47', '48', '1 short'],
    ['0013', 'Store 0013', '52', '52', 'Complete'],
    ['0021', 'Store 0021', '60', '60', 'Complete'],
  ]);
  await page.getByText('Dock 1: Out of stock').waitFor();
});

test('the difference filter hides complete stores', async t => {
  const page = await openShortShipment(t);

  await page.getByLabel('Only stores that are short or over').check();

  assert.deepEqual(await readTable(page, 'Stores'), [
    ['0012', 'Store 0012', '47', '48', '1 short'],
  ]);
});

test('the quantity list has the planned and difference columns', async t => {
  const page = await openShortShipment(t);

  const quantityList = await openQuantityList(page);

  await getRow(quantityList, '0012', '48', '47', '-1').waitFor();
  await assertAccessible(page);
});

test('the quantity list can be switched to one page per store', async t => {
  const page = await openShortShipment(t);
  const quantityList = await openQuantityList(page);

  await chooseOption(page, 'Layout', 'One page per store');

  await quantityList.getByText('Page 4 of 4').waitFor();
});

test('a case scanned on two terminals counts once', async t => {
  const page = await openOverlappingShipment(t);

  assert.deepEqual(await readTable(page, 'Stores'), [
    ['0012', 'Store 0012', '5', '5', 'Complete', '1'],
  ]);
});

test('an overlap is listed with its label and both terminals', async t => {
  const page = await openOverlappingShipment(t);

  await chooseTab(page, 'Overlaps');

  await getRow(page, /HD0012000003/, /Dock 1/, /Dock 2/).waitFor();
  await page.getByText('1 to 1 of 1').waitFor();
});

test('a shipment links to each of its inspections', async t => {
  const page = await openOverlappingShipment(t);
  await chooseTab(page, 'Inspections');

  await getRow(page, 'Dock 2').click();

  await waitForDefinition(page, 'User', 'Shift Lead');
});

test('the planned label that no terminal counted is listed as missing', async t => {
  const session = await openWarehouseSession(t);
  await createPlan(
    session,
    'Store code,Label\n12,HD0012000001\n21,HD0021000002',
  );
  await sendInspection(session);
  await openShipment(session);

  await chooseTab(session.page, 'Missing labels');

  assert.deepEqual(await readTable(session.page, 'Missing labels'), [
    ['0021', 'Store 0021', 'HD0021000002'],
  ]);
});

test('a surplus at one store does not offset a shortage at another', async t => {
  const session = await openWarehouseSession(t);
  await createPlan(session, 'Store code,Cases\n21,1');
  await sendInspection(session);

  await session.page.goto('/shipments');

  await getRow(session.page, 'Maple Foods', '1 short 1 over').waitFor();
});

test('a plan without an inspection is listed as not counted yet', async t => {
  const session = await openWarehouseSession(t);
  await createPlan(session, 'Store code,Cases\n12,48');

  await session.page.goto('/shipments');

  await getRow(session.page, '48', 'Not counted yet').waitFor();
});
