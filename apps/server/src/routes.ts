import type { FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { addAccountRoutes } from './account/routes';
import { addAuthRoutes } from './auth/routes';
import { authenticateRequest } from './auth/session-tokens';
import { addBillingRoutes } from './billing/routes';
import { addCoachRoutes } from './coach/routes';
import { addHealthRoutes } from './health/routes';
import { createRouter } from './http/router';
import { addProviderCallback, addProviderRoutes } from './providers/routes';
import { addRankingRoutes } from './ranking/routes';
import type { Services } from './services';
import { addSyncRoutes } from './sync/routes';

/** Adds every route. The API description and the authorization tests take their route list from here. */
export function addRoutes(app: FastifyInstance, services: Services): void {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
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
}
