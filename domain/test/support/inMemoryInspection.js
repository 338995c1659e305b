import {
  classifyScan,
  getLabelKey,
  isCountedScan,
  normalizeStoreCode,
} from '../../index.js';
import { buildLabelFormat } from './builders.js';

export function buildCustomer({
  name = 'Harbor Drug',
  storeCodes = ['110'],
  labelFormats = [buildLabelFormat()],
  ignoredPrefixes = [],
} = {}) {
  const stores = storeCodes.map(code => ({
    id: `${name}/${code}`,
    code,
    name: `Store ${code}`,
    active: true,
  }));
  return { id: name, name, stores, labelFormats, ignoredPrefixes };
}

/**
 * Returns `recordScan(text, symbology)`, which classifies and keeps a scan.
 * `plannedLabels` maps each label of a plan of labels to its store code.
 */
export function startInspection({
  customer = buildCustomer(),
  otherCustomers = [],
  plannedLabels,
} = {}) {
  const scans = [];
  const listCountedScans = () => scans.filter(isCountedScan);
  const planLines = Object.entries(plannedLabels ?? {}).map(
    ([label, storeCode]) => ({
      label,
      store: customer.stores.find(store => store.code === storeCode),
    }),
  );

  const queries = {
    findStore: (customerId, storeCodeKey) =>
      [customer, ...otherCustomers]
        .find(({ id }) => id === customerId)
        .stores.find(store => normalizeStoreCode(store.code) === storeCodeKey),
    listOtherCustomers: () => otherCustomers,
    findPlannedLabel: labelKey =>
      planLines.find(line => getLabelKey(line.label) === labelKey),
    findCountedScanByRaw: rawKey =>
      listCountedScans().find(scan => getLabelKey(scan.raw) === rawKey),
    hasCountedSerial: (storeId, serialKey) =>
      listCountedScans().some(
        scan =>
          scan.store.id === storeId && getLabelKey(scan.serial) === serialKey,
      ),
    hasOkScan: storeId =>
      scans.some(scan => scan.result === 'ok' && scan.store.id === storeId),
  };
  const planKind = plannedLabels ? 'labels' : null;

  return (text, symbology) => {
    const scan = classifyScan(
      { text, symbology },
      { customer, planKind, queries },
    );
    scans.push(scan);
    return scan;
  };
}
