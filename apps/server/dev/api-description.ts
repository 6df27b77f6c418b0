import { fastifySwagger } from '@fastify/swagger';
import { fastify, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { addRoutes } from '../src/routes';
import { createFakeMailer } from './fake-mailer';
import { createDevServices } from './services';

export const API_DESCRIPTION_URL = new URL('../../../docs/openapi.json', import.meta.url);

export interface Route {
  /** `GET /health` */
  name: string;
  method: string;
  path: string;
}

/** No handler runs, so the services need no database address. */
function declareRoutes(app: FastifyInstance): void {
  addRoutes(app, createDevServices('', createFakeMailer()));
}

export function listRoutes(): Route[] {
  const routes: Route[] = [];
  const app = fastify({ exposeHeadRoutes: false }).addHook('onRoute', ({ method, url: path }) => {
    routes.push({ name: `${String(method)} ${path}`, method: String(method), path });
  });
  declareRoutes(app);
  return routes;
}

/** Returns the OpenAPI document of the route schemas. */
export async function generateApiDescription(): Promise<object> {
  const app = fastify();
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Strength Tracker API', version: '1' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  declareRoutes(app);
  await app.ready();
  return app.swagger();
}
