import {
  appleNonceEndpoint,
  appleSignInEndpoint,
  requestCodeEndpoint,
  signOutEndpoint,
  verifyCodeEndpoint,
} from '@tracker/core';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { issueNonce, signInWithApple } from './apple-sign-in';
import { issueSessionToken, revokeSessionToken } from './session-tokens';
import { consumeSignInCode, sendSignInCode } from './sign-in-codes';
import { upsertUserByEmail } from './users';

export function addAuthRoutes(router: Router, services: Services): void {
  router.addPublicRoute(requestCodeEndpoint, async ({ email }, request) => {
    await sendSignInCode(services, email, request);
    return {};
  });

  router.addPublicRoute(verifyCodeEndpoint, async ({ email, code }) => {
    await consumeSignInCode(services, email, code);
    return issueSessionToken(services, await upsertUserByEmail(services, email));
  });

  router.addPublicRoute(appleNonceEndpoint, async () => ({ nonce: await issueNonce(services) }));

  router.addPublicRoute(appleSignInEndpoint, async (credential, request) =>
    issueSessionToken(services, await signInWithApple(services, credential, request.log)),
  );

  router.addUserRoute(signOutEndpoint, async (_input, request) => {
    await revokeSessionToken(services, request);
    return {};
  });
}
