import { queryPage, queryRows } from '../database/queries.js';

const COUNTED_SCANS = `
  SELECT *, array_position($2::uuid[], inspection_id) AS inspection_number
  FROM scans
  WHERE org_id = $1 AND inspection_id = ANY($2) AND is_counted`;

// The merge rule: a counted scan is an overlap when an earlier inspection in $2
// has a counted scan with the same raw, or with the same store and serial.
// Unlike a self-join, window functions stay fast when statistics are outdated.
// With the windows in this order, the rows need no further sort by store_id.
const MERGED_SCANS = `
  SELECT *, first_inspection_id <> inspection_id AS is_overlap
  FROM (
    SELECT *, ($2::uuid[])[least(
      min(inspection_number) FILTER (WHERE serial_key <> '')
        OVER (PARTITION BY store_id, serial_key),
      min(inspection_number) OVER (PARTITION BY raw_key)
    )] AS first_inspection_id
    FROM (${COUNTED_SCANS}) counted_scan
  ) compared_scan`;

export function listCountedScans(database, orgId, inspectionIds) {
  return queryRows(
    database,
    `SELECT store_id AS "storeId", raw, serial FROM (${COUNTED_SCANS}) scan`,
    [orgId, inspectionIds],
  );
}

export function countMergedCasesByStore(database, orgId, inspectionIds) {
  return queryRows(
    database,
    `SELECT store_id AS "storeId",
       count(*) FILTER (WHERE NOT is_overlap) AS cases,
       count(*) FILTER (WHERE is_overlap) AS "overlapCount"
     FROM (${MERGED_SCANS}) scan
     GROUP BY store_id`,
    [orgId, inspectionIds],
  );
}

/** Returns a Map from storeId to one `{ raw, serial }` per case, in scanning order. */
export async function groupMergedCasesByStore(database, orgId, inspectionIds) {
  const rows = await queryRows(
    database,
    `SELECT store_id AS "storeId", json_agg(
       json_build_object('raw', raw, 'serial', serial)
       ORDER BY inspection_number, sequence_number
     ) AS cases
     FROM (${MERGED_SCANS}) scan
     WHERE NOT is_overlap
     GROUP BY store_id`,
    [orgId, inspectionIds],
  );
  return new Map(rows.map(row => [row.storeId, row.cases]));
}

export function listOverlaps(database, orgId, inspectionIds, query) {
  return queryPage(
    database,
    `SELECT scan.inspection_id AS "inspectionId",
       scan.first_inspection_id AS "firstInspectionId",
       store.code AS "storeCode", store.name AS "storeName", scan.raw,
       scan.serial, scan.scanned_at AS "scannedAt"
     FROM (${MERGED_SCANS}) scan
     JOIN stores store ON store.org_id = $1 AND store.id = scan.store_id
     WHERE scan.is_overlap
     ORDER BY store.sort_order, store.code, scan.inspection_number,
       scan.sequence_number`,
    [orgId, inspectionIds],
    query,
  );
}
