import { pullEndpoint, pushEndpoint } from '@tracker/core';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { pullDocuments } from './pull';
import { pushDocuments } from './push';

export function addSyncRoutes(router: Router, services: Services): void {
  router.addUserRoute(pushEndpoint, async ({ documents }, { userId }) => ({
    results: await pushDocuments(services, userId, documents),
  }));

  router.addUserRoute(pullEndpoint, async ({ cursor }, { userId }) => ({
    ...(await pullDocuments(services, userId, cursor)),
    serverTime: services.getNow(),
  }));
}
