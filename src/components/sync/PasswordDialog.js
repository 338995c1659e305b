import { useState } from 'react';
import ConfirmationDialog from '../ConfirmationDialog';
import PasswordField from '../PasswordField';

/** `onSubmit(password)` resolves to a failure, or to nothing on success. */
export default function PasswordDialog({ userName, onSubmit, onCancel }) {
  const [password, setPassword] = useState('');
  const [failure, setFailure] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitPassword() {
    if (password === '' || isSubmitting) {
      return;
    }
    setFailure(null);
    setIsSubmitting(true);
    setFailure(await onSubmit(password));
    setIsSubmitting(false);
  }

  return (
    <ConfirmationDialog
      title="Enter your password"
      message={`${userName} logged in offline. The server needs the password once.`}
      confirmLabel="Continue"
      isBusy={isSubmitting}
      isConfirmDisabled={password === ''}
      onConfirm={submitPassword}
      onCancel={onCancel}
    >
      <PasswordField
        value={password}
        errorMessage={failure?.message}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
    </ConfirmationDialog>
  );
}
