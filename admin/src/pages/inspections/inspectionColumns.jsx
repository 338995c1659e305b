import { formatDocumentNumber } from '@tallybay/domain';
import { formatDateTime } from '../../utils/formatting.js';
import { createCountColumn } from '../shipments/resultColumns.jsx';
import InspectionStatusBadge from './InspectionStatusBadge.jsx';

export const NUMBER_COLUMN = {
  title: 'Number',
  renderCell: inspection => formatDocumentNumber(inspection.id),
};

export const INSPECTION_DETAIL_COLUMNS = [
  { title: 'Terminal', renderCell: inspection => inspection.terminalName },
  { title: 'User', renderCell: inspection => inspection.userName },
  {
    title: 'Received',
    renderCell: inspection => formatDateTime(inspection.receivedAt),
  },
  createCountColumn('Cases', 'totalCases'),
  {
    title: 'Status',
    renderCell: ({ status }) => <InspectionStatusBadge status={status} />,
  },
];
