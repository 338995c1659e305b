import { canSendInspection } from '@tallybay/domain';
import { uploadInspection } from '../../api/inspectionsApi';
import {
  buildInspectionUpload,
  findCancellationUpload,
  markSendAttempted,
  saveAcknowledgment,
  saveUploadFailure,
} from '../../database/uploads';
import { refuseIfUnauthorized, requireToken } from '../auth/session';
import { defineAsyncThunk } from '../defineThunk';
import { convertToFailure } from '../failures';
import { refreshInspections } from '../inspections/refresh';
import {
  refuseUnless,
  requireConnection,
  requireInspection,
  requireUser,
} from '../preconditions';
import {
  selectIsSending,
  selectUnsentItems,
  transferEnded,
  transferProgressed,
  transfersQueued,
} from './syncSlice';

function prepareInspectionUpload(context, inspectionId) {
  const inspection = requireInspection(context, inspectionId);
  refuseUnless(canSendInspection(inspection), 'inspectionNotClosed');
  // Committed before the request, since the server may commit and its response be lost.
  markSendAttempted(context.database, inspectionId);
  return buildInspectionUpload(context.database, inspection);
}

// Resolves to false after saving the reason of a failed upload with its item.
async function uploadItem(context, id) {
  const { apiClient, database, dispatch } = context;
  const token = await requireToken(context);
  const upload =
    findCancellationUpload(database, id) ??
    prepareInspectionUpload(context, id);
  const onProgress = progress => dispatch(transferProgressed({ id, progress }));

  onProgress(0);
  try {
    await uploadInspection(apiClient, { token, upload, onProgress });
  } catch (error) {
    await refuseIfUnauthorized(context, error, token);
    saveUploadFailure(database, upload, convertToFailure(error));
    return false;
  }
  saveAcknowledgment(database, upload, new Date().toISOString());
  return true;
}

const sendQueuedItem = defineAsyncThunk(async (context, id) => {
  try {
    return { isSent: await uploadItem(context, id) };
  } finally {
    context.dispatch(transferEnded(id));
    refreshInspections(context);
  }
});

function selectIdleItemIds(state) {
  return selectUnsentItems(state)
    .map(item => item.id)
    .filter(id => !selectIsSending(state, id));
}

/**
 * Sends every unsent item, or only `inspectionId`. A failed upload counts in
 * `failedCount`; `failure` is for the session and the phone's storage.
 */
export const sendResults = defineAsyncThunk(
  async (context, { inspectionId } = {}) => {
    const { dispatch, getState } = context;
    requireUser(context);
    requireConnection(context);
    const ids = selectIdleItemIds(getState()).filter(
      id => !inspectionId || id === inspectionId,
    );

    dispatch(transfersQueued(ids));
    const outcomes = [];
    for (const id of ids) {
      outcomes.push(await dispatch(sendQueuedItem(id)));
    }

    const sentCount = outcomes.filter(outcome => outcome.isSent).length;
    return (
      outcomes.find(outcome => outcome.failure) ?? {
        sentCount,
        failedCount: ids.length - sentCount,
      }
    );
  },
);
