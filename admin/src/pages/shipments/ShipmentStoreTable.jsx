import { Checkbox } from '@mantine/core';
import { mdiStoreOutline } from '@mdi/js';
import EmptyState from '../../components/EmptyState.jsx';
import TableCard from '../../components/TableCard.jsx';
import { STORE_COLUMNS } from '../../components/tableColumns.js';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { listTotalColumns } from '../results/resultColumns.jsx';

const DEFAULT_FILTERS = { stores: '' };

function hasDifference(store) {
  return store.missingCases > 0 || store.extraCases > 0;
}

export default function ShipmentStoreTable({ shipment }) {
  const { filters, setFilters, pagination } = useUrlFilters(DEFAULT_FILTERS);
  const { planKind, stores } = shipment;
  const isFiltered = planKind !== null && filters.stores === 'different';

  return (
    <>
      {planKind && (
        <Checkbox
          label="Only stores that are short or over"
          checked={isFiltered}
          onChange={() => setFilters({ stores: isFiltered ? '' : 'different' })}
        />
      )}
      <TableCard
        label="Stores"
        columns={[...STORE_COLUMNS, ...listTotalColumns(shipment)]}
        rows={isFiltered ? stores.filter(hasDifference) : stores}
        pagination={pagination}
        emptyState={
          <EmptyState
            icon={mdiStoreOutline}
            title={isFiltered ? 'Every store is complete' : 'No cases counted'}
            description={
              isFiltered
                ? 'Clear the checkbox to see all stores.'
                : 'The Inspections tab shows any that were excluded or cancelled.'
            }
          />
        }
      />
    </>
  );
}
