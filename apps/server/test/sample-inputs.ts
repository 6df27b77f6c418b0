import { randomUUID } from 'node:crypto';
import { buildWorkoutRequest } from '@tracker/core';
import { buildDocument, buildProfile, NOW } from '@tracker/core/test';
import { buildSnapshot, startConversation } from '@tracker/core/test/coach-conversation';
import { buildLifter } from '@tracker/core/test/plan-builders';
import { issueNonce } from '../src/auth/apple-sign-in';
import { startAuthorization } from '../src/providers/authorization';
import type { Services } from '../src/services';

export interface SampleContext {
  /** Services with the dev fakes. */
  services: Services;
  /** The user to whom a receipt or a ticket is issued. */
  userId: string;
  requestCode: (email: string) => Promise<string>;
}

const COACH_MESSAGE_TEXT = 'no lunges';

const createEmail = () => `${randomUUID()}@example.com`;
const createEmptyInput = () => ({});
const createCoachMessage = () => ({
  id: randomUUID(),
  text: COACH_MESSAGE_TEXT,
  viaVoice: false,
  lifter: buildSnapshot(),
});

const INPUT_FACTORIES: Record<string, (context: SampleContext) => object | Promise<object>> = {
  'GET /health': createEmptyInput,
  'POST /v1/auth/email/code': () => ({ email: createEmail() }),
  'POST /v1/auth/email/verify': async ({ requestCode }) => {
    const email = createEmail();
    return { email, code: await requestCode(email) };
  },
  'POST /v1/auth/apple/nonce': createEmptyInput,
  'POST /v1/auth/apple/verify': async ({ services }) => ({
    identityToken: `fake-apple:${await issueNonce(services)}`,
    authorizationCode: null,
  }),
  'DELETE /v1/auth/token': createEmptyInput,
  'GET /v1/account/export': createEmptyInput,
  'DELETE /v1/account': createEmptyInput,
  'POST /v1/sync/push': ({ services }) => ({
    documents: [buildDocument('profile', buildProfile(), { updatedAt: services.getNow() })],
  }),
  'GET /v1/sync/pull': () => ({ cursor: 0 }),
  'GET /v1/ranking': createEmptyInput,
  'GET /v1/billing/entitlement': createEmptyInput,
  'POST /v1/billing/trial': createEmptyInput,
  'POST /v1/billing/purchases': ({ userId }) => ({
    store: 'appStore',
    receipt: `fake-store:yearly:${userId}:${NOW}`,
  }),
  'POST /v1/billing/app-store/events': () => ({ signedPayload: 'payload' }),
  'POST /v1/billing/google-play/events': () => ({ message: { messageId: randomUUID(), data: btoa('{}') } }),
  'POST /v1/coach/workout': () => buildWorkoutRequest(buildLifter()),
  'POST /v1/coach/messages': createCoachMessage,
  'GET /v1/coach/thread': createEmptyInput,
  'DELETE /v1/coach/memories': () => ({ key: startConversation(COACH_MESSAGE_TEXT).memories[0]?.key }),
  'POST /v1/providers/refresh': createEmptyInput,
  'POST /v1/providers/authorize': () => ({ provider: 'strava' }),
  'POST /v1/providers/connect': async ({ services, userId }) => ({
    ticket: new URL(await startAuthorization(services, userId, 'strava')).searchParams.get('ticket'),
  }),
  'POST /v1/providers/disconnect': () => ({ provider: 'strava' }),
  'GET /v1/providers/callback': () => ({ state: 'state', code: 'code' }),
};

/** Returns a valid body or query for `routeName`, such as `GET /health`. */
export async function createSampleInput(routeName: string, context: SampleContext) {
  const createInput = INPUT_FACTORIES[routeName];
  if (!createInput) throw new Error(`INPUT_FACTORIES has no entry for "${routeName}"`);
  return createInput(context);
}
