import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';

// Jest also loads this module, and does not support import.meta.
const SERVER_DIRECTORY = path.dirname(
  createRequire(path.resolve('package.json')).resolve(
    '@tallybay/server/package.json',
  ),
);
const SOURCE_ARGUMENTS = ['--import', './registerBabel.js', 'src/main.js'];
const BUILD_ARGUMENTS = ['dist/main.js'];

/** Tests create many organizations and accounts, all from one address. */
export const TEST_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  PASSWORD_HASH_COST: '10',
  REGISTRATIONS_PER_HOUR: '1000000',
};

function waitForServerUrl(child, outputLines) {
  return new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        outputLines.push(line);
        if (line.includes('"msg":"server listening"')) {
          resolve(JSON.parse(line).serverUrl);
        }
      });
    }
    child.on('error', reject);
    child.on('close', exitCode => {
      const output = outputLines.slice(-50).join('\n');
      reject(new Error(`The server exited with code ${exitCode}:\n${output}`));
    });
  });
}

/**
 * Starts the server as a child process on a free loopback port. `outputLines`
 * collects its log, and `stopServer(signal)` resolves to its exit code.
 */
export async function startServerProcess({
  databaseUrl,
  environment = {},
  isProductionBuild = false,
}) {
  const child = spawn(
    process.execPath,
    isProductionBuild ? BUILD_ARGUMENTS : SOURCE_ARGUMENTS,
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        ...TEST_ENVIRONMENT,
        ...environment,
        DATABASE_URL: databaseUrl,
        // The server's URL is logged at this level.
        LOG_LEVEL: 'info',
      },
    },
  );
  const exitCodePromise = new Promise(resolve => child.on('close', resolve));

  function stopServer(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCodePromise;
  }

  const outputLines = [];
  const serverUrl = await waitForServerUrl(child, outputLines);
  return { serverUrl, pid: child.pid, outputLines, stopServer };
}
