// The server's development entry point. It differs from production only in
// allowing requests from the preview's origin.
import { loadConfig } from '../server/src/config.js';
import { createServer } from '../server/src/createServer.js';
import { ports, serverHost, urls } from './addresses.mjs';
import { databaseUrl } from './databaseUrl.mjs';

const application = await createServer(
  loadConfig({ LOG_LEVEL: 'warn', ...process.env, DATABASE_URL: databaseUrl }),
);
application.enableCors({ origin: urls.preview });
await application.listen(ports.server, serverHost);
