import { getInspectionTotals } from '../../database/inspections';
import {
  findLastCountedScan,
  findNonVoidScan,
  markScanVoid,
} from '../../database/scans';
import { getStoreRow } from '../../database/storeRows';
import { runInTransaction } from '../../database/transaction';
import { defineThunk } from '../defineThunk';
import { scanCommitted } from '../inspections/loadedInspectionSlice';
import {
  refuseUnless,
  requireOpenInspection,
  requireUser,
} from '../preconditions';
import { buildUndoBanner } from './banners';

// Returns the payload of scanCommitted.
function applyVoid(context, { inspectionId, sequenceNumber }) {
  const { database } = context;
  const user = requireUser(context);
  const inspection = requireOpenInspection(context, inspectionId);
  const scan = findNonVoidScan(database, inspectionId, sequenceNumber);
  refuseUnless(scan, 'scanAlreadyVoid');

  markScanVoid(database, {
    inspectionId,
    sequenceNumber,
    voidedAt: new Date().toISOString(),
    voidedByUserId: user.id,
  });

  const storeRow =
    scan.result === 'ok'
      ? getStoreRow(database, inspection, scan.storeId)
      : null;
  return {
    inspectionId,
    totals: getInspectionTotals(database, inspectionId),
    storeRow,
    banner: storeRow && buildUndoBanner(storeRow, scan.serial),
  };
}

/** Voids the scan `{ inspectionId, sequenceNumber }`. Its record is kept for upload. */
export const voidScan = defineThunk((context, scanKey) => {
  const change = runInTransaction(context.database, () =>
    applyVoid(context, scanKey),
  );
  context.dispatch(scanCommitted(change));
});

export const undoLastScan = defineThunk(
  ({ database, dispatch, scanFeedback }, inspectionId) => {
    const scan = findLastCountedScan(database, inspectionId);
    refuseUnless(scan, 'nothingToUndo');
    const { sequenceNumber } = scan;
    const outcome = dispatch(voidScan({ inspectionId, sequenceNumber }));
    if (!outcome.failure) {
      // An accidental touch must not lower a count unnoticed.
      scanFeedback.triggerVibration('warning');
    }
    return outcome;
  },
);
