import { createLastAdminError } from '../accounts/accounts.errors.js';
import { deleteSessionsOfAdmin } from '../adminSessions/adminSessions.repository.js';
import { runInTransaction } from '../database/transactions.js';
import { requireRecord } from '../http/apiErrors.js';
import { lockOrganization } from '../organizations/organizations.repository.js';
import { deleteRecoveryCode } from '../recovery/recovery.repository.js';
import { hasActiveAdmin, updateAdmin } from './admins.repository.js';

async function revokeAfterPasswordReset(client, session, id) {
  const { orgId, adminId, tokenHash } = session;
  await deleteSessionsOfAdmin(client, orgId, id, tokenHash);
  if (id !== adminId) {
    // Whoever held the account could otherwise undo the reset with the code.
    await deleteRecoveryCode(client, orgId, id);
  }
}

/** Applies `changes` to the admin `id` on behalf of the admin of `session`. */
export function applyAdminChanges(pool, session, id, changes) {
  const { orgId } = session;
  return runInTransaction(pool, async client => {
    // Two admins who deactivate each other must not each see the other as active.
    await lockOrganization(client, orgId);
    const admin = await updateAdmin(client, orgId, id, changes);
    requireRecord(admin, 'admin', id);
    if (!(await hasActiveAdmin(client, orgId))) {
      throw createLastAdminError(id);
    }
    if (!admin.active) {
      await deleteSessionsOfAdmin(client, orgId, id);
    }
    if (changes.passwordHash) {
      await revokeAfterPasswordReset(client, session, id);
    }
    return admin;
  });
}
