import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
export const WAIT_TIMEOUT_MS = 60000;

/**
 * Runs `sql` in a transaction that stays open, so that requests which need its
 * locks stop at a known statement. The returned function commits.
 */
export async function holdLock(pool, sql, values) {
  const client = await pool.connect();
  await client.query('BEGIN');
  await client.query(sql, values);
  return async function releaseLock() {
    await client.query('COMMIT');
    client.release();
  };
}

export async function waitUntil(checkCondition, description) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadline) {
      throw new Error(
        `Timeout after ${WAIT_TIMEOUT_MS} ms waiting for ${description}`,
      );
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** Resolves once `expectedCount` queries of the pool's database wait for a lock. */
export function waitForBlockedQueries(pool, expectedCount) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount >= expectedCount;
  }, `${expectedCount} blocked queries`);
}
