import { mdiClipboardCheckOutline } from '@mdi/js';
import { useListInspectionsQuery } from '../../api/inspectionsApi.js';
import FilterBar from '../../components/FilterBar.jsx';
import PagedTable from '../../components/PagedTable.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import RecordSelect from '../../components/RecordSelect.jsx';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import NoResultsState from '../shipments/NoResultsState.jsx';
import {
  CUSTOMER_COLUMN,
  SHIP_DATE_COLUMN,
} from '../shipments/resultColumns.jsx';
import ShipmentFilters from '../shipments/ShipmentFilters.jsx';
import {
  INSPECTION_DETAIL_COLUMNS,
  NUMBER_COLUMN,
} from './inspectionColumns.jsx';

const DEFAULT_FILTERS = {
  customerId: '',
  from: '',
  to: '',
  terminalId: '',
  userId: '',
};
const COLUMNS = [
  NUMBER_COLUMN,
  SHIP_DATE_COLUMN,
  CUSTOMER_COLUMN,
  ...INSPECTION_DETAIL_COLUMNS,
];

export default function InspectionsPage() {
  const { filters, setFilters, pagination, queryParams } =
    useUrlFilters(DEFAULT_FILTERS);
  const query = useListInspectionsQuery(queryParams);

  return (
    <>
      <PageHeader
        title="Inspections"
        description="What each terminal has sent. The number is the one on its quantity list."
      />
      <FilterBar>
        <ShipmentFilters filters={filters} onChange={setFilters} />
        <RecordSelect
          collection="terminals"
          label="Terminal"
          placeholder="All terminals"
          clearable
          value={filters.terminalId}
          onChange={terminalId => setFilters({ terminalId })}
        />
        <RecordSelect
          collection="users"
          label="User"
          placeholder="All users"
          clearable
          value={filters.userId}
          onChange={userId => setFilters({ userId })}
        />
      </FilterBar>
      <PagedTable
        label="Inspections"
        query={query}
        columns={COLUMNS}
        pagination={pagination}
        getRowLink={inspection => `/inspections/${inspection.id}`}
        emptyState={
          <NoResultsState
            icon={mdiClipboardCheckOutline}
            pluralNoun="inspections"
            filters={filters}
          />
        }
      />
    </>
  );
}
