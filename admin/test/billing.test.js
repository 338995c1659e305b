import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { recordPayment } from '../../server/src/billing/invoicing.js';
import {
  BILLING_ENVIRONMENT,
  issueTestInvoices,
  sendInspectionAt,
} from '../../server/test/support/billing.js';
import { createTerminal } from '../../server/test/support/builders.js';
import {
  addSecondTerminal,
  sendInspection,
} from '../../server/test/support/inspections.js';
import { assertAccessible } from './support/accessibility.js';
import { setUpBrowserTests } from './support/browserTests.js';
import {
  fillFields,
  getButton,
  getRow,
  openDialog,
  readFieldError,
  submitDialog,
  waitForDefinition,
} from './support/pageSteps.js';

const { openWarehouseSession } = setUpBrowserTests({
  environment: BILLING_ENVIRONMENT,
});

/** Opens Billing with an invoice for January 2020, paid on `paymentDate` if it is given. */
async function openBillingWithInvoice(testContext, paymentDate) {
  const session = await openWarehouseSession(testContext);
  const pool = new pg.Pool({ connectionString: session.databaseUrl });
  await sendInspectionAt(pool, session, '2020-01-15T12:00:00Z');
  const [invoice] = await issueTestInvoices(pool, '2020-01');
  if (paymentDate) {
    await recordPayment(pool, invoice.number, paymentDate);
  }
  await pool.end();
  await session.page.goto('/billing');
  return { page: session.page, invoice };
}

test('this month’s charge counts only the terminals that sent results', async t => {
  const session = await openWarehouseSession(t);
  await sendInspection(session);
  await sendInspection(await addSecondTerminal(session));
  await createTerminal(session.organization, { name: 'Spare' });

  await session.page.goto('/billing');

  await waitForDefinition(session.page, 'Terminals that sent results', '2');
  await waitForDefinition(session.page, 'This month so far', '$39.98');
});

test('a new invoice is listed as unpaid', async t => {
  const { page, invoice } = await openBillingWithInvoice(t);

  await getRow(
    page,
    invoice.number,
    'January 2020',
    '$19.99',
    'Unpaid',
  ).waitFor();
});

test('a printed invoice has its total, bank details and payment status', async t => {
  const { page, invoice } = await openBillingWithInvoice(t, '2020-02-10');

  await getButton(page, `View and print ${invoice.number}`).click();

  const invoiceFrame = page.frameLocator('iframe');
  await getRow(invoiceFrame, 'Total (USD)', '$19.99').waitFor();
  await invoiceFrame.getByText('Account 000-1234567').waitFor();
  await invoiceFrame.getByText('Paid Feb 10, 2020').waitFor();
  await assertAccessible(page);
});

test('edited billing details are shown', async t => {
  const { page } = await openWarehouseSession(t);
  await page.goto('/billing');
  await openDialog(page, 'Edit billing details');

  await submitDialog(page, 'Save', { Address: '4 North Pier Road' });

  await waitForDefinition(page, 'Address', '4 North Pier Road');
});

test('billing details require a company name', async t => {
  const { page } = await openWarehouseSession(t);
  await page.goto('/billing');
  await openDialog(page, 'Edit billing details');
  await fillFields(page, { 'Company name': '' });

  await getButton(page, 'Save').click();

  assert.match(
    await readFieldError(page, 'Company name'),
    /Enter the company name/,
  );
});
