import { REST_STEP_SEC, SECOND_MS } from '@tracker/core';
import { getProfile } from '../../data/store/selectors';
import { createCoalescedTask, runSilently } from '../../platform/background-task';
import type { Unsubscribe } from '../../platform/emitter';
import type { ActivityAction } from '../../platform/live-activities';
import type { Services } from '../../platform/services';
import { combineSubscriptions } from '../../platform/subscriptions';
import { Workout } from '../logger/workout';
import { getRecorder } from '../recorder/recorder-service';
import { getOnboardedAccount, observeAccount, subscribeToThrottledMetrics } from '../shell/observe-account';
import { createCardioContent, createStrengthContent } from './activity-content';

const METRICS_INTERVAL_MS = 5 * SECOND_MS;

async function showActiveSession(services: Services): Promise<void> {
  const { liveActivities, clock } = services;
  const store = getOnboardedAccount(services)?.store;
  const session = store?.activeSession.getSession();
  if (!store || !session) {
    await liveActivities.endActivities();
  } else if (session.kind === 'strength') {
    const { restTimer } = store.activeSession.state.getState();
    await liveActivities.showActivity(createStrengthContent(session, restTimer, store.documents, clock));
  } else {
    const metrics = getRecorder(store, services).metrics.getState();
    if (metrics)
      await liveActivities.showActivity(createCardioContent(metrics, getProfile(store.documents).unit));
  }
}

function applyAction(action: ActivityAction, services: Services): void {
  const store = getOnboardedAccount(services)?.store;
  if (!store?.activeSession.getSession()) return;
  const workout = new Workout(store, services);
  if (action === 'extendRest') workout.adjustRest(REST_STEP_SEC);
  else workout.skipRest();
}

/** Keeps the active session on the lock screen, and applies the presses of its buttons. */
export function startLockScreenService(services: Services): Unsubscribe {
  const updateActivity = createCoalescedTask('Updating the lock screen', () => showActiveSession(services));
  return combineSubscriptions([
    observeAccount(services, updateActivity, (account) => [
      subscribeToThrottledMetrics(account, services, METRICS_INTERVAL_MS, updateActivity),
    ]),
    services.liveActivities.subscribeToActions((action) =>
      runSilently(`Applying the action ${action}`, () => applyAction(action, services)),
    ),
  ]);
}
