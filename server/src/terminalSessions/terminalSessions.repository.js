import { generateToken, hashText } from '../accounts/secrets.js';
import { queryRow } from '../database/queries.js';

const TERMINAL_SESSION_DAYS = 30;

export function findTerminalSession(database, token) {
  return queryRow(
    database,
    `SELECT sessions.org_id AS "orgId", sessions.user_id AS "userId",
       sessions.terminal_id AS "terminalId"
     FROM terminal_sessions AS sessions
     JOIN users ON users.org_id = sessions.org_id AND users.id = sessions.user_id
     JOIN terminals
       ON terminals.org_id = sessions.org_id AND terminals.id = sessions.terminal_id
     WHERE sessions.token_hash = $1 AND sessions.expires_at > now()
       AND users.active AND terminals.active`,
    [hashText(token)],
  );
}

/** Returns the new session's token, and deletes the terminal's expired sessions. */
export async function insertTerminalSession(
  database,
  orgId,
  { userId, terminalId },
) {
  const token = generateToken();
  await database.query(
    `WITH expired_sessions AS (
       DELETE FROM terminal_sessions
       WHERE org_id = $1 AND terminal_id = $2 AND expires_at <= now()
     )
     INSERT INTO terminal_sessions (org_id, terminal_id, user_id, token_hash, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(days => $5))`,
    [orgId, terminalId, userId, hashText(token), TERMINAL_SESSION_DAYS],
  );
  return token;
}

export async function deleteSessionsOfUser(database, orgId, userId) {
  await database.query(
    'DELETE FROM terminal_sessions WHERE org_id = $1 AND user_id = $2',
    [orgId, userId],
  );
}

export async function deleteSessionsOfTerminal(database, orgId, terminalId) {
  await database.query(
    'DELETE FROM terminal_sessions WHERE org_id = $1 AND terminal_id = $2',
    [orgId, terminalId],
  );
}
