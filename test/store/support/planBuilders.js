import { buildShippingPlan } from '../../support/masterBuilders';
import { syncRecord } from './phoneBuilders';

function syncPlan(phone, fields) {
  const customerId = phone.getCustomerId('MF');
  return syncRecord(
    phone,
    'shippingPlans',
    buildShippingPlan({ customerId, ...fields }),
  );
}

/** Syncs a plan for Maple Foods, by default for today, from `{ storeCode: cases }`. */
export function syncPlanOfCounts(phone, casesByStoreCode, overrides) {
  const lines = Object.entries(casesByStoreCode).map(([code, cases]) => ({
    storeId: phone.getStoreId(code),
    cases,
    label: null,
  }));
  return syncPlan(phone, { kind: 'counts', lines, ...overrides });
}

/** As syncPlanOfCounts, from `{ storeCode: labels }`. */
export function syncPlanOfLabels(phone, labelsByStoreCode, overrides) {
  const lines = Object.entries(labelsByStoreCode).flatMap(([code, labels]) =>
    labels.map(label => ({ storeId: phone.getStoreId(code), cases: 1, label })),
  );
  return syncPlan(phone, { kind: 'labels', lines, ...overrides });
}
