import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeAdapters } from '../../dev/fakes/fakeAdapters.mjs';
import { createFileDatabase } from '../../dev/fakes/fileDatabase.mjs';
import { createReduxStore, initializeApp } from '../../src/store';

function throwIfFailed(outcome) {
  if (outcome.failure) {
    const { code, detail } = outcome.failure;
    throw new Error(`The thunk failed with code "${code}": ${detail}`);
  }
  return outcome;
}

/**
 * Creates the app without its screens: the Redux store on fake adapters and a
 * new SQLite file. `restartApp` also performs the first launch.
 */
export function createHeadlessPhone(serverUrl) {
  const directory = mkdtempSync(path.join(tmpdir(), 'tallybay-phone-'));
  const databasePath = path.join(directory, 'tallybay.db');
  const database = createFileDatabase(databasePath);
  const adapters = createFakeAdapters({ database });
  let reduxStore;

  return {
    adapters,
    database,
    databasePath,
    dispatch: action => reduxStore.dispatch(action),
    /** For setup steps, whose failure would invalidate the test. */
    dispatchOrThrow(thunk) {
      const outcome = reduxStore.dispatch(thunk);
      return outcome.then
        ? outcome.then(throwIfFailed)
        : throwIfFailed(outcome);
    },
    select: (selector, argument) => selector(reduxStore.getState(), argument),
    /** `failingWriteNumber` makes that SQLite write of the launch fail. */
    restartApp({ failingWriteNumber } = {}) {
      database.reopenDatabase();
      if (failingWriteNumber) {
        database.failWrite(failingWriteNumber);
      }
      reduxStore = createReduxStore({ adapters, serverUrl });
      return reduxStore.dispatch(initializeApp());
    },
    uninstallApp() {
      database.closeDatabase();
      rmSync(directory, { recursive: true });
    },
  };
}
