import pg from 'pg';
import { getDatabaseUrl } from './databaseUrl.mjs';

/** Runs one statement, such as CREATE DATABASE, in the `postgres` database. */
export async function queryMaintenanceDatabase(sql, values) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10000,
  });
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    throw new Error(
      `PostgreSQL at ${client.host}:${client.port} is not usable as role "${client.user}": ${error.message || error.code}.\n` +
        'Start PostgreSQL and set DATABASE_URL to postgres://ROLE:PASSWORD@HOST:PORT/tallybay, with a role that has CREATEDB.',
      { cause: error },
    );
  } finally {
    await client.end();
  }
}
