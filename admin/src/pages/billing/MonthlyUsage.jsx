import { mdiCellphone } from '@mdi/js';
import { formatCount, formatMoney } from '@tallybay/domain';
import EmptyState from '../../components/EmptyState.jsx';
import MetricsCard from '../../components/MetricsCard.jsx';
import TableCard from '../../components/TableCard.jsx';
import {
  createCountColumn,
  createTimeColumn,
} from '../../components/tableColumns.js';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { formatMonth } from './invoiceDisplay.js';

const COLUMNS = [
  { title: 'Terminal', renderCell: terminal => terminal.name },
  createTimeColumn('Last sent', 'lastSentAt'),
  createCountColumn('Inspections sent', 'inspectionCount'),
];

function listChargeMetrics({ price, totalMinorUnits }) {
  return price
    ? [
        {
          label: 'Price per terminal',
          value: formatMoney(price.priceMinorUnits, price),
        },
        {
          label: 'This month so far',
          value: formatMoney(totalMinorUnits, price),
        },
      ]
    : [{ label: 'This month', value: 'No charges' }];
}

export default function MonthlyUsage({ usage }) {
  const { pagination } = useUrlFilters({}, { pageKey: 'usagePage' });

  return (
    <>
      <MetricsCard
        metrics={[
          {
            label: 'Terminals that sent results',
            value: formatCount(usage.terminals.length),
          },
          ...listChargeMetrics(usage),
        ]}
      />
      <TableCard
        title={`Usage in ${formatMonth(usage.month)} (${usage.timeZone})`}
        label="Usage"
        columns={COLUMNS}
        rows={usage.terminals}
        pagination={pagination}
        emptyState={
          <EmptyState
            icon={mdiCellphone}
            title="No usage this month"
            description="A terminal is listed here once it sends results."
          />
        }
      />
    </>
  );
}
