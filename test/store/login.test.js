import { randomUUID } from 'node:crypto';
import {
  logIn,
  logOut,
  selectHome,
  selectNeedsTerminalCode,
  selectTerminal,
  selectUser,
  sendResults,
} from '../../src/store';
import {
  createClosedInspection,
  createInstalledPhone,
  createLaunchedPhone,
  createLoggedInPhone,
  createLoggedOutPhone,
  createSyncedPhone,
} from './support/phoneBuilders';

function listStoredValues(storage) {
  return [...storage.items.values()].join();
}

async function createPhoneWithRejectedTerminal() {
  const phone = await createSyncedPhone();
  createClosedInspection(phone);
  await phone.dispatchOrThrow(logOut());
  phone.server.saveRecord('terminals', {
    id: phone.terminal.id,
    active: false,
  });
  await phone.dispatch(logIn(phone.getCredentials()));
  return phone;
}

test('binds the terminal at the first login', async () => {
  const phone = await createLaunchedPhone();
  expect(phone.select(selectNeedsTerminalCode)).toBe(true);

  const outcome = await phone.dispatch(logIn(phone.getCredentials()));

  expect(outcome).toEqual({ isOffline: false });
  expect(phone.select(selectNeedsTerminalCode)).toBe(false);
  expect(phone.select(selectTerminal)).toMatchObject({
    name: 'Dock 2',
    orgCode: 'northdock',
  });
  expect(phone.server.requests[0].body.deviceId).toBe('test-device');
});

test.each([
  [{ password: 'incorrect' }, 'ID or password incorrect'],
  [{ terminalCode: 'UNKNOWN' }, 'Terminal not registered'],
])('refuses a login with %j', async (formChanges, expectedMessage) => {
  const phone = await createLaunchedPhone();

  const { failure } = await phone.dispatch(
    logIn({ ...phone.getCredentials(), ...formChanges }),
  );

  expect(failure.message).toBe(expectedMessage);
  expect(phone.select(selectUser)).toBeNull();
  expect(phone.select(selectTerminal)).toBeNull();
});

test('uses the bound organization and terminal codes, whatever the form has', async () => {
  const phone = await createLoggedOutPhone();

  await phone.dispatchOrThrow(
    logIn({ ...phone.getCredentials(), orgCode: 'other', terminalCode: 'X' }),
  );

  expect(phone.server.requests.at(-1).body).toMatchObject({
    orgCode: 'northdock',
    terminalCode: 'DOCK-0002',
  });
});

test('keeps the login after a restart', async () => {
  const phone = await createLoggedInPhone({ role: 'lead' });

  await phone.restartApp();

  expect(phone.select(selectUser)).toMatchObject({
    displayName: 'Shift Lead',
    role: 'lead',
  });
});

test('stores the token in the keychain only', async () => {
  const { adapters, server } = await createSyncedPhone();
  const { token } = server.requests.at(-1);

  expect(listStoredValues(adapters.secureStorage)).toContain(token);
  expect(listStoredValues(adapters.settingsStorage)).not.toContain(token);
});

test('stores a salted hash instead of the password', async () => {
  const phones = [await createLoggedOutPhone(), await createLoggedOutPhone()];

  const keychains = phones.map(phone =>
    listStoredValues(phone.adapters.secureStorage),
  );
  const [firstKey, secondKey] = keychains.map(
    json => JSON.parse(json)[0].passwordHash.derivedKey,
  );

  expect(keychains.join()).not.toContain(phones[0].getCredentials().password);
  expect(firstKey).not.toBe(secondKey);
});

test('erases keychain entries that have no database, as after a reinstall', async () => {
  const earlierInstallation = await createLoggedInPhone();
  const phone = await createInstalledPhone();
  for (const entry of earlierInstallation.adapters.secureStorage.items) {
    await phone.adapters.secureStorage.setItem(...entry);
  }

  await phone.restartApp();

  expect(phone.adapters.secureStorage.items.size).toBe(0);
});

test('logs in online when a keychain entry cannot be decrypted', async () => {
  const phone = await createLoggedOutPhone();
  jest
    .spyOn(phone.adapters.secureStorage, 'getItem')
    .mockRejectedValue(new Error('Decryption failed'));

  const outcome = await phone.dispatch(logIn(phone.getCredentials()));

  expect(outcome).toEqual({ isOffline: false });
});

test('keeps the data and asks for a terminal code again after a 404', async () => {
  const phone = await createPhoneWithRejectedTerminal();

  expect(phone.select(selectUser)).toBeNull();
  expect(phone.select(selectNeedsTerminalCode)).toBe(true);
  expect(phone.select(selectHome).todayInspections).toHaveLength(1);
});

test('sends earlier inspections with their own terminalId after binding another terminal', async () => {
  const phone = await createPhoneWithRejectedTerminal();
  phone.server.saveRecord('terminals', { code: 'DOCK-0009', name: 'Dock 9' });

  await phone.dispatchOrThrow(
    logIn({ ...phone.getCredentials(), terminalCode: ' dock-0009 ' }),
  );
  await phone.dispatchOrThrow(sendResults());

  expect(phone.select(selectTerminal).name).toBe('Dock 9');
  expect(phone.server.listInspections()).toMatchObject([
    { terminalId: phone.terminal.id },
  ]);
});

test('refuses a login to another organization that has the bound code', async () => {
  const phone = await createLoggedOutPhone();
  phone.server.organization.id = randomUUID();

  const { failure } = await phone.dispatch(logIn(phone.getCredentials()));

  expect(failure.code).toBe('organizationMismatch');
  expect(phone.select(selectUser)).toBeNull();
});
