import FormDialog from '../../components/FormDialog.jsx';
import PasswordField from '../../components/PasswordField.jsx';
import { useRecordForm } from '../../hooks/useRecordForm.js';

export default function PasswordResetDialog({ collection, account, onClose }) {
  const apiForm = useRecordForm({
    collection,
    record: account,
    defaultValues: { password: '' },
    successMessage: 'Password changed',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={`Set a password for ${account.displayName}`}
      submitLabel="Set password"
      apiForm={apiForm}
      onClose={onClose}
    >
      <PasswordField
        isNew
        label="New password"
        data-autofocus
        {...apiForm.form.getInputProps('password')}
      />
    </FormDialog>
  );
}
