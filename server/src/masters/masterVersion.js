import { queryRow } from '../database/queries.js';
import { runInTransaction } from '../database/transactions.js';

/**
 * Returns the version with which the transaction of `client` stamps its rows.
 * The row lock lasts until the commit, so versions commit in ascending order
 * and a sync cursor skips none. The clock keeps new versions above the cursors
 * that terminals hold after the database is restored from a backup.
 */
export async function incrementMasterVersion(client, orgId) {
  const { masterVersion } = await queryRow(
    client,
    `WITH organization AS (
       UPDATE organizations
       SET master_version = greatest(
         master_version + 1,
         (extract(epoch FROM clock_timestamp()) * 1000)::bigint
       )
       WHERE id = $1
       RETURNING id, master_version
     )
     INSERT INTO master_versions (org_id, master_version)
     SELECT id, master_version FROM organization
     RETURNING master_version AS "masterVersion"`,
    [orgId],
  );
  return masterVersion;
}

/** Runs `callback(client, masterVersion)` as the organization's only master writer. */
export function runMasterWrite(pool, orgId, callback) {
  return runInTransaction(pool, async client =>
    callback(client, await incrementMasterVersion(client, orgId)),
  );
}

export async function readMasterVersion(database, orgId) {
  const { masterVersion } = await queryRow(
    database,
    'SELECT master_version AS "masterVersion" FROM organizations WHERE id = $1',
    [orgId],
  );
  return masterVersion;
}

export async function isIssuedMasterVersion(database, orgId, masterVersion) {
  const { rowCount } = await database.query(
    'SELECT FROM master_versions WHERE org_id = $1 AND master_version = $2',
    [orgId, masterVersion],
  );
  return rowCount === 1;
}
