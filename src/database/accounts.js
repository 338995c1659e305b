import { runInTransaction } from './transaction';

/** Returns the terminal that this phone is bound to, or null. */
export function findTerminal(database) {
  return database.getFirstSync(
    `SELECT id, code, name, bound_at AS boundAt, org_id AS orgId,
            org_code AS orgCode, org_name AS orgName
     FROM terminal`,
  );
}

export function findUser(database, userId) {
  return database.getFirstSync(
    `SELECT id, login_id AS loginId, display_name AS displayName, role,
            last_online_login_at AS lastOnlineLoginAt
     FROM users WHERE id = ?`,
    [userId],
  );
}

/** Saves a login response, and resets the latest time seen to `loggedInAt`. */
export function saveOnlineLogin(
  database,
  { terminal, organization, user },
  loggedInAt,
) {
  runInTransaction(database, () => {
    database.runSync(
      `INSERT INTO terminal (singleton, id, org_id, org_code, org_name, code,
                             name, bound_at, latest_seen_at)
       VALUES (1, $id, $orgId, $orgCode, $orgName, $code, $name, $boundAt,
               $loggedInAt)
       ON CONFLICT DO UPDATE SET
         id = $id, org_code = $orgCode, org_name = $orgName, code = $code,
         name = $name, bound_at = $boundAt, latest_seen_at = $loggedInAt`,
      {
        $id: terminal.id,
        $orgId: organization.id,
        $orgCode: organization.code,
        $orgName: organization.name,
        $code: terminal.code,
        $name: terminal.name,
        $boundAt: terminal.boundAt,
        $loggedInAt: loggedInAt,
      },
    );
    database.runSync(
      `INSERT INTO users (id, org_id, login_id, display_name, role,
                          last_online_login_at)
       VALUES ($id, $orgId, $loginId, $displayName, $role, $loggedInAt)
       ON CONFLICT DO UPDATE SET
         login_id = $loginId, display_name = $displayName, role = $role,
         last_online_login_at = $loggedInAt`,
      {
        $id: user.id,
        $orgId: organization.id,
        $loginId: user.loginId,
        $displayName: user.displayName,
        $role: user.role,
        $loggedInAt: loggedInAt,
      },
    );
  });
}

export function getLatestSeenTime(database) {
  return database.getFirstSync('SELECT latest_seen_at FROM terminal')
    .latest_seen_at;
}

export function advanceLatestSeenTime(database, seenAt) {
  database.runSync(
    'UPDATE terminal SET latest_seen_at = $seenAt WHERE latest_seen_at < $seenAt',
    { $seenAt: seenAt },
  );
}
