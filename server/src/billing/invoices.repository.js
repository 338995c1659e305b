import {
  createSearchPattern,
  queryPage,
  queryRow,
  queryRows,
} from '../database/queries.js';

const SELECT_INVOICES = `
  SELECT invoice.id, invoice.org_id AS "orgId", organization.code AS "orgCode",
    number, month, issue_date AS "issueDate", due_date AS "dueDate",
    payment_date AS "paymentDate", issuer, bank_details AS "bankDetails",
    billing_details AS "billingDetails", terminal_names AS "terminalNames",
    currency, minor_unit_digits AS "minorUnitDigits",
    price_minor_units AS "priceMinorUnits", total_minor_units AS "totalMinorUnits"
  FROM invoices invoice
  JOIN organizations organization ON organization.id = invoice.org_id
  LEFT JOIN payments payment
    ON payment.org_id = invoice.org_id AND payment.invoice_id = invoice.id`;

export function listInvoices(database, orgId, query) {
  return queryPage(
    database,
    `${SELECT_INVOICES} WHERE invoice.org_id = $1 AND number ILIKE $2
     ORDER BY month DESC`,
    [orgId, createSearchPattern(query.search)],
    query,
  );
}

/** Requires lockInvoiceNumbers: a sequence would leave a gap on each rollback. */
export async function insertInvoice(client, orgId, invoice) {
  const { number } = await queryRow(
    client,
    `INSERT INTO invoices
       (org_id, sequence_number, month, issue_date, due_date, issuer, bank_details,
        billing_details, terminal_names, currency, minor_unit_digits, price_minor_units)
     VALUES ($1, (SELECT coalesce(max(sequence_number), 0) + 1 FROM invoices),
       $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     RETURNING number`,
    [
      orgId,
      invoice.month,
      invoice.issueDate,
      invoice.dueDate,
      invoice.issuer,
      invoice.bankDetails,
      invoice.billingDetails,
      invoice.terminalNames,
      invoice.currency,
      invoice.minorUnitDigits,
      invoice.priceMinorUnits,
    ],
  );
  return findInvoiceByNumber(client, number);
}

export async function savePayment(database, orgId, { invoiceId, paymentDate }) {
  await database.query(
    `INSERT INTO payments (org_id, invoice_id, payment_date) VALUES ($1, $2, $3)
     ON CONFLICT (org_id, invoice_id) DO UPDATE SET payment_date = $3`,
    [orgId, invoiceId, paymentDate],
  );
}

// The functions below span all organizations, and only server commands use them.

/** Blocks other issuers, but no reader, until the transaction ends. */
export async function lockInvoiceNumbers(client) {
  await client.query('LOCK TABLE invoices IN SHARE ROW EXCLUSIVE MODE');
}

export function listUninvoicedOrganizations(database, month) {
  return queryRows(
    database,
    `SELECT id FROM organizations organization
     WHERE NOT EXISTS (SELECT FROM invoices WHERE org_id = organization.id AND month = $1)
     ORDER BY created_at, id`,
    [month],
  );
}

export function findInvoiceByNumber(database, number) {
  return queryRow(database, `${SELECT_INVOICES} WHERE number = $1`, [number]);
}

export function listUnpaidInvoices(database) {
  return queryRows(
    database,
    `${SELECT_INVOICES} WHERE payment_date IS NULL ORDER BY sequence_number`,
  );
}
