export const API_PATHS = {
  login: '/auth/login',
  masters: '/masters',
  inspections: '/inspections',
};

export const LOGIN_TIMEOUT_MS = 15000;
// A first sync can include a week of plans with one label per case.
export const MASTER_SYNC_TIMEOUT_MS = 120000;

const UPLOAD_BASE_TIMEOUT_MS = 30000;
const MIN_UPLOAD_BYTES_PER_SECOND = 20000;

export function getUploadTimeoutMs(sizeBytes) {
  const transferSeconds = sizeBytes / MIN_UPLOAD_BYTES_PER_SECOND;
  return UPLOAD_BASE_TIMEOUT_MS + Math.ceil(transferSeconds * 1000);
}
