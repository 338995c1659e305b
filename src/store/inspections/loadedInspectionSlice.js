import { createSlice, original } from '@reduxjs/toolkit';

const initialState = {
  inspection: null,
  storeRows: [],
  rowIndexesByStoreId: {},
  banner: null,
  lastScannedStoreId: null,
};

function isLoaded(state, inspectionId) {
  return state.inspection?.id === inspectionId;
}

function createFieldSelector(field) {
  return (state, inspectionId) =>
    isLoaded(state, inspectionId) ? state[field] : initialState[field];
}

/** The one inspection that Scan, Scan log, Summary and Quantity list show. */
export const loadedInspectionSlice = createSlice({
  name: 'loadedInspection',
  initialState,
  reducers: {
    inspectionLoaded(state, { payload: { inspection, storeRows } }) {
      const keepsLastScan =
        isLoaded(state, inspection.id) && inspection.state === 'open';
      return {
        ...(keepsLastScan ? state : initialState),
        inspection,
        storeRows,
        rowIndexesByStoreId: Object.fromEntries(
          storeRows.map((row, index) => [row.id, index]),
        ),
      };
    },
    inspectionUnloaded: () => initialState,
    /** Follows an insert or a void. Every value in the payload is from SQLite. */
    scanCommitted(state, { payload }) {
      const { inspectionId, totals, storeRow, banner } = payload;
      if (!isLoaded(state, inspectionId)) {
        return;
      }
      // A new object even for equal totals: screens rerun their queries on it.
      state.inspection = { ...original(state.inspection), ...totals };
      state.banner = banner;
      if (storeRow) {
        const rowIndex = state.rowIndexesByStoreId[storeRow.id];
        state.storeRows[rowIndex] = storeRow;
        state.lastScannedStoreId = storeRow.id;
      }
    },
    scanRefused(state, { payload: { inspectionId, banner } }) {
      if (isLoaded(state, inspectionId)) {
        state.banner = banner;
      }
    },
  },
  selectors: {
    selectLoadedInspectionId: state => state.inspection?.id,
    selectInspection: createFieldSelector('inspection'),
    selectStoreRows: createFieldSelector('storeRows'),
    selectScanBanner: createFieldSelector('banner'),
    selectLastScannedStoreId: createFieldSelector('lastScannedStoreId'),
  },
});

export const {
  inspectionLoaded,
  inspectionUnloaded,
  scanCommitted,
  scanRefused,
} = loadedInspectionSlice.actions;
export const {
  selectLoadedInspectionId,
  selectInspection,
  selectStoreRows,
  selectScanBanner,
  selectLastScannedStoreId,
} = loadedInspectionSlice.selectors;
