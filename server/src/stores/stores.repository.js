import { normalizeStoreCode } from '@tallybay/domain';
import {
  createSearchPattern,
  mapConstraintErrors,
  queryPage,
  queryRow,
  queryRows,
} from '../database/queries.js';
import { createAlreadyExistsError, requireRecord } from '../http/apiErrors.js';

const STORE_COLUMNS = `id, customer_id AS "customerId", code, name,
  sort_order AS "sortOrder", active, updated_at AS "updatedAt"`;

export function listStores(database, orgId, customerId, query) {
  const { search, active } = query;
  return queryPage(
    database,
    `SELECT ${STORE_COLUMNS} FROM stores
     WHERE org_id = $1 AND customer_id = $2
       AND (code ILIKE $3 OR name ILIKE $3 OR code_key = $4)
       AND active = coalesce($5, active)
     ORDER BY sort_order, code`,
    [
      orgId,
      customerId,
      createSearchPattern(search),
      normalizeStoreCode(search),
      active,
    ],
    query,
  );
}

export function listChangedStores(database, orgId, sinceVersion) {
  return queryRows(
    database,
    `SELECT ${STORE_COLUMNS} FROM stores
     WHERE org_id = $1 AND master_version > $2
     ORDER BY customer_id, sort_order, code`,
    [orgId, sinceVersion],
  );
}

export async function requireStore(database, orgId, customerId, id) {
  const store = await queryRow(
    database,
    `SELECT ${STORE_COLUMNS} FROM stores
     WHERE org_id = $1 AND customer_id = $2 AND id = $3`,
    [orgId, customerId, id],
  );
  return requireRecord(store, 'store', id);
}

export async function readNextSortOrder(database, orgId, customerId) {
  const { sortOrder } = await queryRow(
    database,
    `SELECT coalesce(max(sort_order), 0) + 1 AS "sortOrder" FROM stores
     WHERE org_id = $1 AND customer_id = $2`,
    [orgId, customerId],
  );
  return sortOrder;
}

export function upsertStore(client, orgId, store, masterVersion) {
  const query = queryRow(
    client,
    `INSERT INTO stores (org_id, id, customer_id, code, code_key, name, sort_order,
       active, master_version)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (org_id, id) DO UPDATE SET
       code = $4, code_key = $5, name = $6, sort_order = $7,
       active = $8, master_version = $9, updated_at = now()
     RETURNING ${STORE_COLUMNS}`,
    [
      orgId,
      store.id,
      store.customerId,
      store.code,
      normalizeStoreCode(store.code),
      store.name,
      store.sortOrder,
      store.active,
      masterVersion,
    ],
  );
  return mapConstraintErrors(query, {
    stores_code_unique: () => createAlreadyExistsError('code', store.code),
  });
}
