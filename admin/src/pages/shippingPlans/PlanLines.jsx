import { mdiMagnify } from '@mdi/js';
import { useListRecordsQuery } from '../../api/collectionsApi.js';
import EmptyState from '../../components/EmptyState.jsx';
import FilterBar from '../../components/FilterBar.jsx';
import PagedTable from '../../components/PagedTable.jsx';
import SearchInput from '../../components/SearchInput.jsx';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { LINE_COLUMNS_BY_KIND } from './planDisplay.js';

const DEFAULT_FILTERS = { search: '' };

export default function PlanLines({ plan }) {
  const { filters, setFilters, pagination, queryParams } =
    useUrlFilters(DEFAULT_FILTERS);
  const query = useListRecordsQuery({
    collection: `shipping-plans/${plan.id}/lines`,
    ...queryParams,
  });

  return (
    <>
      <FilterBar>
        <SearchInput
          label="Search"
          placeholder={plan.kind === 'labels' ? 'Store or label' : 'Store'}
          value={filters.search}
          onChange={search => setFilters({ search })}
        />
      </FilterBar>
      <PagedTable
        label="Planned cases"
        query={query}
        columns={LINE_COLUMNS_BY_KIND[plan.kind]}
        pagination={pagination}
        emptyState={
          <EmptyState
            icon={mdiMagnify}
            title="Not in this plan"
            description="Check the spelling, or clear the search."
          />
        }
      />
    </>
  );
}
