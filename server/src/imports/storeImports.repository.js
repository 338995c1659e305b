import { normalizeStoreCode } from '@tallybay/domain';
import { queryRows } from '../database/queries.js';
import { readNextSortOrder } from '../stores/stores.repository.js';

/** Returns a Map from the result of normalizeStoreCode to the customer's store. */
export async function getStoresByCodeKey(database, orgId, customerId) {
  const stores = await queryRows(
    database,
    `SELECT id, code, code_key AS "codeKey", name, active
     FROM stores WHERE org_id = $1 AND customer_id = $2`,
    [orgId, customerId],
  );
  return new Map(stores.map(store => [store.codeKey, store]));
}

/** Renames the existing stores of `rows`, and appends the others in order. */
export async function upsertStores(
  client,
  orgId,
  { customerId, rows },
  masterVersion,
) {
  await client.query(
    `INSERT INTO stores
       (org_id, customer_id, code, code_key, name, sort_order, master_version)
     SELECT $1, $2, code, code_key, name, $7 + ordinality - 1, $3
     FROM unnest($4::text[], $5::text[], $6::text[])
       WITH ORDINALITY AS imported (code, code_key, name, ordinality)
     ON CONFLICT (org_id, customer_id, code_key) DO UPDATE
     SET name = excluded.name, master_version = $3, updated_at = now()`,
    [
      orgId,
      customerId,
      masterVersion,
      rows.map(({ storeCode }) => storeCode),
      rows.map(({ storeCode }) => normalizeStoreCode(storeCode)),
      rows.map(({ storeName }) => storeName),
      await readNextSortOrder(client, orgId, customerId),
    ],
  );
}
