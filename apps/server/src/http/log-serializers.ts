import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyLoggerOptions } from 'fastify';

/** Logs hold no headers, query strings, bodies or SQL parameters, since each can contain a secret. */
export const LOG_SERIALIZERS: FastifyLoggerOptions['serializers'] = {
  req: (request) => ({ method: request.method, url: request.url.split('?')[0] }),
  err(error) {
    // A DrizzleQueryError quotes the query's parameters; its cause does not.
    const {
      name,
      message,
      stack = '',
    } = error instanceof DrizzleQueryError && error.cause ? error.cause : error;
    return { type: name, message, stack };
  },
};
