import {
  Card,
  Checkbox,
  Group,
  Select,
  Stack,
  Textarea,
  TextInput,
  Title,
} from '@mantine/core';
import { createDefaultDocumentSetting, PAPER_NAMES } from '@tallybay/domain';
import { useOutletContext } from 'react-router';
import ApiForm from '../../components/ApiForm.jsx';
import CustomerMultiSelect from '../../components/CustomerMultiSelect.jsx';
import DocumentPreview from '../../components/DocumentPreview.jsx';
import EditorHeader from '../../components/EditorHeader.jsx';
import { useAssignedRecordEditor } from '../../hooks/useAssignedRecordEditor.js';
import { pickFormValues } from '../../hooks/useRecordForm.js';
import { createOptions } from '../../utils/selectOptions.js';
import { LAYOUT_TITLES } from './documentLayouts.js';
import { renderSampleQuantityList } from './sampleQuantityList.js';

export default function DocumentSettingEditor({ setting }) {
  const { organization } = useOutletContext();
  const editor = useAssignedRecordEditor({
    collection: 'document-settings',
    record: setting,
    initialValues: {
      ...pickFormValues(setting, createDefaultDocumentSetting('A4')),
      customerIds: setting?.customers.map(customer => customer.id) ?? [],
    },
    getCustomerChanges: ({ recordId, isAssigned }) => ({
      documentSettingId: isAssigned ? recordId : null,
    }),
    successMessage: 'Document setting saved',
  });
  const { form } = editor;

  return (
    <ApiForm apiForm={editor}>
      <EditorHeader
        title={setting?.title ?? 'New document setting'}
        record={setting}
        editor={editor}
      />
      <Group align="flex-start">
        <Card flex="1 1 20rem">
          <Stack>
            <TextInput label="Title" {...form.getInputProps('title')} />
            <Select
              label="Layout"
              description="Operators can switch it before printing."
              data={createOptions(LAYOUT_TITLES)}
              {...form.getInputProps('layout')}
            />
            <Select
              label="Paper"
              data={PAPER_NAMES}
              {...form.getInputProps('paper')}
            />
            <Checkbox
              label="List each case number"
              {...form.getInputProps('showSerials', { type: 'checkbox' })}
            />
            <Textarea
              label="Footer text"
              description="Optional. Printed on every page."
              rows={3}
              {...form.getInputProps('footerText')}
            />
            <CustomerMultiSelect
              description="It replaces a customer’s current setting."
              {...form.getInputProps('customerIds')}
            />
          </Stack>
        </Card>
        <Card flex="3 1 34rem">
          <DocumentPreview
            title="Preview of the quantity list"
            html={renderSampleQuantityList(form.values, organization.name)}
            paper={form.values.paper}
          >
            <Title order={2}>Preview with sample stores</Title>
          </DocumentPreview>
        </Card>
      </Group>
    </ApiForm>
  );
}
