import path from 'node:path';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/**
 * Applies the first `migrationCount` pending migrations in one transaction.
 * Processes that start together wait for each other on an advisory lock.
 */
export async function runMigrations(
  databaseUrl,
  logger,
  migrationCount = Infinity,
) {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    count: migrationCount,
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger,
  });
}
