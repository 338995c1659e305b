import { SYMBOLOGIES } from './enumerations.js';
import { parseLabel } from './labelParsing.js';
import { MAX_LABEL_LENGTH } from './limits.js';
import {
  getLabelKey,
  hasPrefix,
  normalizeLabelText,
  normalizeStoreCode,
  truncateText,
} from './normalization.js';

const UNREADABLE_SCAN = {
  result: 'unreadable',
  labelFormatId: null,
  store: null,
  storeCode: null,
  serial: null,
  otherCustomerName: null,
  isPlannedLabel: false,
};

/** Returns the symbologies in use. A plan's labels can be printed in any of them. */
export function listSymbologies(labelFormats, planKind) {
  return SYMBOLOGIES.filter(
    symbology =>
      planKind === 'labels' ||
      labelFormats.some(labelFormat => labelFormat.symbology === symbology),
  );
}

function findParsedStore(parsedLabel, customer, queries) {
  return (
    parsedLabel &&
    queries.findStore(customer.id, normalizeStoreCode(parsedLabel.storeCode))
  );
}

function canCountStore(store, queries) {
  return store.active || queries.hasOkScan(store.id);
}

function isListedInPlan({ raw, store, serial }, queries) {
  return (
    Boolean(queries.findPlannedLabel(getLabelKey(raw))) ||
    queries.findPlannedLabel(getLabelKey(serial))?.store.id === store.id
  );
}

function classifyOwnCase(scan, { planKind, queries }) {
  const { store, serial, labelFormatId } = scan;
  const labelFields = { labelFormatId, storeCode: store.code, serial };
  if (!canCountStore(store, queries)) {
    return { ...labelFields, result: 'unknownStore' };
  }
  if (queries.hasCountedSerial(store.id, getLabelKey(serial))) {
    return { ...labelFields, result: 'duplicate', store };
  }
  const isPlannedLabel = planKind === 'labels' && isListedInPlan(scan, queries);
  return { ...labelFields, result: 'ok', store, isPlannedLabel };
}

function classifyOtherCustomerCase(raw, ownParsedLabel, queries) {
  const customers = queries.listOtherCustomers();
  // A match by a customer's own formats is more specific, so those come first.
  const candidates = [
    ...customers.map(customer => ({
      customer,
      parsedLabel: parseLabel(raw, customer.labelFormats),
    })),
    ...customers.map(customer => ({ customer, parsedLabel: ownParsedLabel })),
  ];
  for (const { customer, parsedLabel } of candidates) {
    const store = findParsedStore(parsedLabel, customer, queries);
    if (store?.active) {
      return {
        ...parsedLabel,
        result: 'wrongCustomer',
        storeCode: store.code,
        otherCustomerName: customer.name,
      };
    }
  }
  return null;
}

// Returns the fields that differ from UNREADABLE_SCAN, or null when none does.
function classifyLabel(raw, context) {
  const { customer, planKind, queries } = context;
  if (raw.length > MAX_LABEL_LENGTH) {
    return { raw: truncateText(raw, MAX_LABEL_LENGTH) };
  }

  const rawKey = getLabelKey(raw);
  const countedScan = queries.findCountedScanByRaw(rawKey);
  if (countedScan) {
    const { labelFormatId, store, serial } = countedScan;
    const storeCode = store.code;
    return { result: 'duplicate', labelFormatId, store, storeCode, serial };
  }

  const parsedLabel = parseLabel(raw, customer.labelFormats);
  const parsedStore = findParsedStore(parsedLabel, customer, queries);
  if (parsedStore) {
    return classifyOwnCase(
      { ...parsedLabel, raw, store: parsedStore },
      context,
    );
  }

  const planLine = planKind === 'labels' && queries.findPlannedLabel(rawKey);
  if (planLine) {
    const { store, label: serial } = planLine;
    return classifyOwnCase(
      { raw, store, serial, labelFormatId: null },
      context,
    );
  }

  return (
    classifyOtherCustomerCase(raw, parsedLabel, queries) ??
    (parsedLabel && { ...parsedLabel, result: 'unknownStore' })
  );
}

function findIgnoreReason({ raw, result }, symbology, { customer, planKind }) {
  const hasIgnoredPrefix = customer.ignoredPrefixes.some(prefix =>
    hasPrefix(raw, prefix),
  );
  if (result === 'unreadable' && hasIgnoredPrefix) {
    return 'ignoredPrefix';
  }
  const isUnusedSymbology =
    symbology &&
    !listSymbologies(customer.labelFormats, planKind).includes(symbology);
  return isUnusedSymbology && result !== 'wrongCustomer'
    ? 'unusedSymbology'
    : null;
}

/**
 * Classifies one read. `symbology` is set only for camera reads.
 *
 * `context` describes the inspection:
 * - `customer`: `{ id, labelFormats, ignoredPrefixes }`, formats in matching order
 * - `planKind`: `'counts'`, `'labels'` or null
 * - `queries`: synchronous lookups. A store is `{ id, code, name, active }`.
 *   `storeCodeKey` is from normalizeStoreCode, the other keys from getLabelKey.
 *   - `findStore(customerId, storeCodeKey)`: store or null
 *   - `listOtherCustomers()`: `[{ id, name, labelFormats }]`
 *   - `findPlannedLabel(labelKey)`: `{ label, store }` or null
 *   - `findCountedScanByRaw(rawKey)`: `{ labelFormatId, store, serial }` or null
 *   - `hasCountedSerial(storeId, serialKey)`: boolean
 *   - `hasOkScan(storeId)`: boolean; true for a void `ok` scan too
 *
 * Returns `{ result: 'ignored', ignoreReason }` for a read that gets no record,
 * and otherwise `{ result, raw, labelFormatId, store, storeCode, serial,
 * otherCustomerName, isPlannedLabel }`. `store` is set for `ok` and `duplicate`.
 */
export function classifyScan({ text, symbology }, context) {
  const raw = normalizeLabelText(text);
  if (raw === '') {
    return { result: 'ignored', ignoreReason: 'emptyText' };
  }
  const scan = { ...UNREADABLE_SCAN, raw, ...classifyLabel(raw, context) };
  const ignoreReason = findIgnoreReason(scan, symbology, context);
  return ignoreReason ? { result: 'ignored', ignoreReason } : scan;
}
