import { generateToken, hashText } from '../accounts/secrets.js';
import { queryRow } from '../database/queries.js';

export const ADMIN_SESSION_SECONDS = 7 * 24 * 60 * 60;

export function findAdminSession(database, token) {
  return queryRow(
    database,
    `SELECT sessions.org_id AS "orgId", sessions.admin_id AS "adminId",
       sessions.token_hash AS "tokenHash"
     FROM admin_sessions AS sessions
     JOIN admins ON admins.org_id = sessions.org_id AND admins.id = sessions.admin_id
     WHERE sessions.token_hash = $1 AND sessions.expires_at > now() AND admins.active`,
    [hashText(token)],
  );
}

/** Returns the new session's token, and deletes the admin's expired sessions. */
export async function insertAdminSession(database, orgId, adminId) {
  const token = generateToken();
  await database.query(
    `WITH expired_sessions AS (
       DELETE FROM admin_sessions
       WHERE org_id = $1 AND admin_id = $2 AND expires_at <= now()
     )
     INSERT INTO admin_sessions (org_id, admin_id, token_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(secs => $4))`,
    [orgId, adminId, hashText(token), ADMIN_SESSION_SECONDS],
  );
  return token;
}

export async function deleteAdminSession(database, { orgId, tokenHash }) {
  await database.query(
    'DELETE FROM admin_sessions WHERE org_id = $1 AND token_hash = $2',
    [orgId, tokenHash],
  );
}

/** Deletes every session of the admin, except the one with `retainedTokenHash`. */
export async function deleteSessionsOfAdmin(
  database,
  orgId,
  adminId,
  retainedTokenHash = null,
) {
  await database.query(
    `DELETE FROM admin_sessions
     WHERE org_id = $1 AND admin_id = $2 AND token_hash IS DISTINCT FROM $3`,
    [orgId, adminId, retainedTokenHash],
  );
}
