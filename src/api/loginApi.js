import { API_PATHS, LOGIN_TIMEOUT_MS } from '../config/apiConfig';
import { createResponseError } from './apiClient';

const REFUSAL_CODES = [
  'invalidCredentials',
  'terminalNotRegistered',
  'tooManyAttempts',
];
const SESSION_FIELDS = ['token', 'user', 'terminal', 'organization'];

/** Resolves to `{ token, user, terminal, organization }`. */
export async function requestLogin(apiClient, loginRequest) {
  const response = await apiClient.post(API_PATHS.login, loginRequest, {
    timeout: LOGIN_TIMEOUT_MS,
  });
  const { status, data } = response;
  if (status === 200 && SESSION_FIELDS.every(field => data?.[field])) {
    return data;
  }
  throw createResponseError(
    response,
    REFUSAL_CODES.find(code => code === data?.code),
  );
}
