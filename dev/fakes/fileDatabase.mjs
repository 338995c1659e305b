import sqlite from 'node-sqlite3-wasm';
import { createSqliteApi, isWriteStatement } from './sqliteApi.mjs';

function openConnection(filePath) {
  const connection = new sqlite.Database(filePath);
  // node-sqlite3-wasm supports WAL only with an exclusive lock. It also enables
  // foreign_keys by default, which expo-sqlite doesn't.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA foreign_keys = OFF');
  const statementsBySql = new Map();

  // Statements are prepared once, as in the phone's adapter.
  function executeStatement(methodName, sql, parameters) {
    const statement = statementsBySql.get(sql) ?? connection.prepare(sql);
    statementsBySql.set(sql, statement);
    try {
      return statement[methodName](parameters);
    } catch (error) {
      // node-sqlite3-wasm can't execute a statement again after an error.
      statementsBySql.delete(sql);
      statement.finalize();
      throw error;
    }
  }

  return {
    exec: sql => connection.exec(sql),
    all: (sql, parameters) => executeStatement('all', sql, parameters),
    run: (sql, parameters) => executeStatement('run', sql, parameters),
    close() {
      statementsBySql.forEach(statement => statement.finalize());
      connection.close();
    },
  };
}

/** Creates a `database` adapter that opens the SQLite file `filePath` on first use. */
export function createFileDatabase(filePath) {
  let connection = null;
  let isClosed = false;
  let writeCount = 0;
  let failingWriteNumber = null;

  function getConnection(sql) {
    if (isClosed) {
      throw new Error(`Access to closed resource: database "${filePath}"`);
    }
    if (isWriteStatement(sql)) {
      writeCount += 1;
      if (writeCount === failingWriteNumber) {
        throw new Error('database or disk is full');
      }
    }
    connection ??= openConnection(filePath);
    return connection;
  }

  function closeDatabase() {
    connection?.close();
    connection = null;
    isClosed = true;
  }

  return {
    ...createSqliteApi({
      executeScript: sql => getConnection(sql).exec(sql),
      queryRows: (sql, parameters) => getConnection(sql).all(sql, parameters),
      runStatement(sql, parameters) {
        const result = getConnection(sql).run(sql, parameters);
        return {
          changes: result.changes,
          lastInsertRowId: result.lastInsertRowid,
        };
      },
    }),
    closeDatabase,
    reopenDatabase() {
      closeDatabase();
      isClosed = false;
      failingWriteNumber = null;
    },
    getWriteCount: () => writeCount,
    /** Makes one write throw before it runs; `writeNumber` 1 is the next write. */
    failWrite(writeNumber) {
      failingWriteNumber = writeCount + writeNumber;
    },
  };
}
