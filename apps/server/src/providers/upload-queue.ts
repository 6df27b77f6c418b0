import { isShareableSession, type SyncDocument } from '@tracker/core';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { cachePreparedQuery } from '../database/prepared-query';
import type { Services } from '../services';
import { getCompletedSessions } from './server-documents';
import { providerLinks, providerUploads } from './tables';

const getLinksQuery = cachePreparedQuery((database) =>
  database
    .select({
      id: providerLinks.id,
      provider: providerLinks.provider,
      connectedAt: providerLinks.connectedAt,
    })
    .from(providerLinks)
    .where(eq(providerLinks.userId, sql.placeholder('userId')))
    .for('key share')
    .prepare('lock_provider_links'),
);

/**
 * Queues the sessions in `changed` that ended after a link was connected, once for each link.
 * It runs in the push transaction, so no upload is lost. A push without a completed session costs no query.
 */
export async function queueUploads(
  { providers, getNow }: Services,
  transaction: Transaction,
  userId: string,
  changed: readonly SyncDocument[],
): Promise<void> {
  const sessions = getCompletedSessions(changed).filter(isShareableSession);
  if (sessions.length === 0) return;
  const links = await getLinksQuery(transaction).execute({ userId });
  const rows = links
    .filter(({ provider }) => providers[provider]?.uploader)
    .flatMap((link) =>
      sessions
        .filter(({ endedAt }) => endedAt >= link.connectedAt)
        .map(({ id }) => ({ linkId: link.id, sessionId: id, queuedAt: getNow() })),
    );
  if (rows.length > 0) await transaction.insert(providerUploads).values(rows).onConflictDoNothing();
}
