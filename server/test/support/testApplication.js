import { TEST_ENVIRONMENT } from '../../../test/support/serverProcess.mjs';
import { createTemporaryDatabase } from '../../../test/support/temporaryDatabase.mjs';
import { loadConfig } from '../../src/config.js';
import { createServer } from '../../src/createServer.js';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logging/logger.js';

/**
 * Starts the server in this process, on loopback. `database` defaults to a new one.
 * `pool` is for the test's queries and is separate from the server's.
 */
export async function startTestApplication(environment = {}, database) {
  const { databaseUrl, dropDatabase } =
    database ?? (await createTemporaryDatabase());
  const config = loadConfig({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'error',
    ...environment,
  });
  const nestApplication = await createServer(config);
  await nestApplication.listen(config.port, config.host);
  const pool = createPool(databaseUrl, createLogger('silent'));

  async function stopApplication() {
    await nestApplication.close();
    await pool.end();
    await dropDatabase();
  }

  const serverUrl = await nestApplication.getUrl();
  return { serverUrl, databaseUrl, pool, nestApplication, stopApplication };
}
