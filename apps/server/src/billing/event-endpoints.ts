import { emptySchema, type Endpoint } from '@tracker/core';
import { z } from 'zod';

export const appStoreEventEndpoint = {
  method: 'POST',
  path: '/v1/billing/app-store/events',
  summary: 'Receive an App Store server notification (version 2), authenticated by its signature',
  input: z.object({ signedPayload: z.string() }),
  output: emptySchema,
} satisfies Endpoint;
export type AppStoreEventBody = z.infer<typeof appStoreEventEndpoint.input>;

export const googlePlayEventEndpoint = {
  method: 'POST',
  path: '/v1/billing/google-play/events',
  summary: 'Receive a Google Play developer notification, authenticated by its Pub/Sub push token',
  input: z.object({ message: z.object({ messageId: z.string(), data: z.base64() }) }),
  output: emptySchema,
} satisfies Endpoint;
export type GooglePlayEventBody = z.infer<typeof googlePlayEventEndpoint.input>;
