import { apiErrorSchema, type Endpoint } from '@tracker/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes added with `addUserRoute`. */
    userId: string;
  }
}

type AddRoute = <TInput extends z.ZodType, TOutput extends z.ZodType>(
  endpoint: Endpoint<TInput, TOutput>,
  handle: (input: z.output<TInput>, request: FastifyRequest) => Promise<z.output<TOutput>>,
) => void;

export interface Router {
  addPublicRoute: AddRoute;
  /** Requires a session token, which is checked before the body is read. */
  addUserRoute: AddRoute;
}

export function createRouter(
  app: FastifyInstance,
  authenticateRequest: (request: FastifyRequest) => Promise<string>,
): Router {
  app.decorateRequest('userId', '');

  async function setUserId(request: FastifyRequest): Promise<void> {
    request.userId = await authenticateRequest(request);
  }

  function createAddRoute(requiresToken: boolean): AddRoute {
    return ({ method, path, summary, input, output }, handle) => {
      const schema = {
        summary,
        security: requiresToken ? [{ sessionToken: [] }] : [],
        [method === 'POST' ? 'body' : 'querystring']: input,
        response: { 200: output, default: apiErrorSchema },
      };
      app.route({
        method,
        url: path,
        schema,
        onRequest: requiresToken ? [setUserId] : [],
        handler: (request) =>
          handle((method === 'POST' ? request.body : request.query) as z.output<typeof input>, request),
      });
    };
  }

  return { addPublicRoute: createAddRoute(false), addUserRoute: createAddRoute(true) };
}
