const DATE_COLUMN = { header: 'Shipping date', key: 'shipDate', width: 14 };

const CUSTOMER_COLUMNS = [
  { header: 'Customer code', key: 'customerCode', width: 16 },
  { header: 'Customer', key: 'customerName', width: 30 },
];

const STORE_COLUMNS = [
  { header: 'Store code', key: 'storeCode', width: 12 },
  { header: 'Store', key: 'storeName', width: 30 },
];

const STORE_DAY_COLUMNS = [DATE_COLUMN, ...CUSTOMER_COLUMNS, ...STORE_COLUMNS];

const COUNT_COLUMNS = [
  { header: 'Cases', key: 'cases', isNumeric: true },
  { header: 'Overlaps', key: 'overlapCount', isNumeric: true },
  { header: 'Planned', key: 'plannedCases', isNumeric: true },
  { header: 'Short', key: 'missingCases', isNumeric: true },
  { header: 'Over', key: 'extraCases', isNumeric: true },
];

export const EXPORT_COLUMNS_BY_VIEW = {
  customers: [...CUSTOMER_COLUMNS, ...COUNT_COLUMNS],
  days: [DATE_COLUMN, ...CUSTOMER_COLUMNS, ...COUNT_COLUMNS],
  stores: [...CUSTOMER_COLUMNS, ...STORE_COLUMNS, ...COUNT_COLUMNS],
  storeDays: [...STORE_DAY_COLUMNS, ...COUNT_COLUMNS],
  missingLabels: [
    ...STORE_DAY_COLUMNS,
    { header: 'Label', key: 'label', width: 32 },
  ],
  cases: [
    ...STORE_DAY_COLUMNS,
    { header: 'Case number', key: 'serial', width: 22 },
    { header: 'Label', key: 'raw', width: 32 },
  ],
};
