import {
  classifyScan,
  getPlanWarning,
  getScanLimitStatus,
} from '@tallybay/domain';
import { v4 as createUuid } from 'uuid';
import { createClassificationContext } from '../../database/classificationContext';
import {
  findInspectionForScan,
  getInspectionTotals,
} from '../../database/inspections';
import { insertScan } from '../../database/scans';
import { getStoreRow } from '../../database/storeRows';
import { runInTransaction } from '../../database/transaction';
import { defineThunk } from '../defineThunk';
import {
  scanCommitted,
  scanRefused,
} from '../inspections/loadedInspectionSlice';
import {
  refuseUnless,
  requireOpenInspection,
  requireUser,
} from '../preconditions';
import { selectSettings } from '../settings/settingsSlice';
import { buildFailureBanner, buildResultBanner } from './banners';

// The error tone always means "not counted".
const FEEDBACK_KINDS_BY_BANNER_KIND = {
  ok: 'ok',
  warning: 'warning',
  duplicate: 'error',
  error: 'error',
};

function playFeedback({ getState, scanFeedback }, bannerKind) {
  const feedbackKind = FEEDBACK_KINDS_BY_BANNER_KIND[bannerKind];
  if (selectSettings(getState()).isScanSoundOn) {
    scanFeedback.playTone(feedbackKind);
  }
  scanFeedback.triggerVibration(feedbackKind);
}

function findPlanWarning({ planKind }, { result, isPlannedLabel }, storeRow) {
  return result === 'ok'
    ? getPlanWarning({ ...storeRow, planKind, isPlannedLabel })
    : null;
}

function classifyAndInsert(context, { inspectionId, raw, source, symbology }) {
  const { database } = context;
  const user = requireUser(context);
  const inspection = requireOpenInspection(
    context,
    inspectionId,
    findInspectionForScan,
  );
  const scan = classifyScan(
    { text: raw, symbology },
    createClassificationContext(database, inspection),
  );
  if (scan.result === 'ignored') {
    return { scan };
  }

  refuseUnless(
    getScanLimitStatus(inspection.scanCount) !== 'full',
    'scanLimitReached',
  );
  insertScan(database, {
    ...scan,
    id: createUuid(),
    inspectionId,
    sequenceNumber: inspection.scanCount + 1,
    source,
    userId: user.id,
    scannedAt: new Date().toISOString(),
  });

  const storeRow =
    scan.store && getStoreRow(database, inspection, scan.store.id);
  return {
    scan,
    storeRow,
    totals: getInspectionTotals(database, inspectionId),
    planWarning: findPlanWarning(inspection, scan, storeRow),
  };
}

// The transaction includes the reads, so every failure means that nothing was stored.
const commitRead = defineThunk(
  (context, read) =>
    runInTransaction(context.database, () => classifyAndInsert(context, read)),
  'scanNotSaved',
);

/**
 * Records `{ inspectionId, raw, source, symbology }`. It is synchronous, so two
 * reads can't interleave, and no tone precedes its commit.
 */
export const recordScan = defineThunk((context, read) => {
  const { dispatch } = context;
  const { inspectionId } = read;
  const outcome = dispatch(commitRead(read));
  const { failure, scan, storeRow, totals } = outcome;

  if (failure) {
    const banner = buildFailureBanner(failure);
    dispatch(scanRefused({ inspectionId, banner }));
    playFeedback(context, banner.kind);
    return { failure };
  }
  if (scan.result === 'ignored') {
    return scan;
  }
  const banner = buildResultBanner(outcome);
  dispatch(scanCommitted({ inspectionId, totals, storeRow, banner }));
  playFeedback(context, banner.kind);
  return { result: scan.result };
});

/** Plays the error feedback for a read on a screen that doesn't count cases. */
export const signalRefusedRead = defineThunk(context =>
  playFeedback(context, 'error'),
);
