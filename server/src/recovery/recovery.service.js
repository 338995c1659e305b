import {
  createIncorrectPasswordError,
  createInvalidCredentialsError,
} from '../accounts/accounts.errors.js';
import { throttleVerification } from '../accounts/throttle.js';
import {
  findAdminCredentials,
  lockVerifiedAdmin,
  updateAdmin,
} from '../admins/admins.repository.js';
import {
  deleteSessionsOfAdmin,
  insertAdminSession,
} from '../adminSessions/adminSessions.repository.js';
import { readAdminProfile } from '../adminSessions/adminSessions.service.js';
import { runInTransaction } from '../database/transactions.js';
import {
  matchesRecoveryCode,
  replaceRecoveryCode,
} from './recovery.repository.js';

/** Returns the credentials of the admin who owns `recoveryCode`, or throws. */
export async function verifyRecoveryCode(
  pool,
  { orgCode, loginId, recoveryCode },
  address,
) {
  const credentials = await findAdminCredentials(pool, orgCode, loginId);
  const isValid = await throttleVerification(
    pool,
    { scope: 'recovery', orgCode, loginId, address },
    () =>
      credentials !== null &&
      matchesRecoveryCode(pool, credentials, recoveryCode),
  );
  if (!isValid) {
    throw createInvalidCredentialsError();
  }
  return credentials;
}

/** Replaces the admin's password, recovery code and sessions. */
export function redeemRecoveryCode(
  pool,
  credentials,
  { recoveryCode, passwordHash },
) {
  const { orgId, id } = credentials;
  return runInTransaction(pool, async client => {
    if (!(await matchesRecoveryCode(client, credentials, recoveryCode))) {
      throw createInvalidCredentialsError();
    }
    await updateAdmin(client, orgId, id, { passwordHash });
    await deleteSessionsOfAdmin(client, orgId, id);
    return {
      ...(await readAdminProfile(client, orgId, id)),
      recoveryCode: await replaceRecoveryCode(client, orgId, id),
      token: await insertAdminSession(client, orgId, id),
    };
  });
}

/** Returns a new recovery code for `credentials`, whose password has been verified. */
export function renewRecoveryCode(pool, credentials) {
  return runInTransaction(pool, async client => {
    if (!(await lockVerifiedAdmin(client, credentials))) {
      throw createIncorrectPasswordError();
    }
    return replaceRecoveryCode(client, credentials.orgId, credentials.id);
  });
}
