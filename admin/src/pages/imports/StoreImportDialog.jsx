import { formatCount } from '@tallybay/domain';
import { STORE_COLUMNS } from '../../components/tableColumns.js';
import { showSuccessToast } from '../../utils/toasts.js';
import ImportDialog from './ImportDialog.jsx';

const FIELDS = [
  { name: 'storeCode', title: 'Store code' },
  { name: 'storeName', title: 'Store name' },
];

export default function StoreImportDialog({ customer, onClose }) {
  function finishImport({ counts }) {
    showSuccessToast(
      `Stores imported: ${formatCount(counts.added)} added, ${formatCount(counts.changed)} changed`,
    );
    onClose();
  }

  return (
    <ImportDialog
      title={`Import stores for ${customer.name}`}
      hint="It needs a store code column and a store name column. Stores that aren’t in it stay as they are."
      url={`customers/${customer.id}/store-imports`}
      fields={FIELDS}
      listValueColumns={() => STORE_COLUMNS}
      onImported={finishImport}
      onClose={onClose}
    />
  );
}
