import { formatQuantity, MAX_IMPORT_FILE_BYTES } from '@tallybay/domain';
import { ApiError, createValidationError } from '../http/apiErrors.js';

const STATUSES_BY_FILE_ERROR_CODE = {
  payloadTooLarge: 413,
  tooManyRows: 413,
  unreadableFile: 422,
};

export function createFileError({ code, message }) {
  const status = STATUSES_BY_FILE_ERROR_CODE[code];
  return new ApiError({ status, code, message });
}

export function createFileSizeError() {
  return createFileError({
    code: 'payloadTooLarge',
    message: `The file is larger than ${MAX_IMPORT_FILE_BYTES / 2 ** 20} MB. Delete the sheets and columns that the import does not need.`,
  });
}

export function createFileTooComplexError() {
  return createFileError({
    code: 'payloadTooLarge',
    message:
      'The file has too many cells to open. Delete the sheets and columns that the import does not need, or save the sheet as CSV.',
  });
}

export function createMissingFileError() {
  return createValidationError(
    'file is missing; send it as the multipart field "file"',
    { file: 'Choose a file.' },
  );
}

export function createImportRejectedError(preview) {
  const { tableError, counts, rows } = preview;
  const firstErrorRow = rows.find(({ status }) => status === 'error');
  const cause =
    tableError ??
    `The file has ${formatQuantity(counts.error, 'row')} with an error. Row ${firstErrorRow.rowNumber} (${firstErrorRow.excerpt}): ${firstErrorRow.message}`;
  return new ApiError({
    status: 422,
    code: 'importRejected',
    message: `Nothing was imported. ${cause}`,
    details: preview,
  });
}
