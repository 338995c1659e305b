import { useChangeExclusionMutation } from '../../api/inspectionsApi.js';
import ConfirmationDialog from '../../components/ConfirmationDialog.jsx';

export default function InclusionDialog({ id, onClose }) {
  const [changeExclusion] = useChangeExclusionMutation();

  return (
    <ConfirmationDialog
      title="Include in totals?"
      confirmLabel="Include"
      successMessage="Inspection included"
      onConfirm={() => changeExclusion({ id, exclusionReason: null }).unwrap()}
      onClose={onClose}
    >
      Its cases will count in Shipments and Reports again.
    </ConfirmationDialog>
  );
}
