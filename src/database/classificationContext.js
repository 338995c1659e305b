import {
  findStoreByCode,
  getCustomerWithFormats,
  listOtherCustomersWithFormats,
} from './masterQueries';
import { findCountedScanByRaw, hasCountedSerial } from './scans';
import { findPlannedLabel } from './shippingPlans';
import { hasOkScan } from './storeRows';

/** Creates the `context` argument of classifyScan for `inspection`. */
export function createClassificationContext(database, inspection) {
  const { id, customerId, planId, planKind } = inspection;
  return {
    customer: getCustomerWithFormats(database, customerId),
    planKind,
    queries: {
      findStore: (storeCustomerId, codeKey) =>
        findStoreByCode(database, storeCustomerId, codeKey),
      listOtherCustomers: () =>
        listOtherCustomersWithFormats(database, customerId),
      findPlannedLabel: labelKey =>
        findPlannedLabel(database, planId, labelKey),
      findCountedScanByRaw: rawKey =>
        findCountedScanByRaw(database, id, rawKey),
      hasCountedSerial: (storeId, serialKey) =>
        hasCountedSerial(database, id, storeId, serialKey),
      hasOkScan: storeId => hasOkScan(database, id, storeId),
    },
  };
}
