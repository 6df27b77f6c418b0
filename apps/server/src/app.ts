import { MAX_REQUEST_BYTES, MINUTE_MS } from '@tracker/core';
import { fastify, type FastifyInstance, type FastifyLoggerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { addAccountRoutes } from './account/routes';
import { addAuthRoutes } from './auth/routes';
import { authenticateRequest } from './auth/session-tokens';
import { addBillingRoutes } from './billing/routes';
import { addCoachRoutes } from './coach/routes';
import { addHealthRoutes } from './health/routes';
import { ApiError, handleError } from './http/api-error';
import { LOG_SERIALIZERS } from './http/log-serializers';
import { createRouter } from './http/router';
import { addProviderCallback, addProviderRoutes } from './providers/routes';
import { addRankingRoutes } from './ranking/routes';
import type { Services } from './services';
import { addSyncRoutes } from './sync/routes';

export interface AppOptions {
  logger?: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` is trusted. */
  trustedProxies?: string;
}

export function buildApp(services: Services, { logger, trustedProxies }: AppOptions = {}): FastifyInstance {
  const app = fastify({
    bodyLimit: MAX_REQUEST_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    trustProxy: trustedProxies,
    logger: { ...logger, serializers: LOG_SERIALIZERS },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'No such route');
  });

  const router = createRouter(app, (request) => authenticateRequest(services, request));
  addHealthRoutes(router, services);
  addAuthRoutes(router, services);
  addAccountRoutes(router, services);
  addSyncRoutes(router, services);
  addRankingRoutes(router, services);
  addBillingRoutes(router, services);
  addCoachRoutes(router, services);
  addProviderRoutes(router, services);
  addProviderCallback(app, services);
  return app;
}
