import { NumberInput, TextInput } from '@mantine/core';
import FormDialog from '../../components/FormDialog.jsx';
import { useRecordForm } from '../../hooks/useRecordForm.js';

export default function StoreDialog({ collection, store, onClose }) {
  const apiForm = useRecordForm({
    collection,
    record: store,
    defaultValues: { code: '', name: '', sortOrder: '' },
    transformValues: ({ sortOrder, ...values }) =>
      sortOrder === '' ? values : { ...values, sortOrder: Number(sortOrder) },
    successMessage: 'Store saved',
    onSuccess: onClose,
  });
  const { form } = apiForm;

  return (
    <FormDialog
      title={store ? 'Edit store' : 'Add store'}
      apiForm={apiForm}
      onClose={onClose}
    >
      <TextInput
        label="Code"
        description="As on the labels. Leading zeros don’t matter: 12 matches 0012."
        data-autofocus
        {...form.getInputProps('code')}
      />
      <TextInput label="Name" {...form.getInputProps('name')} />
      <NumberInput
        label="Sort order"
        description="Terminals and quantity lists show lower numbers first."
        placeholder={store ? String(store.sortOrder) : 'Last'}
        {...form.getInputProps('sortOrder')}
      />
    </FormDialog>
  );
}
