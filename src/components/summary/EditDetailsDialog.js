import { useState } from 'react';
import ConfirmationDialog from '../ConfirmationDialog';
import InspectionDetailsFields from '../InspectionDetailsFields';

export default function EditDetailsDialog({
  inspection: { shipDate, memo },
  DatePicker,
  errorMessage,
  onConfirm,
  onCancel,
}) {
  const [details, setDetails] = useState({ shipDate, memo });
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);

  if (isConfirmingCancel) {
    return (
      <ConfirmationDialog
        title="Discard your changes?"
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onCancel}
        onCancel={() => setIsConfirmingCancel(false)}
      />
    );
  }
  return (
    <ConfirmationDialog
      title="Edit date and notes"
      confirmLabel="Save"
      errorMessage={errorMessage}
      onConfirm={() => onConfirm(details)}
      onCancel={
        details.memo === memo ? onCancel : () => setIsConfirmingCancel(true)
      }
    >
      <InspectionDetailsFields
        details={details}
        memoLabel="Notes"
        onChange={setDetails}
        DatePicker={DatePicker}
      />
    </ConfirmationDialog>
  );
}
