import { mdiClipboardCheckOutline } from '@mdi/js';
import TableCard from '../../components/TableCard.jsx';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import {
  INSPECTION_DETAIL_COLUMNS,
  NUMBER_COLUMN,
} from '../results/inspectionColumns.jsx';
import NoResultsState from '../results/NoResultsState.jsx';

const COLUMNS = [NUMBER_COLUMN, ...INSPECTION_DETAIL_COLUMNS];

export default function ShipmentInspectionTable({ inspections }) {
  const { pagination } = useUrlFilters({});

  return (
    <TableCard
      label="Inspections"
      columns={COLUMNS}
      rows={inspections}
      pagination={pagination}
      getRowLink={inspection => `/inspections/${inspection.id}`}
      emptyState={
        <NoResultsState
          icon={mdiClipboardCheckOutline}
          pluralNoun="inspections"
        />
      }
    />
  );
}
