import { TagsInput, TextInput } from '@mantine/core';
import FormDialog from '../../components/FormDialog.jsx';
import RecordSelect from '../../components/RecordSelect.jsx';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import LabelFormatOrderInput from './LabelFormatOrderInput.jsx';

const DEFAULT_VALUES = {
  name: '',
  code: '',
  labelFormatIds: [],
  documentSettingId: '',
  ignoredPrefixes: [],
};

export default function CustomerDialog({
  customer,
  onClose,
  onSaved = onClose,
}) {
  const apiForm = useRecordForm({
    collection: 'customers',
    record: customer,
    defaultValues: DEFAULT_VALUES,
    transformValues: values => ({
      ...values,
      documentSettingId: values.documentSettingId || null,
    }),
    successMessage: 'Customer saved',
    onSuccess: onSaved,
  });
  const { form } = apiForm;

  return (
    <FormDialog
      title={customer ? 'Edit customer' : 'Add customer'}
      size={customer ? 'lg' : 'md'}
      apiForm={apiForm}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <TextInput
        label="Code"
        description={
          !customer && 'Your own short code for this customer, such as MAPLE.'
        }
        {...form.getInputProps('code')}
      />
      {customer && (
        <>
          <LabelFormatOrderInput {...form.getInputProps('labelFormatIds')} />
          <TagsInput
            label="Ignored prefixes"
            description="For a label’s other barcodes, such as 420 for the postal code. They get no record and no error tone."
            placeholder="Type a prefix and press Enter"
            {...form.getInputProps('ignoredPrefixes')}
          />
          <RecordSelect
            collection="document-settings"
            label="Document setting"
            placeholder="Standard quantity list"
            clearable
            {...form.getInputProps('documentSettingId')}
          />
        </>
      )}
    </FormDialog>
  );
}
