import {
  advanceLatestSeenTime,
  findUser,
  getLatestSeenTime,
} from '../../database/accounts';
import { defineThunk } from '../defineThunk';
import { refuseUnless } from '../preconditions';
import { findCredential } from './keychain';
import { verifyPassword } from './passwordHash';
import { beginSession } from './session';

const HOUR_MS = 60 * 60 * 1000;
const OFFLINE_LOGIN_PERIOD_MS = 7 * 24 * HOUR_MS;
const CLOCK_TOLERANCE_MS = HOUR_MS;

/**
 * Advances the latest time seen, against which offline login checks the clock.
 * Callers ignore its failure: a full disk must not block startup or logout.
 */
export const recordCurrentTime = defineThunk(({ database }) =>
  advanceLatestSeenTime(database, new Date().toISOString()),
);

export async function logInOffline(context, { loginId, password }) {
  const { database, dispatch, secureStorage } = context;
  dispatch(recordCurrentTime());

  const credential = await findCredential(secureStorage, loginId);
  const user = credential && findUser(database, credential.userId);
  refuseUnless(user, 'offlineLoginUnavailable');
  refuseUnless(
    await verifyPassword(password, credential.passwordHash),
    'invalidCredentials',
  );

  const clockLagMs = Date.parse(getLatestSeenTime(database)) - Date.now();
  refuseUnless(clockLagMs <= CLOCK_TOLERANCE_MS, 'clockSetBack');
  const loginAgeMs = Date.now() - Date.parse(user.lastOnlineLoginAt);
  refuseUnless(loginAgeMs <= OFFLINE_LOGIN_PERIOD_MS, 'offlineLoginExpired');

  await beginSession(context, { userId: user.id, token: null });
}
