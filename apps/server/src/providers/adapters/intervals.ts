import { addDays, toLocalDateTime } from '@tracker/core';
import { z } from 'zod';
import type { DateRange, FitnessProvider, SessionUpload, UploadResult } from '../fitness-provider';
import { createActivityFile, createFileForm, describeActivity } from './activity-file';
import {
  createRequestSender,
  isContentRejected,
  parseResponse,
  PROVIDER_TIMEOUT_MS,
  requireSuccess,
} from './http';
import { parseIntervalsActivities, parseIntervalsWellness } from './intervals-records';
import { baseUrlSchema, createOAuthClient } from './oauth-client';

export const intervalsConfigSchema = z.object({
  PUBLIC_URL: baseUrlSchema,
  INTERVALS_CLIENT_ID: z.string(),
  INTERVALS_CLIENT_SECRET: z.string(),
  INTERVALS_URL: baseUrlSchema.default('https://intervals.icu'),
});

const DAYS_PER_PAGE = 90;

const uploadSchema = z.object({ activities: z.array(z.object({ id: z.string() })).nullish() });

function createManualActivity(upload: SessionUpload): Record<string, unknown> {
  const { title, startedAt, utcOffsetMin } = upload.session;
  const { type, elapsedSec, entry } = describeActivity(upload);
  return {
    external_id: upload.externalId,
    type,
    name: title,
    description: upload.description,
    start_date_local: toLocalDateTime(startedAt, utcOffsetMin),
    elapsed_time: elapsedSec,
    moving_time: Math.round(entry?.durationSec ?? elapsedSec),
    distance: entry?.distanceM,
    trainer: entry?.indoor,
  };
}

export function createIntervalsProvider(
  config: z.infer<typeof intervalsConfigSchema>,
  timeoutMs = PROVIDER_TIMEOUT_MS,
): FitnessProvider {
  const apiUrl = `${config.INTERVALS_URL}/api/v1`;
  // Athlete 0 is the owner of the token.
  const athleteUrl = `${apiUrl}/athlete/0`;
  const sendRequest = createRequestSender(timeoutMs);
  const { createAuthorizationUrl, exchangeCode } = createOAuthClient(
    {
      clientId: config.INTERVALS_CLIENT_ID,
      clientSecret: config.INTERVALS_CLIENT_SECRET,
      publicUrl: config.PUBLIC_URL,
      authorizeUrl: `${config.INTERVALS_URL}/oauth/authorize`,
      tokenUrl: `${config.INTERVALS_URL}/api/oauth/token`,
      scope: 'ACTIVITY:WRITE,WELLNESS:READ',
    },
    sendRequest,
  );

  /** The API has no cursor, so a page is a date range, and an empty page is not the end. */
  async function listRecords(
    collection: string,
    accessToken: string,
    { firstDate, lastDate }: DateRange,
  ): Promise<unknown[]> {
    const records: unknown[] = [];
    for (let oldest = firstDate; oldest <= lastDate; oldest = addDays(oldest, DAYS_PER_PAGE)) {
      const pageEnd = addDays(oldest, DAYS_PER_PAGE - 1);
      const newest = pageEnd < lastDate ? pageEnd : lastDate;
      const response = await sendRequest(`${athleteUrl}/${collection}`, {
        authorization: `Bearer ${accessToken}`,
        searchParams: { oldest, newest: collection === 'activities' ? `${newest}T23:59:59` : newest },
      });
      records.push(...parseResponse(response, z.array(z.unknown())));
    }
    return records;
  }

  /** Upserts on `external_id`. */
  async function uploadTotals(accessToken: string, upload: SessionUpload): Promise<UploadResult> {
    const response = await sendRequest(`${athleteUrl}/activities/manual/bulk`, {
      method: 'POST',
      authorization: `Bearer ${accessToken}`,
      json: [createManualActivity(upload)],
    });
    if (isContentRejected(response)) return { status: 'rejected' };
    requireSuccess(response);
    return { status: 'done' };
  }

  /** A file with the same bytes as an earlier one creates no activity. */
  async function uploadTrack(accessToken: string, upload: SessionUpload): Promise<UploadResult> {
    const authorization = `Bearer ${accessToken}`;
    const response = await sendRequest(`${athleteUrl}/activities`, {
      method: 'POST',
      authorization,
      searchParams: { name: upload.session.title, external_id: upload.externalId },
      body: createFileForm(createActivityFile(upload)),
    });
    if (isContentRejected(response)) return { status: 'rejected' };
    // TCX names only running and cycling, and neither format has an indoor flag.
    const { type, entry } = describeActivity(upload);
    const json = { type, trainer: entry?.indoor };
    for (const { id } of parseResponse(response, uploadSchema).activities ?? []) {
      requireSuccess(
        await sendRequest(`${apiUrl}/activity/${encodeURIComponent(id)}`, {
          method: 'PUT',
          authorization,
          json,
        }),
      );
    }
    return { status: 'done' };
  }

  return {
    createAuthorizationUrl,
    exchangeCode,
    async revokeTokens({ accessToken }) {
      requireSuccess(
        await sendRequest(`${apiUrl}/disconnect-app`, {
          method: 'DELETE',
          authorization: `Bearer ${accessToken}`,
        }),
      );
    },
    importer: {
      listWorkouts: async (accessToken, range) =>
        parseIntervalsActivities(await listRecords('activities', accessToken, range)),
      listReadinessEntries: async (accessToken, range) =>
        parseIntervalsWellness(await listRecords('wellness', accessToken, range)),
    },
    uploader: {
      uploadSession: (accessToken, upload) =>
        upload.track.length > 0 ? uploadTrack(accessToken, upload) : uploadTotals(accessToken, upload),
    },
  };
}
