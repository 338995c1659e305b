import pg from 'pg';

/** Runs `sql` on a connection of its own and resolves to the rows. */
export async function queryDatabase(databaseUrl, sql) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}
