import { normalizeIdentifier } from '@tallybay/domain';
import {
  createSearchPattern,
  mapConstraintErrors,
  queryPage,
  queryRow,
  queryRows,
} from '../database/queries.js';
import {
  createAlreadyExistsError,
  createUnknownReferenceError,
  requireRecord,
} from '../http/apiErrors.js';

const SYNC_COLUMNS = `id, org_id AS "orgId", code, name,
  ARRAY(
    SELECT label_format_id FROM customer_label_formats
    WHERE org_id = customers.org_id AND customer_id = customers.id
    ORDER BY sort_order
  ) AS "labelFormatIds",
  document_setting_id AS "documentSettingId", ignored_prefixes AS "ignoredPrefixes",
  active, updated_at AS "updatedAt"`;

const MANAGEMENT_COLUMNS = `${SYNC_COLUMNS},
  (
    SELECT count(*) FROM stores
    WHERE org_id = customers.org_id AND customer_id = customers.id AND active
  ) AS "storeCount"`;

export function listCustomers(database, orgId, query) {
  return queryPage(
    database,
    `SELECT ${MANAGEMENT_COLUMNS} FROM customers
     WHERE org_id = $1 AND (code ILIKE $2 OR name ILIKE $2)
       AND active = coalesce($3, active)
     ORDER BY code_key`,
    [orgId, createSearchPattern(query.search), query.active],
    query,
  );
}

export function listChangedCustomers(database, orgId, sinceVersion) {
  return queryRows(
    database,
    `SELECT ${SYNC_COLUMNS} FROM customers
     WHERE org_id = $1 AND master_version > $2
     ORDER BY code_key`,
    [orgId, sinceVersion],
  );
}

export function findCustomer(database, orgId, id) {
  return queryRow(
    database,
    `SELECT ${MANAGEMENT_COLUMNS} FROM customers WHERE org_id = $1 AND id = $2`,
    [orgId, id],
  );
}

export async function requireCustomer(database, orgId, id) {
  return requireRecord(await findCustomer(database, orgId, id), 'customer', id);
}

async function replaceLabelFormats(client, orgId, { id, labelFormatIds }) {
  await client.query(
    'DELETE FROM customer_label_formats WHERE org_id = $1 AND customer_id = $2',
    [orgId, id],
  );
  for (const [index, labelFormatId] of labelFormatIds.entries()) {
    const query = client.query(
      `INSERT INTO customer_label_formats (org_id, customer_id, label_format_id, sort_order)
       VALUES ($1, $2, $3, $4)`,
      [orgId, id, labelFormatId, index],
    );
    await mapConstraintErrors(query, {
      customer_label_formats_format_exists: () =>
        createUnknownReferenceError('labelFormatIds', labelFormatId),
    });
  }
}

export async function upsertCustomer(client, orgId, customer, masterVersion) {
  const { id, code, documentSettingId } = customer;
  const query = client.query(
    `INSERT INTO customers (org_id, id, code, code_key, name, document_setting_id,
       ignored_prefixes, active, master_version)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (org_id, id) DO UPDATE SET
       code = $3, code_key = $4, name = $5, document_setting_id = $6,
       ignored_prefixes = $7, active = $8, master_version = $9, updated_at = now()`,
    [
      orgId,
      id,
      code,
      normalizeIdentifier(code),
      customer.name,
      documentSettingId,
      customer.ignoredPrefixes,
      customer.active,
      masterVersion,
    ],
  );
  await mapConstraintErrors(query, {
    customers_code_unique: () => createAlreadyExistsError('code', code),
    customers_document_setting_exists: () =>
      createUnknownReferenceError('documentSettingId', documentSettingId),
  });
  await replaceLabelFormats(client, orgId, customer);
  return findCustomer(client, orgId, id);
}
