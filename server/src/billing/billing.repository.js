import { queryRow, queryRows } from '../database/queries.js';

/** Lists the terminals that sent results in `month` (`YYYY-MM`) of `timeZone`. */
export function listTerminalUsage(database, orgId, { month, timeZone }) {
  return queryRows(
    database,
    `SELECT terminal.id, terminal.name,
       count(DISTINCT receipt.inspection_id) AS "inspectionCount",
       max(receipt.received_at) AS "lastSentAt"
     FROM upload_receipts receipt
     JOIN terminals terminal
       ON terminal.org_id = receipt.org_id AND terminal.id = receipt.terminal_id
     WHERE receipt.org_id = $1
       AND receipt.received_at >= $2::timestamp AT TIME ZONE $3
       AND receipt.received_at < ($2::timestamp + interval '1 month') AT TIME ZONE $3
     GROUP BY terminal.org_id, terminal.id
     ORDER BY terminal.name, terminal.id`,
    [orgId, `${month}-01`, timeZone],
  );
}

/** Until an admin saves billing details, the company is the organization. */
export function getBillingDetails(database, orgId) {
  return queryRow(
    database,
    `SELECT coalesce(company_name, organization.name) AS "companyName",
       coalesce(contact, '') AS contact, coalesce(address, '') AS address,
       coalesce(tax_id, '') AS "taxId"
     FROM organizations organization
     LEFT JOIN billing_details ON org_id = organization.id
     WHERE organization.id = $1`,
    [orgId],
  );
}

export async function saveBillingDetails(database, orgId, details) {
  const { companyName, contact, address, taxId } = details;
  await database.query(
    `INSERT INTO billing_details (org_id, company_name, contact, address, tax_id)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (org_id) DO UPDATE
     SET company_name = $2, contact = $3, address = $4, tax_id = $5`,
    [orgId, companyName, contact, address, taxId],
  );
}
