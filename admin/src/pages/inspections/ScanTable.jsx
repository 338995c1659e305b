import { Checkbox, Select } from '@mantine/core';
import { mdiBarcodeScan } from '@mdi/js';
import { SCAN_RESULT_TITLES } from '@tallybay/domain';
import { useListRecordsQuery } from '../../api/collectionsApi.js';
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
} from '../results/scanColumns.jsx';
import ScanResult from '../results/ScanResult.jsx';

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
  const query = useListRecordsQuery({
    collection: `inspections/${inspectionId}/scans`,
    ...queryParams,
  });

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
