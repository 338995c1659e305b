import { Button } from '@mantine/core';
import { useState } from 'react';
import ApiForm from './ApiForm.jsx';
import Dialog from './Dialog.jsx';
import DialogActions from './DialogActions.jsx';
import DiscardChangesDialog from './DiscardChangesDialog.jsx';

export default function FormDialog({
  title,
  submitLabel = 'Save',
  size,
  apiForm,
  onClose,
  children,
}) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (apiForm.form.isDirty()) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  return (
    <>
      <Dialog
        title={title}
        size={size}
        closeOnEscape={!isConfirmingDiscard}
        onClose={requestClose}
      >
        <ApiForm apiForm={apiForm}>
          {children}
          <DialogActions onCancel={requestClose}>
            <Button type="submit" loading={apiForm.form.submitting}>
              {submitLabel}
            </Button>
          </DialogActions>
        </ApiForm>
      </Dialog>
      {isConfirmingDiscard && (
        <DiscardChangesDialog
          onDiscard={onClose}
          onKeep={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
