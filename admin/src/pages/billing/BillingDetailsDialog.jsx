import { Textarea, TextInput, Text } from '@mantine/core';
import { isNotEmpty } from '@mantine/form';
import { useSaveBillingDetailsMutation } from '../../api/billingApi.js';
import FormDialog from '../../components/FormDialog.jsx';
import { useApiForm } from '../../hooks/useApiForm.js';

export default function BillingDetailsDialog({ details, onClose }) {
  const [saveDetails] = useSaveBillingDetailsMutation();
  const apiForm = useApiForm({
    initialValues: details,
    validate: { companyName: isNotEmpty('Enter the company name.') },
    submitValues: values => saveDetails(values).unwrap(),
    successMessage: 'Billing details saved',
    onSuccess: onClose,
  });
  const { getInputProps } = apiForm.form;

  return (
    <FormDialog
      title="Edit billing details"
      apiForm={apiForm}
      onClose={onClose}
    >
      <TextInput
        label="Company name"
        autoComplete="organization"
        data-autofocus
        {...getInputProps('companyName')}
      />
      <TextInput label="Contact or department" {...getInputProps('contact')} />
      <Textarea label="Address" rows={4} {...getInputProps('address')} />
      <TextInput label="Tax ID" {...getInputProps('taxId')} />
      <Text size="sm" c="dimmed">
        Changes apply to future invoices. Issued invoices stay as they are.
      </Text>
    </FormDialog>
  );
}
