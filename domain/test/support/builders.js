import { createDefaultDocumentSetting } from '../../index.js';

/** Parses `HD` + a 3-character store code + a 6-character serial. */
export function buildLabelFormat(overrides) {
  return {
    id: 'harbor-format',
    kind: 'custom',
    symbology: 'code128',
    prefix: 'HD',
    length: 11,
    storeCodeStart: 2,
    storeCodeLength: 3,
    serialStart: 5,
    serialLength: 6,
    ...overrides,
  };
}

export function buildStoreRow(overrides) {
  return {
    code: '0012',
    name: 'Riverside',
    cases: 2,
    plannedCases: 0,
    serials: ['000001', '000002'],
    ...overrides,
  };
}

export function buildQuantityList({ documentSetting, ...overrides } = {}) {
  return {
    documentSetting: {
      ...createDefaultDocumentSetting('A4'),
      ...documentSetting,
    },
    organizationName: 'North Dock Logistics',
    customerName: 'Maple Foods',
    terminalName: 'Dock 2',
    shipDate: '2027-01-07',
    memo: '',
    documentNumber: '7F3A-91C2',
    revision: 1,
    isDraft: false,
    hasPlan: false,
    printedAt: new Date(2027, 0, 7, 6, 58),
    storeRows: [buildStoreRow()],
    ...overrides,
  };
}
