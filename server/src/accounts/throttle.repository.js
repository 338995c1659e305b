import { queryRow } from '../database/queries.js';

/** Serializes the transactions that count attempts for `keyHash`. */
export async function lockThrottleKey(client, keyHash) {
  await client.query('SELECT pg_advisory_xact_lock($1)', [
    keyHash.readBigInt64BE(),
  ]);
}

/** Returns `{ attemptCount, retryAfterSeconds }` for the unexpired attempts. */
export function summarizeAttempts(database, keyHash) {
  return queryRow(
    database,
    `SELECT count(*) AS "attemptCount",
       ceil(extract(epoch FROM min(expires_at) - now()))::int AS "retryAfterSeconds"
     FROM throttled_attempts
     WHERE key_hash = $1 AND expires_at > now()`,
    [keyHash],
  );
}

export async function insertAttempt(database, keyHash, windowSeconds) {
  await database.query(
    `INSERT INTO throttled_attempts (key_hash, expires_at)
     VALUES ($1, now() + make_interval(secs => $2))`,
    [keyHash, windowSeconds],
  );
}

export async function deleteExpiredAttempts(database) {
  await database.query(
    `DELETE FROM throttled_attempts
     WHERE id IN (
       SELECT id FROM throttled_attempts
       WHERE expires_at <= now()
       FOR UPDATE SKIP LOCKED
     )`,
  );
}
