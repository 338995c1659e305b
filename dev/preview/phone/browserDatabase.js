import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { createSqliteApi, isWriteStatement } from '../../fakes/sqliteApi.mjs';

const STORAGE_KEY = 'database';

/** Opens a `database` adapter on sql.js, saved to IndexedDB after each write. */
export async function openBrowserDatabase() {
  const { Database } = await initSqlJs();
  const connection = new Database(await get(STORAGE_KEY));
  let isSaveScheduled = false;

  function queryValue(sql) {
    return connection.exec(sql)[0].values[0][0];
  }

  function saveDatabase() {
    isSaveScheduled = false;
    // export() reopens the connection, which resets foreign_keys.
    const foreignKeys = queryValue('PRAGMA foreign_keys');
    set(STORAGE_KEY, connection.export());
    connection.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
  }

  // Transactions are synchronous, so a microtask never runs inside one.
  function getConnection(sql) {
    if (isWriteStatement(sql) && !isSaveScheduled) {
      isSaveScheduled = true;
      queueMicrotask(saveDatabase);
    }
    return connection;
  }

  return createSqliteApi({
    executeScript(sql) {
      getConnection(sql).exec(sql);
    },
    runStatement(sql, parameters) {
      getConnection(sql).run(sql, parameters);
      return {
        changes: connection.getRowsModified(),
        lastInsertRowId: queryValue('SELECT last_insert_rowid()'),
      };
    },
    queryRows(sql, parameters) {
      const statement = getConnection(sql).prepare(sql, parameters);
      const rows = [];
      try {
        while (statement.step()) {
          rows.push(statement.getAsObject());
        }
      } finally {
        statement.free();
      }
      return rows;
    },
  });
}
