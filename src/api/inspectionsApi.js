/* global TextEncoder */
import { API_PATHS, getUploadTimeoutMs } from '../config/apiConfig';
import { buildAuthorizationHeader, createResponseError } from './apiClient';

// 409 means that the server already has this content.
const RECEIVED_STATUSES = [200, 409];
const FAILURE_CODES_BY_STATUS = {
  401: 'sessionExpired',
  413: 'uploadTooLarge',
};

export function getUploadSizeBytes(upload) {
  return new TextEncoder().encode(JSON.stringify(upload)).length;
}

function isAcknowledgment({ status, data }, upload) {
  return (
    RECEIVED_STATUSES.includes(status) &&
    data?.id === upload.id &&
    data.revision === upload.revision
  );
}

/**
 * Sends `upload`, an inspection or a cancellation, and resolves only when the
 * response repeats its `id` and `revision`. `onProgress` receives 0 to 1.
 */
export async function uploadInspection(
  apiClient,
  { token, upload, onProgress },
) {
  const response = await apiClient.post(API_PATHS.inspections, upload, {
    headers: buildAuthorizationHeader(token),
    timeout: getUploadTimeoutMs(getUploadSizeBytes(upload)),
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  if (isAcknowledgment(response, upload)) {
    return;
  }
  const isConflict = response.data?.code === 'contentConflict';
  throw createResponseError(
    response,
    isConflict ? 'contentConflict' : FAILURE_CODES_BY_STATUS[response.status],
  );
}
