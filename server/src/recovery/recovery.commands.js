import { findAdminCredentials } from '../admins/admins.repository.js';
import { replaceRecoveryCode } from './recovery.repository.js';

// It prints a code, so that no password appears in the shell history.
export const issueRecoveryCodeCommand = {
  name: 'issue-recovery-code',
  parameterNames: ['orgCode', 'loginId'],
  description:
    'Prints a single-use code with which an admin sets a new password.',

  async execute({ pool }, orgCode, loginId) {
    const admin = await findAdminCredentials(pool, orgCode, loginId);
    if (!admin) {
      throw new Error(
        `orgCode "${orgCode}" has no active admin with loginId "${loginId}"`,
      );
    }
    return replaceRecoveryCode(pool, admin.orgId, admin.id);
  },
};
