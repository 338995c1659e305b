import { Button, Stack } from '@mantine/core';
import { useApiForm } from '../hooks/useApiForm.js';
import Dialog from './Dialog.jsx';
import DialogActions from './DialogActions.jsx';

/** Closes once `onConfirm` has resolved, and shows the error if it rejects. */
export default function ConfirmationDialog({
  title,
  confirmLabel,
  cancelLabel,
  successMessage,
  isDestructive,
  onConfirm,
  onClose,
  children,
}) {
  const { form, errorMessage, handleSubmit } = useApiForm({
    submitValues: async () => onConfirm(),
    successMessage,
    onSuccess: () => onClose(),
  });

  return (
    <Dialog title={title} onClose={onClose}>
      <Stack>
        <div>{children}</div>
        <DialogActions
          errorMessage={errorMessage}
          cancelLabel={cancelLabel}
          onCancel={onClose}
        >
          <Button
            color={isDestructive ? 'red' : undefined}
            loading={form.submitting}
            onClick={handleSubmit}
          >
            {confirmLabel}
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
