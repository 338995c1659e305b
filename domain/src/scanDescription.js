export const SCAN_RESULT_TITLES = {
  ok: 'OK',
  duplicate: 'Duplicate',
  unknownStore: 'Unknown store',
  wrongCustomer: 'Wrong customer',
  unreadable: 'Unreadable',
};

export const SYMBOLOGY_TITLES = {
  code128: 'Code 128',
  itf: 'ITF',
  qr: 'QR code',
  ean13: 'EAN-13',
};

const PLAN_WARNING_TITLES = {
  overPlan: 'Over the plan',
  notInPlan: 'Not in the plan',
};

const DETAIL_FORMATTERS = {
  ok: ({ store }) => `${store.code} ${store.name}`,
  duplicate: ({ store }) => `${store.code} ${store.name}. Already counted.`,
  unknownStore: ({ storeCode }) => `Store ${storeCode}. Not counted.`,
  wrongCustomer: ({ otherCustomerName, storeCode }) =>
    `${otherCustomerName}, store ${storeCode}. Not counted.`,
  unreadable: () => 'No matching format. Not counted.',
};

/**
 * Returns the result banner's `{ title, detail }` for a `scan` from
 * classifyScan and a `planWarning` from getPlanWarning.
 */
export function describeScan(scan, planWarning = null) {
  const detail = DETAIL_FORMATTERS[scan.result](scan);
  return planWarning
    ? { title: PLAN_WARNING_TITLES[planWarning], detail: `${detail}. Counted.` }
    : { title: SCAN_RESULT_TITLES[scan.result], detail };
}
