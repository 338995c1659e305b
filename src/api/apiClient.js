import axios from 'axios';

/** A failed request. `code` is a failure code, and `message` is technical text. */
export class ApiError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

function throwTransportError(error) {
  const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'connectionLost';
  throw new ApiError(code, error.message);
}

/** Creates an axios client that resolves for every HTTP status. */
export function createApiClient(serverUrl) {
  const apiClient = axios.create({
    baseURL: serverUrl,
    validateStatus: () => true,
    transitional: { clarifyTimeoutError: true },
  });
  apiClient.interceptors.response.use(undefined, throwTransportError);
  return apiClient;
}

export function buildAuthorizationHeader(token) {
  return { Authorization: `Bearer ${token}` };
}

/**
 * Creates the ApiError for a `response` that isn't the route's success.
 * `routeFailureCode` is set when the route has its own meaning for it.
 */
export function createResponseError({ status, data }, routeFailureCode) {
  // Proxies and captive portals respond with any status, but not with this body.
  const isApiResponse =
    typeof data?.code === 'string' && typeof data.message === 'string';
  const message = isApiResponse
    ? `HTTP ${status}: ${data.message}`
    : `HTTP ${status}`;

  if (routeFailureCode) {
    return new ApiError(routeFailureCode, message);
  }
  if (status >= 500) {
    return new ApiError('serverError', message);
  }
  const isRejection = isApiResponse && status >= 400;
  return new ApiError(
    isRejection ? 'requestRejected' : 'unexpectedResponse',
    message,
  );
}
