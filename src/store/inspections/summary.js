import { compareStoreWithPlan, compareWithPlan } from '@tallybay/domain';
import { listMissingLabels } from '../../database/shippingPlans';
import { listStoreRows } from '../../database/storeRows';

/** Returns a Map from `storeId` to the values of `field` in `rows`. */
export function groupByStore(rows, field) {
  const valuesByStoreId = new Map();
  for (const row of rows) {
    if (!valuesByStoreId.has(row.storeId)) {
      valuesByStoreId.set(row.storeId, []);
    }
    valuesByStoreId.get(row.storeId).push(row[field]);
  }
  return valuesByStoreId;
}

/** Lists the stores with cases or planned cases, each with its missing labels. */
export function listSummaryRows(database, inspection) {
  const labelsByStoreId = groupByStore(
    listMissingLabels(database, inspection),
    'label',
  );
  return listStoreRows(database, inspection)
    .filter(row => row.cases > 0 || row.plannedCases > 0)
    .map(row => {
      const missingLabels = labelsByStoreId.get(row.id) ?? [];
      return { ...row, missingLabels, missingLabelCount: missingLabels.length };
    });
}

/** Returns the totals and the stores that differ from the plan, or null without a plan. */
export function getPlanDifference(inspection, summaryRows) {
  if (!inspection.planId) {
    return null;
  }
  return {
    ...compareWithPlan(summaryRows),
    stores: summaryRows
      .map(row => ({ ...row, ...compareStoreWithPlan(row) }))
      .filter(row => !row.isComplete),
  };
}
