import { MINUTE_MS } from '@tracker/core';
import { and, eq, gt, inArray, isNull, lte, ne, notInArray, or, type SQL } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Services } from '../services';
import { getFailureReason, ProviderError } from './fitness-provider';
import { importProviderData } from './imports';
import { updateLink } from './links';
import { getBackoffEnd, getRateLimitEnd } from './retry-times';
import { providerLinks, providerRateLimits, providerUploads, type LinkRow } from './tables';
import { sendPendingUploads } from './uploads';

export const MIN_IMPORT_INTERVAL_MS = 5 * MINUTE_MS;

/** Matches the links that are not revoked, in a backoff or rate limited. */
function matchUsableLinks({ database, getNow }: Services): SQL | undefined {
  const limitedProviders = database
    .select({ provider: providerRateLimits.provider })
    .from(providerRateLimits)
    .where(gt(providerRateLimits.endsAt, getNow()));
  return and(
    or(isNull(providerLinks.error), ne(providerLinks.error, 'revoked')),
    or(isNull(providerLinks.retryAt), lte(providerLinks.retryAt, getNow())),
    notInArray(providerLinks.provider, limitedProviders),
  );
}

/** Enqueues a job for each usable link with a due import, a pending upload or a failed sync. */
async function enqueueDueLinks(services: Services): Promise<void> {
  const { database, getNow } = services;
  const uploadingLinkIds = database
    .select({ id: providerUploads.linkId })
    .from(providerUploads)
    .where(eq(providerUploads.status, 'pending'));
  const isDue = or(
    lte(providerLinks.nextImportAt, getNow()),
    lte(providerLinks.retryAt, getNow()),
    inArray(providerLinks.id, uploadingLinkIds),
  );
  const links = await database
    .select({ id: providerLinks.id, provider: providerLinks.provider })
    .from(providerLinks)
    .where(and(isDue, matchUsableLinks(services)));
  await services.linkJobs.enqueueJobs(
    links.filter(({ provider }) => services.providers[provider]).map(({ id }) => id),
  );
}

/** Brings the user's imports forward, so that opening the app fetches last night's sleep. */
export async function requestImports(services: Services, userId: string): Promise<void> {
  const now = services.getNow();
  const links = await services.database
    .update(providerLinks)
    .set({ nextImportAt: now })
    .where(
      and(
        eq(providerLinks.userId, userId),
        gt(providerLinks.nextImportAt, now),
        lte(providerLinks.lastImportAt, now - MIN_IMPORT_INTERVAL_MS),
      ),
    )
    .returning({ id: providerLinks.id });
  await services.linkJobs.enqueueJobs(links.map(({ id }) => id));
}

async function recordFailure(services: Services, link: LinkRow, error: unknown): Promise<void> {
  const failureCount = link.failureCount + 1;
  let retryAt = getBackoffEnd(failureCount, services.getNow());
  if (error instanceof ProviderError && error.reason === 'rateLimited') {
    retryAt = getRateLimitEnd(error.responseHeaders, services.getNow());
    await services.database
      .insert(providerRateLimits)
      .values({ provider: link.provider, endsAt: retryAt })
      .onConflictDoUpdate({
        target: providerRateLimits.provider,
        set: { endsAt: retryAt },
        setWhere: lte(providerRateLimits.endsAt, retryAt),
      });
  }
  await updateLink(services, link.id, { error: getFailureReason(error), failureCount, retryAt });
}

/** Runs the link's due import and pending uploads. A failure is stored on the link, which schedules the retry. */
async function syncLink(services: Services, linkId: string, logger: FastifyBaseLogger): Promise<void> {
  const [link] = await services.database
    .select()
    .from(providerLinks)
    .where(and(eq(providerLinks.id, linkId), matchUsableLinks(services)));
  const provider = link && services.providers[link.provider];
  if (!provider) return;
  try {
    const isImportDue = link.nextImportAt !== null && link.nextImportAt <= services.getNow();
    if (provider.importer && isImportDue) await importProviderData(services, link, provider.importer);
    if (provider.uploader) await sendPendingUploads(services, link, provider.uploader);
    await updateLink(services, linkId, {
      lastSyncAt: services.getNow(),
      error: null,
      failureCount: 0,
      retryAt: null,
    });
  } catch (error) {
    logger.warn({ err: error, provider: link.provider, linkId }, 'Provider sync failed');
    await recordFailure(services, link, error);
  }
}

export function startSyncWorkers(services: Services, logger: FastifyBaseLogger): Promise<void> {
  return services.linkJobs.startWorkers({
    syncLink: (linkId) => syncLink(services, linkId, logger),
    enqueueDueLinks: () => enqueueDueLinks(services),
    reportError: (error) => logger.error({ err: error }, 'A sync job failed'),
  });
}
