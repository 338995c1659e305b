import { formatCount } from '@tallybay/domain';
import MetricsCard from '../../components/MetricsCard.jsx';

/** Omits the plan's figures, which are null, when there is no plan. */
export default function TotalsCard({ totals }) {
  const { totalCases, overlapCount, plannedCases, missingCases, extraCases } =
    totals;
  const metrics = [
    { label: 'Cases', count: totalCases },
    { label: 'Planned', count: plannedCases },
    { label: 'Short', count: missingCases, nonzeroColor: 'red' },
    { label: 'Over', count: extraCases, nonzeroColor: 'blue' },
    { label: 'Overlaps', count: overlapCount, nonzeroColor: 'orange' },
  ]
    .filter(({ count }) => count !== null)
    .map(({ label, count, nonzeroColor }) => ({
      label,
      value: formatCount(count),
      color: count > 0 ? nonzeroColor : undefined,
    }));

  return <MetricsCard metrics={metrics} />;
}
