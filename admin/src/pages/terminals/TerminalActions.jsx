import { useReleaseTerminalMutation } from '../../api/collectionsApi.js';
import ActivationAction from '../../components/ActivationAction.jsx';
import ConfirmationDialog from '../../components/ConfirmationDialog.jsx';
import RowAction from '../../components/RowAction.jsx';
import TerminalDialog from './TerminalDialog.jsx';

export default function TerminalActions({ terminal }) {
  const [releaseTerminal] = useReleaseTerminalMutation();

  function renderReleaseDialog(onClose) {
    return (
      <ConfirmationDialog
        title={`Release ${terminal.name}?`}
        confirmLabel="Release"
        isDestructive
        successMessage={`Released ${terminal.name}`}
        onConfirm={() => releaseTerminal(terminal.id).unwrap()}
        onClose={onClose}
      >
        Its phone is logged out, and the next phone to enter {terminal.code}{' '}
        becomes this terminal. Unsent inspections stay on the old phone, so send
        them first if you can.
      </ConfirmationDialog>
    );
  }

  return (
    <>
      {terminal.boundAt && (
        <RowAction
          label="Release"
          recordName={terminal.name}
          renderDialog={renderReleaseDialog}
        />
      )}
      <RowAction
        label="Edit"
        recordName={terminal.name}
        renderDialog={onClose => (
          <TerminalDialog terminal={terminal} onClose={onClose} />
        )}
      />
      <ActivationAction
        collection="terminals"
        record={terminal}
        recordName={terminal.name}
        deactivationWarning="Its phone can no longer sync or send results."
      />
    </>
  );
}
