/** An error that the client receives as `{ code, message, ...details }`. */
export class ApiError extends Error {
  constructor({ status, code, message, details = {} }) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** `fieldErrors` maps each field's dotted path to the text that an admin reads. */
export function createValidationError(message, fieldErrors) {
  return new ApiError({
    status: 400,
    code: 'validationFailed',
    message,
    details: { fieldErrors },
  });
}

export function createAlreadyExistsError(field, value) {
  return new ApiError({
    status: 409,
    code: 'alreadyExists',
    message: `${field} "${value}" already exists`,
    details: { fieldErrors: { [field]: `${value} is already in use.` } },
  });
}

export function createPayloadTooLargeError(message) {
  return new ApiError({ status: 413, code: 'payloadTooLarge', message });
}

export function createUnknownReferenceError(field, id) {
  return new ApiError({
    status: 422,
    code: 'unknownReference',
    message: `${field} "${id}" is not a record of this organization`,
    details: { fieldErrors: { [field]: 'Choose an item from the list.' } },
  });
}

/** Returns `record`, or throws the 404 error if the lookup of `id` found none. */
export function requireRecord(record, entityName, id) {
  if (!record) {
    throw new ApiError({
      status: 404,
      code: 'notFound',
      message: `${entityName} "${id}" was not found`,
    });
  }
  return record;
}
