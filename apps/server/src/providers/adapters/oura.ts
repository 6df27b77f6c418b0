import { addDays } from '@tracker/core';
import { z } from 'zod';
import { ProviderError, type DateRange, type FitnessProvider } from '../fitness-provider';
import { createRequestSender, parseResponse, PROVIDER_TIMEOUT_MS, requireSuccess } from './http';
import { baseUrlSchema, createOAuthClient } from './oauth-client';
import { parseLatestOuraScore, parseOuraSleep, parseOuraWorkouts } from './oura-records';

export const ouraConfigSchema = z.object({
  PUBLIC_URL: baseUrlSchema,
  OURA_CLIENT_ID: z.string(),
  OURA_CLIENT_SECRET: z.string(),
  OURA_API_URL: baseUrlSchema.default('https://api.ouraring.com'),
  OURA_AUTHORIZE_URL: baseUrlSchema.default('https://cloud.ouraring.com/oauth/authorize'),
  /** Older Oura applications use `https://api.ouraring.com/oauth/token`. */
  OURA_TOKEN_URL: baseUrlSchema.default('https://moi.ouraring.com/oauth/v2/ext/oauth-token'),
});

const MAX_PAGE_COUNT = 100;

const pageSchema = z.object({ data: z.array(z.unknown()), next_token: z.string().nullish() });

export function createOuraProvider(
  config: z.infer<typeof ouraConfigSchema>,
  timeoutMs = PROVIDER_TIMEOUT_MS,
): FitnessProvider {
  const sendRequest = createRequestSender(timeoutMs);
  const oauthClient = createOAuthClient(
    {
      clientId: config.OURA_CLIENT_ID,
      clientSecret: config.OURA_CLIENT_SECRET,
      publicUrl: config.PUBLIC_URL,
      authorizeUrl: config.OURA_AUTHORIZE_URL,
      tokenUrl: config.OURA_TOKEN_URL,
      scope: 'daily workout',
    },
    sendRequest,
  );

  /** Requests one more day on each side, because Oura can omit records on the boundary dates. */
  async function listRecords(
    collection: string,
    accessToken: string,
    { firstDate, lastDate }: DateRange,
  ): Promise<unknown[]> {
    const searchParams = new URLSearchParams({
      start_date: addDays(firstDate, -1),
      end_date: addDays(lastDate, 1),
    });
    const records: unknown[] = [];
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
      const response = await sendRequest(`${config.OURA_API_URL}/v2/usercollection/${collection}`, {
        authorization: `Bearer ${accessToken}`,
        searchParams,
      });
      const page = parseResponse(response, pageSchema);
      records.push(...page.data);
      if (!page.next_token) return records;
      searchParams.set('next_token', page.next_token);
    }
    throw new ProviderError('unavailable', `Oura collection ${collection} exceeds ${MAX_PAGE_COUNT} pages`);
  }

  return {
    ...oauthClient,
    async revokeTokens({ accessToken }) {
      requireSuccess(
        await sendRequest(`${config.OURA_API_URL}/oauth/revoke`, {
          searchParams: { access_token: accessToken },
        }),
      );
    },
    importer: {
      listWorkouts: async (accessToken, range) =>
        parseOuraWorkouts(await listRecords('workout', accessToken, range)),
      async listReadinessEntries(accessToken, range) {
        const entries = parseOuraSleep(await listRecords('sleep', accessToken, range));
        return entries.filter(({ date }) => date >= range.firstDate && date <= range.lastDate);
      },
      getLatestScore: async (accessToken, range) =>
        parseLatestOuraScore(await listRecords('daily_readiness', accessToken, range)),
    },
  };
}
