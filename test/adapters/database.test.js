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

function loadAdapterWithRows(rows) {
  const executeSync = jest.fn(() => ({ changes: 1, getAllSync: () => rows }));
  const prepareSync = jest.fn(() => ({ executeSync }));
  return { ...loadAdapter({ prepareSync }), prepareSync, executeSync };
}

test.each(['runSync', 'getFirstSync', 'getAllSync'])(
  '%s prepares a statement once, and binds the parameters of each call',
  methodName => {
    const { database, prepareSync, executeSync } = loadAdapterWithRows([]);
    database[methodName]('SELECT ?', ['a']);
    database[methodName]('SELECT ?', ['b']);
    expect(prepareSync.mock.calls).toEqual([['SELECT ?']]);
    expect(executeSync.mock.calls).toEqual([[['a']], [['b']]]);
  },
);

test.each([
  [[{ id: 'a' }, { id: 'b' }], { id: 'a' }],
  [[], null],
])('getFirstSync reads the rows %j and returns %j', (rows, expectedRow) => {
  const { database } = loadAdapterWithRows(rows);
  expect(database.getFirstSync('SELECT id FROM stores')).toEqual(expectedRow);
});

test('runSync reads the cursor to its end and returns the change count', () => {
  const { database } = loadAdapterWithRows([{ id: 'a' }]);
  expect(database.runSync('DELETE FROM scans RETURNING id')).toMatchObject({
    changes: 1,
    rows: [{ id: 'a' }],
  });
});

test('runs a transaction on the connection', () => {
  const { database } = loadAdapter({ withTransactionSync: task => task() });
  const task = jest.fn();
  database.withTransactionSync(task);
  expect(task).toHaveBeenCalledTimes(1);
});
