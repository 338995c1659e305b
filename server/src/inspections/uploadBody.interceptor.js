import { Injectable } from '@nestjs/common';
import { MAX_SCANS_PER_INSPECTION, MAX_UPLOAD_BYTES } from '@tallybay/domain';
import pLimit from 'p-limit';
import { from, lastValueFrom } from 'rxjs';
import { createPayloadTooLargeError } from '../http/apiErrors.js';
import { createBodyReader, parseJsonBody } from '../http/jsonBody.js';
import { countJsonValues } from './countJsonValues.js';

// Leaves most of the pool's 10 connections to the other routes.
const MAX_CONCURRENT_UPLOADS = 4;
// A scan has 14 values.
const MAX_JSON_VALUE_COUNT = 100 * MAX_SCANS_PER_INSPECTION;

const readBody = createBodyReader(MAX_UPLOAD_BYTES);

// JSON.parse needs over 500 MB for a body of MAX_UPLOAD_BYTES such as `[{},{},…]`.
function checkValueCount(buffer) {
  const valueCount = countJsonValues(buffer);
  if (valueCount > MAX_JSON_VALUE_COUNT) {
    throw createPayloadTooLargeError(
      `body has about ${valueCount} JSON values; the maximum is ${MAX_JSON_VALUE_COUNT}, for ${MAX_SCANS_PER_INSPECTION} scans`,
    );
  }
}

/**
 * Queues an upload once its body has arrived, so a stalled terminal delays no
 * other. Queued bodies stay unparsed, because the bytes need far less memory.
 */
@Injectable()
export class UploadBodyInterceptor {
  runQueued = pLimit(MAX_CONCURRENT_UPLOADS);

  async intercept(context, next) {
    const request = context.switchToHttp().getRequest();
    const buffer = await readBody(request);
    return from(
      this.runQueued(() => {
        checkValueCount(buffer);
        request.body = parseJsonBody(buffer);
        return lastValueFrom(next.handle());
      }),
    );
  }
}
