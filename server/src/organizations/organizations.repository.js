import { normalizeIdentifier } from '@tallybay/domain';
import { mapConstraintErrors, queryRow } from '../database/queries.js';
import { createAlreadyExistsError } from '../http/apiErrors.js';

export function findOrganization(database, orgId) {
  return queryRow(
    database,
    'SELECT id, code, name FROM organizations WHERE id = $1',
    [orgId],
  );
}

export function insertOrganization(database, { code, name }) {
  return mapConstraintErrors(
    queryRow(
      database,
      `INSERT INTO organizations (code, code_key, name) VALUES ($1, $2, $3)
       RETURNING id, code, name`,
      [code, normalizeIdentifier(code), name],
    ),
    { organizations_code_unique: () => createAlreadyExistsError('code', code) },
  );
}

/** Serializes transactions of one organization without blocking foreign key checks. */
export async function lockOrganization(client, orgId) {
  await client.query(
    'SELECT FROM organizations WHERE id = $1 FOR NO KEY UPDATE',
    [orgId],
  );
}

export function readSetupChecklist(database, orgId) {
  return queryRow(
    database,
    `SELECT
       EXISTS (SELECT FROM customers WHERE org_id = $1 AND active) AS "hasCustomer",
       EXISTS (SELECT FROM stores WHERE org_id = $1 AND active) AS "hasStore",
       EXISTS (SELECT FROM customer_label_formats WHERE org_id = $1) AS "hasLabelFormat",
       EXISTS (SELECT FROM terminals WHERE org_id = $1 AND active) AS "hasTerminal",
       EXISTS (SELECT FROM users WHERE org_id = $1 AND active) AS "hasUser",
       EXISTS (SELECT FROM inspections WHERE org_id = $1) AS "hasInspection"`,
    [orgId],
  );
}
