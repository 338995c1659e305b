import { mkdir } from '@dr.pogodin/react-native-fs';
import { defaultDatabaseDirectory, openDatabaseSync } from 'expo-sqlite';

const DATABASE_NAME = 'tallybay.db';

let connection = null;
const statementsBySql = new Map();

// Opening on first use lets App catch a failure and show it.
function getConnection() {
  if (!connection) {
    connection = openDatabaseSync(DATABASE_NAME, { useNewConnection: true });
    // A restored iCloud backup would copy this terminal's data to another phone.
    mkdir(defaultDatabaseDirectory, {
      NSURLIsExcludedFromBackupKey: true,
    }).catch(console.warn);
  }
  return connection;
}

// Compiling a scan's statements takes longer than executing them. Every `sql`
// is a constant, so the Map stays small and no statement is finalized.
function executeStatement(sql, parameters = []) {
  if (!statementsBySql.has(sql)) {
    statementsBySql.set(sql, getConnection().prepareSync(sql));
  }
  const result = statementsBySql.get(sql).executeSync(parameters);
  // A cursor that isn't read to its end would keep its transaction open.
  const rows = result.getAllSync();
  const { changes, lastInsertRowId } = result;
  return { rows, changes, lastInsertRowId };
}

export const database = {
  execSync: sql => getConnection().execSync(sql),
  runSync: executeStatement,
  getFirstSync: (sql, parameters) =>
    executeStatement(sql, parameters).rows[0] ?? null,
  getAllSync: (sql, parameters) => executeStatement(sql, parameters).rows,
  withTransactionSync: task => getConnection().withTransactionSync(task),
};
