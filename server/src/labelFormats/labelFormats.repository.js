import {
  createSearchPattern,
  queryPage,
  queryRow,
  queryRows,
} from '../database/queries.js';
import { requireRecord } from '../http/apiErrors.js';

const SYNC_COLUMNS = `id, kind, name, symbology, length, prefix,
  store_code_start AS "storeCodeStart", store_code_length AS "storeCodeLength",
  serial_start AS "serialStart", serial_length AS "serialLength",
  active, updated_at AS "updatedAt"`;

const MANAGEMENT_COLUMNS = `${SYNC_COLUMNS}, sample_label AS "sampleLabel",
  ARRAY(
    SELECT json_build_object('id', customers.id, 'name', customers.name)
    FROM customer_label_formats AS assignments
    JOIN customers
      ON customers.org_id = assignments.org_id AND customers.id = assignments.customer_id
    WHERE assignments.org_id = label_formats.org_id
      AND assignments.label_format_id = label_formats.id
    ORDER BY customers.code_key
  ) AS customers`;

export function listLabelFormats(database, orgId, query) {
  return queryPage(
    database,
    `SELECT ${MANAGEMENT_COLUMNS} FROM label_formats
     WHERE org_id = $1 AND name ILIKE $2 AND active = coalesce($3, active)
     ORDER BY name, id`,
    [orgId, createSearchPattern(query.search), query.active],
    query,
  );
}

export function listChangedLabelFormats(database, orgId, sinceVersion) {
  return queryRows(
    database,
    `SELECT ${SYNC_COLUMNS} FROM label_formats
     WHERE org_id = $1 AND master_version > $2
     ORDER BY name, id`,
    [orgId, sinceVersion],
  );
}

export async function requireLabelFormat(database, orgId, id) {
  const labelFormat = await queryRow(
    database,
    `SELECT ${MANAGEMENT_COLUMNS} FROM label_formats WHERE org_id = $1 AND id = $2`,
    [orgId, id],
  );
  return requireRecord(labelFormat, 'label format', id);
}

export function upsertLabelFormat(client, orgId, labelFormat, masterVersion) {
  return queryRow(
    client,
    `INSERT INTO label_formats (org_id, id, kind, name, symbology, length, prefix,
       store_code_start, store_code_length, serial_start, serial_length,
       sample_label, active, master_version)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     ON CONFLICT (org_id, id) DO UPDATE SET
       kind = $3, name = $4, symbology = $5, length = $6, prefix = $7,
       store_code_start = $8, store_code_length = $9,
       serial_start = $10, serial_length = $11,
       sample_label = $12, active = $13, master_version = $14, updated_at = now()
     RETURNING ${MANAGEMENT_COLUMNS}`,
    [
      orgId,
      labelFormat.id,
      labelFormat.kind,
      labelFormat.name,
      labelFormat.symbology,
      labelFormat.length,
      labelFormat.prefix,
      labelFormat.storeCodeStart,
      labelFormat.storeCodeLength,
      labelFormat.serialStart,
      labelFormat.serialLength,
      labelFormat.sampleLabel,
      labelFormat.active,
      masterVersion,
    ],
  );
}
