import {
  applyDecorators,
  PayloadTooLargeException,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { MAX_IMPORT_FILE_BYTES } from '@tallybay/domain';
import {
  createFileSizeError,
  createMissingFileError,
} from './imports.errors.js';

const LIMITS = { fileSize: MAX_IMPORT_FILE_BYTES, files: 1, fields: 0 };

class RequiredFileInterceptor extends FileInterceptor('file', {
  limits: LIMITS,
}) {
  async intercept(context, next) {
    const response = await super.intercept(context, next).catch(error => {
      throw error instanceof PayloadTooLargeException
        ? createFileSizeError()
        : error;
    });
    if (!context.switchToHttp().getRequest().file) {
      throw createMissingFileError();
    }
    return response;
  }
}

/** Marks a route whose body is one file, in the multipart field `file`. */
export function FileUpload() {
  return applyDecorators(
    UseInterceptors(RequiredFileInterceptor),
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' } },
      },
    }),
  );
}
