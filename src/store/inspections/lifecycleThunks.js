import {
  canCloseInspection,
  canDeleteInspection,
  canDiscardInspection,
  canReopenInspection,
  formatLocalDate,
  MAX_MEMO_LENGTH,
  MAX_REASON_LENGTH,
  parseLocalDate,
  sanitizeText,
} from '@tallybay/domain';
import { v4 as createUuid } from 'uuid';
import { getUploadSizeBytes } from '../../api/inspectionsApi';
import {
  insertInspection,
  listOpenInspections,
  markInspectionClosed,
  markInspectionReopened,
  removeInspection,
  updateInspectionDetails,
} from '../../database/inspections';
import { buildInspectionUpload } from '../../database/uploads';
import { selectTerminal, selectUser } from '../auth/authSlice';
import { recordCurrentTime } from '../auth/offlineLogin';
import { defineThunk } from '../defineThunk';
import { RefusalError } from '../failures';
import { selectMasters } from '../masters/mastersSlice';
import {
  refuseUnless,
  requireInspection,
  requireLead,
  requireOpenInspection,
  requireUser,
} from '../preconditions';
import { selectIsSending } from '../sync/syncSlice';
import { refreshInspections } from './refresh';
import { getPlanDifference, listSummaryRows } from './summary';

const LOCAL_DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

// Adds the steps that surround every change to an inspection.
function defineChangeThunk(applyChange) {
  return defineThunk((context, argument) => {
    requireUser(context);
    const result = applyChange(context, argument);
    context.dispatch(recordCurrentTime());
    refreshInspections(context);
    return result;
  });
}

function parseDetails({ shipDate, memo = '' }) {
  const isCalendarDate =
    LOCAL_DATE_PATTERN.test(shipDate) &&
    formatLocalDate(parseLocalDate(shipDate)) === shipDate;
  refuseUnless(isCalendarDate, 'invalidShipDate');
  refuseUnless(memo.length <= MAX_MEMO_LENGTH, 'memoTooLong');
  return { shipDate, memo: sanitizeText(memo).trim() };
}

// Returns null when `inspection` has no plan or equals it.
function parseDifferenceReason(database, inspection, text) {
  const summaryRows = listSummaryRows(database, inspection);
  if (!getPlanDifference(inspection, summaryRows)?.hasDifference) {
    return null;
  }
  const reason = sanitizeText(text ?? '').trim();
  refuseUnless(reason, 'differenceReasonRequired');
  refuseUnless(reason.length <= MAX_REASON_LENGTH, 'reasonTooLong');
  return reason;
}

function requireNoOpenInspection({ database }, customerId) {
  const openInspection = listOpenInspections(database).find(
    inspection => inspection.customerId === customerId,
  );
  if (openInspection) {
    throw new RefusalError('openInspectionExists', {
      inspectionId: openInspection.id,
    });
  }
}

// `isAllowed(inspection, user)` is the domain rule of the lead's action.
function requireUnsentInspection(context, inspectionId, isAllowed) {
  const user = requireLead(context);
  const inspection = requireInspection(context, inspectionId);
  refuseUnless(isAllowed(inspection, user), 'inspectionNotClosed');
  refuseUnless(
    !selectIsSending(context.getState(), inspectionId),
    'sendInProgress',
  );
  return inspection;
}

export const startInspection = defineChangeThunk(
  (context, { customerId, ...details }) => {
    const { database, getState } = context;
    requireNoOpenInspection(context, customerId);
    refuseUnless(
      selectMasters(getState()).customers.some(({ id }) => id === customerId),
      'customerUnavailable',
    );
    const inspectionId = createUuid();
    insertInspection(database, {
      ...parseDetails(details),
      id: inspectionId,
      customerId,
      terminalId: selectTerminal(getState()).id,
      userId: selectUser(getState()).id,
      createdAt: new Date(),
    });
    return { inspectionId };
  },
);

export const editInspection = defineChangeThunk(
  (context, { inspectionId, ...details }) => {
    const { id } = requireOpenInspection(context, inspectionId);
    updateInspectionDetails(context.database, { id, ...parseDetails(details) });
  },
);

export const closeInspection = defineChangeThunk(
  (context, { inspectionId, differenceReason }) => {
    const { database } = context;
    const inspection = requireOpenInspection(context, inspectionId);
    refuseUnless(canCloseInspection(inspection), 'noCountedScan');
    const closedInspection = {
      ...inspection,
      closedAt: new Date().toISOString(),
      differenceReason: parseDifferenceReason(
        database,
        inspection,
        differenceReason,
      ),
    };
    // The size is stored so that listing unsent inspections reads no scans.
    const upload = buildInspectionUpload(database, closedInspection);
    markInspectionClosed(
      database,
      closedInspection,
      getUploadSizeBytes(upload),
    );
  },
);

export const discardInspection = defineChangeThunk((context, inspectionId) => {
  const inspection = requireInspection(context, inspectionId);
  refuseUnless(canDiscardInspection(inspection), 'discardBlocked');
  removeInspection(context.database, inspectionId);
});

export const reopenInspection = defineChangeThunk((context, inspectionId) => {
  const { customerId } = requireUnsentInspection(
    context,
    inspectionId,
    canReopenInspection,
  );
  requireNoOpenInspection(context, customerId);
  markInspectionReopened(context.database, inspectionId);
});

export const deleteInspection = defineChangeThunk((context, inspectionId) => {
  requireUnsentInspection(context, inspectionId, canDeleteInspection);
  removeInspection(context.database, inspectionId);
});
