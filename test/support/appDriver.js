import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  act,
  cleanupAsync,
  configure,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { createFileDatabase } from '../../dev/fakes/fileDatabase.mjs';
import { openTab, submitLogin, syncMasters } from './appSteps';
import { buildMasters } from './masterBuilders';
import { startSeededServer } from './seededServer';
import { createSystemEventEmitter } from './systemEvents';

const teardownCallbacks = [];

configure({ asyncUtilTimeout: 20000 });

afterEach(async () => {
  await cleanupAsync();
  for (const tearDown of teardownCallbacks.splice(0)) {
    await tearDown();
  }
});

async function startServer(masters) {
  const seededServer = await startSeededServer(masters);
  teardownCallbacks.push(seededServer.server.stopServer);
  return seededServer;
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
  const { server, terminal, getCredentials } = serverUrl
    ? { getCredentials: () => credentials }
    : await startServer(masters);
  const device = createDevice();
  const { adapters, camera } = device;
  const { emitAppState, emitBackPress } = createSystemEventEmitter();
  const appServerUrl = serverUrl ?? server.serverUrl;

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
      await cleanupAsync();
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
