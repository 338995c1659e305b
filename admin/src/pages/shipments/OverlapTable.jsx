import { Anchor } from '@mantine/core';
import { mdiSetCenter } from '@mdi/js';
import { formatDocumentNumber } from '@tallybay/domain';
import { Link } from 'react-router';
import { useListRecordsQuery } from '../../api/collectionsApi.js';
import EmptyState from '../../components/EmptyState.jsx';
import PagedTable from '../../components/PagedTable.jsx';
import { STORE_COLUMNS } from '../../components/tableColumns.js';
import TwoLineCell from '../../components/TwoLineCell.jsx';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { LABEL_COLUMN } from '../results/scanColumns.jsx';

function renderInspection(inspections, id) {
  const inspection = inspections.find(candidate => candidate.id === id);
  return (
    <TwoLineCell detail={inspection?.terminalName}>
      <Anchor component={Link} to={`/inspections/${id}`} fw={700}>
        {formatDocumentNumber(id)}
      </Anchor>
    </TwoLineCell>
  );
}

function listColumns(inspections) {
  return [
    ...STORE_COLUMNS,
    LABEL_COLUMN,
    {
      title: 'Counted in',
      renderCell: row => renderInspection(inspections, row.firstInspectionId),
    },
    {
      title: 'Also scanned in',
      renderCell: row => renderInspection(inspections, row.inspectionId),
    },
  ];
}

export default function OverlapTable({ shipment }) {
  const { pagination, queryParams } = useUrlFilters({});
  const query = useListRecordsQuery({
    collection: `shipments/${shipment.id}/overlaps`,
    ...queryParams,
  });

  return (
    <PagedTable
      label="Overlaps"
      query={query}
      columns={listColumns(shipment.inspections)}
      pagination={pagination}
      emptyState={
        <EmptyState
          icon={mdiSetCenter}
          title="No overlaps"
          description="A case scanned in more than one inspection counts once and is listed here."
        />
      }
    />
  );
}
