import {
  addDays,
  formatLocalDate,
  getLabelKey,
  PLAN_SYNC_WINDOW_DAYS,
} from '@tallybay/domain';

function listPlanLines(plans) {
  return plans.flatMap(plan =>
    plan.lines.map(line => ({
      ...line,
      planId: plan.id,
      labelKey: line.label && getLabelKey(line.label),
    })),
  );
}

/** Replaces each of `plans` and all its lines. No scan references a plan. */
export function replacePlans(database, plans) {
  const parameters = {
    $plans: JSON.stringify(plans.map(plan => ({ ...plan, lines: undefined }))),
  };
  database.runSync(
    `DELETE FROM shipping_plans
     WHERE (customer_id, ship_date) IN (
       SELECT value ->> 'customerId', value ->> 'shipDate' FROM json_each($plans))`,
    parameters,
  );
  database.runSync(
    `INSERT INTO shipping_plans (id, customer_id, ship_date, kind, active)
     SELECT value ->> 'id', value ->> 'customerId', value ->> 'shipDate',
            value ->> 'kind', value ->> 'active'
     FROM json_each($plans)`,
    parameters,
  );

  const linesJson = JSON.stringify(listPlanLines(plans));
  database.runSync(
    `INSERT INTO planned_stores (plan_id, store_id, cases)
     SELECT value ->> 'planId', value ->> 'storeId', sum(value ->> 'cases')
     FROM json_each(?) GROUP BY 1, 2`,
    [linesJson],
  );
  database.runSync(
    `INSERT INTO planned_labels (plan_id, store_id, label_key, label)
     SELECT value ->> 'planId', value ->> 'storeId', value ->> 'labelKey',
            value ->> 'label'
     FROM json_each(?) WHERE value ->> 'label' IS NOT NULL`,
    [linesJson],
  );
}

/**
 * Deactivates the plans that a full sync at `syncedAt` would contain. Older
 * plans are absent from every sync, and stay active for reprints. The first day
 * of the window is excluded because the server's date can be a day ahead.
 */
export function deactivateRecentPlans(database, syncedAt) {
  database.runSync('UPDATE shipping_plans SET active = 0 WHERE ship_date > ?', [
    addDays(formatLocalDate(syncedAt), -PLAN_SYNC_WINDOW_DAYS),
  ]);
}

/** Returns `{ label, store }` for a label of the plan, or null. */
export function findPlannedLabel(database, planId, labelKey) {
  const row = database.getFirstSync(
    `SELECT label, id, code, name, active
     FROM planned_labels JOIN stores ON stores.id = store_id
     WHERE plan_id = ? AND label_key = ?`,
    [planId, labelKey],
  );
  if (!row) {
    return null;
  }
  const { label, ...store } = row;
  return { label, store };
}

const SELECT_MISSING_LABELS = `
  SELECT store_id AS storeId, label FROM planned_labels
  WHERE plan_id = $planId
    AND NOT EXISTS (
      SELECT 1 FROM scans
      WHERE inspection_id = $inspectionId AND raw_key = label_key
        AND result = 'ok' AND void = 0)
    AND NOT EXISTS (
      SELECT 1 FROM scans
      WHERE inspection_id = $inspectionId AND serial_key = label_key
        AND store_id = planned_labels.store_id AND result = 'ok' AND void = 0)`;

/** Returns the plan's `{ storeId, label }` that no counted scan matches. */
export function listMissingLabels(database, inspection) {
  return database.getAllSync(
    `${SELECT_MISSING_LABELS} ORDER BY store_id, label_key`,
    { $planId: inspection.planId, $inspectionId: inspection.id },
  );
}

export function hasMissingLabel(database, inspection, storeId) {
  const missingLabel = database.getFirstSync(
    `${SELECT_MISSING_LABELS} AND store_id = $storeId LIMIT 1`,
    {
      $planId: inspection.planId,
      $inspectionId: inspection.id,
      $storeId: storeId,
    },
  );
  return missingLabel !== null;
}
