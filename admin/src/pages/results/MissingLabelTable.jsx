import { mdiBarcode } from '@mdi/js';
import { useListRecordsQuery } from '../../api/collectionsApi.js';
import EmptyState from '../../components/EmptyState.jsx';
import PagedTable from '../../components/PagedTable.jsx';
import { STORE_COLUMNS } from '../../components/tableColumns.js';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';

const LABEL_COLUMN = { title: 'Label', renderCell: row => row.label };

export default function MissingLabelTable({
  filters,
  shipmentColumns = [],
  getRowLink,
}) {
  const { pagination, queryParams } = useUrlFilters({});
  const query = useListRecordsQuery({
    collection: 'reports',
    ...filters,
    ...queryParams,
    view: 'missingLabels',
  });

  return (
    <PagedTable
      label="Missing labels"
      query={query}
      columns={[...shipmentColumns, ...STORE_COLUMNS, LABEL_COLUMN]}
      pagination={pagination}
      getRowLink={getRowLink}
      emptyState={
        <EmptyState
          icon={mdiBarcode}
          title="No missing labels"
          description="A label is listed here when it is in a plan of labels and no terminal has counted it."
        />
      }
    />
  );
}
