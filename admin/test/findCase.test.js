import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CASE_SEARCH_SCAN_LIMIT } from '@tallybay/domain';
import {
  buildScan,
  buildScans,
  sendInspection,
} from '../../server/test/support/inspections.js';
import { setUpBrowserTests } from './support/browserTests.js';
import {
  getButton,
  getField,
  getLink,
  getRow,
  readTable,
  waitForFocus,
  waitForHeading,
} from './support/pageSteps.js';

const { openWarehouseSession } = setUpBrowserTests();

async function openSearch(testContext) {
  const session = await openWarehouseSession(testContext);
  await sendInspection(session, { scans: buildScans(session.stores[0], 2) });
  await session.page.goto('/cases');
  await waitForFocus(getField(session.page, 'Label or case number'));
  return session;
}

test('a scanned label gives the time, the user and the terminal', async t => {
  const { page } = await openSearch(t);

  await page.keyboard.type(']C1HD0012000002\n');

  assert.deepEqual(await readTable(page, 'Scans'), [
    [
      'Mar 10, 2027 Maple Foods',
      '0012 Store 0012',
      'HD0012000002 Case number 000002',
      'Mar 9, 2027, 22:30:00 Dock Operator',
      'Dock 1 Camera',
      'OK',
    ],
  ]);
});

test('a second read replaces the previous search', async t => {
  const { page } = await openSearch(t);
  await page.keyboard.type('000001\n');
  await getRow(page, /HD0012000001/).waitFor();

  await page.keyboard.type('000002\n');

  await getRow(page, /HD0012000002/).waitFor();
});

test('a repeated search finds a scan that has arrived since', async t => {
  const session = await openSearch(t);
  const { page, stores } = session;
  await page.keyboard.type('000003\n');
  await page.getByText('No scan found').waitFor();
  await sendInspection(session, { scans: [buildScan(stores[0], 3)] });

  await getButton(page, 'Find').click();

  await getRow(page, /HD0012000003/).waitFor();
});

test('a search that reaches the limit says how to see earlier shipments', async t => {
  const session = await openSearch(t);
  const { page, stores } = session;
  const scans = Array.from({ length: CASE_SEARCH_SCAN_LIMIT }, () =>
    buildScan(stores[0], 3),
  );
  await sendInspection(session, { scans });

  await page.keyboard.type('000003\n');

  await page
    .getByText('For an earlier one, choose its shipping date')
    .waitFor();
});

test('a result links to its scan in the inspection', async t => {
  const { page } = await openSearch(t);
  await page.keyboard.type('000002\n');

  await getLink(page, 'Mar 10, 2027 Maple Foods').click();

  await waitForHeading(page, 'Inspection');
  const labels = (await readTable(page, 'Scans')).map(cells => cells[1]);
  assert.deepEqual(labels, ['HD0012000002 Case number 000002']);
});
