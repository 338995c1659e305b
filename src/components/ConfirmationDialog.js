import { palette } from '../theme/palette';
import AppText from './AppText';
import Dialog from './Dialog';
import ErrorMessage from './ErrorMessage';
import PillButton from './PillButton';

export default function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  errorMessage,
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
  children,
}) {
  const actions = (
    <>
      <PillButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        disabled={isConfirmDisabled}
        onPress={() => onConfirm()}
      />
      <PillButton
        label={cancelLabel}
        variant="outlined"
        onPress={() => onCancel()}
      />
    </>
  );
  return (
    <Dialog title={title} actions={actions} onDismiss={() => onCancel()}>
      {message && <AppText color={palette.secondaryText}>{message}</AppText>}
      {children}
      <ErrorMessage message={errorMessage} />
    </Dialog>
  );
}
