const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/tallybay';

/** The development database. Tests create their own databases on its server. */
export const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

/** Returns the URL of the database `databaseName` on the same server. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}
