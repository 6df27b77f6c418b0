import { MINUTE_MS, PROVIDER_RETURN_URL, type ProviderId } from '@tracker/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../http/api-error';
import { createRandomToken, hashToken, type Keyring } from '../keyring';
import type { Services } from '../services';
import { ProviderError, type FitnessProvider, type ProviderTokens } from './fitness-provider';
import { oauthStates } from './tables';

export const STATE_LIFETIME_MS = 15 * MINUTE_MS;

const callbackSchema = z.object({ state: z.string(), code: z.string().min(1), scope: z.string().optional() });

function requireProvider({ providers }: Services, providerId: ProviderId): FitnessProvider {
  const provider = providers[providerId];
  if (!provider)
    throw new ApiError(
      404,
      'provider_not_configured',
      `provider: ${providerId} is not configured`,
      'provider',
    );
  return provider;
}

function createInvalidTicketError(): ApiError {
  return new ApiError(
    400,
    'invalid_ticket',
    'ticket: invalid, expired, used, or issued to another user',
    'ticket',
  );
}

/** Returns the URL of the provider's consent page. Replaces the user's unfinished authorization. */
export async function startAuthorization(
  services: Services,
  userId: string,
  providerId: ProviderId,
): Promise<string> {
  const provider = requireProvider(services, providerId);
  const state = createRandomToken();
  const columns = { stateHash: hashToken(state), expiresAt: services.getNow() + STATE_LIFETIME_MS };
  await services.database
    .insert(oauthStates)
    .values({ userId, provider: providerId, ...columns })
    .onConflictDoUpdate({ target: [oauthStates.userId, oauthStates.provider], set: columns });
  return provider.createAuthorizationUrl(state);
}

/**
 * Returns the app URL for the provider's redirect with `query`. The browser has no session, so the redirect links
 * nothing: the signed-in app must present the ticket. Encrypting `code` together with `state` keeps an app
 * that intercepts the URL from using the code under another state.
 */
export async function createReturnUrl(keyring: Keyring, query: unknown): Promise<string> {
  const { data: callback } = callbackSchema.safeParse(query);
  if (!callback) return PROVIDER_RETURN_URL;
  return `${PROVIDER_RETURN_URL}?ticket=${await keyring.encryptText(JSON.stringify(callback))}`;
}

async function decryptTicket(keyring: Keyring, ticket: string): Promise<z.infer<typeof callbackSchema>> {
  try {
    return callbackSchema.parse(JSON.parse(await keyring.decryptText(ticket)));
  } catch {
    throw createInvalidTicketError();
  }
}

/** Consumes the ticket's state, and exchanges its code if `userId` started the authorization. */
export async function completeAuthorization(
  services: Services,
  userId: string,
  ticket: string,
): Promise<{ providerId: ProviderId; tokens: ProviderTokens }> {
  const { state, ...grant } = await decryptTicket(services.keyring, ticket);
  const [row] = await services.database
    .delete(oauthStates)
    .where(eq(oauthStates.stateHash, hashToken(state)))
    .returning();
  if (row?.userId !== userId || row.expiresAt <= services.getNow()) throw createInvalidTicketError();
  try {
    return {
      providerId: row.provider,
      tokens: await requireProvider(services, row.provider).exchangeCode(grant),
    };
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    if (error.reason === 'revoked') throw createInvalidTicketError();
    if (error.reason === 'forbidden') throw new ApiError(400, 'scope_missing', error.message);
    throw new ApiError(502, 'provider_unavailable', error.message);
  }
}
