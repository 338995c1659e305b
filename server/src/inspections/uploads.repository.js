import { getLabelKey, isCountedScan } from '@tallybay/domain';
import { queryRow, queryRows } from '../database/queries.js';

/** Returns, for each collection that an upload refers to, those of `ids` that are in it. */
export function findExistingIds(database, orgId, ids) {
  return queryRow(
    database,
    `SELECT
       ARRAY(SELECT id FROM terminals WHERE org_id = $1 AND id = ANY($2)) AS terminals,
       ARRAY(SELECT id FROM users WHERE org_id = $1 AND id = ANY($2)) AS users,
       ARRAY(SELECT id FROM customers WHERE org_id = $1 AND id = ANY($2)) AS customers,
       ARRAY(SELECT id FROM stores WHERE org_id = $1 AND id = ANY($2)) AS stores,
       ARRAY(SELECT id FROM label_formats WHERE org_id = $1 AND id = ANY($2))
         AS "labelFormats"`,
    [orgId, ids],
  );
}

/**
 * Locks the inspection's row, and writes it if the id is new or the revision is
 * higher. Returns `{ previousShipmentId }`, or null if nothing was written.
 */
export function upsertInspection(client, session, upload) {
  return queryRow(
    client,
    `INSERT INTO inspections (org_id, id, revision, sent_by_user_id, terminal_id,
       user_id, customer_id, ship_date, memo, difference_reason, created_at,
       closed_at, total_cases, scan_count)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, to_timestamp($11),
       to_timestamp($12), $13, $14)
     ON CONFLICT (org_id, id) DO UPDATE
     SET revision = $3, sent_by_user_id = $4, terminal_id = $5, user_id = $6,
       customer_id = $7, ship_date = $8, memo = $9, difference_reason = $10,
       created_at = EXCLUDED.created_at, closed_at = EXCLUDED.closed_at,
       total_cases = $13, scan_count = $14, cancelled = false, received_at = now()
     WHERE inspections.revision < EXCLUDED.revision
     RETURNING shipment_id AS "previousShipmentId"`,
    [
      session.orgId,
      upload.id,
      upload.revision,
      session.userId,
      upload.terminalId,
      upload.userId,
      upload.customerId,
      upload.shipDate,
      upload.memo ?? '',
      upload.differenceReason,
      upload.createdAt,
      upload.closedAt,
      upload.scans.filter(isCountedScan).length,
      upload.scans.length,
    ],
  );
}

/** Like upsertInspection, but keeps an earlier revision's content for auditing. */
export function upsertCancellation(client, session, upload) {
  return queryRow(
    client,
    `INSERT INTO inspections (org_id, id, revision, sent_by_user_id, cancelled)
     VALUES ($1, $2, $3, $4, true)
     ON CONFLICT (org_id, id) DO UPDATE
     SET revision = $3, sent_by_user_id = $4, cancelled = true, received_at = now()
     WHERE inspections.revision < EXCLUDED.revision
     RETURNING shipment_id AS "previousShipmentId"`,
    [session.orgId, upload.id, upload.revision, session.userId],
  );
}

export async function replaceScans(client, orgId, upload) {
  const { id, shipDate, userId, scans } = upload;
  await client.query(
    'DELETE FROM scans WHERE org_id = $1 AND inspection_id = $2',
    [orgId, id],
  );
  await client.query(
    `INSERT INTO scans (org_id, inspection_id, sequence_number, id, raw, raw_key,
       label_format_id, store_id, serial, serial_key, result, void, source,
       scanned_at, user_id, voided_at, voided_by_user_id, ship_date)
     SELECT $1, $2, unnest($3::integer[]), unnest($4::uuid[]), unnest($5::text[]),
       unnest($6::text[]), unnest($7::uuid[]), unnest($8::uuid[]),
       unnest($9::text[]), unnest($10::text[]), unnest($11::text[]),
       unnest($12::boolean[]), unnest($13::text[]),
       to_timestamp(unnest($14::float8[])), unnest($15::uuid[]),
       to_timestamp(unnest($16::float8[])), unnest($17::uuid[]), $18`,
    [
      orgId,
      id,
      scans.map(scan => scan.sequenceNumber),
      scans.map(scan => scan.id),
      scans.map(scan => scan.raw),
      scans.map(scan => getLabelKey(scan.raw)),
      scans.map(scan => scan.labelFormatId),
      scans.map(scan => scan.storeId),
      scans.map(scan => scan.serial),
      scans.map(scan => scan.serial && getLabelKey(scan.serial)),
      scans.map(scan => scan.result),
      scans.map(scan => scan.void),
      scans.map(scan => scan.source),
      scans.map(scan => scan.scannedAt),
      scans.map(scan => scan.userId ?? userId),
      scans.map(scan => scan.voidedAt),
      scans.map(scan => scan.voidedByUserId),
      shipDate,
    ],
  );
}

export async function insertUploadReceipt(client, session, { id, revision }) {
  await client.query(
    `INSERT INTO upload_receipts (org_id, inspection_id, revision, terminal_id)
     VALUES ($1, $2, $3, $4)`,
    [session.orgId, id, revision, session.terminalId],
  );
}

export async function assignShipment(client, orgId, id, shipmentId) {
  await client.query(
    'UPDATE inspections SET shipment_id = $3 WHERE org_id = $1 AND id = $2',
    [orgId, id, shipmentId],
  );
}

export async function findStoredContent(client, orgId, id) {
  const inspection = await queryRow(
    client,
    'SELECT revision, cancelled FROM inspections WHERE org_id = $1 AND id = $2',
    [orgId, id],
  );
  const scans = await queryRows(
    client,
    `SELECT id, raw, store_id AS "storeId", serial, result, void
     FROM scans WHERE org_id = $1 AND inspection_id = $2`,
    [orgId, id],
  );
  return { ...inspection, scans };
}
