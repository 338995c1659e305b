import { promisify } from 'node:util';
import { Dependencies, Injectable, SetMetadata } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import express from 'express';
import { ApiError, createPayloadTooLargeError } from './apiErrors.js';

const DEFAULT_MAX_BODY_BYTES = 100 * 1024;
const SKIP_JSON_BODY_KEY = Symbol('skipJsonBody');

// The parser's own message quotes the body, which can contain a password.
function convertParserError({ type }, maxBytes) {
  if (type === 'entity.too.large') {
    return createPayloadTooLargeError(
      `body is larger than the maximum of ${maxBytes} bytes`,
    );
  }
  return new ApiError({
    status: 400,
    code: 'malformedJson',
    message: 'body is not a complete UTF-8 JSON object',
  });
}

/**
 * Returns an async `(request, response)` function that sets `request.body`.
 * `verify(request, response, buffer)` can throw an ApiError to prevent parsing.
 */
export function createJsonBodyParser(maxBytes, verify) {
  const parseJson = promisify(express.json({ limit: maxBytes, verify }));
  return (request, response) =>
    parseJson(request, response).catch(error => {
      throw error instanceof ApiError
        ? error
        : convertParserError(error, maxBytes);
    });
}

/** Marks a route that parses its own body. */
export function SkipJsonBody() {
  return SetMetadata(SKIP_JSON_BODY_KEY, true);
}

/** Interceptors run after guards, so a rejected request's body is never buffered. */
@Injectable()
@Dependencies(Reflector)
export class JsonBodyInterceptor {
  constructor(reflector) {
    this.reflector = reflector;
    this.parseBody = createJsonBodyParser(DEFAULT_MAX_BODY_BYTES);
  }

  async intercept(context, next) {
    if (!this.reflector.get(SKIP_JSON_BODY_KEY, context.getHandler())) {
      const httpContext = context.switchToHttp();
      await this.parseBody(httpContext.getRequest(), httpContext.getResponse());
    }
    return next.handle();
  }
}
