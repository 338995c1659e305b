import { mdiTableLarge } from '@mdi/js';
import { useGetReportQuery } from '../../api/reportsApi.js';
import PagedTable from '../../components/PagedTable.jsx';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import NoResultsState from '../shipments/NoResultsState.jsx';
import { getRowIndex, listTotalColumns } from '../shipments/resultColumns.jsx';
import TotalsCard from '../shipments/TotalsCard.jsx';

export default function ReportTable({
  view,
  filters,
  groupColumns,
  getRowLink,
}) {
  const { pagination, queryParams } = useUrlFilters({});
  const query = useGetReportQuery({ ...filters, ...queryParams, view });
  const totals = query.isError ? undefined : query.data?.totals;

  return (
    <>
      {totals && <TotalsCard totals={totals} />}
      <PagedTable
        label="Report"
        query={query}
        columns={totals && [...groupColumns, ...listTotalColumns(totals)]}
        pagination={pagination}
        getRowKey={getRowIndex}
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
