import { formatLocalDate } from '@tallybay/domain';
import { listEarlierInspections } from '../../database/inspections';
import { countUnknownLabels } from '../../database/scans';
import { defineThunk } from '../defineThunk';
import { requireInspection } from '../preconditions';
import { selectLoadedInspectionId } from './loadedInspectionSlice';
import { refreshHome, refreshLoadedInspection } from './refresh';
import { getPlanDifference, listSummaryRows } from './summary';

const PAGE_SIZE = 30;

export const refreshInspectionList = defineThunk(refreshHome);

export const loadInspection = defineThunk((context, inspectionId) => {
  if (selectLoadedInspectionId(context.getState()) !== inspectionId) {
    refreshLoadedInspection(context, requireInspection(context, inspectionId));
  }
});

export const queryEarlierInspections = defineThunk(
  ({ database }, { offset }) => {
    const rows = listEarlierInspections(database, {
      today: formatLocalDate(new Date()),
      offset,
      limit: PAGE_SIZE + 1,
    });
    return {
      inspections: rows.slice(0, PAGE_SIZE),
      hasMore: rows.length > PAGE_SIZE,
    };
  },
);

export const queryInspectionSummary = defineThunk((context, inspectionId) => {
  const inspection = requireInspection(context, inspectionId);
  const storeRows = listSummaryRows(context.database, inspection);
  return {
    storeRows,
    scannedStoreCount: storeRows.filter(row => row.cases > 0).length,
    unknownLabelCount: countUnknownLabels(context.database, inspectionId),
    planDifference: getPlanDifference(inspection, storeRows),
  };
});
