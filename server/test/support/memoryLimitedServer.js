import { startServerProcess } from '../../../test/support/serverProcess.mjs';
import { createTemporaryDatabase } from '../../../test/support/temporaryDatabase.mjs';

const MAX_HEAP_MEGABYTES = 192;

/** Starts a server process that ends, and so fails the test, if it exceeds MAX_HEAP_MEGABYTES. */
export async function startMemoryLimitedServer() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const { serverUrl, stopServer } = await startServerProcess({
    databaseUrl,
    environment: { NODE_OPTIONS: `--max-old-space-size=${MAX_HEAP_MEGABYTES}` },
  });

  async function stopApplication() {
    await stopServer();
    await dropDatabase();
  }

  return { serverUrl, stopApplication };
}
