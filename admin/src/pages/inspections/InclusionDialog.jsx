import { useSaveRecordMutation } from '../../api/collectionsApi.js';
import ConfirmationDialog from '../../components/ConfirmationDialog.jsx';

export default function InclusionDialog({ id, onClose }) {
  const [saveRecord] = useSaveRecordMutation();

  return (
    <ConfirmationDialog
      title="Include in totals?"
      confirmLabel="Include"
      successMessage="Inspection included"
      onConfirm={() =>
        saveRecord({
          collection: 'inspections',
          id,
          exclusionReason: null,
        }).unwrap()
      }
      onClose={onClose}
    >
      Its cases will count in Shipments and Reports again.
    </ConfirmationDialog>
  );
}
