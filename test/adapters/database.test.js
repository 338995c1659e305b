jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/documents/SQLite',
  openDatabaseSync: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  mkdir: jest.fn(async () => {}),
}));

function loadAdapter(connection = { execSync() {} }) {
  jest.resetModules();
  const { openDatabaseSync } = require('expo-sqlite');
  const { mkdir } = require('@dr.pogodin/react-native-fs');
  const { database } = require('../../src/adapters/database');
  openDatabaseSync.mockReturnValue(connection);
  return { database, openDatabaseSync, mkdir };
}

test('does not open the file at import', () => {
  expect(loadAdapter().openDatabaseSync).not.toHaveBeenCalled();
});

test('opens one dedicated connection for all statements', () => {
  const { database, openDatabaseSync } = loadAdapter();
  database.execSync('SELECT 1');
  database.execSync('SELECT 2');
  expect(openDatabaseSync.mock.calls).toEqual([
    ['tallybay.db', { useNewConnection: true }],
  ]);
});

test('opens the file again after a failure', () => {
  const { database, openDatabaseSync } = loadAdapter();
  openDatabaseSync.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  expect(() => database.execSync('SELECT 1')).toThrow('unable to open');
  expect(() => database.execSync('SELECT 1')).not.toThrow();
});

test('excludes the database directory from iCloud backup', () => {
  const { database, mkdir } = loadAdapter();
  database.execSync('SELECT 1');
  expect(mkdir).toHaveBeenCalledWith('/documents/SQLite', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test.each([
  ['runSync', ['DELETE FROM scans WHERE id = ?', ['a']]],
  ['getFirstSync', ['SELECT $id', { $id: 'a' }]],
  ['getAllSync', ['SELECT ?', ['a']]],
  ['withTransactionSync', [() => {}]],
])('forwards %s to the connection', (methodName, callArguments) => {
  const connection = { [methodName]: jest.fn(() => 'result') };
  const { database } = loadAdapter(connection);
  expect(database[methodName](...callArguments)).toBe('result');
  expect(connection[methodName]).toHaveBeenCalledWith(...callArguments);
});
