import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createApiClient } from '../api/apiClient';
import { authSlice } from './auth/authSlice';
import { homeSlice } from './inspections/homeSlice';
import { loadedInspectionSlice } from './inspections/loadedInspectionSlice';
import { mastersSlice } from './masters/mastersSlice';
import { settingsSlice } from './settings/settingsSlice';
import { startupSlice } from './startup/startupSlice';
import { syncSlice } from './sync/syncSlice';

export function createReduxStore({ adapters, serverUrl }) {
  const dependencies = { ...adapters, apiClient: createApiClient(serverUrl) };
  return configureStore({
    reducer: combineSlices(
      authSlice,
      homeSlice,
      loadedInspectionSlice,
      mastersSlice,
      settingsSlice,
      startupSlice,
      syncSlice,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks would traverse every store row on each scan.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
