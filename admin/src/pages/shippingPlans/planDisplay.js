import { formatQuantity } from '@tallybay/domain';
import {
  createCountColumn,
  STORE_COLUMNS,
} from '../../components/tableColumns.js';

export const PLAN_KIND_TITLES = {
  counts: 'Cases per store',
  labels: 'One label per case',
};

export const LINE_COLUMNS_BY_KIND = {
  counts: [...STORE_COLUMNS, createCountColumn('Cases', 'cases')],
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
