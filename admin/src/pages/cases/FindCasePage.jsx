import { Card } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { serializeParams } from '../../api/baseApi.js';
import { useFindCaseQuery } from '../../api/inspectionsApi.js';
import EmptyState from '../../components/EmptyState.jsx';
import FilterBar from '../../components/FilterBar.jsx';
import PagedTable from '../../components/PagedTable.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { formatDate } from '../../utils/formatting.js';
import {
  LABEL_COLUMN,
  SCAN_SOURCE_TITLES,
  SCAN_STORE_COLUMN,
  SCANNED_COLUMN,
} from '../inspections/scanColumns.jsx';
import ScanResult from '../inspections/ScanResult.jsx';
import TwoLineCell from '../inspections/TwoLineCell.jsx';
import { getRowIndex } from '../shipments/resultColumns.jsx';
import ShipmentFilters from '../shipments/ShipmentFilters.jsx';
import CaseSearchForm from './CaseSearchForm.jsx';

const DEFAULT_FILTERS = { search: '', customerId: '', from: '', to: '' };
const NOTES_BY_INSPECTION_STATUS = {
  excluded: 'Inspection excluded',
  cancelled: 'Inspection cancelled',
};

const COLUMNS = [
  {
    title: 'Shipment',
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
  const query = useFindCaseQuery(queryParams, { skip: !hasSearch });

  return (
    <>
      <PageHeader
        title="Find a case"
        description="See when a case was scanned, by whom and on which terminal."
      />
      <FilterBar>
        <CaseSearchForm
          search={filters.search}
          onSearch={search => setFilters({ search })}
        />
        <ShipmentFilters filters={filters} onChange={setFilters} />
      </FilterBar>
      {hasSearch ? (
        <PagedTable
          label="Scans"
          query={query}
          columns={COLUMNS}
          pagination={pagination}
          getRowKey={getRowIndex}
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
