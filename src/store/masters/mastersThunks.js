import { downloadMasters, MASTER_COLLECTIONS } from '../../api/mastersApi';
import {
  countActiveStores,
  getSyncState,
  listActiveCustomers,
} from '../../database/masterQueries';
import {
  saveMasters,
  saveMasterSyncFailure,
} from '../../database/masterWrites';
import { refuseIfUnauthorized, requireToken } from '../auth/session';
import { defineAsyncThunk } from '../defineThunk';
import { convertToFailure, createFailure } from '../failures';
import { refreshInspections } from '../inspections/refresh';
import {
  requireConnection,
  requireIdleMasterSync,
  requireLead,
  requireUser,
} from '../preconditions';
import { masterSyncChanged } from '../sync/syncSlice';
import { mastersLoaded } from './mastersSlice';

/** Copies the customer list and the outcome of the last sync from SQLite to Redux. */
export function refreshMasters({ database, dispatch }) {
  const { lastMasterSyncAt, failureCode, failureDetail } =
    getSyncState(database);
  dispatch(
    mastersLoaded({
      lastMasterSyncAt,
      customers: listActiveCustomers(database),
      storeCount: countActiveStores(database),
    }),
  );
  const failure = failureCode && createFailure(failureCode, failureDetail);
  dispatch(masterSyncChanged({ failure }));
}

function countRecords(masters) {
  return Object.fromEntries(
    MASTER_COLLECTIONS.map(name => [name, masters[name].length]),
  );
}

async function downloadAndSaveMasters(context, since) {
  const { apiClient, database } = context;
  const token = await requireToken(context);
  try {
    const masters = await downloadMasters(apiClient, { token, since });
    saveMasters(database, masters, {
      isFullSnapshot: since === 0 || masters.isCursorReset,
      syncedAt: new Date(),
    });
    return { changedCounts: countRecords(masters) };
  } catch (error) {
    await refuseIfUnauthorized(context, error, token);
    const failure = convertToFailure(error);
    saveMasterSyncFailure(database, failure);
    return { failure };
  }
}

/** Downloads the changed masters and plans, or with `isForced` all of them. */
export const syncMasters = defineAsyncThunk(
  async (context, { isForced = false } = {}) => {
    const { database, dispatch } = context;
    requireUser(context);
    if (isForced) {
      requireLead(context);
    }
    requireConnection(context);
    requireIdleMasterSync(context);

    const since = isForced ? 0 : getSyncState(database).masterVersion;
    dispatch(masterSyncChanged({ isSyncing: true }));
    try {
      return await downloadAndSaveMasters(context, since);
    } finally {
      dispatch(masterSyncChanged({ isSyncing: false }));
      refreshMasters(context);
      refreshInspections(context);
    }
  },
);
