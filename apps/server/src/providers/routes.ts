import {
  authorizeProviderEndpoint,
  connectProviderEndpoint,
  disconnectProviderEndpoint,
  refreshProvidersEndpoint,
} from '@tracker/core';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { completeAuthorization, createReturnUrl, startAuthorization } from './authorization';
import { CALLBACK_PATH } from './fitness-provider';
import { deleteLinks, listProviders, saveLink } from './links';
import { requestImports } from './sync-link';

export function addProviderRoutes(router: Router, services: Services): void {
  router.addUserRoute(refreshProvidersEndpoint, async (_input, { userId }) => {
    await requestImports(services, userId);
    return listProviders(services, userId);
  });

  router.addUserRoute(authorizeProviderEndpoint, async ({ provider }, { userId }) => ({
    url: await startAuthorization(services, userId, provider),
  }));

  router.addUserRoute(connectProviderEndpoint, async ({ ticket }, { userId }) => {
    const { providerId, tokens } = await completeAuthorization(services, userId, ticket);
    await saveLink(services, userId, providerId, tokens);
    return listProviders(services, userId);
  });

  router.addUserRoute(disconnectProviderEndpoint, async ({ provider }, { userId, log }) => {
    await deleteLinks(services, { userId, provider }, log);
    return listProviders(services, userId);
  });
}

/** Not an `Endpoint`, because it answers a browser with a redirect. */
export function addProviderCallback(app: FastifyInstance, { keyring }: Services): void {
  const schema = {
    summary: 'Redirect the browser from a provider’s consent page to the app',
    response: { 302: z.null() },
  };
  app.get(CALLBACK_PATH, { schema }, async ({ query }, reply) =>
    reply.header('cache-control', 'no-store').redirect(await createReturnUrl(keyring, query)),
  );
}
