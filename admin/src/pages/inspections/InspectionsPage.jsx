import { mdiClipboardCheckOutline } from '@mdi/js';
import { useListRecordsQuery } from '../../api/collectionsApi.js';
import FilterBar from '../../components/FilterBar.jsx';
import PagedTable from '../../components/PagedTable.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import RecordSelect from '../../components/RecordSelect.jsx';
import ShipmentFilters from '../../components/ShipmentFilters.jsx';
import {
  CUSTOMER_COLUMN,
  SHIP_DATE_COLUMN,
} from '../../components/tableColumns.js';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import {
  INSPECTION_DETAIL_COLUMNS,
  NUMBER_COLUMN,
} from '../results/inspectionColumns.jsx';
import NoResultsState from '../results/NoResultsState.jsx';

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
  const query = useListRecordsQuery({
    collection: 'inspections',
    ...queryParams,
  });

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
          w={200}
          value={filters.terminalId}
          onChange={terminalId => setFilters({ terminalId })}
        />
        <RecordSelect
          collection="users"
          label="User"
          placeholder="All users"
          clearable
          w={200}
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
