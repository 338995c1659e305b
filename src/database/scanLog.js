const SCAN_STATUS = "iif(void, 'void', result)";

const FILTER_CONDITION = `
  inspection_id = $inspectionId
  AND ($storeId IS NULL OR store_id = $storeId)
  AND ($status IS NULL OR ${SCAN_STATUS} = $status)`;

function buildFilterParameters({ inspectionId, storeId, status }) {
  return { $inspectionId: inspectionId, $storeId: storeId, $status: status };
}

/** Lists the scans that match `filter`, newest first. */
export function listScanLog(database, filter, { beforeSequenceNumber, limit }) {
  return database.getAllSync(
    `SELECT sequence_number AS sequenceNumber, ${SCAN_STATUS} AS status, result,
            raw, serial, coalesce(stores.code, store_code) AS storeCode,
            stores.name AS storeName, source, scanned_at AS scannedAt
     FROM scans LEFT JOIN stores ON stores.id = store_id
     WHERE ${FILTER_CONDITION} AND sequence_number < $beforeSequenceNumber
     ORDER BY sequence_number DESC LIMIT $limit`,
    {
      ...buildFilterParameters(filter),
      $beforeSequenceNumber: beforeSequenceNumber,
      $limit: limit,
    },
  );
}

export function countScanLog(database, filter) {
  return database.getFirstSync(
    `SELECT count(*) AS scanCount FROM scans WHERE ${FILTER_CONDITION}`,
    buildFilterParameters(filter),
  ).scanCount;
}
