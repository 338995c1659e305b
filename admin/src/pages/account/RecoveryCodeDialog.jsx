import { Text } from '@mantine/core';
import { useReplaceRecoveryCodeMutation } from '../../api/sessionApi.js';
import Dialog from '../../components/Dialog.jsx';
import FormDialog from '../../components/FormDialog.jsx';
import PasswordField from '../../components/PasswordField.jsx';
import { useApiForm } from '../../hooks/useApiForm.js';
import RecoveryCodePanel from './RecoveryCodePanel.jsx';

export default function RecoveryCodeDialog({ session, onClose }) {
  const [replaceRecoveryCode, { data: replacement }] =
    useReplaceRecoveryCodeMutation();
  const apiForm = useApiForm({
    initialValues: { password: '' },
    submitValues: values => replaceRecoveryCode(values).unwrap(),
  });

  if (replacement) {
    return (
      <Dialog
        title="Save your new recovery code"
        withCloseButton={false}
        closeOnClickOutside={false}
        closeOnEscape={false}
      >
        <RecoveryCodePanel
          account={{ ...session, ...replacement }}
          onContinue={onClose}
        />
      </Dialog>
    );
  }

  return (
    <FormDialog
      title="New recovery code"
      submitLabel="Create code"
      apiForm={apiForm}
      onClose={onClose}
    >
      <Text>Your earlier recovery code will stop working.</Text>
      <PasswordField
        label="Your password"
        data-autofocus
        {...apiForm.form.getInputProps('password')}
      />
    </FormDialog>
  );
}
