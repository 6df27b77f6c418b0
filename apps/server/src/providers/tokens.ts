import { MINUTE_MS, SECOND_MS } from '@tracker/core';
import { eq } from 'drizzle-orm';
import type { Services } from '../services';
import {
  getFailureReason,
  ProviderError,
  type FitnessProvider,
  type ProviderTokens,
} from './fitness-provider';
import { providerLinks, type LinkRow } from './tables';

const EXPIRY_MARGIN_MS = 5 * MINUTE_MS;

type TokenColumns = Pick<LinkRow, 'encryptedTokens' | 'tokenExpiresAt'>;

export async function encryptTokens(
  { keyring, getNow }: Services,
  tokens: ProviderTokens,
): Promise<TokenColumns> {
  return {
    encryptedTokens: await keyring.encryptText(JSON.stringify(tokens)),
    tokenExpiresAt: tokens.expiresInSec === null ? null : getNow() + tokens.expiresInSec * SECOND_MS,
  };
}

async function decryptTokens(
  { keyring }: Services,
  { encryptedTokens }: TokenColumns,
): Promise<ProviderTokens> {
  try {
    return JSON.parse(await keyring.decryptText(encryptedTokens)) as ProviderTokens;
  } catch {
    throw new ProviderError('revoked', 'The tokens were encrypted with another SECRET_KEY');
  }
}

function isExpiring({ getNow }: Services, { tokenExpiresAt }: TokenColumns): boolean {
  return tokenExpiresAt !== null && tokenExpiresAt - getNow() < EXPIRY_MARGIN_MS;
}

/**
 * Refreshes a token that is expiring or equal to `refusedToken`. A refresh token works once, so the row lock
 * allows one refresh at a time, and the new tokens are committed before they are used.
 */
function getAccessToken(services: Services, linkId: string, refusedToken?: string): Promise<string> {
  return services.database.transaction(async (transaction) => {
    const isLink = eq(providerLinks.id, linkId);
    const [link] = await transaction.select().from(providerLinks).where(isLink).for('no key update');
    if (!link) throw new ProviderError('revoked', `Link ${linkId} was deleted`);
    const { accessToken, refreshToken } = await decryptTokens(services, link);
    if (accessToken !== refusedToken && !isExpiring(services, link)) return accessToken;
    const provider = services.providers[link.provider];
    if (!refreshToken || !provider?.refreshTokens)
      throw new ProviderError('revoked', `Link ${linkId} has no refresh token`);
    const tokens = await provider.refreshTokens(refreshToken);
    await transaction
      .update(providerLinks)
      .set(await encryptTokens(services, tokens))
      .where(isLink);
    return tokens.accessToken;
  });
}

/** Runs `call` with the link's access token, and once more with a new token if the provider refuses it. */
export async function callWithAccessToken<TResult>(
  services: Services,
  linkId: string,
  call: (accessToken: string) => Promise<TResult>,
): Promise<TResult> {
  const accessToken = await getAccessToken(services, linkId);
  try {
    return await call(accessToken);
  } catch (error) {
    if (getFailureReason(error) !== 'revoked') throw error;
    return call(await getAccessToken(services, linkId, accessToken));
  }
}

/** `link` is already deleted, so no other refresh can run. */
export async function revokeDeletedLink(
  services: Services,
  provider: FitnessProvider,
  link: LinkRow,
): Promise<void> {
  let tokens = await decryptTokens(services, link);
  if (isExpiring(services, link) && tokens.refreshToken && provider.refreshTokens)
    tokens = await provider.refreshTokens(tokens.refreshToken);
  await provider.revokeTokens(tokens);
}
