import { Anchor, Button, DataList, List } from '@mantine/core';
import { mdiBarcode, mdiPlus } from '@mdi/js';
import { Link } from 'react-router';
import Icon from '../../components/Icon.jsx';
import SectionCard from '../../components/SectionCard.jsx';
import {
  getOptionLabel,
  useRecordOptions,
} from '../../hooks/useRecordOptions.js';
import EditCustomerAction from './EditCustomerAction.jsx';

export default function CustomerSettingsCard({ customer }) {
  const formatOptions = useRecordOptions('label-formats');
  const documentOptions = useRecordOptions('document-settings');
  const customerPath = `/customers/${customer.id}`;
  const linkState = { returnPath: customerPath };
  const hasFormats = customer.labelFormatIds.length > 0;

  const formatLinks = (
    <List type="ordered">
      {customer.labelFormatIds.map(id => (
        <List.Item key={id}>
          <Anchor
            component={Link}
            to={`/label-formats/${id}`}
            state={linkState}
            fw={600}
          >
            {getOptionLabel(formatOptions, id)}
          </Anchor>
        </List.Item>
      ))}
    </List>
  );
  const valuesByLabel = {
    'Label formats': hasFormats
      ? formatLinks
      : 'None yet. Terminals can count only the labels that a shipping plan lists.',
    'Ignored prefixes': customer.ignoredPrefixes.join(', ') || 'None',
    'Document setting': customer.documentSettingId
      ? getOptionLabel(documentOptions, customer.documentSettingId)
      : 'Standard quantity list',
  };

  return (
    <SectionCard
      title="Settings"
      actions={<EditCustomerAction customer={customer} />}
    >
      <DataList orientation="vertical" size="md" mb="xs">
        {Object.entries(valuesByLabel).map(([label, value]) => (
          <DataList.Item key={label}>
            <DataList.ItemLabel fz="sm">{label}</DataList.ItemLabel>
            <DataList.ItemValue maw="100%">{value}</DataList.ItemValue>
          </DataList.Item>
        ))}
      </DataList>
      <Button
        component={Link}
        to={`/label-formats/new?customerId=${customer.id}`}
        state={linkState}
        variant="outline"
        leftSection={<Icon path={mdiPlus} />}
      >
        Add label format
      </Button>
      {hasFormats && (
        <Button
          component={Link}
          to={`${customerPath}/test-barcodes`}
          variant="outline"
          leftSection={<Icon path={mdiBarcode} />}
        >
          Test barcodes
        </Button>
      )}
    </SectionCard>
  );
}
