import { randomBytes } from 'node:crypto';
import { getDatabaseUrl } from '../../dev/databaseUrl.mjs';
import { queryMaintenanceDatabase } from '../../dev/maintenanceDatabase.mjs';

/** Creates an empty PostgreSQL database with a random name. */
export async function createTemporaryDatabase() {
  const databaseName = `tallybay_test_${randomBytes(6).toString('hex')}`;
  await queryMaintenanceDatabase(`CREATE DATABASE ${databaseName}`);
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    dropDatabase: () =>
      queryMaintenanceDatabase(`DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
