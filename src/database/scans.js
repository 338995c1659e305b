import { getLabelKey } from '@tallybay/domain';

// "result = 'ok' AND void = 0" selects counted scans through the partial indexes.

export function insertScan(database, scan) {
  database.runSync(
    `INSERT INTO scans (inspection_id, sequence_number, id, raw, raw_key,
                        label_format_id, store_id, store_code, serial,
                        serial_key, result, source, user_id, scanned_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      scan.inspectionId,
      scan.sequenceNumber,
      scan.id,
      scan.raw,
      getLabelKey(scan.raw),
      scan.labelFormatId,
      scan.store?.id,
      scan.storeCode,
      scan.serial,
      scan.serial && getLabelKey(scan.serial),
      scan.result,
      scan.source,
      scan.userId,
      scan.scannedAt,
    ],
  );
}

export function markScanVoid(
  database,
  { inspectionId, sequenceNumber, voidedAt, voidedByUserId },
) {
  database.runSync(
    `UPDATE scans SET void = 1, voided_at = ?, voided_by_user_id = ?
     WHERE inspection_id = ? AND sequence_number = ?`,
    [voidedAt, voidedByUserId, inspectionId, sequenceNumber],
  );
}

export function findNonVoidScan(database, inspectionId, sequenceNumber) {
  return database.getFirstSync(
    `SELECT result, store_id AS storeId, serial FROM scans
     WHERE inspection_id = ? AND sequence_number = ? AND void = 0`,
    [inspectionId, sequenceNumber],
  );
}

export function findLastCountedScan(database, inspectionId) {
  return database.getFirstSync(
    `SELECT sequence_number AS sequenceNumber FROM scans
     WHERE inspection_id = ? AND result = 'ok' AND void = 0
     ORDER BY sequence_number DESC LIMIT 1`,
    [inspectionId],
  );
}

/** Returns `{ labelFormatId, serial, store }`, or null. */
export function findCountedScanByRaw(database, inspectionId, rawKey) {
  const row = database.getFirstSync(
    `SELECT label_format_id AS labelFormatId, serial,
            stores.id, code, name, active
     FROM scans JOIN stores ON stores.id = store_id
     WHERE inspection_id = ? AND raw_key = ? AND result = 'ok' AND void = 0`,
    [inspectionId, rawKey],
  );
  if (!row) {
    return null;
  }
  const { labelFormatId, serial, ...store } = row;
  return { labelFormatId, serial, store };
}

export function hasCountedSerial(database, inspectionId, storeId, serialKey) {
  const row = database.getFirstSync(
    `SELECT 1 FROM scans
     WHERE inspection_id = ? AND store_id = ? AND serial_key = ?
       AND result = 'ok' AND void = 0`,
    [inspectionId, storeId, serialKey],
  );
  return row !== null;
}

/** Returns `[{ storeId, serial }]` in scan order. */
export function listCountedSerials(database, inspectionId) {
  return database.getAllSync(
    `SELECT store_id AS storeId, serial FROM scans
     WHERE inspection_id = ? AND result = 'ok' AND void = 0
     ORDER BY sequence_number`,
    [inspectionId],
  );
}

export function countUnknownLabels(database, inspectionId) {
  return database.getFirstSync(
    `SELECT count(*) AS labelCount FROM scans
     WHERE inspection_id = ? AND void = 0
       AND result IN ('unknownStore', 'unreadable')`,
    [inspectionId],
  ).labelCount;
}
