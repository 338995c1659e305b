import { Tabs, Text } from '@mantine/core';
import { formatCount } from '@tallybay/domain';
import { useState } from 'react';
import StatusBadge from '../../components/StatusBadge.jsx';
import TableCard from '../../components/TableCard.jsx';

// In order of urgency; the first one that has rows is shown.
const STATUSES = [
  { status: 'error', title: 'Errors', color: 'red' },
  { status: 'removed', title: 'Removed', color: 'orange', hasValues: true },
  { status: 'changed', title: 'Changed', color: 'blue', hasValues: true },
  { status: 'added', title: 'Added', color: 'green', hasValues: true },
  { status: 'unchanged', title: 'Unchanged', color: 'gray', hasValues: true },
  { status: 'skipped', title: 'Skipped', color: 'gray' },
];
const ROW_NUMBER_COLUMN = {
  title: 'Row',
  width: 90,
  renderCell: row => row.rowNumber ?? '–',
};
const EXCERPT_COLUMN = {
  title: 'In the file',
  width: '32%',
  renderCell: row => row.excerpt,
};
const MESSAGE_COLUMN = { title: 'Details', renderCell: row => row.message };

export default function PreviewRows({ counts, rows, valueColumns }) {
  const [selectedStatus, setSelectedStatus] = useState(null);
  const [page, setPage] = useState(1);
  const tabs = STATUSES.filter(tab => counts[tab.status] > 0);
  const { status, title, hasValues } =
    tabs.find(tab => tab.status === selectedStatus) ?? tabs[0];
  const tabRows = rows.filter(row => row.status === status);
  const columns = [
    ROW_NUMBER_COLUMN,
    ...(hasValues ? valueColumns : [EXCERPT_COLUMN]),
    ...(tabRows.some(({ message }) => message) ? [MESSAGE_COLUMN] : []),
  ];

  function selectStatus(nextStatus) {
    setSelectedStatus(nextStatus);
    setPage(1);
  }

  return (
    <Tabs value={status} onChange={selectStatus}>
      <Tabs.List aria-label="Preview">
        {tabs.map(tab => (
          <Tabs.Tab key={tab.status} value={tab.status}>
            {tab.title}{' '}
            <StatusBadge color={tab.color}>
              {formatCount(counts[tab.status])}
            </StatusBadge>
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value={status} pt="sm">
        {tabRows.length < counts[status] && (
          <Text size="sm" c="dimmed" mb="xs">
            The first {formatCount(tabRows.length)} are listed.
          </Text>
        )}
        <TableCard
          label={title}
          columns={columns}
          rows={tabRows}
          pagination={{ page, setPage }}
        />
      </Tabs.Panel>
    </Tabs>
  );
}
