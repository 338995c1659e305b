import { mdiStorefrontOutline } from '@mdi/js';
import ActivationAction from '../../components/ActivationAction.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import RecordTable from '../../components/RecordTable.jsx';
import RowAction from '../../components/RowAction.jsx';
import StoreDialog from './StoreDialog.jsx';

const COLUMNS = [
  { title: 'Code', width: 90, renderCell: store => <b>{store.code}</b> },
  { title: 'Store', renderCell: store => store.name },
  {
    title: 'Sort order',
    isNumeric: true,
    width: 110,
    renderCell: store => store.sortOrder,
  },
];

export default function StoreTable({ collection }) {
  function renderActions(store) {
    const recordName = `${store.code} ${store.name}`;
    return (
      <>
        <RowAction
          label="Edit"
          recordName={recordName}
          renderDialog={onClose => (
            <StoreDialog
              collection={collection}
              store={store}
              onClose={onClose}
            />
          )}
        />
        <ActivationAction
          collection={collection}
          record={store}
          recordName={recordName}
          deactivationWarning="After their next sync, terminals will show “Unknown store” for its labels in new inspections."
        />
      </>
    );
  }

  return (
    <RecordTable
      collection={collection}
      label="Stores"
      searchPlaceholder="Store name or code"
      columns={COLUMNS}
      renderActions={renderActions}
      emptyState={
        <EmptyState
          icon={mdiStorefrontOutline}
          title="No stores yet"
          description="Import the customer’s store list from an Excel or CSV file, or add stores one by one."
        />
      }
    />
  );
}
