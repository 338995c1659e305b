import initialSchema from './migrations/0001_initialSchema';
import shippingPlans from './migrations/0002_shippingPlans';
import { runInTransaction } from './transaction';

// Append only: PRAGMA user_version is the number of applied migrations.
const MIGRATIONS = [initialSchema, shippingPlans];

/** Sets the connection's durability settings and applies pending migrations. */
export function initializeDatabase(database) {
  // With synchronous = NORMAL, a power loss can undo a commit after its OK tone.
  // iOS can reorder a checkpoint's writes unless checkpoint_fullfsync is on.
  database.execSync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA checkpoint_fullfsync = ON;
    PRAGMA foreign_keys = ON;
  `);

  const appliedCount = database.getFirstSync(
    'PRAGMA user_version',
  ).user_version;
  if (appliedCount > MIGRATIONS.length) {
    throw new Error(
      `The database has schema version ${appliedCount}; this app version supports up to ${MIGRATIONS.length}`,
    );
  }
  for (let index = appliedCount; index < MIGRATIONS.length; index += 1) {
    runInTransaction(database, () => {
      database.execSync(MIGRATIONS[index]);
      database.execSync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Deletes every row, for "Reset terminal". */
export function eraseDatabase(database) {
  const tables = database.getAllSync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  // With foreign keys on, SQLite deletes row by row, which takes seconds and
  // needs as much free storage as the database has.
  database.execSync('PRAGMA foreign_keys = OFF');
  try {
    runInTransaction(database, () => {
      tables.forEach(({ name }) => database.execSync(`DELETE FROM ${name}`));
      database.execSync('INSERT INTO sync_state (singleton) VALUES (1)');
    });
  } finally {
    database.execSync('PRAGMA foreign_keys = ON');
  }
}

/** Deleted rows stay in the database and WAL files, and keep their size, until this runs. */
export function compactDatabase(database) {
  database.execSync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
