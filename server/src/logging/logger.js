import pino from 'pino';
import pinoHttp from 'pino-http';

/** The injection token of the pino logger. */
export const LOGGER = Symbol('logger');

// Each serializer lists the fields to log. Headers contain tokens, and the
// other properties of a pg error contain row values and connection settings.
const SERIALIZERS = {
  req: ({ method, originalUrl, ip }) => ({ method, url: originalUrl, ip }),
  res: ({ statusCode }) => ({ statusCode }),
  err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
};

/** Creates the logger, which writes one JSON object per line to stdout. */
export function createLogger(level) {
  return pino({
    level,
    serializers: SERIALIZERS,
    timestamp: pino.stdTimeFunctions.isoTime,
  });
}

export function createRequestLogger(logger) {
  return pinoHttp({ logger, serializers: SERIALIZERS, wrapSerializers: false });
}

/** Adapts `logger` to Nest, whose `log` level lists every module and route. */
export function createNestLogger(logger) {
  return {
    log: message => logger.debug(message),
    warn: message => logger.warn(message),
    error: message => logger.error(message),
  };
}
