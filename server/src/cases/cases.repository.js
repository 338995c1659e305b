import { getLabelKey, normalizeLabelText } from '@tallybay/domain';
import { queryPage } from '../database/queries.js';
import {
  SCAN_COLUMNS,
  SCAN_JOINS,
} from '../inspections/inspections.repository.js';

/** Returns the scans, whatever their result, whose label or serial is `query.search`. */
export function searchScans(database, orgId, query) {
  const { search, customerId, from, to } = query;
  // The left() conditions select the indexes scans_by_raw and scans_by_serial.
  // Without MATERIALIZED, the planner can read all scans in the page's order.
  return queryPage(
    database,
    `WITH scan AS MATERIALIZED (
       SELECT scans.*, inspection.status, inspection.ship_date,
         inspection.customer_id, inspection.terminal_id, inspection.created_at
       FROM scans
       JOIN inspections inspection
         ON inspection.org_id = $1 AND inspection.id = scans.inspection_id
       WHERE scans.org_id = $1
         AND (
           (left(raw_key, 128) = left($2, 128) AND raw_key = $2) OR
           (left(serial_key, 128) = left($2, 128) AND serial_key = $2)
         )
         AND ($3::uuid IS NULL OR inspection.customer_id = $3)
         AND ($4::date IS NULL OR inspection.ship_date >= $4)
         AND ($5::date IS NULL OR inspection.ship_date <= $5)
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
    [orgId, getLabelKey(normalizeLabelText(search)), customerId, from, to],
    query,
  );
}
