import { eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { revokeAppleAccess } from '../auth/apple-sign-in';
import { signInCodes, users } from '../auth/tables';
import { deleteLinks } from '../providers/links';
import type { Services } from '../services';

/** Deleting the user row cascades to every table with `userColumns`. */
export async function deleteAccount(
  services: Services,
  userId: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  // An outage at Apple must not prevent the deletion.
  await revokeAppleAccess(services, userId).catch((error: unknown) => {
    logger.warn({ err: error }, 'Revoking the Apple refresh token failed');
  });
  await deleteLinks(services, { userId }, logger);
  await services.database.transaction(async (transaction) => {
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    if (user?.email) await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
  });
}
