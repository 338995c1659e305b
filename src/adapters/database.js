import { mkdir } from '@dr.pogodin/react-native-fs';
import { defaultDatabaseDirectory, openDatabaseSync } from 'expo-sqlite';

const DATABASE_NAME = 'tallybay.db';

let connection = null;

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

export const database = {
  execSync: sql => getConnection().execSync(sql),
  runSync: (sql, parameters) => getConnection().runSync(sql, parameters),
  getFirstSync: (sql, parameters) =>
    getConnection().getFirstSync(sql, parameters),
  getAllSync: (sql, parameters) => getConnection().getAllSync(sql, parameters),
  withTransactionSync: task => getConnection().withTransactionSync(task),
};
