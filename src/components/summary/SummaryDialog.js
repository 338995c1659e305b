import { formatQuantity } from '@tallybay/domain';
import ConfirmationDialog from '../ConfirmationDialog';
import OpenInspectionDialog from '../OpenInspectionDialog';
import DifferenceReasonDialog from './DifferenceReasonDialog';
import EditDetailsDialog from './EditDetailsDialog';

function getConfirmationProps(actions, inspection) {
  const casesText = formatQuantity(inspection.totalCases, 'case');
  return {
    close: {
      title: `Close with ${casesText}?`,
      message: 'After this, only a site lead can reopen the inspection.',
      confirmLabel: 'Close inspection',
      onConfirm: actions.submitClose,
    },
    discard: {
      title: 'Discard this inspection?',
      message: 'It has no counted cases, and nothing will be sent.',
      confirmLabel: 'Discard inspection',
      isDestructive: true,
      onConfirm: actions.submitDiscard,
    },
    delete: {
      title: 'Delete this inspection?',
      message: `Its ${casesText} will not be sent. This can’t be undone.`,
      confirmLabel: 'Delete inspection',
      isDestructive: true,
      onConfirm: actions.submitDelete,
    },
  }[actions.dialog.name];
}

/** Shows the current dialog of `actions`, which is from useInspectionActions. */
export default function SummaryDialog({
  actions,
  inspection,
  planDifference,
  DatePicker,
}) {
  const { name, failure } = actions.dialog;

  if (name === 'openInspection') {
    return (
      <OpenInspectionDialog
        customerName={inspection.customerName}
        onConfirm={() => actions.navigateToScan(failure.inspectionId)}
        onCancel={actions.closeDialog}
      />
    );
  }
  if (name === 'edit') {
    return (
      <EditDetailsDialog
        inspection={inspection}
        DatePicker={DatePicker}
        errorMessage={failure?.message}
        onConfirm={actions.submitEdit}
        onCancel={actions.closeDialog}
      />
    );
  }
  if (name === 'close' && planDifference?.hasDifference) {
    return (
      <DifferenceReasonDialog
        planDifference={planDifference}
        errorMessage={failure?.message}
        onConfirm={actions.submitClose}
        onCancel={actions.closeDialog}
      />
    );
  }
  return (
    <ConfirmationDialog
      {...getConfirmationProps(actions, inspection)}
      errorMessage={failure?.message}
      onCancel={actions.closeDialog}
    />
  );
}
