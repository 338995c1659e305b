import { insertAdmin } from '../admins/admins.repository.js';
import { insertAdminSession } from '../adminSessions/adminSessions.repository.js';
import { runInTransaction } from '../database/transactions.js';
import { replaceRecoveryCode } from '../recovery/recovery.repository.js';
import { insertOrganization } from './organizations.repository.js';

/** Creates an organization with its first admin, a recovery code and a session. */
export function createOrganization(pool, organizationFields, adminFields) {
  return runInTransaction(pool, async client => {
    const organization = await insertOrganization(client, organizationFields);
    const orgId = organization.id;
    const admin = await insertAdmin(client, orgId, adminFields);
    return {
      organization,
      admin,
      recoveryCode: await replaceRecoveryCode(client, orgId, admin.id),
      token: await insertAdminSession(client, orgId, admin.id),
    };
  });
}
