import { compareStoreWithPlan, findMissingLabels } from '@tallybay/domain';
import {
  findShipmentPlan,
  listAllPlanLines,
} from '../shippingPlans/shippingPlans.repository.js';
import {
  countMergedCasesByStore,
  listCountedScans,
} from './shipmentScans.repository.js';

function sumCasesByStore(planLines) {
  const casesByStoreId = new Map();
  for (const { storeId, cases } of planLines) {
    casesByStoreId.set(storeId, (casesByStoreId.get(storeId) ?? 0) + cases);
  }
  return casesByStoreId;
}

function addPlanFigures(scannedStoreRows, planLines, missingLabels) {
  const plannedCasesByStoreId = sumCasesByStore(planLines);
  const missingLabelCountsByStoreId = sumCasesByStore(missingLabels);
  const scannedStoreIds = new Set(scannedStoreRows.map(row => row.storeId));
  const unscannedStoreRows = [...plannedCasesByStoreId.keys()]
    .filter(storeId => !scannedStoreIds.has(storeId))
    .map(storeId => ({ storeId, cases: 0, overlapCount: 0 }));

  return [...scannedStoreRows, ...unscannedStoreRows].map(row => {
    const storeRow = {
      ...row,
      plannedCases: plannedCasesByStoreId.get(row.storeId) ?? 0,
      missingLabelCount: missingLabelCountsByStoreId.get(row.storeId) ?? 0,
    };
    return { ...storeRow, ...compareStoreWithPlan(storeRow) };
  });
}

/**
 * Counts the cases of `inspectionIds` per store, and compares them with the
 * plan for `customerId` and `shipDate` if there is one.
 * Returns `{ planKind, storeRows, missingLabels }`.
 */
export async function mergeInspections(client, orgId, inspectionGroup) {
  const { inspectionIds } = inspectionGroup;
  const storeRows = await countMergedCasesByStore(client, orgId, inspectionIds);
  const plan = await findShipmentPlan(client, orgId, inspectionGroup);
  if (!plan?.active) {
    return { planKind: null, storeRows, missingLabels: [] };
  }

  const planLines = await listAllPlanLines(client, orgId, plan.id);
  const missingLabels =
    plan.kind === 'labels'
      ? findMissingLabels(
          planLines,
          await listCountedScans(client, orgId, inspectionIds),
        )
      : [];
  return {
    planKind: plan.kind,
    storeRows: addPlanFigures(storeRows, planLines, missingLabels),
    missingLabels,
  };
}
