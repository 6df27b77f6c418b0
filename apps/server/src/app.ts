import { MAX_REQUEST_BYTES, MINUTE_MS } from '@tracker/core';
import { fastify, LogController, type FastifyInstance, type FastifyLoggerOptions } from 'fastify';
import { ApiError, handleError } from './http/api-error';
import { closeConnectionsOnShutdown } from './http/close-connections';
import { LOG_SERIALIZERS } from './http/log-serializers';
import { addRoutes } from './routes';
import type { Services } from './services';

export interface AppOptions {
  logger?: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
  /** Addresses or CIDR ranges whose `X-Forwarded-For` is trusted. */
  trustedProxies?: string | string[];
}

export function buildApp(services: Services, { logger, trustedProxies }: AppOptions = {}): FastifyInstance {
  const app = fastify({
    bodyLimit: MAX_REQUEST_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    trustProxy: trustedProxies,
    logger: { ...logger, serializers: LOG_SERIALIZERS },
    // The hook below logs one line per request instead of Fastify's two.
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info({ req: request, res: reply, responseTime: reply.elapsedTime }, 'Request completed');
    done();
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'No such route');
  });
  closeConnectionsOnShutdown(app);
  addRoutes(app, services);
  return app;
}
