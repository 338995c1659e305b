import { classifyScan, normalizeStoreCode, parseLabel } from '@tallybay/domain';

/** Returns the customers of `masters`, each with `storesByCodeKey`. */
export function indexCustomers({ customers, stores }) {
  const storesByCustomerId = Map.groupBy(stores, store => store.customerId);
  return customers.map(customer => ({
    ...customer,
    storesByCodeKey: new Map(
      storesByCustomerId
        .get(customer.id)
        ?.map(store => [normalizeStoreCode(store.code), store]),
    ),
  }));
}

/** Returns `customer` with its active `labelFormats`, in matching order. */
export function attachLabelFormats(customer, labelFormats) {
  return {
    ...customer,
    labelFormats: customer.labelFormatIds
      .map(id => labelFormats.find(labelFormat => labelFormat.id === id))
      .filter(labelFormat => labelFormat.active),
  };
}

/** Returns the `labelFormatIds` of `customer` with or without `recordId`. */
export function assignLabelFormat({ customer, recordId, isAssigned }) {
  const labelFormatIds = new Set(customer.labelFormatIds);
  if (isAssigned) {
    labelFormatIds.add(recordId);
  } else {
    labelFormatIds.delete(recordId);
  }
  return { labelFormatIds: [...labelFormatIds] };
}

function listOtherCustomers(customer, customers) {
  return customers.filter(({ id, active }) => active && id !== customer.id);
}

/** Classifies `text` as the first scan of an inspection without a shipping plan. */
export function simulateScan(text, customer, customers) {
  const queries = {
    findStore: (customerId, codeKey) =>
      customers
        .find(({ id }) => id === customerId)
        .storesByCodeKey.get(codeKey) ?? null,
    listOtherCustomers: () => listOtherCustomers(customer, customers),
    findCountedScanByRaw: () => null,
    hasCountedSerial: () => false,
    hasOkScan: () => false,
  };
  return classifyScan({ text }, { customer, planKind: null, queries });
}

function listSharedStoreCodes(customer, otherCustomer) {
  return [...customer.storesByCodeKey]
    .filter(
      ([codeKey, store]) =>
        store.active && otherCustomer.storesByCodeKey.get(codeKey)?.active,
    )
    .map(([, store]) => store.code)
    .sort();
}

/** Lists the other customers for whom labels like `raw` could count too. */
function listConflicts(raw, customer, customers) {
  return listOtherCustomers(customer, customers)
    .filter(({ labelFormats }) => parseLabel(raw, labelFormats))
    .map(otherCustomer => ({
      otherCustomer,
      storeCodes: listSharedStoreCodes(customer, otherCustomer),
    }))
    .filter(conflict => conflict.storeCodes.length > 0);
}

/**
 * Scans the sample label of the unsaved `draftFormat` as a terminal would after
 * a sync. Returns null when its `customerIds` is empty.
 */
export function previewDraftFormat(
  draftFormat,
  indexedCustomers,
  savedFormats,
) {
  const { id: recordId, customerIds, sampleLabel } = draftFormat;
  const customers = indexedCustomers.map(customer => {
    const isAssigned = customerIds.includes(customer.id);
    return attachLabelFormats(
      { ...customer, ...assignLabelFormat({ customer, recordId, isAssigned }) },
      [draftFormat, ...savedFormats],
    );
  });
  const previews = customers
    .filter(customer => customerIds.includes(customer.id))
    .map(customer => ({
      customer,
      scan: simulateScan(sampleLabel, customer, customers),
    }));
  if (previews.length === 0) {
    return null;
  }

  // Among several customers, the sample belongs to one that has its store.
  const { customer, scan } =
    previews.find(preview => preview.scan.result === 'ok') ?? previews[0];
  const matchedId = parseLabel(
    sampleLabel,
    customer.labelFormats,
  )?.labelFormatId;
  return {
    customer,
    scan,
    conflicts: listConflicts(sampleLabel, customer, customers),
    otherMatchedFormat: savedFormats.find(
      ({ id }) => id === matchedId && id !== recordId,
    ),
  };
}
