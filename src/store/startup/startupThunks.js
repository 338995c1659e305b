import { initializeDatabase } from '../../database/schema';
import { recordCurrentTime } from '../auth/offlineLogin';
import { restoreSession } from '../auth/session';
import { defineAsyncThunk, defineThunk } from '../defineThunk';
import { refreshInspections } from '../inspections/refresh';
import { refreshMasters } from '../masters/mastersThunks';
import { restoreSettings } from '../settings/settingsThunks';
import { networkStatusChanged } from '../sync/syncSlice';
import { startupBegan, startupFailed, startupSucceeded } from './startupSlice';

const loadLocalData = defineAsyncThunk(async context => {
  initializeDatabase(context.database);
  context.dispatch(recordCurrentTime());
  refreshMasters(context);
  refreshInspections(context);
  await Promise.all([restoreSettings(context), restoreSession(context)]);
}, 'startupFailed');

export const initializeApp = defineAsyncThunk(async ({ dispatch }) => {
  dispatch(startupBegan());
  const outcome = await dispatch(loadLocalData());
  dispatch(
    outcome.failure ? startupFailed(outcome.failure) : startupSucceeded(),
  );
  return outcome;
});

/** Dispatching it returns the function that unsubscribes. */
export const watchNetworkStatus = defineThunk(({ dispatch, networkStatus }) =>
  networkStatus.addListener(isOnline =>
    dispatch(networkStatusChanged(isOnline)),
  ),
);
