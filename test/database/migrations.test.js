import { readFileSync, writeFileSync } from 'node:fs';
import { initializeDatabase } from '../../src/database/schema';
import {
  initializeApp,
  loadInspection,
  recordScan,
  selectInspection,
  selectStartup,
} from '../../src/store';
import {
  createInstalledPhone,
  createLaunchedPhone,
} from '../store/support/phoneBuilders';
import {
  readAllTables,
  writeDatabaseBeforePlans,
} from './support/databaseContents';

test('uses WAL, synchronous = FULL and foreign keys after a restart', async () => {
  const phone = await createLaunchedPhone();

  await phone.restartApp();

  expect(
    phone.database.getFirstSync(
      `SELECT * FROM pragma_journal_mode, pragma_synchronous,
                     pragma_checkpoint_fullfsync, pragma_foreign_keys`,
    ),
  ).toEqual({
    journal_mode: 'wal',
    synchronous: 2,
    checkpoint_fullfsync: 1,
    foreign_keys: 1,
  });
});

test('keeps every row of a database from before shipping plans', async () => {
  const phone = await createInstalledPhone();
  writeDatabaseBeforePlans(phone);
  const previousTables = readAllTables(phone.database);

  initializeDatabase(phone.database);

  expect(readAllTables(phone.database)).toMatchObject({
    ...previousTables,
    shipping_plans: [],
  });
});

test('continues an inspection that was started before shipping plans', async () => {
  const phone = await createInstalledPhone();
  const inspectionId = writeDatabaseBeforePlans(phone);
  await phone.restartApp();
  phone.dispatchOrThrow(loadInspection(inspectionId));

  const outcomes = ['MF012000001', 'MF012000002'].map(raw =>
    phone.dispatch(recordScan({ inspectionId, raw, source: 'manual' })),
  );

  expect(outcomes).toEqual([{ result: 'duplicate' }, { result: 'ok' }]);
  expect(phone.select(selectInspection, inspectionId)).toMatchObject({
    memo: 'Truck 4',
    totalCases: 2,
    planKind: null,
  });
});

test('refuses a database from a newer app version', async () => {
  const phone = await createLaunchedPhone();
  phone.database.execSync('PRAGMA user_version = 99');

  const { failure } = await phone.restartApp();

  expect(failure.detail).toContain('schema version 99');
});

test('reports a corrupt file and does not recreate it', async () => {
  const phone = await createInstalledPhone();
  const corruptContent = 'not a database'.repeat(100);
  writeFileSync(phone.databasePath, corruptContent);

  await phone.restartApp();

  expect(phone.select(selectStartup)).toMatchObject({
    status: 'failed',
    failure: { code: 'startupFailed' },
  });
  expect(readFileSync(phone.databasePath, 'utf8')).toBe(corruptContent);
});

test('starts on the second attempt after a failed migration', async () => {
  const phone = await createInstalledPhone();
  await phone.restartApp({ failingWriteNumber: 2 });
  expect(phone.select(selectStartup).status).toBe('failed');

  await phone.dispatch(initializeApp());

  expect(phone.select(selectStartup)).toEqual({
    status: 'ready',
    failure: null,
  });
});
