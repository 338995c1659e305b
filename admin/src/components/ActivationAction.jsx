import { useSaveRecordMutation } from '../api/collectionsApi.js';
import ConfirmationDialog from './ConfirmationDialog.jsx';
import RowAction from './RowAction.jsx';

/** Deactivates `record` after showing `deactivationWarning`, or reactivates it. */
export default function ActivationAction({
  collection,
  record: { id, active },
  recordName,
  deactivationWarning,
}) {
  const [saveRecord] = useSaveRecordMutation();
  const label = active ? 'Deactivate' : 'Reactivate';

  return (
    <RowAction
      label={label}
      recordName={recordName}
      color="gray"
      renderDialog={onClose => (
        <ConfirmationDialog
          title={`${label} ${recordName}?`}
          confirmLabel={label}
          isDestructive={active}
          successMessage={`${label}d ${recordName}`}
          onConfirm={() =>
            saveRecord({ collection, id, active: !active }).unwrap()
          }
          onClose={onClose}
        >
          {active
            ? `${deactivationWarning} Past results are kept, and you can reactivate at any time.`
            : `${recordName} will be active again, with the same settings.`}
        </ConfirmationDialog>
      )}
    />
  );
}
