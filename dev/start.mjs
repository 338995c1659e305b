import { once } from 'node:events';
import { createServer } from 'node:net';
import { PassThrough } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import concurrently from 'concurrently';
import pg from 'pg';
import { isExposed, ports, serverHost, urls } from './addresses.mjs';
import { databaseUrl } from './databaseUrl.mjs';
import { queryMaintenanceDatabase } from './maintenanceDatabase.mjs';
import { seedDatabase } from './seed.mjs';
import { organization, terminals, users } from './seedData.mjs';

const STARTUP_TIMEOUT_MS = 180000;
const BUNDLE_TIMEOUT_MS = 900000;
const POLL_INTERVAL_MS = 250;

async function assertPortIsFree(port) {
  const server = createServer().listen(port, serverHost);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new Error(
      `${error.message}\nSet HOST, PORT, ADMIN_PORT, METRO_PORT or PREVIEW_PORT to use another address.`,
    );
  }
  await once(server.close(), 'close');
}

async function createDatabaseIfMissing() {
  const { database } = new pg.Client(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    'SELECT FROM pg_database WHERE datname = $1',
    [database],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(
      `CREATE DATABASE ${pg.escapeIdentifier(database)}`,
    );
  }
}

function startProcesses() {
  const env = {
    BROWSER: 'none',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_SERVER_URL: urls.server,
  };
  return concurrently(
    [
      {
        name: 'server',
        command:
          'node --watch-path=server/src --watch-path=domain/src --watch-preserve-output --import ./server/registerBabel.js dev/server.mjs',
      },
      {
        name: 'admin',
        command: `npm run dev --silent -w admin -- --port ${ports.admin}`,
        env: { SERVER_URL: urls.server },
      },
      {
        name: 'metro',
        command: `npm start --silent -- --port ${ports.metro} ${isExposed ? '--lan' : '--localhost'}`,
        env,
      },
      {
        name: 'preview',
        command: `npm start --silent -w dev/preview -- --port ${ports.preview}`,
        env,
      },
    ],
    {
      killOthersOn: ['success', 'failure'],
      // Discards the default output; forwardOutput replaces it.
      outputStream: new PassThrough().resume(),
    },
  );
}

function forwardOutput(commands, streamName) {
  for (const command of commands) {
    command[streamName].subscribe(chunk =>
      process[streamName].write(
        String(chunk).replace(/^(?=.)/gm, `[${command.name}] `),
      ),
    );
  }
}

/** Resolves to the body of the first response from `url`. */
async function waitForResponse(url, timeoutMs = STARTUP_TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response) {
      return response.text();
    }
    // With `ref: false`, polling ends when the child processes have exited.
    await setTimeout(POLL_INTERVAL_MS, null, { ref: false });
  }
  throw new Error(`${url} did not respond within ${timeoutMs} ms`);
}

// Metro builds on the first request, during which a browser shows a blank page.
async function buildPreviewBundle() {
  const html = await waitForResponse(urls.preview);
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await waitForResponse(urls.preview + bundlePath, BUNDLE_TIMEOUT_MS);
}

function formatLogin({ role = 'admin', loginId, password }) {
  return `  ${`${role} login`.padEnd(19)}${loginId} / ${password}`;
}

function printInstructions() {
  console.log(`
Tallybay is ready. Press Ctrl+C to stop.

  phone preview      ${urls.preview}
  management screen  ${urls.admin}
  server             ${urls.server}
  Metro              ${urls.metro}

  organization code  ${organization.code}
  terminal codes     ${terminals.map(({ code }) => code).join(', ')}
${[...users, organization.admin].map(formatLogin).join('\n')}
`);
}

async function startDevelopment() {
  await Promise.all(Object.values(ports).map(assertPortIsFree));
  await createDatabaseIfMissing();
  console.log('Starting Tallybay. The first start can take a few minutes.');
  const { commands, result } = startProcesses();
  forwardOutput(commands, 'stderr');
  result.catch(([{ command, exitCode }]) => {
    console.error(`[${command.name}] exited with code ${exitCode}`);
    process.exitCode = 1;
  });
  try {
    await waitForResponse(`${urls.server}/health`);
    await seedDatabase({ serverUrl: urls.server, databaseUrl });
    await waitForResponse(urls.admin);
    await waitForResponse(`${urls.metro}/status`);
    await buildPreviewBundle();
  } catch (error) {
    commands.forEach(command => command.kill());
    throw error;
  }
  printInstructions();
  // Earlier stdout has only startup banners, and the preview's stdout is a copy
  // of the browser console.
  forwardOutput(
    commands.filter(({ name }) => name !== 'preview'),
    'stdout',
  );
}

startDevelopment().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
