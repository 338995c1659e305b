import { Catch, Dependencies, HttpException } from '@nestjs/common';
import { LOGGER } from '../logging/logger.js';
import { ApiError } from './apiErrors.js';

// Codes for the client errors that Nest and Express raise.
const CODES_BY_STATUS = {
  403: 'forbidden',
  404: 'notFound',
  413: 'payloadTooLarge',
};

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof HttpException && error.getStatus() < 500) {
    const status = error.getStatus();
    const code = CODES_BY_STATUS[status] ?? 'badRequest';
    return new ApiError({ status, code, message: error.message });
  }
  return new ApiError({
    status: 500,
    code: 'internalError',
    message: 'the request failed; the server log has the cause',
  });
}

@Catch()
@Dependencies(LOGGER)
export class ApiExceptionFilter {
  constructor(logger) {
    this.logger = logger;
  }

  catch(error, host) {
    const response = host.switchToHttp().getResponse();
    const { status, code, message, details } = convertToApiError(error);
    if (status >= 500) {
      this.logger.error(error);
    }
    if (response.headersSent) {
      // Ending the response normally would make a partial download look whole.
      response.destroy();
      return;
    }
    if (details.retryAfterSeconds) {
      response.set('Retry-After', details.retryAfterSeconds);
    }
    response.status(status).json({ code, message, ...details });
  }
}
