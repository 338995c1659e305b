import { Card, NumberInput, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useSearchParams } from 'react-router';
import ApiForm from '../../components/ApiForm.jsx';
import CustomerMultiSelect from '../../components/CustomerMultiSelect.jsx';
import EditorHeader from '../../components/EditorHeader.jsx';
import SidePanelLayout from '../../components/SidePanelLayout.jsx';
import { useAssignedRecordEditor } from '../../hooks/useAssignedRecordEditor.js';
import FieldSelector from './FieldSelector.jsx';
import FormatIdentityFields from './FormatIdentityFields.jsx';
import {
  convertToFormValues,
  convertToLabelFormat,
  createFormValues,
  validateFormValues,
} from './labelFormatValues.js';
import SampleLabelInput from './SampleLabelInput.jsx';
import TerminalPreview from './TerminalPreview.jsx';
import { assignLabelFormat } from './terminalSimulation.js';

// A scanner ends each read with Enter, whichever input has the focus.
function preventImplicitSubmission(event) {
  if (event.key === 'Enter' && event.target.matches('input')) {
    event.preventDefault();
  }
}

function findInitialCustomer(customers, customerId) {
  return customers.length === 1
    ? customers[0]
    : customers.find(customer => customer.id === customerId);
}

export default function LabelFormatEditor({ labelFormat, masters }) {
  const [searchParams] = useSearchParams();
  const customerId = searchParams.get('customerId');
  const editor = useAssignedRecordEditor({
    collection: 'label-formats',
    record: labelFormat,
    initialValues: labelFormat
      ? convertToFormValues(labelFormat)
      : createFormValues(findInitialCustomer(masters.customers, customerId)),
    validate: validateFormValues,
    transformValues: convertToLabelFormat,
    getCustomerChanges: assignLabelFormat,
    successMessage: 'Label format saved',
  });
  const { form } = editor;

  return (
    <ApiForm apiForm={editor}>
      <EditorHeader
        title={labelFormat?.name ?? 'New label format'}
        record={labelFormat}
        editor={editor}
      />
      <SidePanelLayout
        panel={
          <TerminalPreview
            labelFormatId={labelFormat?.id}
            values={form.values}
            masters={masters}
          />
        }
      >
        <Card onKeyDown={preventImplicitSubmission}>
          <Stack gap={14}>
            <FormatIdentityFields form={form} />
            <SampleLabelInput form={form} isNewFormat={!labelFormat} />
            <FieldSelector form={form} />
            <SimpleGrid cols={{ base: 1, xs: 2, md: 4 }} spacing="xs">
              <NumberInput
                label="Length"
                placeholder="Any"
                {...form.getInputProps('length')}
              />
              <TextInput
                label="Prefix"
                placeholder="Any"
                {...form.getInputProps('prefix')}
              />
              <TextInput
                label="Store code: characters"
                {...form.getInputProps('storeCodeRange')}
              />
              <TextInput
                label="Case number: characters"
                {...form.getInputProps('serialRange')}
              />
            </SimpleGrid>
          </Stack>
        </Card>
        <Card onKeyDown={preventImplicitSubmission}>
          <CustomerMultiSelect
            description="Terminals read these customers’ labels with this format after their next sync."
            {...form.getInputProps('customerIds')}
          />
        </Card>
      </SidePanelLayout>
    </ApiForm>
  );
}
