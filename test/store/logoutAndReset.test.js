import { readFileSync } from 'node:fs';
import {
  closeInspection,
  deleteInspection,
  logIn,
  logOut,
  resetTerminal,
  selectHome,
  selectMasters,
  selectSessionFailure,
  selectSettings,
  selectTerminal,
  selectUnsentCount,
  selectUser,
  sendResults,
  syncMasters,
  updateSettings,
  voidScan,
} from '../../src/store';
import { readAllTables } from '../database/support/databaseContents';
import {
  createClosedInspection,
  createLoggedOutPhone,
  createOpenInspection,
  createSyncedPhone,
  holdNextRequest,
  waitForRequest,
} from './support/phoneBuilders';

function listNonEmptyTables(database) {
  const tables = readAllTables(database);
  return Object.keys(tables).filter(name => tables[name].length > 0);
}

describe('logout', () => {
  test('is blocked by an open inspection, which the failure identifies', async () => {
    const phone = await createSyncedPhone();
    const inspection = createOpenInspection(phone);

    const { failure } = await phone.dispatch(logOut());

    expect(failure).toMatchObject({
      code: 'logoutBlocked',
      inspectionId: inspection.id,
    });
    expect(phone.select(selectUser)).not.toBeNull();
  });

  test('survives a restart', async () => {
    const phone = await createLoggedOutPhone();

    await phone.restartApp();

    expect(phone.select(selectUser)).toBeNull();
    expect(phone.adapters.secureStorage.items.has('sessionToken')).toBe(false);
  });

  test('leaves unsent inspections for the next user to send', async () => {
    const phone = await createSyncedPhone();
    createClosedInspection(phone);

    await phone.dispatchOrThrow(logOut());
    await phone.dispatchOrThrow(logIn(phone.getCredentials('lead')));
    await phone.dispatchOrThrow(sendResults());

    expect(phone.server.listInspections()).toMatchObject([
      { userId: phone.users.operator.id, sentByUserId: phone.users.lead.id },
    ]);
  });
});

describe('a 401', () => {
  test.each([
    ['syncMasters', syncMasters],
    ['sendResults', sendResults],
  ])(
    'from %s ends the session and keeps open and closed inspections',
    async (_name, createThunk) => {
      const phone = await createSyncedPhone();
      createClosedInspection(phone);
      createOpenInspection(phone, { labels: ['MF012000002'] });
      phone.server.revokeTokens();

      await phone.dispatch(createThunk());
      expect(phone.select(selectSessionFailure).code).toBe('sessionExpired');
      await phone.restartApp();

      expect(phone.select(selectUser)).toBeNull();
      expect(phone.select(selectHome).todayCases).toBe(2);
      expect([...phone.adapters.secureStorage.items.keys()]).toEqual([
        'credentials',
      ]);
    },
  );

  test('lets another user continue the open inspection, and records who scanned and voided', async () => {
    const phone = await createSyncedPhone();
    const inspection = createOpenInspection(phone, { labels: ['MF012000001'] });
    const inspectionId = inspection.id;
    phone.server.revokeTokens();
    await phone.dispatch(syncMasters());

    await phone.dispatchOrThrow(logIn(phone.getCredentials('lead')));
    inspection.scanLabel('MF012000002');
    phone.dispatchOrThrow(voidScan({ inspectionId, sequenceNumber: 1 }));
    phone.dispatchOrThrow(closeInspection({ inspectionId }));
    await phone.dispatchOrThrow(sendResults());

    const { operator, lead } = phone.users;
    expect(phone.server.listInspections()[0].scans).toMatchObject([
      { userId: operator.id, voidedByUserId: lead.id },
      { userId: lead.id, voidedByUserId: null },
    ]);
  });

  test('for the token of an earlier session does not end the current one', async () => {
    const phone = await createSyncedPhone();
    const releaseRequest = holdNextRequest(phone, { refusal: 401 });
    const masterSync = phone.dispatch(syncMasters());
    await waitForRequest(phone, '/masters', 2);
    await phone.dispatchOrThrow(logOut());
    await phone.dispatchOrThrow(logIn(phone.getCredentials('lead')));

    releaseRequest();
    await masterSync;

    expect(phone.select(selectUser).role).toBe('lead');
  });
});

describe('resetTerminal', () => {
  test('erases the database, the keychain and the settings', async () => {
    const phone = await createSyncedPhone({ role: 'lead' });
    createClosedInspection(phone);
    await phone.dispatchOrThrow(sendResults());
    await phone.dispatchOrThrow(updateSettings({ defaultPaper: 'Letter' }));

    await phone.dispatchOrThrow(resetTerminal());

    expect(listNonEmptyTables(phone.database)).toEqual(['sync_state']);
    expect(phone.adapters.secureStorage.items.size).toBe(0);
    expect(phone.adapters.settingsStorage.items.size).toBe(0);
    expect(phone.select(selectTerminal)).toBeNull();
    expect(phone.select(selectHome).todayInspections).toEqual([]);
    expect(phone.select(selectMasters).lastMasterSyncAt).toBeNull();
    expect(phone.select(selectSettings).defaultPaper).toBe('A4');
  });

  test('leaves no label text in the database files', async () => {
    const phone = await createSyncedPhone({ role: 'lead' });
    createClosedInspection(phone, { labels: ['MF012000001'] });
    await phone.dispatchOrThrow(sendResults());

    await phone.dispatchOrThrow(resetTerminal());

    const filePaths = [phone.databasePath, `${phone.databasePath}-wal`];
    expect(
      filePaths.filter(filePath =>
        readFileSync(filePath).includes('MF012000001'),
      ),
    ).toEqual([]);
  });

  test('leaves foreign keys enforced', async () => {
    const phone = await createSyncedPhone({ role: 'lead' });

    await phone.dispatchOrThrow(resetTerminal());

    expect(phone.database.getFirstSync('PRAGMA foreign_keys')).toEqual({
      foreign_keys: 1,
    });
  });

  test('is followed by a full master sync', async () => {
    const phone = await createSyncedPhone({ role: 'lead' });
    await phone.dispatchOrThrow(resetTerminal());

    await phone.dispatchOrThrow(logIn(phone.getCredentials()));
    await phone.dispatchOrThrow(syncMasters());

    expect(phone.select(selectMasters).storeCount).toBe(5);
  });

  test('requires a lead', async () => {
    const phone = await createSyncedPhone();

    const { failure } = await phone.dispatch(resetTerminal());

    expect(failure.code).toBe('leadRequired');
  });

  test.each([
    ['open', createOpenInspection],
    ['closed', createClosedInspection],
  ])(
    'is refused while an inspection is %s',
    async (_state, createInspection) => {
      const phone = await createSyncedPhone({ role: 'lead' });
      createInspection(phone);

      const { failure } = await phone.dispatch(resetTerminal());

      expect(failure.code).toBe('resetBlocked');
    },
  );

  test('is refused while a cancellation is queued', async () => {
    const phone = await createSyncedPhone({ role: 'lead' });
    const inspection = createClosedInspection(phone);
    phone.server.queueSwitches({ isResponseDropped: true });
    await phone.dispatchOrThrow(sendResults());
    phone.dispatchOrThrow(deleteInspection(inspection.id));

    const { failure } = await phone.dispatch(resetTerminal());

    expect(failure.code).toBe('resetBlocked');
    expect(phone.select(selectUnsentCount)).toBe(1);
  });

  test('is refused during a master sync', async () => {
    const phone = await createSyncedPhone({ role: 'lead' });
    const masterSync = phone.dispatch(syncMasters());

    const { failure } = await phone.dispatch(resetTerminal());
    await masterSync;

    expect(failure.code).toBe('syncInProgress');
  });
});
