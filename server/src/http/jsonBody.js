import { promisify } from 'node:util';
import express from 'express';
import { ApiError, createPayloadTooLargeError } from './apiErrors.js';

// JSON.parse's own message quotes the body, which can contain a password.
function createMalformedJsonError() {
  return new ApiError({
    status: 400,
    code: 'malformedJson',
    message: 'body is not complete UTF-8 JSON',
  });
}

/** Returns `readBody(request)`, which resolves to a Buffer that is empty without a JSON body. */
export function createBodyReader(maxBytes) {
  const runMiddleware = promisify(
    express.raw({ type: 'application/json', limit: maxBytes }),
  );
  return async function readBody(request) {
    await runMiddleware(request, request.res).catch(({ type }) => {
      throw type === 'entity.too.large'
        ? createPayloadTooLargeError(
            `body is larger than the maximum of ${maxBytes} bytes`,
          )
        : createMalformedJsonError();
    });
    return request.body ?? Buffer.alloc(0);
  };
}

/** Returns undefined for an empty `buffer`. */
export function parseJsonBody(buffer) {
  try {
    return buffer.length > 0
      ? JSON.parse(new TextDecoder().decode(buffer))
      : undefined;
  } catch {
    throw createMalformedJsonError();
  }
}
