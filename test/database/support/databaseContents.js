import { randomUUID } from 'node:crypto';
import initialSchema from '../../../src/database/migrations/0001_initialSchema';

/**
 * Writes schema version 1 with a row in every table, including an open
 * inspection with one counted and one void case. Returns that inspection's id.
 */
export function writeDatabaseBeforePlans({ database, adapters }) {
  const inspectionId = randomUUID();
  const time = '2027-01-07T06:00:00.000Z';
  database.execSync(`
    ${initialSchema}
    PRAGMA user_version = 1;
    INSERT INTO terminal VALUES
      (1, 'terminal', 'org', 'northdock', 'North Dock', 'DOCK-0002', 'Dock 2', '${time}', '${time}');
    INSERT INTO users VALUES ('user', 'org', 'op-014', 'Dock Operator', 'operator', '${time}');
    UPDATE sync_state SET master_version = 42, last_master_sync_at = '${time}';
    INSERT INTO label_formats VALUES ('format', 'scm', 'Case label', 'code128', 11, 'MF', 2, 3, 5, 6, 1);
    INSERT INTO document_settings VALUES ('setting', 'Quantity list', 'perStore', 0, '', 'A4', 1);
    INSERT INTO customers VALUES ('customer', 'MF', 'Maple Foods', '["format"]', 'setting', 1, '${time}');
    INSERT INTO stores VALUES ('store', 'customer', '012', '12', 'Riverside', 0, 1, '${time}');
    INSERT INTO cancellations VALUES ('${randomUUID()}', 2, 'customer', '2027-01-06', NULL, NULL);
    INSERT INTO inspections (id, terminal_id, user_id, customer_id, ship_date, memo, created_date, created_at)
    VALUES ('${inspectionId}', 'terminal', 'user', 'customer', '2027-01-07', 'Truck 4', '2027-01-07', '${time}');
    INSERT INTO scans VALUES
      ('${inspectionId}', 1, '${randomUUID()}', 'MF012000001', 'MF012000001', 'format', 'store', '012',
       '000001', '000001', 'ok', 'camera', 'user', '${time}', 0, NULL, NULL),
      ('${inspectionId}', 2, '${randomUUID()}', 'MF012000002', 'MF012000002', 'format', 'store', '012',
       '000002', '000002', 'ok', 'camera', 'user', '${time}', 1, '${time}', 'user');
  `);
  adapters.settingsStorage.items.set('loggedInUserId', 'user');
  return inspectionId;
}

/** Returns the rows of every table, by table name. */
export function readAllTables(database) {
  const tables = database.getAllSync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return Object.fromEntries(
    tables.map(({ name }) => [
      name,
      database.getAllSync(`SELECT * FROM ${name}`),
    ]),
  );
}
