import { ApiError } from '../http/apiErrors.js';

/** The phone treats this error as success, so no other upload error may be a 409. */
export function createAlreadyReceivedError({ id, revision }) {
  return new ApiError({
    status: 409,
    code: 'alreadyReceived',
    message: `inspection ${id} with the content of revision ${revision} is already stored`,
    details: { id, revision },
  });
}

export function createContentConflictError({ id, revision }, storedRevision) {
  return new ApiError({
    status: 422,
    code: 'contentConflict',
    message: `revision is ${revision}, but inspection ${id} is stored at revision ${storedRevision} with different content`,
  });
}
