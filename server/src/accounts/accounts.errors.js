import { ApiError, createValidationError } from '../http/apiErrors.js';

/** Identical for every cause, so that it reveals no organization or login ID. */
export function createInvalidCredentialsError() {
  return new ApiError({
    status: 401,
    code: 'invalidCredentials',
    message: 'the credentials do not match an active account',
  });
}

export function createIncorrectPasswordError() {
  return createValidationError('password is not the current password', {
    password: 'This is not your current password.',
  });
}

export function createUnauthorizedError(sessionKind) {
  return new ApiError({
    status: 401,
    code: 'unauthorized',
    message: `the route requires a valid ${sessionKind} session`,
  });
}

export function createRegistrationDisabledError() {
  return new ApiError({
    status: 403,
    code: 'registrationDisabled',
    message: 'registration is disabled on this server',
  });
}

export function createTerminalNotRegisteredError(terminalCode) {
  return new ApiError({
    status: 404,
    code: 'terminalNotRegistered',
    message: `terminalCode "${terminalCode}" is unknown, inactive or bound to another deviceId`,
  });
}

export function createLastAdminError(adminId) {
  return new ApiError({
    status: 409,
    code: 'lastAdmin',
    message: `admin "${adminId}" is the last active admin and cannot be deactivated`,
  });
}

export function createTooManyAttemptsError(retryAfterSeconds) {
  return new ApiError({
    status: 429,
    code: 'tooManyAttempts',
    message: `too many attempts; retry after ${retryAfterSeconds} seconds`,
    details: { retryAfterSeconds },
  });
}
