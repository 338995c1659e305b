import { getLabelKey, normalizeLabelText } from '@tallybay/domain';
import {
  createSearchPattern,
  queryPage,
  queryRow,
  queryRows,
} from '../database/queries.js';

// The cancellation of an id that was never received has no shipment and nothing
// to show. PostgreSQL omits a LEFT JOIN when it only counts the rows.
const SELECT_INSPECTIONS = `
  SELECT inspection.id, inspection.revision, inspection.status,
    inspection.shipment_id AS "shipmentId", inspection.ship_date AS "shipDate",
    inspection.customer_id AS "customerId", customer.name AS "customerName",
    inspection.terminal_id AS "terminalId", terminal.name AS "terminalName",
    inspection.user_id AS "userId", author.display_name AS "userName",
    inspection.sent_by_user_id AS "sentByUserId",
    sender.display_name AS "sentByUserName",
    inspection.total_cases AS "totalCases", inspection.scan_count AS "scanCount",
    inspection.memo, inspection.difference_reason AS "differenceReason",
    inspection.created_at AS "createdAt", inspection.closed_at AS "closedAt",
    inspection.received_at AS "receivedAt",
    inspection.exclusion_reason AS "exclusionReason",
    inspection.excluded_at AS "excludedAt",
    admin.display_name AS "excludedByAdminName"
  FROM inspections inspection
  LEFT JOIN customers customer
    ON customer.org_id = $1 AND customer.id = inspection.customer_id
  LEFT JOIN terminals terminal
    ON terminal.org_id = $1 AND terminal.id = inspection.terminal_id
  LEFT JOIN users author ON author.org_id = $1 AND author.id = inspection.user_id
  LEFT JOIN users sender
    ON sender.org_id = $1 AND sender.id = inspection.sent_by_user_id
  LEFT JOIN admins admin
    ON admin.org_id = $1 AND admin.id = inspection.excluded_by_admin_id
  WHERE inspection.org_id = $1 AND inspection.shipment_id IS NOT NULL`;

/** The API's scan fields, from `scans scan` and SCAN_JOINS. */
export const SCAN_COLUMNS = `
  scan.id, scan.inspection_id AS "inspectionId",
  scan.sequence_number AS "sequenceNumber", scan.raw,
  scan.label_format_id AS "labelFormatId", scan.store_id AS "storeId",
  store.code AS "storeCode", store.name AS "storeName", scan.serial,
  scan.result, scan.void, scan.source, scan.scanned_at AS "scannedAt",
  scan.user_id AS "userId", scanning_user.display_name AS "userName",
  scan.voided_at AS "voidedAt", scan.voided_by_user_id AS "voidedByUserId",
  voiding_user.display_name AS "voidedByUserName"`;

export const SCAN_JOINS = `
  LEFT JOIN stores store ON store.org_id = $1 AND store.id = scan.store_id
  LEFT JOIN users scanning_user
    ON scanning_user.org_id = $1 AND scanning_user.id = scan.user_id
  LEFT JOIN users voiding_user
    ON voiding_user.org_id = $1 AND voiding_user.id = scan.voided_by_user_id`;

export function listInspections(database, orgId, query) {
  const { customerId, from, to, terminalId, userId } = query;
  return queryPage(
    database,
    `${SELECT_INSPECTIONS}
       AND ($2::uuid IS NULL OR inspection.customer_id = $2)
       AND ($3::date IS NULL OR inspection.ship_date >= $3)
       AND ($4::date IS NULL OR inspection.ship_date <= $4)
       AND ($5::uuid IS NULL OR inspection.terminal_id = $5)
       AND ($6::uuid IS NULL OR inspection.user_id = $6)
     ORDER BY inspection.ship_date DESC, inspection.received_at DESC,
       inspection.id DESC`,
    [orgId, customerId, from, to, terminalId, userId],
    query,
  );
}

export function listShipmentInspections(database, orgId, shipmentId) {
  return queryRows(
    database,
    `${SELECT_INSPECTIONS} AND inspection.shipment_id = $2
     ORDER BY inspection.created_at, inspection.id`,
    [orgId, shipmentId],
  );
}

export function findInspection(database, orgId, id) {
  const sql = `${SELECT_INSPECTIONS} AND inspection.id = $2`;
  return queryRow(database, sql, [orgId, id]);
}

export function listInspectionStores(database, orgId, inspectionId) {
  return queryRows(
    database,
    `SELECT store.id AS "storeId", store.code AS "storeCode",
       store.name AS "storeName", total.cases
     FROM (
       SELECT store_id, count(*) AS cases FROM scans
       WHERE org_id = $1 AND inspection_id = $2 AND is_counted
       GROUP BY store_id
     ) total
     JOIN stores store ON store.org_id = $1 AND store.id = total.store_id
     ORDER BY store.sort_order, store.code`,
    [orgId, inspectionId],
  );
}

export function listScans(database, orgId, inspectionId, query) {
  const { search, result, void: isVoid } = query;
  const labelPattern = createSearchPattern(
    getLabelKey(normalizeLabelText(search)),
  );
  return queryPage(
    database,
    `SELECT ${SCAN_COLUMNS} FROM scans scan ${SCAN_JOINS}
     WHERE scan.org_id = $1 AND scan.inspection_id = $2
       AND ($3::text IS NULL OR scan.result = $3)
       AND ($4::boolean IS NULL OR scan.void = $4)
       AND (scan.raw_key LIKE $5 OR store.code ILIKE $6 OR store.name ILIKE $6)
     ORDER BY scan.sequence_number`,
    [
      orgId,
      inspectionId,
      result,
      isVoid,
      labelPattern,
      createSearchPattern(search),
    ],
    query,
  );
}

/** A null `exclusionReason` and `adminId` reverse the exclusion. */
export async function updateExclusion(client, orgId, exclusion) {
  const { id, exclusionReason, adminId } = exclusion;
  await client.query(
    `UPDATE inspections
     SET exclusion_reason = $3, excluded_by_admin_id = $4,
       excluded_at = CASE WHEN $3::text IS NOT NULL THEN now() END
     WHERE org_id = $1 AND id = $2`,
    [orgId, id, exclusionReason, adminId],
  );
}
