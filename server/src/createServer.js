import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import cookieParser from 'cookie-parser';
import { AppModule } from './app.module.js';
import { runMigrations } from './database/migrations.js';
import { createPool } from './database/pool.js';
import { enableBrowserSecurity } from './http/browserSecurity.js';
import { serveOpenApiDocument } from './http/openApi.js';
import {
  createLogger,
  createNestLogger,
  createRequestLogger,
} from './logging/logger.js';

// A terminal allows its largest upload almost 15 minutes; Node's default is 5.
const REQUEST_TIMEOUT_MS = 15 * 60 * 1000;

/** Migrates the database and returns the Nest application, not yet listening. */
export async function createServer(config) {
  const logger = createLogger(config.logLevel);
  await runMigrations(config.databaseUrl, logger);
  const pool = createPool(config.databaseUrl, logger);

  const application = await NestFactory.create(
    AppModule.forRoot({ config, logger, pool }),
    // JsonBodyInterceptor parses bodies instead, after authentication.
    {
      bodyParser: false,
      abortOnError: false,
      logger: createNestLogger(logger),
    },
  );
  application.getHttpServer().requestTimeout = REQUEST_TIMEOUT_MS;
  application.set('trust proxy', config.trustedProxyCount);
  application.use(createRequestLogger(logger), cookieParser());
  enableBrowserSecurity(application);
  serveOpenApiDocument(application);
  return application;
}
