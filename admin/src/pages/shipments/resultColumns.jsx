import { formatCount } from '@tallybay/domain';
import { formatDate } from '../../utils/formatting.js';
import PlanDifferenceBadges from './PlanDifferenceBadges.jsx';

export function createCountColumn(title, field) {
  return {
    title,
    isNumeric: true,
    renderCell: row => (row[field] === null ? '–' : formatCount(row[field])),
  };
}

export const SHIP_DATE_COLUMN = {
  title: 'Shipping date',
  renderCell: row => formatDate(row.shipDate),
};

export const CUSTOMER_COLUMN = {
  title: 'Customer',
  renderCell: row => row.customerName,
};

export const STORE_COLUMNS = [
  { title: 'Code', renderCell: row => row.storeCode },
  { title: 'Store', renderCell: row => row.storeName },
];

export const CASES_COLUMN = createCountColumn('Cases', 'cases');
export const OVERLAPS_COLUMN = createCountColumn('Overlaps', 'overlapCount');

export const PLAN_COLUMNS = [
  createCountColumn('Planned', 'plannedCases'),
  {
    title: 'Difference',
    renderCell: row => <PlanDifferenceBadges totals={row} />,
  },
];

/** Returns the count columns for rows that add up to `totals`. */
export function listTotalColumns(totals) {
  const planColumns = totals.plannedCases === null ? [] : PLAN_COLUMNS;
  return [OVERLAPS_COLUMN, CASES_COLUMN, ...planColumns];
}

export function getRowIndex(row, rowIndex) {
  return rowIndex;
}
