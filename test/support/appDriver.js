import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  act,
  cleanup,
  configure,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { createFileDatabase } from '../../dev/fakes/fileDatabase.mjs';
import { startInMemoryServer } from '../inMemoryServer/index.mjs';
import { openTab, submitLogin, syncMasters } from './appSteps';
import { buildMasters } from './masterBuilders';
import { createSystemEventEmitter } from './systemEvents';

const USERS_BY_ROLE = {
  operator: {
    loginId: 'op-014',
    password: 'operator-password',
    displayName: 'Dock Operator',
  },
  lead: {
    loginId: 'lead-002',
    password: 'lead-password',
    displayName: 'Shift Lead',
  },
};
const TERMINAL = { code: 'DOCK-0002', name: 'Dock 2' };

const teardownCallbacks = [];

configure({ asyncUtilTimeout: 20000 });

afterEach(async () => {
  cleanup();
  for (const tearDown of teardownCallbacks.splice(0)) {
    await tearDown();
  }
});

async function startSeededServer(masters) {
  const server = await startInMemoryServer();
  teardownCallbacks.push(server.stopServer);
  const users = Object.entries(USERS_BY_ROLE).map(([role, user]) => ({
    ...user,
    role,
  }));
  for (const [collection, records] of Object.entries({ ...masters, users })) {
    records.forEach(record => server.saveRecord(collection, record));
  }
  return { server, terminal: server.saveRecord('terminals', TERMINAL) };
}

function createDevice() {
  const directory = mkdtempSync(path.join(tmpdir(), 'tallybay-app-'));
  const database = createFileDatabase(path.join(directory, 'tallybay.db'));
  teardownCallbacks.push(() => {
    database.closeDatabase();
    rmSync(directory, { recursive: true });
  });
  return createFakeDevice({ database });
}

async function renderApp(adapters, serverUrl) {
  // App runs on real sockets and timers, whose events can't be wrapped in act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App adapters={adapters} serverUrl={serverUrl} />);
  await waitFor(() =>
    expect(screen.queryByLabelText('Starting Tallybay')).not.toBeOnTheScreen(),
  );
}

/**
 * Renders a newly installed App, which shows Login, and removes it after the test.
 * It talks to an in-memory server that holds `masters`, or to `serverUrl` with
 * `credentials` (`{ orgCode, terminalCode, loginId, password }`).
 */
export async function launchApp({
  masters = buildMasters(),
  serverUrl,
  credentials,
} = {}) {
  const { server, terminal } = serverUrl
    ? {}
    : await startSeededServer(masters);
  const device = createDevice();
  const { adapters, camera } = device;
  const { emitAppState, emitBackPress } = createSystemEventEmitter();
  const appServerUrl = serverUrl ?? server.serverUrl;

  function getCredentials(role = 'operator') {
    return (
      credentials ?? {
        orgCode: server.organization.code,
        terminalCode: terminal.code,
        ...USERS_BY_ROLE[role],
      }
    );
  }

  await renderApp(adapters, appServerUrl);
  return {
    ...device,
    server,
    terminal,
    getCredentials,
    queryRows: (sql, parameters = []) =>
      adapters.database.getAllSync(sql, parameters),
    failNextQuery() {
      jest.spyOn(adapters.database, 'getAllSync').mockImplementationOnce(() => {
        throw new Error('disk I/O error');
      });
    },
    /** Delays every response until the returned function is called. */
    pauseServer() {
      let resumeServer;
      const delayUntil = new Promise(resolve => {
        resumeServer = resolve;
      });
      server.setSwitches({ delayUntil });
      return resumeServer;
    },
    async logIn(role) {
      await submitLogin(getCredentials(role));
      await screen.findByTestId('tab-Home');
    },
    async restart() {
      cleanup();
      adapters.database.reopenDatabase();
      await renderApp(adapters, appServerUrl);
    },
    async setOnline(isOnline) {
      server?.setSwitches({ isOffline: !isOnline });
      await act(async () => adapters.networkStatus.setOnline(isOnline));
    },
    async setAppState(appState) {
      await act(async () => emitAppState(appState));
    },
    async pressAndroidBack() {
      await act(async () => emitBackPress());
    },
    async scanByCamera(text, symbology = 'code128') {
      await act(async () => camera.emitRead({ text, symbology }));
    },
  };
}

/** As launchApp, then logs in with `role`, syncs masters and returns to Home. */
export async function launchSyncedApp({ role, ...options } = {}) {
  const app = await launchApp(options);
  await app.logIn(role);
  await syncMasters();
  await openTab('Home');
  return app;
}
