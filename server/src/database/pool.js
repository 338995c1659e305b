import { Pool, TypeOverrides, types } from 'pg';

// Also limits the wait for a free connection when all of them are in use.
const CONNECTION_TIMEOUT_MS = 30000;

function createTypeOverrides() {
  const typeOverrides = new TypeOverrides();
  // The default Date, at local midnight, is another day in other time zones.
  typeOverrides.setTypeParser(types.builtins.DATE, String);
  // Counts, amounts and master versions are all safe integers.
  typeOverrides.setTypeParser(types.builtins.INT8, Number);
  return typeOverrides;
}

export function createPool(databaseUrl, logger) {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeOverrides(),
  });
  // An 'error' event with no listener ends the process. A client emits it when
  // its connection is lost, and the pool repeats it if that client was idle.
  pool.on('connect', client => {
    client.on('error', error => logger.warn(error, 'database connection lost'));
  });
  pool.on('error', () => logger.debug('idle client removed from the pool'));
  return pool;
}
