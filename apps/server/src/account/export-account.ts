import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { sessionTokens, signInCodes, users } from '../auth/tables';
import { getEntitlement } from '../billing/entitlements';
import { storeEvents, subscriptions, trials } from '../billing/tables';
import { coachMemories, coachMessages } from '../coach/tables';
import { listLinks } from '../providers/links';
import { providerLinks, providerUploads } from '../providers/tables';
import { cohortMembers } from '../ranking/tables';
import type { Services } from '../services';

/** Returns what the server stores about the user beside the synced documents, without secrets. */
export async function exportAccount(services: Services, userId: string): Promise<Record<string, unknown>> {
  const { database } = services;

  /** Only for a table without secrets. */
  function selectAllColumns(table: PgTable & { userId: PgColumn }): Promise<unknown[]> {
    return database.select().from(table).where(eq(table.userId, userId));
  }

  const [account] = await database
    .select({
      id: users.id,
      email: users.email,
      appleSubject: users.appleSubject,
      createdAt: users.createdAt,
    })
    .from(users)
    .where(eq(users.id, userId));
  return {
    account,
    signIns: await database
      .select({ createdAt: sessionTokens.createdAt })
      .from(sessionTokens)
      .where(eq(sessionTokens.userId, userId)),
    signInCodeRequests: await database
      .select({ createdAt: signInCodes.createdAt, isUsed: signInCodes.isUsed })
      .from(signInCodes)
      .innerJoin(users, eq(users.email, signInCodes.email))
      .where(eq(users.id, userId)),
    entitlement: await getEntitlement(services, userId),
    trials: await selectAllColumns(trials),
    subscriptions: await selectAllColumns(subscriptions),
    storeEvents: await selectAllColumns(storeEvents),
    coachMessages: await database
      .select()
      .from(coachMessages)
      .where(eq(coachMessages.userId, userId))
      .orderBy(coachMessages.sequence),
    coachMemories: await selectAllColumns(coachMemories),
    cohortMemberships: await selectAllColumns(cohortMembers),
    providerLinks: await listLinks(services, userId),
    providerUploads: await database
      .select({
        provider: providerLinks.provider,
        sessionId: providerUploads.sessionId,
        status: providerUploads.status,
        queuedAt: providerUploads.queuedAt,
      })
      .from(providerUploads)
      .innerJoin(providerLinks, eq(providerLinks.id, providerUploads.linkId))
      .where(eq(providerLinks.userId, userId)),
  };
}
