import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFixture } from '../../server/test/support/importFiles.js';
import {
  sendInspection,
  SHIP_DATE,
} from '../../server/test/support/inspections.js';
import { assertAccessible } from './support/accessibility.js';
import { setUpBrowserTests } from './support/browserTests.js';
import { createPlan, PLAN_STORE_CODES } from './support/masterBuilders.js';
import {
  chooseFile,
  fillFields,
  getButton,
  getField,
  getLink,
  getRow,
  openDialog,
  readTable,
  submitDialog,
  waitForDefinition,
} from './support/pageSteps.js';

const { openWarehouseSession } = setUpBrowserTests();

async function previewNewPlan(testContext, content) {
  const { page } = await openWarehouseSession(testContext, {
    storeCodes: PLAN_STORE_CODES,
  });
  await page.goto('/shipping-plans');
  await openDialog(page, 'Import plan');
  const dialog = page.getByRole('dialog');
  await getField(dialog, 'Customer').click();
  await page.getByRole('option', { name: 'Maple Foods' }).click();
  await fillFields(dialog, { 'Shipping date': SHIP_DATE });
  await chooseFile(page, content);
  return page;
}

async function openPlan(testContext) {
  const session = await openWarehouseSession(testContext, {
    storeCodes: PLAN_STORE_CODES,
  });
  const plan = await createPlan(session, readFixture('plan-counts.csv'));
  await sendInspection(session);
  await session.page.goto(`/shipping-plans/${plan.id}`);
  return session.page;
}

async function confirmAction(page, buttonName) {
  await getButton(page, buttonName).click();
  await submitDialog(page, buttonName);
}

test('a plan of cases per store is imported for the chosen date', async t => {
  const page = await previewNewPlan(t, readFixture('plan-counts.csv'));
  await page.getByText('196 cases for 4 stores on Mar 10, 2027').waitFor();
  await assertAccessible(page);

  await submitDialog(page, 'Import');

  await waitForDefinition(page, 'Shipping date', 'Mar 10, 2027');
  await getRow(page, '0012', '48').waitFor();
});

test('a plan of labels is imported with its leading zeros', async t => {
  const page = await previewNewPlan(t, readFixture('plan-labels.csv'));

  await submitDialog(page, 'Import');

  await waitForDefinition(page, 'Planned cases', '6');
  await getRow(page, '0021', '095212340000001065').waitFor();
});

test('each row error of a plan names its cause', async t => {
  const page = await previewNewPlan(
    t,
    'Store code,Label\n8,CASE-1\n99,CASE-2\n8,CASE-1\n8,9.52123E+16',
  );

  const messages = (await readTable(page, 'Errors')).map(cells => cells.at(-1));

  assert.match(messages[0], /Unknown store "99"/);
  assert.match(messages[1], /repeated/);
  assert.match(messages[2], /rounded/);
});

test('Replace warns and then replaces every line', async t => {
  const page = await openPlan(t);
  await openDialog(page, 'Replace');
  await chooseFile(page, 'Store code,Cases\n12,50');
  await page.getByText('This replaces the current plan of 196 cases').waitFor();

  await submitDialog(page, 'Import');

  await waitForDefinition(page, 'Planned cases', '50');
  assert.deepEqual(await readTable(page, 'Planned cases'), [
    ['0012', 'Store 0012', '50'],
  ]);
});

test('a withdrawn plan is no longer compared in Shipments', async t => {
  const page = await openPlan(t);

  await confirmAction(page, 'Withdraw');

  await getLink(page, 'Shipments').click();
  await getRow(page, 'Maple Foods', 'No plan').waitFor();
});

test('a restored plan is compared again', async t => {
  const page = await openPlan(t);
  await confirmAction(page, 'Withdraw');

  await confirmAction(page, 'Restore');

  await getLink(page, 'Compare with the scanned cases').click();
  await getRow(page, 'Maple Foods', '195 short').waitFor();
});
