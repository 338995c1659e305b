import { logIn, logOut, selectUser, watchNetworkStatus } from '../../src/store';
import { setSystemClock } from '../support/systemClock';
import { createLoggedOutPhone } from './support/phoneBuilders';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function shiftClock(durationMs) {
  setSystemClock(new Date(Date.now() + durationMs));
}

function logInWithoutServer(phone, formChanges) {
  phone.server.queueSwitches({ isOffline: true });
  return phone.dispatch(logIn({ ...phone.getCredentials(), ...formChanges }));
}

test.each([
  ['a network error', { isOffline: true }],
  ['a 503', { refusal: 503 }],
  ['an HTML page', { refusal: 'html' }],
])('logs in offline after %s', async (_description, switches) => {
  const phone = await createLoggedOutPhone();
  phone.server.setSwitches(switches);

  const outcome = await phone.dispatch(logIn(phone.getCredentials()));

  expect(outcome).toEqual({ isOffline: true });
  expect(phone.select(selectUser).loginId).toBe('op-014');
});

test('logs in offline after a timeout', async () => {
  const phone = await createLoggedOutPhone();
  phone.server.setSwitches({ delayMs: DAY_MS });
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });

  const outcomePromise = phone.dispatch(logIn(phone.getCredentials()));
  await jest.advanceTimersByTimeAsync(15000);

  expect(await outcomePromise).toEqual({ isOffline: true });
});

test.each([
  [401, 'requestRejected'],
  [429, 'tooManyAttempts'],
])(
  'does not log in offline after the API responds %i',
  async (status, expectedCode) => {
    const phone = await createLoggedOutPhone();
    phone.server.setSwitches({ refusal: status });

    const { failure } = await phone.dispatch(logIn(phone.getCredentials()));

    expect(failure.code).toBe(expectedCode);
    expect(phone.select(selectUser)).toBeNull();
  },
);

test('sends no login request when the phone reports no connection', async () => {
  const phone = await createLoggedOutPhone();
  phone.dispatch(watchNetworkStatus());
  phone.adapters.networkStatus.setOnline(false);

  const outcome = await phone.dispatch(logIn(phone.getCredentials()));

  expect(outcome).toEqual({ isOffline: true });
  expect(phone.server.requests).toHaveLength(1);
});

test.each([
  { loginId: ' OP-014 ' },
  { loginId: 'ｏｐ－０１４' },
  { password: 'ｏｐｅｒａｔｏｒ-password' },
])('accepts %j, as the server does', async formChanges => {
  const phone = await createLoggedOutPhone();

  const outcome = await logInWithoutServer(phone, formChanges);

  expect(outcome).toEqual({ isOffline: true });
});

test('refuses an incorrect password', async () => {
  const phone = await createLoggedOutPhone();

  const { failure } = await logInWithoutServer(phone, {
    password: 'incorrect',
  });

  expect(failure.code).toBe('invalidCredentials');
});

test('refuses a user who has not logged in on this terminal', async () => {
  const phone = await createLoggedOutPhone();

  const { failure } = await logInWithoutServer(
    phone,
    phone.getCredentials('lead'),
  );

  expect(failure.code).toBe('offlineLoginUnavailable');
});

test('expires 7 days after the online login, despite a later offline login', async () => {
  const phone = await createLoggedOutPhone();
  shiftClock(7 * DAY_MS - 10 * MINUTE_MS);
  expect(await logInWithoutServer(phone)).toEqual({ isOffline: true });
  await phone.dispatchOrThrow(logOut());
  shiftClock(20 * MINUTE_MS);

  const { failure } = await logInWithoutServer(phone);

  expect(failure.code).toBe('offlineLoginExpired');
});

test.each([
  [55, undefined],
  [65, 'clockSetBack'],
])(
  'gives a clock %i minutes behind the latest time seen the failure code %s',
  async (minuteCount, expectedCode) => {
    const phone = await createLoggedOutPhone();
    shiftClock(DAY_MS);
    await phone.restartApp();
    shiftClock(-minuteCount * MINUTE_MS);

    const { failure } = await logInWithoutServer(phone);

    expect(failure?.code).toBe(expectedCode);
  },
);

test('stays refused when the clock is set back after an expired attempt', async () => {
  const phone = await createLoggedOutPhone();
  shiftClock(8 * DAY_MS);
  await logInWithoutServer(phone);
  shiftClock(-7 * DAY_MS);

  const { failure } = await logInWithoutServer(phone);

  expect(failure.code).toBe('clockSetBack');
});

test('resets the latest time seen at an online login', async () => {
  const phone = await createLoggedOutPhone();
  shiftClock(-DAY_MS);
  await phone.dispatchOrThrow(logIn(phone.getCredentials()));
  await phone.dispatchOrThrow(logOut());

  expect(await logInWithoutServer(phone)).toEqual({ isOffline: true });
});

test('erases the cached hash when the server rejects the password that matches it', async () => {
  const phone = await createLoggedOutPhone();
  phone.server.saveRecord('users', {
    id: phone.users.operator.id,
    active: false,
  });
  await phone.dispatch(logIn(phone.getCredentials()));

  const { failure } = await logInWithoutServer(phone);

  expect(failure.code).toBe('offlineLoginUnavailable');
});

test('keeps the cached hash when the server rejects a mistyped password', async () => {
  const phone = await createLoggedOutPhone();
  await phone.dispatch(logIn({ ...phone.getCredentials(), password: 'typo' }));

  expect(await logInWithoutServer(phone)).toEqual({ isOffline: true });
});
