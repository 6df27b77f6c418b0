import { deleteAccountEndpoint } from '@tracker/core';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { deleteAccount } from './delete-account';

export function addAccountRoutes(router: Router, services: Services): void {
  router.addUserRoute(deleteAccountEndpoint, async (_input, request) => {
    await deleteAccount(services, request.userId, request.log);
    return {};
  });
}
