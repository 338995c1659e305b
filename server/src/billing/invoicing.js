import { addDays } from '@tallybay/domain';
import { runInTransaction } from '../database/transactions.js';
import { getBillingDetails, listTerminalUsage } from './billing.repository.js';
import { getCurrentDate, getCurrentMonth } from './billingDates.js';
import {
  findInvoiceByNumber,
  insertInvoice,
  listUninvoicedOrganizations,
  lockInvoiceNumbers,
  savePayment,
} from './invoices.repository.js';

const PAYMENT_TERM_DAYS = 30;

// Returns null for an organization whose terminals sent nothing in `month`.
async function issueInvoice(client, orgId, month, billingConfig) {
  const { timeZone, price, issuer, bankDetails } = billingConfig;
  const terminals = await listTerminalUsage(client, orgId, { month, timeZone });
  if (terminals.length === 0) {
    return null;
  }
  const issueDate = getCurrentDate(timeZone);
  return insertInvoice(client, orgId, {
    month,
    issueDate,
    dueDate: addDays(issueDate, PAYMENT_TERM_DAYS),
    issuer,
    bankDetails,
    billingDetails: await getBillingDetails(client, orgId),
    terminalNames: terminals.map(({ name }) => name),
    ...price,
  });
}

/** Issues and returns the invoices of `month` that don't exist yet. */
export async function issueInvoices(pool, billingConfig, month) {
  const { timeZone, price } = billingConfig;
  if (!price) {
    throw new Error(
      'BILLING_TERMINAL_PRICE is not set, so there is nothing to invoice',
    );
  }
  // An invoice can't be amended for a terminal that sends later in its month.
  if (month >= getCurrentMonth(timeZone)) {
    throw new Error(`month ${month} has not ended in time zone ${timeZone}`);
  }
  return runInTransaction(pool, async client => {
    await lockInvoiceNumbers(client);
    const invoices = [];
    for (const { id } of await listUninvoicedOrganizations(client, month)) {
      invoices.push(await issueInvoice(client, id, month, billingConfig));
    }
    return invoices.filter(Boolean);
  });
}

/** Marks an invoice as paid in full, or corrects its `paymentDate`. Returns the invoice. */
export async function recordPayment(pool, invoiceNumber, paymentDate) {
  const invoice = await findInvoiceByNumber(pool, invoiceNumber.toUpperCase());
  if (!invoice) {
    throw new Error(`invoice ${invoiceNumber} does not exist`);
  }
  await savePayment(pool, invoice.orgId, {
    invoiceId: invoice.id,
    paymentDate,
  });
  return { ...invoice, paymentDate };
}
