import { deleteAccountEndpoint, exportAccountEndpoint } from '@tracker/core';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { deleteAccount } from './delete-account';
import { exportAccount } from './export-account';

export function addAccountRoutes(router: Router, services: Services): void {
  router.addUserRoute(exportAccountEndpoint, (_input, { userId }) => exportAccount(services, userId));

  router.addUserRoute(deleteAccountEndpoint, async (_input, request) => {
    await deleteAccount(services, request.userId, request.log);
    return {};
  });
}
