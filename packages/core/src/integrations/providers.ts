import { z } from 'zod';
import { emptySchema, type Endpoint } from '../api';
import { localDateSchema, timestampSchema } from '../time';

export const providerIdSchema = z.enum(['oura', 'strava', 'intervals']);
export type ProviderId = z.infer<typeof providerIdSchema>;

/** Where the system browser returns to the app, with a `ticket` parameter if the user gave access. */
export const PROVIDER_RETURN_URL = 'strengthtracker://settings/integrations';

const linkErrorSchema = z.enum(['revoked', 'forbidden', 'rateLimited', 'unavailable']);
export type LinkError = z.infer<typeof linkErrorSchema>;

const providerScoreSchema = z.object({ date: localDateSchema, score: z.number() });
/** A provider's own readiness score. It is shown, but is no input to the app's readiness. */
export type ProviderScore = z.infer<typeof providerScoreSchema>;

const providerLinkSchema = z.object({
  connectedAt: timestampSchema,
  lastSyncAt: timestampSchema.nullable(),
  isSyncing: z.boolean(),
  /** Why the last sync failed. */
  error: linkErrorSchema.nullable(),
  isLastUploadRejected: z.boolean(),
  readinessScore: providerScoreSchema.nullable(),
});
export type ProviderLink = z.infer<typeof providerLinkSchema>;

const providerStatusSchema = z.object({ provider: providerIdSchema, link: providerLinkSchema.nullable() });
export type ProviderStatus = z.infer<typeof providerStatusSchema>;

/** Lists only the providers that the server has credentials for. */
const providerListSchema = z.object({ providers: z.array(providerStatusSchema) });
export type ProviderList = z.infer<typeof providerListSchema>;

export const refreshProvidersEndpoint = {
  method: 'POST',
  path: '/v1/providers/refresh',
  summary: 'List the providers, and start an import for each link without a recent one',
  input: emptySchema,
  output: providerListSchema,
} satisfies Endpoint;

export const authorizeProviderEndpoint = {
  method: 'POST',
  path: '/v1/providers/authorize',
  summary: 'Start an OAuth authorization and return the URL of its consent page',
  input: z.object({ provider: providerIdSchema }),
  output: z.object({ url: z.string() }),
} satisfies Endpoint;

export const connectProviderEndpoint = {
  method: 'POST',
  path: '/v1/providers/connect',
  summary: 'Complete an authorization that the same user started',
  input: z.object({ ticket: z.string().max(10_000) }),
  output: providerListSchema,
} satisfies Endpoint;

export const disconnectProviderEndpoint = {
  method: 'POST',
  path: '/v1/providers/disconnect',
  summary: 'Delete a link and revoke its tokens',
  input: z.object({ provider: providerIdSchema }),
  output: providerListSchema,
} satisfies Endpoint;
