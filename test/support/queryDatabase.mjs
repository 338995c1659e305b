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

/** Resolves to `{ code, cases }` for each store that has a counted scan. */
export function queryStoreCounts(databaseUrl) {
  return queryDatabase(
    databaseUrl,
    `SELECT store.code, count(*)::integer AS cases FROM scans
     JOIN stores store ON store.id = store_id
     WHERE is_counted GROUP BY store.code ORDER BY store.code`,
  );
}
