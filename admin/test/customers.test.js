import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDocumentSetting } from '../../server/test/support/builders.js';
import { fetchJson } from '../../server/test/support/inspections.js';
import { assertAccessible } from './support/accessibility.js';
import { setUpBrowserTests } from './support/browserTests.js';
import {
  createCustomerWithFormat,
  createScmFormat,
} from './support/masterBuilders.js';
import {
  chooseOption,
  fillFields,
  getButton,
  getField,
  getRow,
  openDialog,
  readFieldError,
  submitDialog,
  waitForHeading,
} from './support/pageSteps.js';

const THIRTY_STORES = Array.from({ length: 30 }, (_, index) => ({
  code: String(101 + index),
  name: `Branch ${101 + index}`,
}));
const { openAdminSession } = setUpBrowserTests();

async function openCustomerPage(testContext, customerOverrides) {
  const session = await openAdminSession(testContext);
  const { customer, labelFormat } = await createCustomerWithFormat(
    session,
    customerOverrides,
  );
  const unusedFormat = await createScmFormat(session, {
    name: 'Pallet label',
  });
  const documentSetting = await createDocumentSetting(session.organization);
  await session.page.goto(`/customers/${customer.id}`);
  return {
    ...session,
    labelFormat,
    unusedFormat,
    documentSetting,
    fetchCustomer: () => fetchJson(session, `/api/customers/${customer.id}`),
  };
}

function readStoreCodes(page) {
  return page.locator('tbody td:first-child').allTextContents();
}

test('adding a customer opens its page', async t => {
  const { page } = await openAdminSession(t);
  await page.goto('/customers');

  await openDialog(page, 'Add customer');
  await submitDialog(page, 'Save', { Name: 'Harbor Drug', Code: 'HARBOR' });

  await waitForHeading(page, 'Harbor Drug');
  await page.getByText('No stores yet').waitFor();
});

test('an added store is listed', async t => {
  const { page } = await openCustomerPage(t);

  await openDialog(page, 'Add store');
  await submitDialog(page, 'Save', { Code: '0013', Name: 'Hilltop' });

  await getRow(page, '0013', 'Hilltop').waitFor();
});

test('a store code that differs only in leading zeros is reported beside its field', async t => {
  const { page, allowHttpStatus } = await openCustomerPage(t);
  allowHttpStatus(409);

  await openDialog(page, 'Add store');
  await fillFields(page, { Code: '12', Name: 'Second Riverside' });
  await getButton(page, 'Save').click();

  assert.match(await readFieldError(page, 'Code'), /already/);
});

test('a changed sort order moves the store', async t => {
  const { page } = await openCustomerPage(t);

  await openDialog(page, 'Edit 0008 Station Front');
  await submitDialog(page, 'Save', { 'Sort order': '50' });

  await getRow(page, '0008', '50').waitFor();
  assert.deepEqual(await readStoreCodes(page), ['0012', '0021', '0008']);
});

test('the Inactive filter lists a deactivated store', async t => {
  const { page } = await openCustomerPage(t);
  await openDialog(page, 'Deactivate 0012 Riverside');
  await submitDialog(page, 'Deactivate');

  await chooseOption(page, 'Status', 'Inactive');

  await page.getByText('1 to 1 of 1').waitFor();
  assert.deepEqual(await readStoreCodes(page), ['0012']);
});

test('the table page survives a reload', async t => {
  const { page } = await openCustomerPage(t, { stores: THIRTY_STORES });
  await getButton(page, 'Next page').click();
  await page.waitForURL(/\?page=2$/);

  await page.reload();

  await page.getByText('26 to 30 of 30').waitFor();
  assert.equal((await readStoreCodes(page))[0], '126');
});

test('a search replaces the page number in the URL', async t => {
  const { page } = await openCustomerPage(t, { stores: THIRTY_STORES });
  await getButton(page, 'Next page').click();

  await getField(page, 'Search').pressSequentially('branch 107');

  await page.getByText('1 to 1 of 1').waitFor();
  assert.equal(new URL(page.url()).search, '?search=branch+107');
});

test('Clear filters empties a search with no match', async t => {
  const { page } = await openCustomerPage(t);
  await fillFields(page, { Search: 'no such store' });

  await getButton(page, 'Clear filters').click();

  await page.getByText('1 to 3 of 3').waitFor();
  assert.equal(await getField(page, 'Search').inputValue(), '');
});

test('label formats are saved in the chosen order', async t => {
  const { page, labelFormat, unusedFormat, fetchCustomer } =
    await openCustomerPage(t);
  await openDialog(page, 'Edit Maple Foods');

  await chooseOption(page, 'Label formats', 'Pallet label');
  await getButton(page, 'Move up Pallet label').click();
  await assertAccessible(page);
  await submitDialog(page, 'Save');

  const { labelFormatIds } = await fetchCustomer();
  assert.deepEqual(labelFormatIds, [unusedFormat.id, labelFormat.id]);
});

test('ignored prefixes are saved, including one typed without Enter', async t => {
  const { page, fetchCustomer } = await openCustomerPage(t);
  await openDialog(page, 'Edit Maple Foods');

  await getField(page, 'Ignored prefixes').click();
  await page.keyboard.type('420\n91');
  await submitDialog(page, 'Save');

  assert.deepEqual((await fetchCustomer()).ignoredPrefixes, ['420', '91']);
});

test('the chosen document setting is saved', async t => {
  const { page, documentSetting, fetchCustomer } = await openCustomerPage(t);
  await openDialog(page, 'Edit Maple Foods');

  await chooseOption(page, 'Document setting', documentSetting.title);
  await submitDialog(page, 'Save');

  assert.equal((await fetchCustomer()).documentSettingId, documentSetting.id);
});
