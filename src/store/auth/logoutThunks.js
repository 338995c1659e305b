import { listOpenInspections } from '../../database/inspections';
import { compactDatabase, eraseDatabase } from '../../database/schema';
import { listUnsentItems } from '../../database/uploads';
import { defineAsyncThunk } from '../defineThunk';
import { RefusalError } from '../failures';
import { refreshInspections } from '../inspections/refresh';
import { refreshMasters } from '../masters/mastersThunks';
import {
  refuseUnless,
  requireIdleMasterSync,
  requireLead,
} from '../preconditions';
import { eraseSettings } from '../settings/settingsThunks';
import { terminalReset } from './authSlice';
import { recordCurrentTime } from './offlineLogin';
import { endSession, eraseSessionAndCredentials } from './session';

export const logOut = defineAsyncThunk(async context => {
  const [openInspection] = listOpenInspections(context.database);
  if (openInspection) {
    throw new RefusalError('logoutBlocked', {
      inspectionId: openInspection.id,
    });
  }
  context.dispatch(recordCurrentTime());
  await endSession(context, null);
});

export const resetTerminal = defineAsyncThunk(async context => {
  const { database, dispatch } = context;
  requireLead(context);
  // A response after the reset would save this organization's masters again.
  requireIdleMasterSync(context);
  refuseUnless(
    listOpenInspections(database).length === 0 &&
      listUnsentItems(database).length === 0,
    'resetBlocked',
  );

  // The database is first: after a crash, startup erases the keychain entries.
  eraseDatabase(database);
  dispatch(terminalReset());
  refreshMasters(context);
  refreshInspections(context);
  await eraseSessionAndCredentials(context);
  await eraseSettings(context);
  compactDatabase(database);
});
