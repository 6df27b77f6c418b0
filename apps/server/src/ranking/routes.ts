import { rankingEndpoint } from '@tracker/core';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { getRanking } from './ranking';

export function addRankingRoutes(router: Router, services: Services): void {
  router.addUserRoute(rankingEndpoint, (_input, { userId }) => getRanking(services, userId));
}
