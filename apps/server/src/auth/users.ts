import assert from 'node:assert/strict';
import { eq } from 'drizzle-orm';
import type { Services } from '../services';
import type { Identity } from './identity-verifier';
import { users } from './tables';

export type User = typeof users.$inferSelect;

export async function upsertUserByEmail({ database, getNow }: Services, email: string): Promise<User> {
  const [user] = await database
    .insert(users)
    .values({ email, createdAt: getNow() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  assert(user);
  return user;
}

/** Finds the account by Apple's subject; at first sign-in, joins the account with the same verified address. */
export async function upsertUserByIdentity(
  { database, getNow }: Services,
  { subject, email }: Identity,
): Promise<User> {
  const [existingUser] = await database.select().from(users).where(eq(users.appleSubject, subject));
  if (existingUser) return existingUser;
  const [user] = await database
    .insert(users)
    .values({ email, appleSubject: subject, createdAt: getNow() })
    .onConflictDoUpdate({
      target: email === null ? users.appleSubject : users.email,
      set: { appleSubject: subject },
    })
    .returning();
  assert(user);
  return user;
}
