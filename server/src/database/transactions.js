async function runTransaction(pool, beginStatement, callback) {
  const client = await pool.connect();
  let connectionError;
  try {
    await client.query(beginStatement);
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(rollbackError => {
      connectionError = rollbackError;
    });
    throw error;
  } finally {
    // The pool discards a client that is released with an error.
    client.release(connectionError);
  }
}

/** Commits if `callback(client)` resolves, and rolls back if it rejects. */
export function runInTransaction(pool, callback) {
  return runTransaction(pool, 'BEGIN', callback);
}

/** Runs `callback(client)` so that all its queries read the same snapshot. */
export function runInSnapshot(pool, callback) {
  return runTransaction(
    pool,
    'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY',
    callback,
  );
}
