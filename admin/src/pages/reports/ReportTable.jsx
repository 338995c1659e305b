import { Text } from '@mantine/core';
import { mdiTableLarge } from '@mdi/js';
import { useListRecordsQuery } from '../../api/collectionsApi.js';
import PagedTable from '../../components/PagedTable.jsx';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import NoResultsState from '../results/NoResultsState.jsx';
import { listTotalColumns } from '../results/resultColumns.jsx';
import TotalsCard from '../results/TotalsCard.jsx';

export default function ReportTable({
  view,
  filters,
  groupColumns,
  getRowLink,
}) {
  const { pagination, queryParams } = useUrlFilters({});
  const query = useListRecordsQuery({
    collection: 'reports',
    ...filters,
    ...queryParams,
    view,
  });
  const totals = query.isError ? undefined : query.data?.totals;

  return (
    <>
      {totals && <TotalsCard totals={totals} />}
      {totals?.plannedCases > 0 && (
        <Text size="sm" c="dimmed">
          Planned, Short and Over cover only the shipments that have a plan. A
          planned case is short until a terminal sends it.
        </Text>
      )}
      <PagedTable
        label="Report"
        query={query}
        columns={totals && [...groupColumns, ...listTotalColumns(totals)]}
        pagination={pagination}
        getRowLink={getRowLink}
        emptyState={
          <NoResultsState
            icon={mdiTableLarge}
            pluralNoun="results"
            filters={filters}
          />
        }
      />
    </>
  );
}
