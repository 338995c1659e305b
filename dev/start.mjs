import { setTimeout } from 'node:timers/promises';
import concurrently from 'concurrently';
import pg from 'pg';
import { isExposed, ports, urls } from './addresses.mjs';
import { databaseUrl } from './databaseUrl.mjs';
import { queryMaintenanceDatabase } from './maintenanceDatabase.mjs';
import { seedDatabase } from './seed.mjs';
import { organization, terminals, users } from './seedData.mjs';

const STARTUP_TIMEOUT_MS = 180000;
const POLL_INTERVAL_MS = 250;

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
    { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
  );
}

async function waitForResponse(url) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    // With `ref: false`, polling ends when the child processes have exited.
    await setTimeout(POLL_INTERVAL_MS, null, { ref: false });
  }
  throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms`);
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
  await createDatabaseIfMissing();
  const { commands, result } = startProcesses();
  result.catch(() => {
    process.exitCode = 1;
  });
  try {
    await waitForResponse(`${urls.server}/health`);
    await seedDatabase({ serverUrl: urls.server, databaseUrl });
    await waitForResponse(urls.admin);
    await waitForResponse(`${urls.metro}/status`);
    await waitForResponse(`${urls.preview}/status`);
  } catch (error) {
    commands.forEach(command => command.kill());
    throw error;
  }
  printInstructions();
}

startDevelopment().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
