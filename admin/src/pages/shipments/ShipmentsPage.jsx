import { mdiTruckOutline } from '@mdi/js';
import { useListShipmentsQuery } from '../../api/shipmentsApi.js';
import FilterBar from '../../components/FilterBar.jsx';
import PagedTable from '../../components/PagedTable.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import NoResultsState from './NoResultsState.jsx';
import {
  createCountColumn,
  CUSTOMER_COLUMN,
  OVERLAPS_COLUMN,
  PLAN_COLUMNS,
  SHIP_DATE_COLUMN,
} from './resultColumns.jsx';
import ShipmentFilters from './ShipmentFilters.jsx';

const DEFAULT_FILTERS = { customerId: '', from: '', to: '' };
const COLUMNS = [
  SHIP_DATE_COLUMN,
  CUSTOMER_COLUMN,
  createCountColumn('Inspections', 'inspectionCount'),
  OVERLAPS_COLUMN,
  createCountColumn('Cases', 'totalCases'),
  ...PLAN_COLUMNS,
];

export default function ShipmentsPage() {
  const { filters, setFilters, pagination, queryParams } =
    useUrlFilters(DEFAULT_FILTERS);
  const query = useListShipmentsQuery(queryParams);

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
