import { formatCount, MAX_IMPORT_ROW_COUNT } from '@tallybay/domain';

// Reading stops here. The margin is for titles, repeated headers and totals;
// the exact limit applies once those rows are identified.
export const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT * 1.1;

/** A fault of the whole file. Admins read `message`. */
export class FileError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

export function createTooManyRowsError() {
  return new FileError(
    'tooManyRows',
    `The file has more than ${formatCount(MAX_IMPORT_ROW_COUNT)} rows, which is the most that one import takes.`,
  );
}

export function createUnreadableFileError() {
  return new FileError(
    'unreadableFile',
    'The file is not a readable xlsx or CSV file, or it contains control characters. Open it in a spreadsheet program and save it as xlsx or CSV UTF-8, without a password.',
  );
}
