import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { PasswordHasher } from '../src/accounts/passwordHasher.js';
import { insertAdmin } from '../src/admins/admins.repository.js';
import { runMigrations } from '../src/database/migrations.js';
import { createPool } from '../src/database/pool.js';
import { queryRows } from '../src/database/queries.js';
import { createLogger } from '../src/logging/logger.js';
import { createTemporaryDatabase } from '../../test/support/temporaryDatabase.mjs';
import { logInAdmin, TEST_PASSWORD } from './support/builders.js';
import { importPlan } from './support/imports.js';
import {
  assertFields,
  fetchItems,
  fetchJson,
  fetchShipment,
} from './support/inspections.js';
import { startTestApplication } from './support/testApplication.js';

const MIGRATION_COUNT_BEFORE_PLANS = 3;
const FIXTURE_URL = new URL(
  'fixtures/before-shipping-plans.sql',
  import.meta.url,
);

async function readRowsByTable(pool) {
  const tables = await queryRows(
    pool,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  const rowsByTable = {};
  for (const { tablename } of tables) {
    rowsByTable[tablename] = await queryRows(
      pool,
      `SELECT * FROM ${tablename} ORDER BY ${tablename}`,
    );
  }
  return rowsByTable;
}

async function createOldDatabase() {
  const logger = createLogger('silent');
  const database = await createTemporaryDatabase();
  await runMigrations(
    database.databaseUrl,
    logger,
    MIGRATION_COUNT_BEFORE_PLANS,
  );
  const pool = createPool(database.databaseUrl, logger);
  await pool.query(await readFile(FIXTURE_URL, 'utf8'));
  const rowsByTable = await readRowsByTable(pool);
  await pool.end();
  return { ...database, rowsByTable };
}

async function logInNewAdmin({ pool, serverUrl }, { id, code }) {
  const passwordHasher = new PasswordHasher({ passwordHashCost: 10 });
  const admin = await insertAdmin(pool, id, {
    loginId: 'admin',
    displayName: 'Office Admin',
    passwordHash: await passwordHasher.hashPassword(TEST_PASSWORD),
  });
  return logInAdmin({ serverUrl, code }, admin);
}

const oldDatabase = await createOldDatabase();
const { organizations, customers, inspections } = oldDatabase.rowsByTable;
const application = await startTestApplication({}, oldDatabase);
after(application.stopApplication);
const migratedRowsByTable = await readRowsByTable(application.pool);
const organization = await logInNewAdmin(application, organizations[0]);

test('keeps every row and value of a database from before shipping plans', () => {
  assert.equal(oldDatabase.rowsByTable.scans.length, 47);
  for (const [table, expectedRows] of Object.entries(oldDatabase.rowsByTable)) {
    const rows = migratedRowsByTable[table];
    assert.equal(rows.length, expectedRows.length, table);
    rows.forEach((row, index) => assertFields(row, expectedRows[index]));
  }
});

test('gives an existing customer no ignored prefixes', async () => {
  const [customer] = await fetchItems({ organization }, '/api/customers');
  assertFields(customer, { name: 'Maple Foods', ignoredPrefixes: [] });
});

test('gives an existing inspection no difference reason', async () => {
  const inspection = await fetchJson(
    { organization },
    `/api/inspections/${inspections[0].id}`,
  );
  assertFields(inspection, { totalCases: 47, differenceReason: null });
});

test('compares an existing shipment with a new plan', async () => {
  await importPlan(
    organization,
    customers[0],
    inspections[0].ship_date,
    'Store,Cases\n12,48',
  );
  assertFields(await fetchShipment({ organization }), {
    totalCases: 47,
    plannedCases: 48,
    missingCases: 1,
  });
});
