import {
  confirmPassword,
  logIn,
  logOut,
  selectNeedsTerminalCode,
  selectUser,
  sendResults,
  syncMasters,
} from '../../src/store';
import {
  createClosedInspection,
  createSyncedPhone,
  holdNextRequest,
  waitForRequest,
} from './support/phoneBuilders';

async function createPhoneWithOfflineSession() {
  const phone = await createSyncedPhone();
  await phone.dispatchOrThrow(logOut());
  phone.server.queueSwitches({ isOffline: true });
  await phone.dispatchOrThrow(logIn(phone.getCredentials()));
  return phone;
}

test('survives a restart', async () => {
  const phone = await createPhoneWithOfflineSession();

  await phone.restartApp();

  expect(phone.select(selectUser).loginId).toBe('op-014');
});

test.each([
  ['syncMasters', syncMasters],
  ['sendResults', sendResults],
])(
  'runs %s only after the password is confirmed',
  async (_name, createThunk) => {
    const phone = await createPhoneWithOfflineSession();
    createClosedInspection(phone);
    expect((await phone.dispatch(createThunk())).failure.code).toBe(
      'passwordRequired',
    );

    await phone.dispatchOrThrow(
      confirmPassword(phone.getCredentials().password),
    );

    expect((await phone.dispatch(createThunk())).failure).toBeUndefined();
  },
);

test('continues after a mistyped confirmation', async () => {
  const phone = await createPhoneWithOfflineSession();

  const { failure } = await phone.dispatch(confirmPassword('typo'));

  expect(failure.code).toBe('invalidCredentials');
  expect(phone.select(selectUser)).not.toBeNull();
});

test('ends when the confirmation shows that the user was deactivated', async () => {
  const phone = await createPhoneWithOfflineSession();
  phone.server.saveRecord('users', {
    id: phone.users.operator.id,
    active: false,
  });

  await phone.dispatch(confirmPassword(phone.getCredentials().password));

  expect(phone.select(selectUser)).toBeNull();
});

test('ends and asks for a terminal code when the confirmation gets a 404', async () => {
  const phone = await createPhoneWithOfflineSession();
  phone.server.saveRecord('terminals', {
    id: phone.terminal.id,
    active: false,
  });

  await phone.dispatch(confirmPassword(phone.getCredentials().password));

  expect(phone.select(selectUser)).toBeNull();
  expect(phone.select(selectNeedsTerminalCode)).toBe(true);
});

test('stays ended when a confirmation succeeds after the logout', async () => {
  const phone = await createPhoneWithOfflineSession();
  const releaseRequest = holdNextRequest(phone);
  const confirmation = phone.dispatch(
    confirmPassword(phone.getCredentials().password),
  );
  await waitForRequest(phone, '/auth/login', 3);

  await phone.dispatchOrThrow(logOut());
  releaseRequest();
  await confirmation;

  expect(phone.select(selectUser)).toBeNull();
});
