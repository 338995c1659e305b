import { mdiTruckOutline } from '@mdi/js';
import { useListRecordsQuery } from '../../api/collectionsApi.js';
import FilterBar from '../../components/FilterBar.jsx';
import PagedTable from '../../components/PagedTable.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import ShipmentFilters from '../../components/ShipmentFilters.jsx';
import {
  createCountColumn,
  CUSTOMER_COLUMN,
  SHIP_DATE_COLUMN,
} from '../../components/tableColumns.js';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import NoResultsState from '../results/NoResultsState.jsx';
import {
  CASES_COLUMN,
  OVERLAPS_COLUMN,
  PLAN_COLUMNS,
} from '../results/resultColumns.jsx';

const DEFAULT_FILTERS = { customerId: '', from: '', to: '' };
const COLUMNS = [
  SHIP_DATE_COLUMN,
  CUSTOMER_COLUMN,
  CASES_COLUMN,
  ...PLAN_COLUMNS,
  OVERLAPS_COLUMN,
  createCountColumn('Inspections', 'inspectionCount'),
];

export default function ShipmentsPage() {
  const { filters, setFilters, pagination, queryParams } =
    useUrlFilters(DEFAULT_FILTERS);
  const query = useListRecordsQuery({
    collection: 'shipments',
    ...queryParams,
  });

  return (
    <>
      <PageHeader
        title="Shipments"
        description="Every terminal’s count for one customer and shipping date, with each case counted once."
      />
      <FilterBar>
        <ShipmentFilters filters={filters} onChange={setFilters} />
      </FilterBar>
      <PagedTable
        label="Shipments"
        query={query}
        columns={COLUMNS}
        pagination={pagination}
        getRowLink={shipment => `/shipments/${shipment.id}`}
        emptyState={
          <NoResultsState
            icon={mdiTruckOutline}
            pluralNoun="shipments"
            filters={filters}
          />
        }
      />
    </>
  );
}
