import { SECOND_MS, watchEnvelopeSchema } from '@tracker/core';
import type { LocalStore } from '../../data/store/local-store';
import { createCoalescedTask, runSilently } from '../../platform/background-task';
import type { Unsubscribe } from '../../platform/emitter';
import type { Services } from '../../platform/services';
import { combineSubscriptions } from '../../platform/subscriptions';
import { getEntitlementStore } from '../billing/entitlement-store';
import { getRecorder } from '../recorder/recorder-service';
import { getOnboardedAccount, observeAccount, subscribeToThrottledMetrics } from '../shell/observe-account';
import { createWatchSnapshot } from './create-snapshot';
import { handleWatchCommands } from './handle-commands';
import { getPlanOfferStore, getWatchStorage } from './watch-storage';

const METRICS_INTERVAL_MS = 2 * SECOND_MS;

/** Saves each strength session as it was just before it ended, for sets that the watch has yet to deliver. */
function saveEndedWorkouts(store: LocalStore): Unsubscribe {
  return store.activeSession.state.subscribe(({ session }, { session: previousSession }) => {
    if (session || previousSession?.kind !== 'strength') return;
    runSilently('Saving the ended workout for the watch', () =>
      getWatchStorage(store).lastWorkout.set(previousSession),
    );
  });
}

/** Applies the watch's commands, and sends it a snapshot after every change. */
export function startWatchService(services: Services): Unsubscribe {
  const { watchLink, clock } = services;
  let sentAt = 0;

  const sendSnapshot = createCoalescedTask('Sending the watch snapshot', async () => {
    if (!(await watchLink.isWatchAppInstalled())) return;
    sentAt = Math.max(clock.getNow(), sentAt + 1);
    const snapshot = createWatchSnapshot(getOnboardedAccount(services), services, sentAt);
    if (snapshot) watchLink.sendSnapshot(JSON.stringify(snapshot));
  });

  function handleMessage(json: string): void {
    const { commands, heartRateBpm } = watchEnvelopeSchema.parse(JSON.parse(json));
    // A message without a heart rate also asks for a snapshot, which is created after its commands are applied.
    if (heartRateBpm === undefined) sendSnapshot();
    const account = getOnboardedAccount(services);
    if (!account) return;
    if (heartRateBpm !== undefined)
      getRecorder(account.store, services).addHeartRate(Math.round(heartRateBpm));
    handleWatchCommands(commands, account, services);
  }

  return combineSubscriptions([
    observeAccount(services, sendSnapshot, (account) => [
      saveEndedWorkouts(account.store),
      subscribeToThrottledMetrics(account, services, METRICS_INTERVAL_MS, sendSnapshot),
      getEntitlementStore(account).subscribe(sendSnapshot),
      getPlanOfferStore(account.store).subscribe(sendSnapshot),
    ]),
    watchLink.subscribeToMessages((json) =>
      runSilently('Handling a watch message', () => handleMessage(json)),
    ),
    watchLink.subscribeToConnection(sendSnapshot),
  ]);
}
