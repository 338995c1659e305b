import { Button } from '@mantine/core';
import { mdiFileDocumentOutline, mdiPlus } from '@mdi/js';
import { Link } from 'react-router';
import ActivationAction from '../../components/ActivationAction.jsx';
import CustomerNames from '../../components/CustomerNames.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Icon from '../../components/Icon.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import RecordTable from '../../components/RecordTable.jsx';
import { LAYOUT_TITLES } from './documentLayouts.js';

const COLUMNS = [
  { title: 'Title', renderCell: setting => setting.title },
  {
    title: 'Used by',
    renderCell: setting => <CustomerNames customers={setting.customers} />,
  },
  { title: 'Layout', renderCell: setting => LAYOUT_TITLES[setting.layout] },
  { title: 'Paper', renderCell: setting => setting.paper },
  {
    title: 'Case numbers',
    renderCell: setting => (setting.showSerials ? 'Listed' : 'Not listed'),
  },
];

export default function DocumentSettingsPage() {
  return (
    <>
      <PageHeader
        title="Document settings"
        description="How each customer’s quantity list is printed."
      >
        <Button component={Link} to="new" leftSection={<Icon path={mdiPlus} />}>
          Add document setting
        </Button>
      </PageHeader>
      <RecordTable
        collection="document-settings"
        label="Document settings"
        searchPlaceholder="Title"
        columns={COLUMNS}
        getRowLink={setting => `/document-settings/${setting.id}`}
        renderActions={setting => (
          <ActivationAction
            collection="document-settings"
            record={setting}
            recordName={setting.title}
            deactivationWarning="After their next sync, terminals will print the standard quantity list for its customers."
          />
        )}
        emptyState={
          <EmptyState
            icon={mdiFileDocumentOutline}
            title="No document settings yet"
            description="Every customer gets the standard quantity list. Add a setting for another title, layout, paper size or footer."
          />
        }
      />
    </>
  );
}
