import { z } from 'zod';
import {
  ProviderError,
  type FitnessProvider,
  type SessionUpload,
  type UploadResult,
} from '../fitness-provider';
import { createActivityFile, createFileForm, describeActivity } from './activity-file';
import {
  createRequestSender,
  isContentRejected,
  parseResponse,
  PROVIDER_TIMEOUT_MS,
  requireSuccess,
  type ProviderResponse,
} from './http';
import { baseUrlSchema, createOAuthClient } from './oauth-client';
import { createStravaSetsFile } from './strava-sets';

export const stravaConfigSchema = z.object({
  PUBLIC_URL: baseUrlSchema,
  STRAVA_CLIENT_ID: z.string(),
  STRAVA_CLIENT_SECRET: z.string(),
  STRAVA_API_URL: baseUrlSchema.default('https://www.strava.com/api/v3'),
  STRAVA_OAUTH_URL: baseUrlSchema.default('https://www.strava.com/oauth'),
});

const WRITE_SCOPE = 'activity:write';

const uploadSchema = z.object({
  id_str: z.string(),
  status: z.string().nullish(),
  error: z.string().nullish(),
  activity_id: z.number().nullish(),
});

function parseUploadError(message: string): UploadResult {
  return { status: message.includes('duplicate of') ? 'done' : 'rejected' };
}

function parseUpload(response: ProviderResponse): UploadResult {
  if (isContentRejected(response)) return parseUploadError(response.text);
  const upload = parseResponse(response, uploadSchema);
  if (upload.error) return parseUploadError(upload.error);
  const isProcessed = Boolean(upload.activity_id) || upload.status?.includes('has been deleted');
  return isProcessed ? { status: 'done' } : { status: 'pending', uploadId: upload.id_str };
}

function createUploadForm(upload: SessionUpload): FormData {
  const { type, entry } = describeActivity(upload);
  const file = createStravaSetsFile(upload) ?? createActivityFile(upload);
  return createFileForm(file, {
    data_type: file.format,
    sport_type: type,
    name: upload.session.title,
    description: upload.description,
    external_id: upload.externalId,
    ...(entry?.indoor && { trainer: '1' }),
  });
}

/** Uploads only, because Strava's API policy forbids storing its data. */
export function createStravaProvider(
  config: z.infer<typeof stravaConfigSchema>,
  timeoutMs = PROVIDER_TIMEOUT_MS,
): FitnessProvider {
  const { STRAVA_CLIENT_ID: clientId, STRAVA_CLIENT_SECRET: clientSecret } = config;
  const uploadsUrl = `${config.STRAVA_API_URL}/uploads`;
  const sendRequest = createRequestSender(timeoutMs);
  const oauthClient = createOAuthClient(
    {
      clientId,
      clientSecret,
      publicUrl: config.PUBLIC_URL,
      authorizeUrl: `${config.STRAVA_OAUTH_URL}/authorize`,
      tokenUrl: `${config.STRAVA_OAUTH_URL}/token`,
      scope: WRITE_SCOPE,
    },
    sendRequest,
  );
  return {
    ...oauthClient,
    async exchangeCode(grant) {
      // The consent page lets the user remove a scope.
      if (!grant.scope?.includes(WRITE_SCOPE))
        throw new ProviderError('forbidden', `scope must include ${WRITE_SCOPE}`);
      return oauthClient.exchangeCode(grant);
    },
    async revokeTokens({ accessToken, refreshToken }) {
      const response = await sendRequest(`${config.STRAVA_OAUTH_URL}/revoke`, {
        method: 'POST',
        authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}`,
        body: new URLSearchParams({
          token: refreshToken ?? accessToken,
          token_type_hint: refreshToken ? 'refresh_token' : 'access_token',
        }),
      });
      requireSuccess(response);
    },
    uploader: {
      async uploadSession(accessToken, upload) {
        const response = await sendRequest(uploadsUrl, {
          method: 'POST',
          authorization: `Bearer ${accessToken}`,
          body: createUploadForm(upload),
        });
        return parseUpload(response);
      },
      async checkUpload(accessToken, uploadId) {
        const response = await sendRequest(`${uploadsUrl}/${encodeURIComponent(uploadId)}`, {
          authorization: `Bearer ${accessToken}`,
        });
        return response.status === 404 ? { status: 'rejected' } : parseUpload(response);
      },
    },
  };
}
