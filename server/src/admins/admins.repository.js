import { normalizeIdentifier } from '@tallybay/domain';
import {
  createSearchPattern,
  mapConstraintErrors,
  queryPage,
  queryRow,
} from '../database/queries.js';
import { createAlreadyExistsError } from '../http/apiErrors.js';

const ADMIN_COLUMNS =
  'id, login_id AS "loginId", display_name AS "displayName", active';

function mapDuplicateLoginId(query, loginId) {
  return mapConstraintErrors(query, {
    admins_login_unique: () => createAlreadyExistsError('loginId', loginId),
  });
}

export function listAdmins(database, orgId, query) {
  return queryPage(
    database,
    `SELECT ${ADMIN_COLUMNS} FROM admins
     WHERE org_id = $1 AND (login_id ILIKE $2 OR display_name ILIKE $2)
       AND active = coalesce($3, active)
     ORDER BY login_key`,
    [orgId, createSearchPattern(query.search), query.active],
    query,
  );
}

export function findAdmin(database, orgId, id) {
  return queryRow(
    database,
    `SELECT ${ADMIN_COLUMNS} FROM admins WHERE org_id = $1 AND id = $2`,
    [orgId, id],
  );
}

export async function hasActiveAdmin(database, orgId) {
  const { rowCount } = await database.query(
    'SELECT FROM admins WHERE org_id = $1 AND active LIMIT 1',
    [orgId],
  );
  return rowCount === 1;
}

export function findAdminCredentials(database, orgCode, loginId) {
  return queryRow(
    database,
    `SELECT org_id AS "orgId", id, password_hash AS "passwordHash" FROM admins
     WHERE org_id = (SELECT id FROM organizations WHERE code_key = $1)
       AND login_key = $2 AND active`,
    [normalizeIdentifier(orgCode), normalizeIdentifier(loginId)],
  );
}

/**
 * Returns null if the admin was reset or deactivated since the password was
 * verified. Otherwise such a change waits for this transaction, and then
 * revokes the session or recovery code that the transaction created.
 */
export function lockVerifiedAdmin(client, { orgId, id, passwordHash }) {
  return queryRow(
    client,
    `SELECT id FROM admins
     WHERE org_id = $1 AND id = $2 AND password_hash = $3 AND active
     FOR NO KEY UPDATE`,
    [orgId, id, passwordHash],
  );
}

export function insertAdmin(database, orgId, admin) {
  const { loginId, displayName, passwordHash } = admin;
  const query = queryRow(
    database,
    `INSERT INTO admins (org_id, login_id, login_key, display_name, password_hash)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING ${ADMIN_COLUMNS}`,
    [orgId, loginId, normalizeIdentifier(loginId), displayName, passwordHash],
  );
  return mapDuplicateLoginId(query, loginId);
}

export function updateAdmin(database, orgId, id, changes) {
  const { loginId, displayName, passwordHash, active } = changes;
  const loginKey = loginId && normalizeIdentifier(loginId);
  const query = queryRow(
    database,
    `UPDATE admins SET
       login_id = coalesce($3, login_id),
       login_key = coalesce($4, login_key),
       display_name = coalesce($5, display_name),
       password_hash = coalesce($6, password_hash),
       active = coalesce($7, active)
     WHERE org_id = $1 AND id = $2
     RETURNING ${ADMIN_COLUMNS}`,
    [orgId, id, loginId, loginKey, displayName, passwordHash, active],
  );
  return mapDuplicateLoginId(query, loginId);
}
