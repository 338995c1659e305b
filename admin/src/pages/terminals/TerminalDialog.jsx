import { TextInput } from '@mantine/core';
import FormDialog from '../../components/FormDialog.jsx';
import { useRecordForm } from '../../hooks/useRecordForm.js';

export default function TerminalDialog({ terminal, onClose }) {
  const apiForm = useRecordForm({
    collection: 'terminals',
    record: terminal,
    defaultValues: { name: '' },
    successMessage: 'Terminal saved',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={terminal ? 'Edit terminal' : 'Add terminal'}
      apiForm={apiForm}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        description="Shown on the phone and in results, such as Dock 2."
        data-autofocus
        {...apiForm.form.getInputProps('name')}
      />
    </FormDialog>
  );
}
