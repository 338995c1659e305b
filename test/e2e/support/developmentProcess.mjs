import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

const PORT_VARIABLES = ['PORT', 'ADMIN_PORT', 'METRO_PORT', 'PREVIEW_PORT'];
// Below the ephemeral range, so no other socket gets a port during the startup.
const FIRST_PORT = 4250;

async function findFreePort(port) {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return findFreePort(port + 1);
  }
  await once(server.close(), 'close');
  return port;
}

/** Resolves to environment variables that give each process a free port. */
export async function findFreePorts() {
  const ports = {};
  let nextPort = FIRST_PORT;
  for (const name of PORT_VARIABLES) {
    ports[name] = await findFreePort(nextPort);
    nextPort = ports[name] + 1;
  }
  return ports;
}

/** Starts the script of `npm run dev`. `waitUntilReady` resolves to its output. */
export function startDevelopmentProcess(environment) {
  const child = spawn(process.execPath, ['dev/start.mjs'], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, HOST: undefined, ...environment },
  });
  const closePromise = once(child, 'close');

  const readyPromise = new Promise((resolve, reject) => {
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        output += chunk;
        if (output.includes('Tallybay is ready')) {
          resolve(output);
        }
      });
    }
    child.on('close', exitCode =>
      reject(
        new Error(`dev/start.mjs exited with code ${exitCode}:\n${output}`),
      ),
    );
  });

  return {
    waitUntilReady: () => readyPromise,
    // As on Ctrl+C, the script exits after all of its child processes.
    async stopProcess() {
      child.kill('SIGINT');
      await closePromise;
    },
  };
}
