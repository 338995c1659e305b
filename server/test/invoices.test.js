import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { recordPayment } from '../src/billing/invoicing.js';
import {
  BILLING_ENVIRONMENT,
  issueTestInvoices,
  sendInspectionAt,
} from './support/billing.js';
import { changeRecord } from './support/builders.js';
import {
  addSecondTerminal,
  assertFields,
  buildUpload,
  createWarehouse,
  fetchItems,
  postUpload,
  selectFields,
} from './support/inspections.js';
import { runCommand } from './support/runCommand.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication(BILLING_ENVIRONMENT);
const { pool } = application;
after(application.stopApplication);
// Invoicing and its number series span all organizations.
beforeEach(() => pool.query('TRUNCATE upload_receipts, invoices, payments'));

const MONTH = '2024-01';
const TIME_IN_MONTH = '2024-01-15T00:00Z';

async function createWarehouseWithUsage(receivedAt = TIME_IN_MONTH) {
  const warehouse = await createWarehouse(application);
  await sendInspectionAt(pool, warehouse, receivedAt);
  return warehouse;
}

async function createInvoicedWarehouse() {
  const warehouse = await createWarehouseWithUsage();
  await issueTestInvoices(pool, MONTH);
  return warehouse;
}

function fetchInvoices(warehouse) {
  return fetchItems(warehouse, '/api/billing/invoices');
}

function saveBillingDetails({ organization }, details) {
  return organization.adminClient
    .put('/api/billing/details')
    .send(details)
    .expect(200);
}

function runBillingCommand(...commandArguments) {
  return runCommand(application, commandArguments, BILLING_ENVIRONMENT);
}

test('issue-invoices charges the price for each terminal of the month', async () => {
  const warehouse = await createWarehouseWithUsage();
  await sendInspectionAt(
    pool,
    await addSecondTerminal(warehouse),
    TIME_IN_MONTH,
  );

  const { stdout } = await runBillingCommand('issue-invoices', MONTH);

  assert.match(stdout, /^TB-0000001\t.*\t\$39\.98\t/);
  const [invoice] = await fetchInvoices(warehouse);
  assertFields(invoice, {
    month: MONTH,
    terminalNames: ['Dock 1', 'Dock 2'],
    totalMinorUnits: 3998,
    paymentDate: null,
  });
});

test('issue-invoices issues nothing for a month that is invoiced', async () => {
  await createInvoicedWarehouse();
  assertFields(await runBillingCommand('issue-invoices', MONTH), {
    exitCode: 0,
    stdout: '0 new invoices\n',
  });
});

test('issue-invoices names a malformed month', async () => {
  const { exitCode, stderr } = await runBillingCommand(
    'issue-invoices',
    '2024-13',
  );
  assert.equal(exitCode, 1);
  assert.match(stderr, /month is "2024-13"/);
});

test('refuses to invoice a month that has not ended', async () => {
  const currentMonth = new Date().toISOString().slice(0, 7);
  await assert.rejects(issueTestInvoices(pool, currentMonth), /has not ended/);
});

test('refuses to invoice without a price', async () => {
  await assert.rejects(
    issueTestInvoices(pool, MONTH, { BILLING_TERMINAL_PRICE: '' }),
    /BILLING_TERMINAL_PRICE is not set/,
  );
});

test('numbers invoices without gaps or repeats when issuers run concurrently', async () => {
  await createWarehouseWithUsage();
  await createWarehouseWithUsage();
  const results = await Promise.all(
    [1, 2, 3, 4].map(() => issueTestInvoices(pool, MONTH)),
  );
  assert.deepEqual(
    results.flat().map(({ number }) => number),
    ['TB-0000001', 'TB-0000002'],
  );
});

test('invoices whole yen', async () => {
  await createWarehouseWithUsage();
  const [invoice] = await issueTestInvoices(pool, MONTH, {
    BILLING_TERMINAL_PRICE: '3000',
    BILLING_CURRENCY: 'JPY',
  });
  assertFields(invoice, { totalMinorUnits: 3000, minorUnitDigits: 0 });
});

test('starts a month at midnight in the billing time zone', async () => {
  await createWarehouseWithUsage('2024-02-01T00:00+09:00');
  const environment = { BILLING_TIME_ZONE: 'Asia/Tokyo' };
  const invoices = [
    ...(await issueTestInvoices(pool, '2024-01', environment)),
    ...(await issueTestInvoices(pool, '2024-02', environment)),
  ];
  assert.deepEqual(
    invoices.map(({ month }) => month),
    ['2024-02'],
  );
});

test('keeps the billing details and terminal names of the time of issue', async () => {
  const warehouse = await createWarehouseWithUsage();
  const billingDetails = {
    companyName: 'North Dock Ltd',
    contact: 'Accounts',
    address: '5 Pier Road',
    taxId: 'T-1',
  };
  await saveBillingDetails(warehouse, billingDetails);
  await issueTestInvoices(pool, MONTH);

  await saveBillingDetails(warehouse, { companyName: 'South Dock Ltd' });
  await changeRecord(
    warehouse.organization,
    `/api/terminals/${warehouse.terminal.id}`,
    { name: 'Renamed' },
  );

  const [invoice] = await fetchInvoices(warehouse);
  assertFields(invoice, { billingDetails, terminalNames: ['Dock 1'] });
});

for (const statement of [
  'UPDATE invoices SET price_minor_units = 1',
  'DELETE FROM invoices',
]) {
  test(`the database rejects ${statement}`, async () => {
    await createInvoicedWarehouse();
    await assert.rejects(pool.query(statement), /invoices are immutable/);
  });
}

test('record-payment marks an invoice as paid, and can be repeated', async () => {
  const warehouse = await createInvoicedWarehouse();
  const commandArguments = ['record-payment', 'tb-0000001', '2024-02-20'];
  await runBillingCommand(...commandArguments);

  const { exitCode } = await runBillingCommand(...commandArguments);

  assert.equal(exitCode, 0);
  assert.deepEqual(
    selectFields(await fetchInvoices(warehouse), 'paymentDate'),
    [['2024-02-20']],
  );
});

test('record-payment names an unknown invoice number', async () => {
  assertFields(
    await runBillingCommand('record-payment', 'TB-9', '2024-02-20'),
    { exitCode: 1, stderr: 'invoice TB-9 does not exist\n' },
  );
});

test('list-unpaid-invoices omits paid invoices', async () => {
  await createInvoicedWarehouse();
  await createInvoicedWarehouse();
  await recordPayment(pool, 'TB-0000001', '2024-02-20');
  const { stdout } = await runBillingCommand('list-unpaid-invoices');
  assert.match(stdout, /^TB-0000002\t.*\n1 unpaid invoice\n$/);
});

test("does not list another organization's invoices", async () => {
  await createInvoicedWarehouse();
  assert.deepEqual(await fetchInvoices(await createWarehouse(application)), []);
});

test('a terminal syncs and sends while an invoice is unpaid', async () => {
  const warehouse = await createInvoicedWarehouse();
  await warehouse.terminalClient.get('/masters').expect(200);
  await postUpload(warehouse, buildUpload(warehouse)).expect(200);
});
