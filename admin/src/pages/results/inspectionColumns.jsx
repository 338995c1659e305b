import { formatDocumentNumber } from '@tallybay/domain';
import { createTimeColumn } from '../../components/tableColumns.js';
import InspectionStatusBadge from './InspectionStatusBadge.jsx';
import { CASES_COLUMN } from './resultColumns.jsx';

export const NUMBER_COLUMN = {
  title: 'Number',
  isSingleLine: true,
  renderCell: inspection => formatDocumentNumber(inspection.id),
};

export const INSPECTION_DETAIL_COLUMNS = [
  { title: 'Terminal', renderCell: inspection => inspection.terminalName },
  { title: 'User', renderCell: inspection => inspection.userName },
  createTimeColumn('Received', 'receivedAt'),
  CASES_COLUMN,
  {
    title: 'Status',
    renderCell: ({ status }) => <InspectionStatusBadge status={status} />,
  },
];
