import { Dependencies, Injectable, SetMetadata } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { createBodyReader, parseJsonBody } from './jsonBody.js';

const MAX_BODY_BYTES = 100 * 1024;
const SKIP_JSON_BODY_KEY = Symbol('skipJsonBody');

const readBody = createBodyReader(MAX_BODY_BYTES);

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
  }

  async intercept(context, next) {
    if (!this.reflector.get(SKIP_JSON_BODY_KEY, context.getHandler())) {
      const request = context.switchToHttp().getRequest();
      request.body = parseJsonBody(await readBody(request));
    }
    return next.handle();
  }
}
