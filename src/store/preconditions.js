import { canEditInspection, isLead } from '@tallybay/domain';
import { findInspection } from '../database/inspections';
import { selectUser } from './auth/authSlice';
import { RefusalError } from './failures';
import { selectIsOnline, selectMasterSync } from './sync/syncSlice';

export function refuseUnless(condition, failureCode) {
  if (!condition) {
    throw new RefusalError(failureCode);
  }
}

export function requireUser({ getState }) {
  const user = selectUser(getState());
  refuseUnless(user, 'loginRequired');
  return user;
}

export function requireLead(context) {
  const user = requireUser(context);
  refuseUnless(isLead(user), 'leadRequired');
  return user;
}

export function requireConnection({ getState }) {
  refuseUnless(selectIsOnline(getState()), 'offline');
}

export function requireIdleMasterSync({ getState }) {
  refuseUnless(!selectMasterSync(getState()).isSyncing, 'syncInProgress');
}

/** `findRow(database, inspectionId)` determines which fields are returned. */
export function requireInspection(
  { database },
  inspectionId,
  findRow = findInspection,
) {
  const inspection = findRow(database, inspectionId);
  refuseUnless(inspection, 'inspectionNotFound');
  return inspection;
}

export function requireOpenInspection(context, inspectionId, findRow) {
  const inspection = requireInspection(context, inspectionId, findRow);
  refuseUnless(canEditInspection(inspection), 'inspectionNotOpen');
  return inspection;
}
