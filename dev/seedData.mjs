// The development organization. All names and codes are invented.

const PASSWORD = 'tallybay-dev';

export const organization = {
  code: 'NORTHDOCK',
  name: 'North Dock Logistics',
  admin: { loginId: 'admin', displayName: 'Admin', password: PASSWORD },
};

export const users = [
  {
    loginId: 'op-014',
    displayName: 'Operator',
    role: 'operator',
    password: PASSWORD,
  },
  {
    loginId: 'lead-01',
    displayName: 'Shift Lead',
    role: 'lead',
    password: PASSWORD,
  },
];

export const terminals = [1, 2, 3, 4, 5].map(dockNumber => ({
  name: `Dock ${dockNumber}`,
  code: `DOCK-000${dockNumber}`,
}));

// prettier-ignore
const DISTRICT_NAMES = [
  'Bay Street', 'Canal Walk', 'Old Town', 'North Pier', 'Airport Mall',
  'University', 'Ferry Plaza', 'Station Front', 'Westfield Road', 'Mill Lane',
  'Cedar Park', 'Riverside', 'Hilltop', 'Market Square', 'South Bridge',
  'Orchard Way', 'Harbor View', 'Town Hall', 'Pine Ridge', 'Garden Court',
  'East Gate', 'Lakeside', 'Foundry Yard', 'Meadow Cross', 'Stadium',
];

function createNumberedStores(storeCount) {
  return Array.from({ length: storeCount }, (_, index) => {
    const districtName = DISTRICT_NAMES[index % DISTRICT_NAMES.length];
    const branchNumber = Math.floor(index / DISTRICT_NAMES.length) + 1;
    return {
      code: String(index + 1).padStart(4, '0'),
      name:
        branchNumber === 1 ? districtName : `${districtName} ${branchNumber}`,
    };
  });
}

export const customers = [
  {
    code: 'MAPLE',
    name: 'Maple Foods',
    ignoredPrefixes: ['420'],
    stores: createNumberedStores(400),
    labelFormats: [
      {
        name: 'Maple Foods SCM label',
        kind: 'scm',
        symbology: 'itf',
        prefix: '5',
        length: 26,
        storeCodeStart: 5,
        storeCodeLength: 4,
        serialStart: 9,
        serialLength: 12,
      },
      {
        name: 'Maple Foods GS1-128',
        kind: 'scm',
        symbology: 'code128',
        prefix: '00',
        length: 26,
        storeCodeStart: 22,
        storeCodeLength: 4,
        serialStart: 2,
        serialLength: 18,
      },
    ],
    documentSetting: {
      title: 'Quantity list',
      layout: 'combined',
      showSerials: false,
      footerText: 'Report any difference within 24 hours.',
      paper: 'A4',
    },
  },
  {
    code: 'HARBOR',
    name: 'Harbor Drug',
    ignoredPrefixes: [],
    stores: ['101', '102', '105', '110', '114', '120', '121', '012', '133'].map(
      (code, index) => ({ code, name: DISTRICT_NAMES[index] }),
    ),
    labelFormats: [
      {
        name: 'Harbor Drug case label',
        kind: 'custom',
        symbology: 'code128',
        prefix: 'HD',
        length: 11,
        storeCodeStart: 2,
        storeCodeLength: 3,
        serialStart: 5,
        serialLength: 6,
      },
      {
        name: 'Harbor Drug in-house EAN',
        kind: 'custom',
        symbology: 'ean13',
        prefix: '21',
        length: 13,
        storeCodeStart: 2,
        storeCodeLength: 3,
        serialStart: 5,
        serialLength: 7,
      },
    ],
    documentSetting: {
      title: 'Store delivery note',
      layout: 'perStore',
      showSerials: true,
      footerText: 'Keep this page with the delivery.',
      paper: 'Letter',
    },
  },
  {
    code: 'SUNRISE',
    name: 'Sunrise Market',
    ignoredPrefixes: [],
    stores: [
      { code: 'A01', name: '駅前店' },
      { code: 'A02', name: 'Café Quarter' },
      {
        code: 'B07',
        name: 'サンライズマーケット東京湾岸ショッピングセンター本館地下一階生鮮食品フロア南口店',
      },
    ],
    labelFormats: [
      {
        name: 'Sunrise Market QR',
        kind: 'custom',
        symbology: 'qr',
        prefix: 'SUN/',
        length: null,
        storeCodeStart: 4,
        storeCodeLength: 3,
        serialStart: 8,
        serialLength: 8,
      },
    ],
    documentSetting: {
      title: '店別数量表',
      layout: 'combined',
      showSerials: true,
      footerText: '',
      paper: 'A4',
    },
    // Imported as the shipping plan for the day of seeding.
    planCsv: 'Store code,Cases\nA01,3\nA02,2\nB07,4\n',
  },
];
