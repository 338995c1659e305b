import { runInTransaction } from '../database/transactions.js';
import { requireRecord } from '../http/apiErrors.js';
import { deleteSessionsOfUser } from '../terminalSessions/terminalSessions.repository.js';
import { lockUser, updateUser } from './users.repository.js';

/** Applies `changes`, and revokes the tokens that they make obsolete. */
export function applyUserChanges(pool, orgId, id, changes) {
  return runInTransaction(pool, async client => {
    const previousUser = await lockUser(client, orgId, id);
    requireRecord(previousUser, 'user', id);
    const user = await updateUser(client, orgId, id, changes);
    // A terminal receives the role only at login.
    const isRoleChanged = user.role !== previousUser.role;
    if (!user.active || changes.passwordHash || isRoleChanged) {
      await deleteSessionsOfUser(client, orgId, id);
    }
    return user;
  });
}
