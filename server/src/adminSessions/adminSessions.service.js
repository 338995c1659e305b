import { createInvalidCredentialsError } from '../accounts/accounts.errors.js';
import { findAdmin, lockVerifiedAdmin } from '../admins/admins.repository.js';
import { runInTransaction } from '../database/transactions.js';
import { findOrganization } from '../organizations/organizations.repository.js';
import { insertAdminSession } from './adminSessions.repository.js';

export async function readAdminProfile(database, orgId, adminId) {
  return {
    organization: await findOrganization(database, orgId),
    admin: await findAdmin(database, orgId, adminId),
  };
}

/** Returns a session token for `credentials`, whose password has been verified. */
export function startAdminSession(pool, credentials) {
  return runInTransaction(pool, async client => {
    if (!(await lockVerifiedAdmin(client, credentials))) {
      throw createInvalidCredentialsError();
    }
    return insertAdminSession(client, credentials.orgId, credentials.id);
  });
}
