import { randomUUID } from 'node:crypto';
import {
  createDefaultDocumentSetting,
  formatLocalDate,
} from '@tallybay/domain';

/** Returns text for buildLabelFormat's layout: `('MF', '012', 1)` gives `MF012000001`. */
export function buildLabel(prefix, storeCode, serialNumber) {
  return `${prefix}${storeCode}${String(serialNumber).padStart(6, '0')}`;
}

function buildMaster(fields) {
  return { id: randomUUID(), active: true, ...fields };
}

export function buildLabelFormat(overrides) {
  return buildMaster({
    kind: 'scm',
    name: 'Case label',
    symbology: 'code128',
    prefix: 'MF',
    length: 11,
    storeCodeStart: 2,
    storeCodeLength: 3,
    serialStart: 5,
    serialLength: 6,
    ...overrides,
  });
}

function buildDocumentSetting(overrides) {
  return buildMaster({ ...createDefaultDocumentSetting('A4'), ...overrides });
}

export function buildCustomer(overrides) {
  return buildMaster({
    code: 'MF',
    name: 'Maple Foods',
    labelFormatIds: [],
    documentSettingId: null,
    ignoredPrefixes: [],
    ...overrides,
  });
}

export function buildStore(overrides) {
  return buildMaster({
    code: '012',
    name: 'Riverside',
    sortOrder: 0,
    ...overrides,
  });
}

export function buildShippingPlan(overrides) {
  return buildMaster({
    shipDate: formatLocalDate(new Date()),
    kind: 'counts',
    lines: [],
    ...overrides,
  });
}

/** Two customers: Maple Foods with a document setting, and Harbor Drug without. */
export function buildMasters() {
  const mapleFormat = buildLabelFormat();
  const harborFormat = buildLabelFormat({ kind: 'custom', prefix: 'HD' });
  const documentSetting = buildDocumentSetting({ layout: 'perStore' });
  const mapleFoods = buildCustomer({
    labelFormatIds: [mapleFormat.id],
    documentSettingId: documentSetting.id,
  });
  const harborDrug = buildCustomer({
    code: 'HD',
    name: 'Harbor Drug',
    labelFormatIds: [harborFormat.id],
  });
  const stores = [
    [mapleFoods, '008', 'Station Front'],
    [mapleFoods, '012', 'Riverside'],
    [mapleFoods, '013', 'Hilltop'],
    [harborDrug, '110', 'North Pier'],
    [harborDrug, '121', 'Ferry Plaza'],
  ].map(([customer, code, name], sortOrder) =>
    buildStore({ customerId: customer.id, code, name, sortOrder }),
  );
  return {
    labelFormats: [mapleFormat, harborFormat],
    documentSettings: [documentSetting],
    customers: [mapleFoods, harborDrug],
    stores,
    shippingPlans: [],
  };
}
