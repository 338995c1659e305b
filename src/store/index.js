export {
  selectNeedsTerminalCode,
  selectSessionFailure,
  selectTerminal,
  selectUser,
} from './auth/authSlice';
export { confirmPassword, logIn } from './auth/loginThunks';
export { logOut, resetTerminal } from './auth/logoutThunks';
export { createReduxStore } from './createReduxStore';
export {
  createQuantityListPdf,
  printQuantityList,
  shareQuantityList,
} from './documents/quantityListThunks';
export { selectHome } from './inspections/homeSlice';
export {
  closeInspection,
  deleteInspection,
  discardInspection,
  editInspection,
  reopenInspection,
  startInspection,
} from './inspections/lifecycleThunks';
export {
  selectInspection,
  selectLastScannedStoreId,
  selectScanBanner,
  selectStoreRows,
} from './inspections/loadedInspectionSlice';
export {
  loadInspection,
  queryEarlierInspections,
  queryInspectionSummary,
  refreshInspectionList,
} from './inspections/queryThunks';
export { selectMasters } from './masters/mastersSlice';
export { syncMasters } from './masters/mastersThunks';
export { recordScan, signalRefusedRead } from './scans/recordScan';
export { queryScanLog } from './scans/scanLogThunks';
export { undoLastScan, voidScan } from './scans/voidThunks';
export { selectSettings } from './settings/settingsSlice';
export { updateSettings } from './settings/settingsThunks';
export { selectStartup } from './startup/startupSlice';
export { initializeApp, watchNetworkStatus } from './startup/startupThunks';
export { sendResults } from './sync/sendResults';
export {
  selectIsOnline,
  selectIsSending,
  selectMasterSync,
  selectUnsentCount,
  selectUnsentItems,
} from './sync/syncSlice';
