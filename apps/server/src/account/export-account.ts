import { eq } from 'drizzle-orm';
import { sessionTokens, users } from '../auth/tables';
import { getEntitlement } from '../billing/entitlements';
import { listLinks } from '../providers/links';
import type { Services } from '../services';

/** Returns what the server stores about the user beside the synced documents, without secrets. */
export async function exportAccount(services: Services, userId: string): Promise<Record<string, unknown>> {
  const { database } = services;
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
    entitlement: await getEntitlement(services, userId),
    providerLinks: await listLinks(services, userId),
  };
}
