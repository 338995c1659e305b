import { palette } from '../theme/palette';
import AppText from './AppText';
import Dialog from './Dialog';
import PillButton from './PillButton';

export default function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
  children,
}) {
  // On Android, the Enter key of a keyboard wedge presses the focused button.
  const actions = (
    <>
      <PillButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        disabled={isConfirmDisabled}
        focusable={false}
        onPress={() => onConfirm()}
      />
      <PillButton
        label={cancelLabel}
        variant="outlined"
        focusable={false}
        onPress={() => onCancel()}
      />
    </>
  );
  return (
    <Dialog title={title} actions={actions} onDismiss={() => onCancel()}>
      {message && <AppText color={palette.secondaryText}>{message}</AppText>}
      {children}
    </Dialog>
  );
}
