import { API_PATHS, MASTER_SYNC_TIMEOUT_MS } from '../config/apiConfig';
import { buildAuthorizationHeader, createResponseError } from './apiClient';

export const MASTER_COLLECTIONS = [
  'customers',
  'stores',
  'labelFormats',
  'documentSettings',
  'shippingPlans',
];

const FAILURE_CODES_BY_STATUS = { 401: 'sessionExpired' };

/**
 * Resolves to `masterVersion` and the records changed after version `since`.
 * A server restored from an older backup sends every record, and `isCursorReset`.
 */
export async function downloadMasters(apiClient, { token, since }) {
  const response = await apiClient.get(API_PATHS.masters, {
    params: { since },
    headers: buildAuthorizationHeader(token),
    timeout: MASTER_SYNC_TIMEOUT_MS,
  });
  const { status, data } = response;
  const hasMasters =
    Number.isInteger(data?.masterVersion) &&
    MASTER_COLLECTIONS.every(collection => Array.isArray(data[collection]));
  if (status === 200 && hasMasters) {
    return data;
  }
  throw createResponseError(response, FAILURE_CODES_BY_STATUS[status]);
}
