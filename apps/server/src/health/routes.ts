import { emptySchema, type Endpoint } from '@tracker/core';
import { z } from 'zod';
import { ApiError } from '../http/api-error';
import type { Router } from '../http/router';
import type { Services } from '../services';

export const healthEndpoint = {
  method: 'GET',
  path: '/health',
  summary: 'Check that the server reaches its database',
  input: emptySchema,
  output: z.object({ status: z.literal('ok') }),
} satisfies Endpoint;

export function addHealthRoutes(router: Router, services: Services): void {
  router.addPublicRoute(healthEndpoint, async (_input, request) => {
    try {
      await services.database.execute('select 1');
    } catch (error) {
      request.log.error({ err: error }, 'Health check failed');
      throw new ApiError(503, 'database_unavailable', 'The database is unreachable');
    }
    return { status: 'ok' as const };
  });
}
