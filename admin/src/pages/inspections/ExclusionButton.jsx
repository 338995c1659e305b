import DialogButton from '../../components/DialogButton.jsx';
import ExclusionDialog from './ExclusionDialog.jsx';
import InclusionDialog from './InclusionDialog.jsx';

export default function ExclusionButton({ inspection }) {
  const isExcluded = inspection.status === 'excluded';
  const ActionDialog = isExcluded ? InclusionDialog : ExclusionDialog;

  return (
    <DialogButton
      variant="outline"
      renderDialog={onClose => (
        <ActionDialog id={inspection.id} onClose={onClose} />
      )}
    >
      {isExcluded ? 'Include in totals' : 'Exclude from totals'}
    </DialogButton>
  );
}
