import { loadConfig } from './config.js';
import { createServer } from './createServer.js';
import { LOGGER } from './logging/logger.js';

try {
  const config = loadConfig(process.env);
  const application = await createServer(config);
  // On a signal, requests in progress complete before the pool closes.
  application.enableShutdownHooks(['SIGINT', 'SIGTERM'], {
    useProcessExit: true,
  });
  await application.listen(config.port, config.host);
  const serverUrl = await application.getUrl();
  application.get(LOGGER).info({ serverUrl }, 'server listening');
} catch (error) {
  console.error(`Startup failed. ${error.message || error.code}`);
  process.exit(1);
}
