import { hasMissingLabel } from './shippingPlans';

const SELECT_STORE_ROWS = `
  SELECT id, code, name, coalesce(store_counts.cases, 0) AS cases,
         coalesce(planned_stores.cases, 0) AS plannedCases
  FROM stores
  LEFT JOIN store_counts
    ON inspection_id = $inspectionId AND store_counts.store_id = id
  LEFT JOIN planned_stores
    ON plan_id = $planId AND planned_stores.store_id = id`;

// Labels are compared only at equal counts, so other scans read no plan lines.
function isStoreComplete(database, inspection, { id, cases, plannedCases }) {
  if (plannedCases === 0 || cases !== plannedCases) {
    return false;
  }
  return (
    inspection.planKind === 'counts' ||
    !hasMissingLabel(database, inspection, id)
  );
}

function buildStoreRow(database, inspection, row) {
  return {
    ...row,
    plannedCases: inspection.planId ? row.plannedCases : null,
    isComplete: isStoreComplete(database, inspection, row),
  };
}

/**
 * Lists `{ id, code, name, cases, plannedCases, isComplete }` for the stores
 * that are active, planned or scanned. `inspection` is from findInspection.
 */
export function listStoreRows(database, inspection) {
  const rows = database.getAllSync(
    `${SELECT_STORE_ROWS}
     WHERE customer_id = $customerId
       AND (active OR store_counts.cases IS NOT NULL OR planned_stores.cases > 0)
     ORDER BY sort_order, code`,
    {
      $inspectionId: inspection.id,
      $planId: inspection.planId,
      $customerId: inspection.customerId,
    },
  );
  return rows.map(row => buildStoreRow(database, inspection, row));
}

export function getStoreRow(database, inspection, storeId) {
  const row = database.getFirstSync(
    `${SELECT_STORE_ROWS} WHERE id = $storeId`,
    {
      $inspectionId: inspection.id,
      $planId: inspection.planId,
      $storeId: storeId,
    },
  );
  return buildStoreRow(database, inspection, row);
}

/** True for a store with an ok scan in the inspection, void or not. */
export function hasOkScan(database, inspectionId, storeId) {
  const row = database.getFirstSync(
    'SELECT 1 FROM store_counts WHERE inspection_id = ? AND store_id = ?',
    [inspectionId, storeId],
  );
  return row !== null;
}
