import { Card } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { CASE_SEARCH_SCAN_LIMIT } from '@tallybay/domain';
import { serializeParams } from '../../api/baseApi.js';
import { useListRecordsQuery } from '../../api/collectionsApi.js';
import EmptyState from '../../components/EmptyState.jsx';
import FilterBar from '../../components/FilterBar.jsx';
import Notice from '../../components/Notice.jsx';
import PagedTable from '../../components/PagedTable.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import ShipmentFilters from '../../components/ShipmentFilters.jsx';
import TwoLineCell from '../../components/TwoLineCell.jsx';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { formatDate } from '../../utils/formatting.js';
import {
  LABEL_COLUMN,
  SCAN_SOURCE_TITLES,
  SCAN_STORE_COLUMN,
  SCANNED_COLUMN,
} from '../results/scanColumns.jsx';
import ScanResult from '../results/ScanResult.jsx';
import CaseSearchForm from './CaseSearchForm.jsx';

const DEFAULT_FILTERS = { search: '', customerId: '', from: '', to: '' };
const NOTES_BY_INSPECTION_STATUS = {
  excluded: 'Inspection excluded',
  cancelled: 'Inspection cancelled',
};

const COLUMNS = [
  {
    title: 'Shipment',
    isSingleLine: true,
    renderCell: ({ shipDate, customerName }) => (
      <TwoLineCell detail={customerName}>{formatDate(shipDate)}</TwoLineCell>
    ),
  },
  SCAN_STORE_COLUMN,
  LABEL_COLUMN,
  SCANNED_COLUMN,
  {
    title: 'Terminal',
    renderCell: ({ terminalName, source }) => (
      <TwoLineCell detail={SCAN_SOURCE_TITLES[source]}>
        {terminalName}
      </TwoLineCell>
    ),
  },
  {
    title: 'Result',
    renderCell: scan => (
      <TwoLineCell detail={NOTES_BY_INSPECTION_STATUS[scan.inspectionStatus]}>
        <ScanResult scan={scan} />
      </TwoLineCell>
    ),
  },
];

function getScanLink({ inspectionId, raw }) {
  const queryString = serializeParams({ view: 'scans', search: raw });
  return `/inspections/${inspectionId}?${queryString}`;
}

export default function FindCasePage() {
  const { filters, setFilters, pagination, queryParams } =
    useUrlFilters(DEFAULT_FILTERS);
  const hasSearch = filters.search.trim() !== '';
  const query = useListRecordsQuery(
    { collection: 'cases', ...queryParams },
    { skip: !hasSearch },
  );

  // Repeating a search finds the scans that have arrived since.
  function findCase(search) {
    if (hasSearch && search === filters.search) {
      query.refetch();
    } else {
      setFilters({ search });
    }
  }

  return (
    <>
      <PageHeader
        title="Find a case"
        description="See when a case was scanned, by whom and on which terminal."
      />
      <FilterBar>
        <CaseSearchForm search={filters.search} onSearch={findCase} />
        <ShipmentFilters filters={filters} onChange={setFilters} />
      </FilterBar>
      {query.currentData?.totalCount >= CASE_SEARCH_SCAN_LIMIT && (
        <Notice color="blue">
          Many scans match, so only the latest shipments are listed. For an
          earlier one, choose its shipping date.
        </Notice>
      )}
      {hasSearch ? (
        <PagedTable
          label="Scans"
          query={query}
          columns={COLUMNS}
          pagination={pagination}
          getRowLink={getScanLink}
          emptyState={
            <EmptyState
              icon={mdiMagnify}
              title="No scan found"
              description="Check every character, leading zeros included. A scan appears here once its terminal has sent its results."
            />
          }
        />
      ) : (
        <Card>
          <EmptyState
            icon={mdiMagnify}
            title="Scan, paste or type a label"
            description="Use the whole barcode, or only the case number printed on it."
          />
        </Card>
      )}
    </>
  );
}
