import {
  CASE_SEARCH_SCAN_LIMIT,
  getLabelKey,
  normalizeLabelText,
} from '@tallybay/domain';
import { queryPage } from '../database/queries.js';
import {
  SCAN_COLUMNS,
  SCAN_JOINS,
} from '../inspections/inspections.repository.js';

// WITH TIES completes the oldest date, so no date is listed in part.
const FETCH_NEWEST = 'ORDER BY ship_date DESC FETCH FIRST $6 ROWS WITH TIES';

// The left() condition selects the index scans_by_raw or scans_by_serial.
function buildMatchQuery(keyColumn) {
  return `
    SELECT scans.*, inspection.status, inspection.customer_id,
      inspection.terminal_id, inspection.created_at
    FROM scans
    JOIN inspections inspection
      ON inspection.org_id = $1 AND inspection.id = scans.inspection_id
    WHERE scans.org_id = $1
      AND left(${keyColumn}, 128) = left($2, 128) AND ${keyColumn} = $2
      AND ($3::uuid IS NULL OR inspection.customer_id = $3)
      AND ($4::date IS NULL OR scans.ship_date >= $4)
      AND ($5::date IS NULL OR scans.ship_date <= $5)
    ${FETCH_NEWEST}`;
}

/**
 * Returns the scans, whatever their result, whose label or serial is
 * `query.search`: whole shipping dates, newest first, until they have
 * CASE_SEARCH_SCAN_LIMIT scans.
 */
export function searchScans(database, orgId, query) {
  const { search, customerId, from, to } = query;
  const labelKey = getLabelKey(normalizeLabelText(search));
  return queryPage(
    database,
    `WITH scan AS (
       (${buildMatchQuery('raw_key')}) UNION (${buildMatchQuery('serial_key')})
       ${FETCH_NEWEST}
     )
     SELECT ${SCAN_COLUMNS}, scan.status AS "inspectionStatus",
       scan.ship_date AS "shipDate", customer.name AS "customerName",
       terminal.name AS "terminalName"
     FROM scan ${SCAN_JOINS}
     LEFT JOIN customers customer
       ON customer.org_id = $1 AND customer.id = scan.customer_id
     LEFT JOIN terminals terminal
       ON terminal.org_id = $1 AND terminal.id = scan.terminal_id
     ORDER BY scan.ship_date DESC, scan.created_at, scan.inspection_id,
       scan.sequence_number`,
    [orgId, labelKey, customerId, from, to, CASE_SEARCH_SCAN_LIMIT],
    query,
  );
}
