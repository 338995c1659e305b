import { Text, TextInput } from '@mantine/core';
import { isNotEmpty } from '@mantine/form';
import FormDialog from '../../components/FormDialog.jsx';
import { useRecordForm } from '../../hooks/useRecordForm.js';

export default function ExclusionDialog({ id, onClose }) {
  const apiForm = useRecordForm({
    collection: 'inspections',
    record: { id },
    defaultValues: { exclusionReason: '' },
    validate: { exclusionReason: isNotEmpty('Enter a reason.') },
    successMessage: 'Inspection excluded',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title="Exclude from totals"
      submitLabel="Exclude"
      apiForm={apiForm}
      onClose={onClose}
    >
      <Text>
        Its cases will no longer count in Shipments and Reports. Its scans are
        kept, and you can include it again at any time.
      </Text>
      <TextInput
        label="Reason"
        description="For example, “Practice run”."
        data-autofocus
        {...apiForm.form.getInputProps('exclusionReason')}
      />
    </FormDialog>
  );
}
