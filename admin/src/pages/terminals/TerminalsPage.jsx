import { Text } from '@mantine/core';
import { mdiCellphone, mdiPlus } from '@mdi/js';
import { useOutletContext } from 'react-router';
import DialogButton from '../../components/DialogButton.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import RecordTable from '../../components/RecordTable.jsx';
import StatusBadge from '../../components/StatusBadge.jsx';
import { createTimeColumn } from '../../components/tableColumns.js';
import { formatDateTime } from '../../utils/formatting.js';
import TerminalActions from './TerminalActions.jsx';
import TerminalDialog from './TerminalDialog.jsx';

function renderBinding({ boundAt, deviceId }) {
  if (!boundAt) {
    return <StatusBadge color="blue">No phone yet</StatusBadge>;
  }
  return (
    <>
      Since {formatDateTime(boundAt)}
      <Text size="xs" c="dimmed" maw={180} title={deviceId} truncate>
        {deviceId}
      </Text>
    </>
  );
}

const COLUMNS = [
  { title: 'Terminal', renderCell: terminal => <b>{terminal.name}</b> },
  {
    title: 'Terminal code',
    renderCell: terminal => (
      <Text component="code" ff="text" lts={0.5} textWrap="nowrap">
        {terminal.code}
      </Text>
    ),
  },
  { title: 'Phone', isSingleLine: true, renderCell: renderBinding },
  createTimeColumn('Last sync', 'lastSyncAt'),
];

export default function TerminalsPage() {
  const { organization } = useOutletContext();

  return (
    <>
      <PageHeader
        title="Terminals"
        description={
          <>
            A phone’s first login asks for your organization code,{' '}
            <b>{organization.code}</b>, and its own terminal code.
          </>
        }
      >
        <DialogButton
          icon={mdiPlus}
          renderDialog={onClose => <TerminalDialog onClose={onClose} />}
        >
          Add terminal
        </DialogButton>
      </PageHeader>
      <RecordTable
        collection="terminals"
        label="Terminals"
        searchPlaceholder="Name or code"
        columns={COLUMNS}
        renderActions={terminal => <TerminalActions terminal={terminal} />}
        emptyState={
          <EmptyState
            icon={mdiCellphone}
            title="No terminals yet"
            description="Add a terminal for each phone that will scan. Each gets its own code."
          />
        }
      />
    </>
  );
}
