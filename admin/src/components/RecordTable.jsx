import { Button, Select } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { useListRecordsQuery } from '../api/collectionsApi.js';
import { useUrlFilters } from '../hooks/useUrlFilters.js';
import ActiveBadge from './ActiveBadge.jsx';
import EmptyState from './EmptyState.jsx';
import FilterBar from './FilterBar.jsx';
import PagedTable from './PagedTable.jsx';
import SearchInput from './SearchInput.jsx';

const DEFAULT_FILTERS = { search: '', active: '' };
const STATUS_OPTIONS = [
  { value: '', label: 'All' },
  { value: 'true', label: 'Active' },
  { value: 'false', label: 'Inactive' },
];
const STATUS_COLUMN = {
  title: 'Status',
  width: 120,
  renderCell: record => <ActiveBadge active={record.active} />,
};

/** A searchable table of `collection`, with status and actions after `columns`. */
export default function RecordTable({
  collection,
  searchPlaceholder,
  columns,
  renderActions,
  emptyState,
  ...tableProps
}) {
  const { filters, setFilters, pagination, queryParams } =
    useUrlFilters(DEFAULT_FILTERS);
  const query = useListRecordsQuery({ collection, ...queryParams });
  const actionsColumn = {
    title: 'Actions',
    isActions: true,
    width: 1,
    renderCell: renderActions,
  };
  const noMatchState = (
    <EmptyState
      icon={mdiMagnify}
      title="Nothing matches"
      description="Check the spelling, or clear the filters."
    >
      <Button variant="outline" onClick={() => setFilters(DEFAULT_FILTERS)}>
        Clear filters
      </Button>
    </EmptyState>
  );

  return (
    <>
      <FilterBar>
        <SearchInput
          label="Search"
          placeholder={searchPlaceholder}
          value={filters.search}
          onChange={search => setFilters({ search })}
        />
        <Select
          label="Status"
          w={140}
          data={STATUS_OPTIONS}
          value={filters.active}
          onChange={active => setFilters({ active })}
        />
      </FilterBar>
      <PagedTable
        query={query}
        columns={[...columns, STATUS_COLUMN, actionsColumn]}
        pagination={pagination}
        emptyState={
          filters.search || filters.active ? noMatchState : emptyState
        }
        {...tableProps}
      />
    </>
  );
}
