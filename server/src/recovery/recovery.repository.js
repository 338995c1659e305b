import {
  generateRecoveryCode,
  hashText,
  normalizeGeneratedCode,
} from '../accounts/secrets.js';

function hashRecoveryCode(recoveryCode) {
  return hashText(normalizeGeneratedCode(recoveryCode));
}

/** Returns the admin's new recovery code; only its hash is stored. */
export async function replaceRecoveryCode(database, orgId, adminId) {
  const recoveryCode = generateRecoveryCode();
  await database.query(
    'UPDATE admins SET recovery_code_hash = $3 WHERE org_id = $1 AND id = $2',
    [orgId, adminId, hashRecoveryCode(recoveryCode)],
  );
  return recoveryCode;
}

export async function deleteRecoveryCode(database, orgId, adminId) {
  await database.query(
    'UPDATE admins SET recovery_code_hash = NULL WHERE org_id = $1 AND id = $2',
    [orgId, adminId],
  );
}

/** In a transaction, a match locks the admin's row, so a code is used only once. */
export async function matchesRecoveryCode(
  database,
  { orgId, id },
  recoveryCode,
) {
  const { rowCount } = await database.query(
    `SELECT FROM admins
     WHERE org_id = $1 AND id = $2 AND recovery_code_hash = $3 AND active
     FOR NO KEY UPDATE`,
    [orgId, id, hashRecoveryCode(recoveryCode)],
  );
  return rowCount === 1;
}
