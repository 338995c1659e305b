import { formatCount, formatQuantity } from '@tallybay/domain';
import { STORE_COLUMNS } from '../imports/storeColumns.js';

export const PLAN_KIND_TITLES = {
  counts: 'Cases per store',
  labels: 'One label per case',
};

export const LINE_COLUMNS_BY_KIND = {
  counts: [
    ...STORE_COLUMNS,
    {
      title: 'Cases',
      isNumeric: true,
      renderCell: line => formatCount(line.cases),
    },
  ],
  labels: [
    ...STORE_COLUMNS,
    {
      title: 'Label',
      renderCell: line => line.label ?? formatQuantity(line.cases, 'case'),
    },
  ],
};

export function formatPlanSize({ totalCases, storeCount }) {
  return `${formatQuantity(totalCases, 'case')} for ${formatQuantity(storeCount, 'store')}`;
}
