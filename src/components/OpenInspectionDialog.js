import ConfirmationDialog from './ConfirmationDialog';

export default function OpenInspectionDialog({
  customerName,
  onConfirm,
  onCancel,
}) {
  return (
    <ConfirmationDialog
      title="Inspection already open"
      message={`${customerName} already has an open inspection on this terminal. Continue it, or close it first.`}
      confirmLabel="Go to inspection"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
