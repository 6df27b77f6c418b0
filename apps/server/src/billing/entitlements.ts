import { DAY_MS, isTrialActive, TRIAL_DAYS, type Entitlement } from '@tracker/core';
import { eq } from 'drizzle-orm';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { findActiveSubscription } from './subscriptions';
import { trials } from './tables';

export async function getEntitlement({ database, getNow }: Services, userId: string): Promise<Entitlement> {
  const now = getNow();
  const [trial] = await database.select().from(trials).where(eq(trials.userId, userId));
  const trialEndsAt = trial?.endsAt ?? null;
  const subscription = await findActiveSubscription(database, userId, now);
  const aiEntitled = subscription !== null || isTrialActive(trialEndsAt, now);
  return { aiEntitled, trialEndsAt, subscription, verifiedAt: now };
}

export async function requireEntitlement(services: Services, userId: string): Promise<void> {
  const { aiEntitled } = await getEntitlement(services, userId);
  if (!aiEntitled)
    throw new ApiError(403, 'entitlement_required', 'This route requires a trial or a subscription');
}

/** Does nothing when the account already had its trial. */
export async function startTrial({ database, getNow }: Services, userId: string): Promise<void> {
  await database
    .insert(trials)
    .values({ userId, endsAt: getNow() + TRIAL_DAYS * DAY_MS })
    .onConflictDoNothing();
}
