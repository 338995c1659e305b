import {
  MAX_SCANS_PER_INSPECTION,
  SCAN_COUNT_WARNING_THRESHOLD,
} from './limits.js';

export function isLead(user) {
  return user.role === 'lead';
}

export function isCountedScan(scan) {
  return scan.result === 'ok' && !scan.void;
}

/** Covers scanning, voiding, and changing the shipping date or memo. */
export function canEditInspection(inspection) {
  return inspection.state === 'open';
}

export function canCloseInspection(inspection) {
  return inspection.state === 'open' && inspection.totalCases > 0;
}

/** An open inspection with no counted scan can't close and would block Logout. */
export function canDiscardInspection(inspection) {
  return inspection.state === 'open' && inspection.totalCases === 0;
}

export function canSendInspection(inspection) {
  return inspection.state === 'closed';
}

export function canReopenInspection(inspection, user) {
  return inspection.state === 'closed' && isLead(user);
}

export function canDeleteInspection(inspection, user) {
  return inspection.state === 'closed' && isLead(user);
}

/** Returns `'full'`, `'nearLimit'` or `'normal'` for a count of scan records. */
export function getScanLimitStatus(scanCount) {
  if (scanCount >= MAX_SCANS_PER_INSPECTION) {
    return 'full';
  }
  return scanCount >= SCAN_COUNT_WARNING_THRESHOLD ? 'nearLimit' : 'normal';
}
