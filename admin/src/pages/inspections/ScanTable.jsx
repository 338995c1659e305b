import { Checkbox, Select } from '@mantine/core';
import { mdiBarcodeScan } from '@mdi/js';
import { SCAN_RESULT_TITLES } from '@tallybay/domain';
import { useListScansQuery } from '../../api/inspectionsApi.js';
import EmptyState from '../../components/EmptyState.jsx';
import FilterBar from '../../components/FilterBar.jsx';
import PagedTable from '../../components/PagedTable.jsx';
import SearchInput from '../../components/SearchInput.jsx';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { createOptions } from '../../utils/selectOptions.js';
import {
  LABEL_COLUMN,
  SCAN_SOURCE_TITLES,
  SCAN_STORE_COLUMN,
  SCANNED_COLUMN,
} from './scanColumns.jsx';
import ScanResult from './ScanResult.jsx';

const DEFAULT_FILTERS = { search: '', result: '', void: '' };
const COLUMNS = [
  { title: 'No.', width: 80, renderCell: scan => scan.sequenceNumber },
  LABEL_COLUMN,
  SCAN_STORE_COLUMN,
  SCANNED_COLUMN,
  { title: 'Source', renderCell: scan => SCAN_SOURCE_TITLES[scan.source] },
  { title: 'Result', renderCell: scan => <ScanResult scan={scan} /> },
];

export default function ScanTable({ inspectionId }) {
  const { filters, setFilters, pagination, queryParams } =
    useUrlFilters(DEFAULT_FILTERS);
  const query = useListScansQuery({ inspectionId, ...queryParams });

  return (
    <>
      <FilterBar>
        <SearchInput
          label="Label or store"
          value={filters.search}
          onChange={search => setFilters({ search })}
        />
        <Select
          label="Result"
          allowDeselect={false}
          data={createOptions({ '': 'All results', ...SCAN_RESULT_TITLES })}
          value={filters.result}
          onChange={result => setFilters({ result })}
        />
        <Checkbox
          label="Only void scans"
          p="xs"
          checked={Boolean(filters.void)}
          onChange={() => setFilters({ void: filters.void ? '' : 'true' })}
        />
      </FilterBar>
      <PagedTable
        label="Scans"
        query={query}
        columns={COLUMNS}
        pagination={pagination}
        emptyState={
          <EmptyState
            icon={mdiBarcodeScan}
            title="No scans match"
            description="Change or clear the filters."
          />
        }
      />
    </>
  );
}
