import { normalizeIdentifier } from '@tallybay/domain';
import { runInTransaction } from '../database/transactions.js';
import { createTooManyAttemptsError } from './accounts.errors.js';
import { hashText } from './secrets.js';
import {
  deleteExpiredAttempts,
  insertAttempt,
  lockThrottleKey,
  summarizeAttempts,
} from './throttle.repository.js';

const MAX_FAILURE_COUNT = 10;
const FAILURE_WINDOW_SECONDS = 15 * 60;
const REGISTRATION_WINDOW_SECONDS = 60 * 60;

// Keys are hashed because a password is sometimes typed as the login ID.
function hashKey(keyParts) {
  return hashText(JSON.stringify(keyParts));
}

async function assertBelowLimit(database, { keyHash, maxCount }) {
  const attempts = await summarizeAttempts(database, keyHash);
  if (attempts.attemptCount >= maxCount) {
    throw createTooManyAttemptsError(attempts.retryAfterSeconds);
  }
}

function admitAttempt(pool, limit, { isCounted }) {
  return runInTransaction(pool, async client => {
    await lockThrottleKey(client, limit.keyHash);
    await assertBelowLimit(client, limit);
    if (isCounted) {
      await insertAttempt(client, limit.keyHash, limit.windowSeconds);
      await deleteExpiredAttempts(client);
    }
  });
}

/** Counts one registration from `address`, or throws the 429 error. */
export function throttleRegistration(pool, address, registrationsPerHour) {
  const limit = {
    keyHash: hashKey(['registration', address]),
    maxCount: registrationsPerHour,
    windowSeconds: REGISTRATION_WINDOW_SECONDS,
  };
  return admitAttempt(pool, limit, { isCounted: true });
}

/**
 * Returns the boolean result of `verifySecret()` and counts `false` as a
 * failure, or throws the 429 error. The key includes the account, because a
 * whole warehouse shares one `address`.
 *
 * The limit is checked again after verification, under a lock. Parallel guesses
 * therefore reveal no more results than sequential ones, parallel correct logins
 * all succeed, and no connection is held while a password is hashed.
 */
export async function throttleVerification(
  pool,
  { scope, orgCode, loginId, address },
  verifySecret,
) {
  const accountKeys = [orgCode, loginId].map(normalizeIdentifier);
  const limit = {
    keyHash: hashKey([scope, ...accountKeys, address]),
    maxCount: MAX_FAILURE_COUNT,
    windowSeconds: FAILURE_WINDOW_SECONDS,
  };
  await assertBelowLimit(pool, limit);
  const isValid = await verifySecret();
  await admitAttempt(pool, limit, { isCounted: !isValid });
  return isValid;
}
