import { z } from 'zod';
import { CALLBACK_PATH, ProviderError, type FitnessProvider, type ProviderTokens } from '../fitness-provider';
import { parseResponse, type SendRequest } from './http';

export const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));

const tokenResponseSchema = z.object({
  access_token: z.string().min(1),
  refresh_token: z.string().nullish(),
  expires_in: z.number().nullish(),
});

interface OAuthSettings {
  clientId: string;
  clientSecret: string;
  /** The address of this server. */
  publicUrl: string;
  authorizeUrl: string;
  tokenUrl: string;
  scope: string;
}

type OAuthClient = Required<
  Pick<FitnessProvider, 'createAuthorizationUrl' | 'exchangeCode' | 'refreshTokens'>
>;

/** The authorization code grant, with the client's credentials in the form. */
export function createOAuthClient(settings: OAuthSettings, sendRequest: SendRequest): OAuthClient {
  const redirectUri = settings.publicUrl + CALLBACK_PATH;

  async function requestTokens(grant: Record<string, string>): Promise<ProviderTokens> {
    const response = await sendRequest(settings.tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: settings.clientId,
        client_secret: settings.clientSecret,
        ...grant,
      }),
    });
    if (response.status === 400 || response.status === 401) {
      // A wrong client secret must not make every user reconnect. Strava names the resource, not the OAuth error.
      const isClientRefused = /invalid_client|"Application"/.test(response.text);
      throw isClientRefused
        ? new ProviderError('unavailable', `${settings.tokenUrl} refused the client credentials`)
        : new ProviderError('revoked', `${settings.tokenUrl} refused the grant`);
    }
    const body = parseResponse(response, tokenResponseSchema);
    return {
      accessToken: body.access_token,
      refreshToken: body.refresh_token ?? grant.refresh_token ?? null,
      expiresInSec: body.expires_in ?? null,
    };
  }

  return {
    createAuthorizationUrl(state) {
      const query = new URLSearchParams({
        response_type: 'code',
        client_id: settings.clientId,
        redirect_uri: redirectUri,
        scope: settings.scope,
        state,
      });
      return Promise.resolve(`${settings.authorizeUrl}?${query.toString()}`);
    },
    exchangeCode: ({ code }) =>
      requestTokens({ grant_type: 'authorization_code', code, redirect_uri: redirectUri }),
    refreshTokens: (refreshToken) =>
      requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }),
  };
}
