import { mdiStoreOutline } from '@mdi/js';
import EmptyState from '../../components/EmptyState.jsx';
import TableCard from '../../components/TableCard.jsx';
import { STORE_COLUMNS } from '../../components/tableColumns.js';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { CASES_COLUMN } from '../results/resultColumns.jsx';

const COLUMNS = [...STORE_COLUMNS, CASES_COLUMN];

export default function InspectionStoreTable({ stores }) {
  const { pagination } = useUrlFilters({});

  return (
    <TableCard
      label="Stores"
      columns={COLUMNS}
      rows={stores}
      pagination={pagination}
      emptyState={
        <EmptyState
          icon={mdiStoreOutline}
          title="No cases counted"
          description="The Scans tab shows why each scan didn’t count."
        />
      }
    />
  );
}
