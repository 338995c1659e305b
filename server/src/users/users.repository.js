import { normalizeIdentifier } from '@tallybay/domain';
import {
  createSearchPattern,
  mapConstraintErrors,
  queryPage,
  queryRow,
} from '../database/queries.js';
import { createAlreadyExistsError } from '../http/apiErrors.js';

const USER_COLUMNS =
  'id, login_id AS "loginId", display_name AS "displayName", role, active';

function mapDuplicateLoginId(query, loginId) {
  return mapConstraintErrors(query, {
    users_login_unique: () => createAlreadyExistsError('loginId', loginId),
  });
}

export function listUsers(database, orgId, query) {
  return queryPage(
    database,
    `SELECT ${USER_COLUMNS} FROM users
     WHERE org_id = $1 AND (login_id ILIKE $2 OR display_name ILIKE $2)
       AND active = coalesce($3, active)
     ORDER BY login_key`,
    [orgId, createSearchPattern(query.search), query.active],
    query,
  );
}

export function lockUser(client, orgId, id) {
  return queryRow(
    client,
    `SELECT ${USER_COLUMNS} FROM users WHERE org_id = $1 AND id = $2
     FOR NO KEY UPDATE`,
    [orgId, id],
  );
}

export function findUserCredentials(database, orgCode, loginId) {
  return queryRow(
    database,
    `SELECT org_id AS "orgId", id, password_hash AS "passwordHash" FROM users
     WHERE org_id = (SELECT id FROM organizations WHERE code_key = $1)
       AND login_key = $2 AND active`,
    [normalizeIdentifier(orgCode), normalizeIdentifier(loginId)],
  );
}

/**
 * Returns null if the user was reset or deactivated since the password was
 * verified. Otherwise such a change waits for this transaction, and then
 * revokes the session that the transaction created.
 */
export function lockVerifiedUser(client, { orgId, id, passwordHash }) {
  return queryRow(
    client,
    `SELECT id, org_id AS "orgId", login_id AS "loginId",
       display_name AS "displayName", role
     FROM users
     WHERE org_id = $1 AND id = $2 AND password_hash = $3 AND active
     FOR SHARE`,
    [orgId, id, passwordHash],
  );
}

export function insertUser(database, orgId, user) {
  const { loginId, displayName, role, passwordHash } = user;
  const loginKey = normalizeIdentifier(loginId);
  const query = queryRow(
    database,
    `INSERT INTO users (org_id, login_id, login_key, display_name, role, password_hash)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING ${USER_COLUMNS}`,
    [orgId, loginId, loginKey, displayName, role, passwordHash],
  );
  return mapDuplicateLoginId(query, loginId);
}

export function updateUser(database, orgId, id, changes) {
  const { loginId, displayName, role, passwordHash, active } = changes;
  const loginKey = loginId && normalizeIdentifier(loginId);
  const query = queryRow(
    database,
    `UPDATE users SET
       login_id = coalesce($3, login_id),
       login_key = coalesce($4, login_key),
       display_name = coalesce($5, display_name),
       role = coalesce($6, role),
       password_hash = coalesce($7, password_hash),
       active = coalesce($8, active)
     WHERE org_id = $1 AND id = $2
     RETURNING ${USER_COLUMNS}`,
    [orgId, id, loginId, loginKey, displayName, role, passwordHash, active],
  );
  return mapDuplicateLoginId(query, loginId);
}
