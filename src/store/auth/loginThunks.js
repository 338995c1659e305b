import { requestLogin } from '../../api/loginApi';
import { saveOnlineLogin } from '../../database/accounts';
import { defineAsyncThunk } from '../defineThunk';
import { createFailure } from '../failures';
import { refuseUnless, requireConnection, requireUser } from '../preconditions';
import {
  selectNeedsTerminalCode,
  selectTerminal,
  selectUser,
  terminalRejected,
} from './authSlice';
import { eraseCredential, findCredential, saveCredential } from './keychain';
import { logInOffline } from './offlineLogin';
import { hashPassword, verifyPassword } from './passwordHash';
import { beginSession, endSession } from './session';

// After these failures, the API has not evaluated the credentials.
const OFFLINE_FALLBACK_CODES = [
  'offline',
  'connectionLost',
  'timeout',
  'serverError',
  'unexpectedResponse',
];

async function buildLoginRequest({ deviceInfo, getState }, form) {
  const terminal = selectTerminal(getState());
  const enteredTerminalCode =
    selectNeedsTerminalCode(getState()) && form.terminalCode?.trim();
  return {
    orgCode: terminal?.orgCode ?? form.orgCode.trim(),
    loginId: form.loginId.trim(),
    password: form.password,
    terminalCode: enteredTerminalCode || terminal?.code,
    deviceId: await deviceInfo.getUniqueId(),
  };
}

// A rejected password that matches the cached hash was changed or deactivated
// on the server. Any other is a typing error and must not disable offline login.
async function revokeMatchingCredential(context, { loginId, password }) {
  const credential = await findCredential(context.secureStorage, loginId);
  if (credential && (await verifyPassword(password, credential.passwordHash))) {
    await eraseCredential(context.secureStorage, credential);
    await endOfflineSession(context, 'invalidCredentials');
  }
}

async function endOfflineSession(context, failureCode) {
  if (selectUser(context.getState())) {
    await endSession(context, createFailure(failureCode));
  }
}

async function requestSession(context, form) {
  const loginRequest = await buildLoginRequest(context, form);
  try {
    return await requestLogin(context.apiClient, loginRequest);
  } catch (error) {
    if (error.code === 'invalidCredentials') {
      await revokeMatchingCredential(context, form);
    } else if (error.code === 'terminalNotRegistered') {
      context.dispatch(terminalRejected());
      await endOfflineSession(context, error.code);
    }
    throw error;
  }
}

const logInOnline = defineAsyncThunk(async (context, form) => {
  const { database, getState, secureStorage } = context;
  requireConnection(context);
  const userAtRequest = selectUser(getState());
  const session = await requestSession(context, form);
  const passwordHash = await hashPassword(form.password);

  // A response that arrives after a logout must not log that user in again.
  refuseUnless(
    selectUser(getState())?.id === userAtRequest?.id,
    'loginRequired',
  );
  const terminal = selectTerminal(getState());
  refuseUnless(
    !terminal || terminal.orgId === session.organization.id,
    'organizationMismatch',
  );

  const { id: userId, loginId } = session.user;
  saveOnlineLogin(database, session, new Date().toISOString());
  await saveCredential(secureStorage, { userId, loginId, passwordHash });
  await beginSession(context, { userId, token: session.token });
  return { isOffline: false };
});

/** `form` is `{ orgCode, loginId, password, terminalCode }`. */
export const logIn = defineAsyncThunk(async (context, form) => {
  const outcome = await context.dispatch(logInOnline(form));
  if (!OFFLINE_FALLBACK_CODES.includes(outcome.failure?.code)) {
    return outcome;
  }
  await logInOffline(context, form);
  return { isOffline: true };
});

/** Obtains a token for the current user, who logged in offline. */
export const confirmPassword = defineAsyncThunk(async (context, password) => {
  const { loginId } = requireUser(context);
  return context.dispatch(logInOnline({ loginId, password }));
});
