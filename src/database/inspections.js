import { formatLocalDate } from '@tallybay/domain';
import { runInTransaction } from './transaction';

const CARD_COLUMNS = `
  inspections.id, inspections.customer_id AS customerId,
  customers.name AS customerName, inspections.ship_date AS shipDate, state,
  total_cases AS totalCases, created_at AS createdAt`;

const INSPECTIONS_WITH_CUSTOMERS =
  'inspections JOIN customers ON customers.id = inspections.customer_id';

const PLAN_JOIN = `
  LEFT JOIN shipping_plans AS plans
    ON plans.customer_id = inspections.customer_id
   AND plans.ship_date = inspections.ship_date AND plans.active`;

/** `planId` and `planKind` are null without a plan for the customer and shipDate. */
export function findInspection(database, inspectionId) {
  return database.getFirstSync(
    `SELECT ${CARD_COLUMNS}, terminal_id AS terminalId, user_id AS userId, memo,
            revision, scan_count AS scanCount, closed_at AS closedAt,
            sent_at AS sentAt, difference_reason AS differenceReason,
            plans.id AS planId, plans.kind AS planKind
     FROM ${INSPECTIONS_WITH_CUSTOMERS} ${PLAN_JOIN}
     WHERE inspections.id = ?`,
    [inspectionId],
  );
}

/** Returns only the fields of findInspection that recording a scan needs. */
export function findInspectionForScan(database, inspectionId) {
  return database.getFirstSync(
    `SELECT inspections.id, inspections.customer_id AS customerId, state,
            scan_count AS scanCount, plans.id AS planId, plans.kind AS planKind
     FROM inspections ${PLAN_JOIN}
     WHERE inspections.id = ?`,
    [inspectionId],
  );
}

export function getInspectionTotals(database, inspectionId) {
  return database.getFirstSync(
    `SELECT total_cases AS totalCases, scan_count AS scanCount
     FROM inspections WHERE id = ?`,
    [inspectionId],
  );
}

export function listOpenInspections(database) {
  return database.getAllSync(
    `SELECT id, customer_id AS customerId FROM inspections WHERE state = 'open'`,
  );
}

/** Lists what was started or ships on `today`, and everything that isn't sent. */
export function listHomeInspections(database, today) {
  // rowid is the order of creation, whatever the clock did.
  return database.getAllSync(
    `SELECT ${CARD_COLUMNS}, $today IN (ship_date, created_date) AS isToday
     FROM ${INSPECTIONS_WITH_CUSTOMERS}
     WHERE inspections.rowid IN (
       SELECT rowid FROM inspections
       WHERE state IN ('open', 'closed')
          OR ship_date = $today OR created_date = $today)
     ORDER BY inspections.rowid DESC`,
    { $today: today },
  );
}

/** Lists the inspections that listHomeInspections omits. */
export function listEarlierInspections(database, { today, offset, limit }) {
  return database.getAllSync(
    `SELECT ${CARD_COLUMNS} FROM ${INSPECTIONS_WITH_CUSTOMERS}
     WHERE state = 'sent' AND $today NOT IN (ship_date, created_date)
     ORDER BY ship_date DESC, inspections.rowid DESC
     LIMIT $limit OFFSET $offset`,
    { $today: today, $limit: limit, $offset: offset },
  );
}

/** `inspection.createdAt` is a Date. */
export function insertInspection(database, inspection) {
  database.runSync(
    `INSERT INTO inspections (id, terminal_id, user_id, customer_id, ship_date,
                              memo, created_at, created_date)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      inspection.id,
      inspection.terminalId,
      inspection.userId,
      inspection.customerId,
      inspection.shipDate,
      inspection.memo,
      inspection.createdAt.toISOString(),
      formatLocalDate(inspection.createdAt),
    ],
  );
}

export function updateInspectionDetails(database, { id, shipDate, memo }) {
  database.runSync(
    'UPDATE inspections SET ship_date = ?, memo = ? WHERE id = ?',
    [shipDate, memo, id],
  );
}

export function markInspectionClosed(database, inspection, sizeBytes) {
  database.runSync(
    `UPDATE inspections
     SET state = 'closed', closed_at = ?, difference_reason = ?, size_bytes = ?
     WHERE id = ?`,
    [
      inspection.closedAt,
      inspection.differenceReason,
      sizeBytes,
      inspection.id,
    ],
  );
}

/** The new revision lets the next upload replace one that the server may have. */
export function markInspectionReopened(database, inspectionId) {
  database.runSync(
    `UPDATE inspections
     SET state = 'open', revision = revision + 1, closed_at = NULL,
         difference_reason = NULL, size_bytes = NULL,
         failure_code = NULL, failure_detail = NULL
     WHERE id = ?`,
    [inspectionId],
  );
}

/** Deletes an inspection, and queues a cancellation if the server may have it. */
export function removeInspection(database, inspectionId) {
  runInTransaction(database, () => {
    database.runSync(
      `INSERT INTO cancellations (id, revision, customer_id, ship_date)
       SELECT id, revision + 1, customer_id, ship_date FROM inspections
       WHERE id = ? AND send_attempted`,
      [inspectionId],
    );
    database.runSync('DELETE FROM inspections WHERE id = ?', [inspectionId]);
  });
}
