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

/** Deletes every row, for "Reset terminal". Scans and plan lines cascade. */
export function eraseDatabase(database) {
  runInTransaction(database, () =>
    database.execSync(`
      DELETE FROM inspections;
      DELETE FROM cancellations;
      DELETE FROM shipping_plans;
      DELETE FROM stores;
      DELETE FROM customers;
      DELETE FROM document_settings;
      DELETE FROM label_formats;
      DELETE FROM users;
      DELETE FROM terminal;
      DELETE FROM sync_state;
      INSERT INTO sync_state (singleton) VALUES (1);
    `),
  );
}

/** Deleted rows stay in the database and WAL files, and keep their size, until this runs. */
export function compactDatabase(database) {
  database.execSync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
