import { MAX_MEMO_LENGTH, MAX_REASON_LENGTH } from '@tallybay/domain';
import { ApiError } from '../api/apiClient';

// The text that users see for each failure code.
const FAILURE_MESSAGES = {
  startupFailed:
    'Tallybay could not open its data. Nothing was erased. Check that the phone has free storage, then try again.',
  storageFailed:
    'This phone could not read or save its data. Check that it has free storage, then try again.',

  offline: 'No connection',
  connectionLost:
    'The connection dropped. Your data is still on this terminal.',
  timeout:
    'The server took too long to answer. Your data is still on this terminal.',
  serverError: 'The server has a problem. Try again in a few minutes.',
  unexpectedResponse:
    'The answer did not come from the Tallybay server. Check whether the Wi-Fi needs a sign-in.',
  requestRejected: 'The server did not accept this. Tell your admin.',

  invalidCredentials: 'ID or password incorrect',
  terminalNotRegistered: 'Terminal not registered',
  tooManyAttempts: 'Too many attempts. Try again in 15 minutes.',
  organizationMismatch:
    'This terminal holds another organization’s data. Tell your admin.',
  offlineLoginUnavailable:
    'The server can’t be reached. Your first login on this terminal needs a connection.',
  offlineLoginExpired:
    'Your last online login was more than 7 days ago. Connect to log in.',
  clockSetBack:
    'This phone’s clock is behind. Correct the date and time, or connect to log in.',
  loginRequired: 'Log in to continue.',
  passwordRequired: 'Enter your password to connect.',
  sessionExpired:
    'Your session has ended. Log in again. Your inspections are still on this terminal.',
  leadRequired: 'Only a site lead can do this.',
  logoutBlocked: 'Close or discard the open inspection before you log out.',
  resetBlocked:
    'Close and send every inspection before you reset this terminal.',

  customerUnavailable: 'This customer is no longer available. Choose another.',
  invalidShipDate: 'Choose a shipping date.',
  memoTooLong: `The memo can have up to ${MAX_MEMO_LENGTH} characters.`,
  reasonTooLong: `The reason can have up to ${MAX_REASON_LENGTH} characters.`,
  openInspectionExists: 'This customer already has an open inspection.',
  inspectionNotFound: 'This inspection is no longer on this terminal.',
  inspectionNotOpen: 'This inspection is closed and can’t be changed.',
  inspectionNotClosed:
    'Only a closed inspection that hasn’t been sent can be reopened or deleted.',
  noCountedScan: 'Scan at least one case before you close the inspection.',
  differenceReasonRequired: 'Give a reason for the difference from the plan.',
  discardBlocked: 'Only an open inspection with no cases can be discarded.',

  scanNotSaved: 'Not counted. Scan this case again.',
  scanLimitReached: 'This inspection is full. Close it and start a new one.',
  nothingToUndo: 'There is no counted case to undo.',
  scanAlreadyVoid: 'This scan is already deleted.',

  syncInProgress: 'Masters are syncing. Try again when that has finished.',
  sendInProgress: 'This inspection is being sent.',
  contentConflict:
    'The server has a different version of this inspection. A site lead can reopen and close it to replace that version.',
  uploadTooLarge:
    'The server refused this inspection as too large. Tell your admin.',

  pdfFailed: 'The quantity list could not be created.',
  printIncomplete:
    'Printing didn’t finish. If no printer was found, share the PDF instead.',
  shareFailed: 'The PDF could not be shared.',
};

/** `detail` is technical text from the server or a library, or null. */
export function createFailure(code, detail = null) {
  return { code, message: FAILURE_MESSAGES[code], detail };
}

/** Ends a thunk with the failure `code`, extended with `failureFields`. */
export class RefusalError extends Error {
  constructor(code, failureFields) {
    super(`The operation was refused with code "${code}"`);
    this.failure = { ...createFailure(code), ...failureFields };
  }
}

/** `fallbackCode` applies to the errors that adapters throw. */
export function convertToFailure(error, fallbackCode = 'storageFailed') {
  if (error instanceof RefusalError) {
    return error.failure;
  }
  const code = error instanceof ApiError ? error.code : fallbackCode;
  return createFailure(code, error.message);
}
