import { getLabelKey } from './normalization.js';

/**
 * Returns `'notInPlan'`, `'overPlan'` or null for a scan that was just counted.
 * `cases` and `plannedCases` are its store's; `cases` includes the scan.
 */
export function getPlanWarning({
  planKind,
  isPlannedLabel,
  cases,
  plannedCases,
}) {
  if (planKind === 'labels') {
    return isPlannedLabel ? null : 'notInPlan';
  }
  if (planKind === 'counts' && cases > plannedCases) {
    return plannedCases === 0 ? 'notInPlan' : 'overPlan';
  }
  return null;
}

/**
 * Returns the `planLines` (`{ storeId, label }`) that none of `countedScans`
 * (`{ storeId, raw, serial }`) matches by `raw`, or by store and serial.
 * The API allows a null `serial`.
 */
export function findMissingLabels(planLines, countedScans) {
  const rawKeys = new Set(countedScans.map(scan => getLabelKey(scan.raw)));
  const storeSerialKeys = new Set(
    countedScans.map(
      ({ storeId, serial }) => `${storeId} ${getLabelKey(serial ?? '')}`,
    ),
  );
  return planLines.filter(({ storeId, label }) => {
    const labelKey = getLabelKey(label);
    return (
      !rawKeys.has(labelKey) && !storeSerialKeys.has(`${storeId} ${labelKey}`)
    );
  });
}

/**
 * Compares one store with the plan. `missingLabelCount` applies to a plan of
 * labels, where an unlisted case does not make up for a missing label.
 */
export function compareStoreWithPlan({
  cases,
  plannedCases,
  missingLabelCount = 0,
}) {
  const missingCases = Math.max(plannedCases - cases, missingLabelCount);
  const extraCases = cases - (plannedCases - missingCases);
  return {
    missingCases,
    extraCases,
    isComplete: missingCases === 0 && extraCases === 0,
  };
}

/** Sums compareStoreWithPlan over `storeRows`; one store's surplus offsets no shortage. */
export function compareWithPlan(storeRows) {
  let plannedCases = 0;
  let missingCases = 0;
  let extraCases = 0;
  for (const storeRow of storeRows) {
    const comparison = compareStoreWithPlan(storeRow);
    plannedCases += storeRow.plannedCases;
    missingCases += comparison.missingCases;
    extraCases += comparison.extraCases;
  }
  return {
    plannedCases,
    missingCases,
    extraCases,
    hasDifference: missingCases > 0 || extraCases > 0,
  };
}
