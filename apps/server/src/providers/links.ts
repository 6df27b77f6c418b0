import { providerIdSchema, type ProviderId, type ProviderLink, type ProviderList } from '@tracker/core';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Services } from '../services';
import type { ProviderTokens } from './fitness-provider';
import { providerLinks, providerRateLimits, type LinkRow } from './tables';
import { encryptTokens, revokeDeletedLink } from './tokens';

/** Returns the user's links without their tokens. */
export async function listLinks(
  { database, getNow }: Services,
  userId: string,
): Promise<{ provider: ProviderId; link: ProviderLink }[]> {
  const now = getNow();
  const rows = await database
    .select({ link: providerLinks, rateLimit: providerRateLimits })
    .from(providerLinks)
    .leftJoin(
      providerRateLimits,
      and(eq(providerRateLimits.provider, providerLinks.provider), gt(providerRateLimits.endsAt, now)),
    )
    .where(eq(providerLinks.userId, userId));
  return rows.map(({ link, rateLimit }) => {
    const { provider, connectedAt, lastSyncAt, nextImportAt, isLastUploadRejected, readinessScore } = link;
    const error = link.error ?? (rateLimit ? 'rateLimited' : null);
    const isSyncing = error === null && nextImportAt !== null && nextImportAt <= now;
    return {
      provider,
      link: { connectedAt, lastSyncAt, isSyncing, error, isLastUploadRejected, readinessScore },
    };
  });
}

export async function listProviders(services: Services, userId: string): Promise<ProviderList> {
  const links = await listLinks(services, userId);
  const providers = providerIdSchema.options
    .filter((provider) => services.providers[provider])
    .map((provider) => links.find((status) => status.provider === provider) ?? { provider, link: null });
  return { providers };
}

/** Reconnecting keeps `connectedAt` and the pending uploads, so sessions finished in between are still sent. */
export async function saveLink(
  services: Services,
  userId: string,
  provider: ProviderId,
  tokens: ProviderTokens,
): Promise<void> {
  const now = services.getNow();
  const columns = {
    ...(await encryptTokens(services, tokens)),
    lastImportAt: null,
    nextImportAt: services.providers[provider]?.importer ? now : null,
    error: null,
    failureCount: 0,
    retryAt: null,
  };
  const links = await services.database
    .insert(providerLinks)
    .values({ userId, provider, connectedAt: now, ...columns })
    .onConflictDoUpdate({ target: [providerLinks.userId, providerLinks.provider], set: columns })
    .returning({ id: providerLinks.id });
  await services.linkJobs.enqueueJobs(links.map(({ id }) => id));
}

export async function updateLink(
  { database }: Services,
  linkId: string,
  changes: Partial<LinkRow>,
): Promise<void> {
  await database.update(providerLinks).set(changes).where(eq(providerLinks.id, linkId));
}

/** Deletes the user's link to `provider`, or every link without one, with their jobs, and revokes their tokens. */
export async function deleteLinks(
  services: Services,
  { userId, provider }: { userId: string; provider?: ProviderId },
  logger: FastifyBaseLogger,
): Promise<void> {
  const links = await services.database
    .delete(providerLinks)
    .where(and(eq(providerLinks.userId, userId), provider && eq(providerLinks.provider, provider)))
    .returning();
  await Promise.all(
    links.map(async (link) => {
      await services.linkJobs.deleteJob(link.id);
      const adapter = services.providers[link.provider];
      if (!adapter) return;
      // An outage at the provider must not prevent the deletion.
      await revokeDeletedLink(services, adapter, link).catch((error: unknown) => {
        logger.warn({ err: error, provider: link.provider }, 'Revoking provider tokens failed');
      });
    }),
  );
}
