import { addDays, DAY_MS, getSessionScoreChange, MINUTE_MS, ScoreCalculator } from '@tracker/core';
import type { Account } from '../../data/account/account';
import { getProfile } from '../../data/store/selectors';
import { getToday, type Clock } from '../../platform/clock';
import type { LocalNotification, NotificationKind } from '../../platform/notifications';
import { readEntitlement } from '../billing/entitlement-store';
import { describeNextSet } from '../lock-screen/activity-content';
import { LINK_ROUTES } from '../shell/link-routes';

/** By then the user has left the Summary, which shows the same change. */
const SCORE_DELAY_MS = 10 * MINUTE_MS;

function createRestNotification({ store }: Account): LocalNotification | null {
  const { session, restTimer } = store.activeSession.state.getState();
  if (!session || !restTimer) return null;
  const next = describeNextSet(session, store.documents);
  const body = next
    ? `Next: ${[next.title, next.nextSet].filter(Boolean).join(' · ')}`
    : 'Add another set, or finish your workout.';
  return { title: 'Rest finished', body, route: LINK_ROUTES.workout, deliverAt: restTimer.endsAt };
}

function createScoreNotification({ store }: Account, clock: Clock): LocalNotification | null {
  // During the first pull the history is partial, and during a session the notification would interrupt.
  if (!store.syncProgress.getState().hasPulled || store.activeSession.getSession()) return null;
  const { documents } = store;
  const history = documents.getHistory();
  const session = history
    .getSessionsSince(addDays(getToday(clock), -1))
    .findLast(({ endedAt }) => endedAt + SCORE_DELAY_MS > clock.getNow());
  if (!session) return null;

  const calculator = new ScoreCalculator({
    history,
    profile: getProfile(documents),
    readinessEntries: documents.listBodies('readiness'),
    bodyweightEntries: documents.listBodies('bodyweight'),
  });
  const { current, delta, drivers } = getSessionScoreChange(calculator, session);
  if (current.total === null || delta === 0) return null;
  return {
    title:
      delta === null
        ? `Your first score is ${current.total}`
        : `Your score is ${delta > 0 ? 'up' : 'down'} ${Math.abs(delta)} to ${current.total}`,
    body: drivers[0]?.reason ?? 'See what changed it.',
    route: LINK_ROUTES.score,
    deliverAt: session.endedAt + SCORE_DELAY_MS,
  };
}

function createTrialNotification(account: Account, clock: Clock): LocalNotification | null {
  const { trialEndsAt, subscription } = readEntitlement(account, clock);
  if (trialEndsAt === null || subscription) return null;
  return {
    title: 'Your free trial ends tomorrow',
    body: 'You won’t be charged. Subscribe to keep your plans and your coach.',
    route: LINK_ROUTES.paywall,
    deliverAt: trialEndsAt - DAY_MS,
  };
}

/** Each returns the notification that the account's current state calls for, which can be in the past. */
export const NOTIFICATION_FACTORIES: Record<
  NotificationKind,
  (account: Account, clock: Clock) => LocalNotification | null
> = {
  restFinished: createRestNotification,
  scoreUpdated: createScoreNotification,
  trialEnding: createTrialNotification,
};
