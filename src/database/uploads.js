// An unsent item is a closed inspection or a queued cancellation.

/** Lists the unsent items: cancellations first, then oldest first. */
export function listUnsentItems(database) {
  const rows = database.getAllSync(
    `SELECT items.id, isCancellation, customers.name AS customerName,
            ship_date AS shipDate, total_cases AS totalCases,
            size_bytes AS sizeBytes, failure_code AS failureCode,
            failure_detail AS failureDetail
     FROM (
       SELECT 0 AS isCancellation, rowid AS creation_order, id, customer_id,
              ship_date, failure_code, failure_detail, total_cases, size_bytes
       FROM inspections WHERE state = 'closed'
       UNION ALL
       SELECT 1, rowid, id, customer_id,
              ship_date, failure_code, failure_detail, NULL, NULL
       FROM cancellations
     ) AS items
     JOIN customers ON customers.id = customer_id
     ORDER BY isCancellation DESC, creation_order`,
  );
  return rows.map(row => ({
    ...row,
    isCancellation: Boolean(row.isCancellation),
  }));
}

// One JSON string leaves native code several times faster than 5,000 rows do.
function listUploadScans(database, inspectionId) {
  const { scansJson } = database.getFirstSync(
    `SELECT json_group_array(json_object(
       'id', id, 'sequenceNumber', sequence_number, 'raw', raw,
       'labelFormatId', label_format_id, 'storeId', store_id, 'serial', serial,
       'result', result, 'void', json(iif(void, 'true', 'false')),
       'source', source, 'scannedAt', scanned_at, 'userId', user_id,
       'voidedAt', voided_at, 'voidedByUserId', voided_by_user_id
     ) ORDER BY sequence_number) AS scansJson
     FROM scans WHERE inspection_id = ?`,
    [inspectionId],
  );
  return JSON.parse(scansJson);
}

/** Builds the request body for a closed `inspection`, void scans included. */
export function buildInspectionUpload(database, inspection) {
  return {
    id: inspection.id,
    revision: inspection.revision,
    terminalId: inspection.terminalId,
    userId: inspection.userId,
    customerId: inspection.customerId,
    shipDate: inspection.shipDate,
    memo: inspection.memo,
    differenceReason: inspection.differenceReason,
    createdAt: inspection.createdAt,
    closedAt: inspection.closedAt,
    totalCases: inspection.totalCases,
    scans: listUploadScans(database, inspection.id),
  };
}

/** Returns the request body for a queued cancellation, or null. */
export function findCancellationUpload(database, inspectionId) {
  const row = database.getFirstSync(
    'SELECT id, revision FROM cancellations WHERE id = ?',
    [inspectionId],
  );
  return row && { ...row, cancelled: true };
}

export function markSendAttempted(database, inspectionId) {
  database.runSync(
    'UPDATE inspections SET send_attempted = 1 WHERE id = ? AND NOT send_attempted',
    [inspectionId],
  );
}

export function saveAcknowledgment(database, upload, sentAt) {
  if (upload.cancelled) {
    database.runSync('DELETE FROM cancellations WHERE id = ?', [upload.id]);
    return;
  }
  database.runSync(
    `UPDATE inspections
     SET state = 'sent', sent_at = ?, failure_code = NULL, failure_detail = NULL
     WHERE id = ? AND revision = ?`,
    [sentAt, upload.id, upload.revision],
  );
}

export function saveUploadFailure(database, upload, { code, detail }) {
  database.runSync(
    upload.cancelled
      ? 'UPDATE cancellations SET failure_code = ?, failure_detail = ? WHERE id = ?'
      : 'UPDATE inspections SET failure_code = ?, failure_detail = ? WHERE id = ?',
    [code, detail, upload.id],
  );
}
