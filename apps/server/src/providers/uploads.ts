import { DAY_MS, isShareableSession } from '@tracker/core';
import { and, eq } from 'drizzle-orm';
import type { Services } from '../services';
import { readBody } from '../sync/read-body';
import type { ProviderUploader, UploadResult } from './fitness-provider';
import { updateLink } from './links';
import { readSessionUpload } from './session-upload';
import { providerUploads, type LinkRow, type UploadRow } from './tables';
import { callWithAccessToken } from './tokens';

const MAX_UPLOADS_PER_SYNC = 10;
export const UPLOAD_LIFETIME_MS = 30 * DAY_MS;

/** Undoing a deletion restores the session under a new id, which queues it again. */
async function isUploaded({ database }: Services, linkId: string, externalId: string): Promise<boolean> {
  const isSameUpload = and(eq(providerUploads.linkId, linkId), eq(providerUploads.externalId, externalId));
  return (await database.$count(providerUploads, isSameUpload)) > 0;
}

async function attemptUpload(
  services: Services,
  link: LinkRow,
  uploader: ProviderUploader,
  { sessionId, uploadId, queuedAt }: UploadRow,
): Promise<UploadResult & { externalId?: string }> {
  if (services.getNow() - queuedAt > UPLOAD_LIFETIME_MS) return { status: 'rejected' };
  const { checkUpload } = uploader;
  if (uploadId !== null && checkUpload)
    return callWithAccessToken(services, link.id, (token) => checkUpload(token, uploadId));
  const session = await readBody(services.database, link.userId, 'session', sessionId);
  if (!session || !isShareableSession(session)) return { status: 'done' };
  const upload = await readSessionUpload(services.database, link.userId, session);
  if (!upload) return { status: 'pending' };
  const { externalId } = upload;
  if (await isUploaded(services, link.id, externalId)) return { status: 'done' };
  const result = await callWithAccessToken(services, link.id, (token) =>
    uploader.uploadSession(token, upload),
  );
  return result.status === 'rejected' ? result : { ...result, externalId };
}

/** An upload that the provider is still processing stays pending, and the next sync checks it. */
export async function sendPendingUploads(
  services: Services,
  link: LinkRow,
  uploader: ProviderUploader,
): Promise<void> {
  const { database } = services;
  const isOfLink = eq(providerUploads.linkId, link.id);
  const rows = await database
    .select()
    .from(providerUploads)
    .where(and(isOfLink, eq(providerUploads.status, 'pending')))
    // An upload that keeps failing goes last, so that it blocks no other.
    .orderBy(providerUploads.attemptCount, providerUploads.queuedAt)
    .limit(MAX_UPLOADS_PER_SYNC);
  for (const row of rows) {
    const isRow = and(isOfLink, eq(providerUploads.sessionId, row.sessionId));
    await database
      .update(providerUploads)
      .set({ attemptCount: row.attemptCount + 1 })
      .where(isRow);
    const result = await attemptUpload(services, link, uploader, row);
    await database.update(providerUploads).set(result).where(isRow);
    if (result.status !== 'pending')
      await updateLink(services, link.id, { isLastUploadRejected: result.status === 'rejected' });
  }
}
