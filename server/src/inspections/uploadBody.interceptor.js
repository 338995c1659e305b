import { Injectable } from '@nestjs/common';
import { MAX_SCANS_PER_INSPECTION, MAX_UPLOAD_BYTES } from '@tallybay/domain';
import pLimit from 'p-limit';
import { from, lastValueFrom } from 'rxjs';
import { createPayloadTooLargeError } from '../http/apiErrors.js';
import { createJsonBodyParser } from '../http/jsonBody.interceptor.js';
import { countJsonValues } from './countJsonValues.js';

// Leaves most of the pool's 10 connections to the other routes.
const MAX_CONCURRENT_UPLOADS = 4;
// A scan has 14 values.
const MAX_JSON_VALUE_COUNT = 100 * MAX_SCANS_PER_INSPECTION;

// JSON.parse needs over 500 MB for a body of MAX_UPLOAD_BYTES such as `[{},{},…]`.
function checkValueCount(request, response, buffer) {
  const valueCount = countJsonValues(buffer);
  if (valueCount > MAX_JSON_VALUE_COUNT) {
    throw createPayloadTooLargeError(
      `body has about ${valueCount} JSON values; the maximum is ${MAX_JSON_VALUE_COUNT}, for ${MAX_SCANS_PER_INSPECTION} scans`,
    );
  }
}

/** Queues an upload only once its body has arrived, so a slow terminal delays no other. */
@Injectable()
export class UploadBodyInterceptor {
  parseBody = createJsonBodyParser(MAX_UPLOAD_BYTES, checkValueCount);
  runQueued = pLimit(MAX_CONCURRENT_UPLOADS);

  async intercept(context, next) {
    const httpContext = context.switchToHttp();
    await this.parseBody(httpContext.getRequest(), httpContext.getResponse());
    return from(this.runQueued(() => lastValueFrom(next.handle())));
  }
}
