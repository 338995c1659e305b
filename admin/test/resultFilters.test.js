import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addSecondCustomer,
  addSecondTerminal,
  buildScan,
  sendInspection,
} from '../../server/test/support/inspections.js';
import { assertAccessible } from './support/accessibility.js';
import { setUpBrowserTests } from './support/browserTests.js';
import { openShipment } from './support/dataPages.js';
import {
  chooseOption,
  getButton,
  getLink,
  getRow,
  pressKeys,
  readTable,
  waitForFocus,
  waitForHeading,
} from './support/pageSteps.js';

const { openWarehouseSession } = setUpBrowserTests();

/** Opens `path` with two inspections that differ in customer, date, terminal and user. */
async function openResults(testContext, path) {
  const session = await openWarehouseSession(testContext);
  await sendInspection(session);
  await sendInspection(
    await addSecondTerminal(await addSecondCustomer(session)),
    { shipDate: '2027-03-12' },
  );
  await session.page.goto(path);
  await session.page.getByText('1 to 2 of 2').waitFor();
  return session.page;
}

async function waitForOnlyRow(page, customerName) {
  await page.getByText('1 to 1 of 1').waitFor();
  await getRow(page, customerName).waitFor();
}

for (const [path, label, optionName] of [
  ['/inspections', 'Customer', 'Sunrise Market'],
  ['/inspections', 'Terminal', 'Dock 2'],
  ['/inspections', 'User', 'Shift Lead'],
  ['/shipments', 'Customer', 'Sunrise Market'],
  ['/reports?from=&to=', 'Customer', 'Sunrise Market'],
]) {
  test(`the ${label} filter of ${path} is restored after a reload`, async t => {
    const page = await openResults(t, path);
    await chooseOption(page, label, optionName);

    await page.reload();

    await waitForOnlyRow(page, 'Sunrise Market');
  });
}

test('two calendar days set the date range in the URL', async t => {
  const page = await openResults(
    t,
    '/inspections?from=2027-03-01&to=2027-03-31',
  );
  await page.getByLabel('Shipping date').click();
  await getButton(page, '11 March 2027').waitFor();
  await assertAccessible(page);

  await getButton(page, '11 March 2027').click();
  await getButton(page, '12 March 2027').click();

  await waitForOnlyRow(page, 'Sunrise Market');
  assert.equal(new URL(page.url()).search, '?from=2027-03-11&to=2027-03-12');
});

test('Back returns from a row to the filtered list', async t => {
  const page = await openResults(t, '/shipments');
  await chooseOption(page, 'Customer', 'Sunrise Market');
  await getLink(page, 'Mar 12, 2027').click();
  await waitForHeading(page, 'Sunrise Market');

  await page.goBack();

  await waitForHeading(page, 'Shipments');
  await waitForOnlyRow(page, 'Sunrise Market');
});

test('a shipment is filtered and opened by keyboard alone', async t => {
  const page = await openResults(t, '/shipments');
  await page.keyboard.press('Tab');
  await waitForFocus(getLink(page, 'Skip to content'));

  await pressKeys(page, ['Enter', 'Tab']);
  await page.getByRole('option', { name: 'Sunrise Market' }).waitFor();
  await page.keyboard.type('Sun\n');
  await waitForOnlyRow(page, 'Sunrise Market');
  // The tab stops are the clear button, the dates, the table and the row's link.
  await pressKeys(page, ['Tab', 'Tab', 'Tab', 'Tab', 'Enter']);

  await waitForHeading(page, 'Sunrise Market, Mar 12, 2027');
});

test('the stores of a shipment are paged by keyboard', async t => {
  const storeCodes = Array.from({ length: 26 }, (_, index) => `${101 + index}`);
  const session = await openWarehouseSession(t, { storeCodes });
  const { page, stores } = session;
  await sendInspection(session, {
    scans: stores.map(store => buildScan(store, 1)),
  });
  await openShipment(session);

  await getButton(page, 'Page 2').press('Enter');

  assert.deepEqual(await readTable(page, 'Stores'), [
    ['126', 'Store 126', '1'],
  ]);
});
