import {
  generateTerminalCode,
  normalizeGeneratedCode,
} from '../accounts/secrets.js';
import {
  createSearchPattern,
  queryPage,
  queryRow,
} from '../database/queries.js';

const TERMINAL_COLUMNS = `id, code, name, device_id AS "deviceId",
  bound_at AS "boundAt", last_sync_at AS "lastSyncAt", active`;

export function listTerminals(database, orgId, query) {
  return queryPage(
    database,
    `SELECT ${TERMINAL_COLUMNS} FROM terminals
     WHERE org_id = $1 AND (code ILIKE $2 OR name ILIKE $2)
       AND active = coalesce($3, active)
     ORDER BY name, id`,
    [orgId, createSearchPattern(query.search), query.active],
    query,
  );
}

export function insertTerminal(database, orgId, { name }) {
  const code = generateTerminalCode();
  return queryRow(
    database,
    `INSERT INTO terminals (org_id, code, code_key, name) VALUES ($1, $2, $3, $4)
     RETURNING ${TERMINAL_COLUMNS}`,
    [orgId, code, normalizeGeneratedCode(code), name],
  );
}

export function updateTerminal(database, orgId, id, { name, active }) {
  return queryRow(
    database,
    `UPDATE terminals SET name = coalesce($3, name), active = coalesce($4, active)
     WHERE org_id = $1 AND id = $2
     RETURNING ${TERMINAL_COLUMNS}`,
    [orgId, id, name, active],
  );
}

/**
 * Returns null unless the terminal is active, and unbound or bound to `deviceId`.
 * The check and the binding are one statement, so only one of two devices wins.
 */
export function bindTerminal(database, orgId, { terminalCode, deviceId }) {
  return queryRow(
    database,
    `UPDATE terminals SET device_id = $3, bound_at = coalesce(bound_at, now())
     WHERE org_id = $1 AND code_key = $2 AND active
       AND (device_id IS NULL OR device_id = $3)
     RETURNING id, org_id AS "orgId", code, name, bound_at AS "boundAt"`,
    [orgId, normalizeGeneratedCode(terminalCode), deviceId],
  );
}

export function unbindTerminal(database, orgId, id) {
  return queryRow(
    database,
    `UPDATE terminals SET device_id = NULL, bound_at = NULL
     WHERE org_id = $1 AND id = $2
     RETURNING ${TERMINAL_COLUMNS}`,
    [orgId, id],
  );
}

export async function recordTerminalSync(database, orgId, id) {
  await database.query(
    'UPDATE terminals SET last_sync_at = now() WHERE org_id = $1 AND id = $2',
    [orgId, id],
  );
}
