import {
  formatLocalDate,
  listSymbologies,
  SYMBOLOGIES,
} from '@tallybay/domain';
import {
  findInspection,
  listHomeInspections,
} from '../../database/inspections';
import { listFormatSymbologies } from '../../database/masterQueries';
import { listStoreRows } from '../../database/storeRows';
import { listUnsentItems } from '../../database/uploads';
import { getDocumentSetting } from '../documents/quantityListThunks';
import { createFailure } from '../failures';
import { unsentItemsLoaded } from '../sync/syncSlice';
import { homeLoaded } from './homeSlice';
import {
  inspectionLoaded,
  inspectionUnloaded,
  selectLoadedInspectionId,
} from './loadedInspectionSlice';

// Each function here copies part of SQLite, the only source of counts, to Redux.

// CameraView needs at least one symbology, and an organization may have no format.
function listCameraSymbologies(database, planKind) {
  const symbologies = listSymbologies(
    listFormatSymbologies(database),
    planKind,
  );
  return symbologies.length > 0 ? symbologies : SYMBOLOGIES;
}

export function refreshLoadedInspection(context, inspection) {
  const { database, dispatch } = context;
  const storeRows = listStoreRows(database, inspection);
  const plannedRows = storeRows.filter(row => row.plannedCases);
  const unplannedRows = storeRows.filter(row => !row.plannedCases);
  const plannedCases = plannedRows.reduce(
    (sum, row) => sum + row.plannedCases,
    0,
  );
  dispatch(
    inspectionLoaded({
      inspection: {
        ...inspection,
        plannedCases: inspection.planId ? plannedCases : null,
        symbologies: listCameraSymbologies(database, inspection.planKind),
        documentLayout: getDocumentSetting(context, inspection).layout,
      },
      storeRows: [...plannedRows, ...unplannedRows],
    }),
  );
}

export function refreshHome({ database, dispatch }) {
  const today = formatLocalDate(new Date());
  dispatch(
    homeLoaded({ today, inspections: listHomeInspections(database, today) }),
  );
}

function refreshUnsentItems({ database, dispatch }) {
  const unsentItems = listUnsentItems(database).map(
    ({ failureCode, failureDetail, ...item }) => ({
      ...item,
      failure: failureCode && createFailure(failureCode, failureDetail),
    }),
  );
  dispatch(unsentItemsLoaded(unsentItems));
}

/** Follows every change to inspections or masters, except a scan or a void. */
export function refreshInspections(context) {
  const { database, dispatch, getState } = context;
  refreshHome(context);
  refreshUnsentItems(context);

  const loadedId = selectLoadedInspectionId(getState());
  const inspection = loadedId && findInspection(database, loadedId);
  if (inspection) {
    refreshLoadedInspection(context, inspection);
  } else {
    dispatch(inspectionUnloaded());
  }
}
