import { loadBillingConfig } from '../../src/billing/billingConfig.js';
import { issueInvoices } from '../../src/billing/invoicing.js';
import { sendInspection } from './inspections.js';

export const BILLING_ENVIRONMENT = {
  BILLING_TERMINAL_PRICE: '19.99',
  BILLING_CURRENCY: 'USD',
  BILLING_ISSUER: 'Example Hosting Ltd\n1 Quay Street, Portside',
  BILLING_BANK_DETAILS: 'Example Bank\nAccount 000-1234567',
};

/** Sends an inspection, and then moves its receipt to the time `receivedAt`. */
export async function sendInspectionAt(pool, warehouse, receivedAt) {
  const upload = await sendInspection(warehouse);
  await pool.query(
    'UPDATE upload_receipts SET received_at = $2 WHERE inspection_id = $1',
    [upload.id, receivedAt],
  );
  return upload;
}

export function issueTestInvoices(pool, month, environment) {
  const billingConfig = loadBillingConfig({
    ...BILLING_ENVIRONMENT,
    ...environment,
  });
  return issueInvoices(pool, billingConfig, month);
}
