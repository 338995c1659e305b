import { formatQuantity } from '@tallybay/domain';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again in a moment.';
const MESSAGES_BY_CODE = {
  internalError: UNEXPECTED_ERROR_MESSAGE,
  invalidCredentials: 'ID or password incorrect',
  lastAdmin: 'This is the last active admin. Add another admin first.',
  notFound: 'This record wasn’t found. Reload the page.',
  registrationDisabled: 'This server doesn’t accept new organizations.',
};

/** Returns the text to show for an RTK Query `error`. */
export function getErrorMessage({ status, data }) {
  if (status === 'FETCH_ERROR') {
    return 'The server can’t be reached. Check the connection and try again.';
  }
  if (data?.code === 'tooManyAttempts') {
    const minuteCount = Math.ceil(data.retryAfterSeconds / 60);
    return `Too many attempts. Try again in ${formatQuantity(minuteCount, 'minute')}.`;
  }
  return (
    MESSAGES_BY_CODE[data?.code] ?? data?.message ?? UNEXPECTED_ERROR_MESSAGE
  );
}

export function isSessionExpired(error) {
  return error?.status === 401 && error.data?.code === 'unauthorized';
}
