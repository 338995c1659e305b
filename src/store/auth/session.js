import { findTerminal, findUser } from '../../database/accounts';
import { createFailure, RefusalError } from '../failures';
import { refuseUnless } from '../preconditions';
import { sessionEnded, sessionLoaded } from './authSlice';
import {
  eraseAllCredentials,
  eraseToken,
  readToken,
  saveToken,
} from './keychain';

const LOGGED_IN_USER_KEY = 'loggedInUserId';

function loadSession({ database, dispatch }, userId) {
  dispatch(
    sessionLoaded({
      terminal: findTerminal(database),
      user: findUser(database, userId),
    }),
  );
}

function eraseSession({ secureStorage, settingsStorage }) {
  return Promise.all([
    settingsStorage.removeItem(LOGGED_IN_USER_KEY),
    eraseToken(secureStorage),
  ]);
}

export async function eraseSessionAndCredentials(context) {
  await eraseSession(context);
  await eraseAllCredentials(context.secureStorage);
}

export async function restoreSession(context) {
  // On iOS, keychain entries outlive an uninstall and the database doesn't.
  if (!findTerminal(context.database)) {
    await eraseSessionAndCredentials(context);
  }
  const userId = await context.settingsStorage.getItem(LOGGED_IN_USER_KEY);
  loadSession(context, userId);
}

/** `token` is null for an offline login. */
export async function beginSession(context, { userId, token }) {
  const { secureStorage, settingsStorage } = context;
  // The token changes first, so a crash can't leave a user with another's token.
  await (token ? saveToken(secureStorage, token) : eraseToken(secureStorage));
  await settingsStorage.setItem(LOGGED_IN_USER_KEY, userId);
  loadSession(context, userId);
}

/** `failure` is the reason that Login shows, or null after a logout. */
export async function endSession(context, failure) {
  await eraseSession(context);
  context.dispatch(sessionEnded(failure));
}

export async function requireToken({ secureStorage }) {
  const token = await readToken(secureStorage);
  refuseUnless(token, 'passwordRequired');
  return token;
}

/** Ends the session and the calling thunk if `error` is a 401 for `token`. */
export async function refuseIfUnauthorized(context, error, token) {
  if (error.code !== 'sessionExpired') {
    return;
  }
  // A late response to an earlier session's request must not end this one.
  if (token === (await readToken(context.secureStorage))) {
    await endSession(context, createFailure('sessionExpired'));
  }
  throw new RefusalError('sessionExpired');
}
