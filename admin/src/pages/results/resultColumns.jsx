import { formatCount } from '@tallybay/domain';
import { createCountColumn } from '../../components/tableColumns.js';
import PlanDifferenceBadges from './PlanDifferenceBadges.jsx';

export const CASES_COLUMN = {
  title: 'Cases',
  isNumeric: true,
  renderCell: row => <b>{formatCount(row.cases ?? row.totalCases)}</b>,
};

export const OVERLAPS_COLUMN = createCountColumn('Overlaps', 'overlapCount');

export const PLAN_COLUMNS = [
  createCountColumn('Planned', 'plannedCases'),
  {
    title: 'Difference',
    renderCell: row => <PlanDifferenceBadges totals={row} />,
  },
];

/** Returns the count columns that have a value in rows that add up to `totals`. */
export function listTotalColumns({ plannedCases, overlapCount }) {
  return [
    CASES_COLUMN,
    ...(plannedCases === null ? [] : PLAN_COLUMNS),
    ...(overlapCount === 0 ? [] : [OVERLAPS_COLUMN]),
  ];
}
