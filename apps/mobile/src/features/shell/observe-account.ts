import { PROFILE_ID } from '@tracker/core';
import type { Account } from '../../data/account/account';
import { getAccountManager } from '../../data/account/account-manager';
import type { Unsubscribe } from '../../platform/emitter';
import type { Services } from '../../platform/services';
import { combineSubscriptions } from '../../platform/subscriptions';
import { getRecorder } from '../recorder/recorder-service';

/** Returns the signed-in account once it has a profile. */
export function getOnboardedAccount(services: Services): Account | null {
  const { account } = getAccountManager(services).state.getState();
  return account?.store.documents.getBody('profile', PROFILE_ID) ? account : null;
}

/**
 * Calls `listener` now, on sign-in and sign-out, when the app enters the foreground, and when the account's documents
 * or active session change. `subscribeToAccount` adds subscriptions that last while an account is signed in.
 */
export function observeAccount(
  services: Services,
  listener: () => void,
  subscribeToAccount: (account: Account) => Unsubscribe[] = () => [],
): Unsubscribe {
  const { state } = getAccountManager(services);
  let unsubscribeFromAccount: Unsubscribe | null = null;

  function switchAccount(account: Account | null): void {
    unsubscribeFromAccount?.();
    unsubscribeFromAccount =
      account &&
      combineSubscriptions([
        account.store.documents.subscribe(listener),
        account.store.activeSession.state.subscribe(listener),
        ...subscribeToAccount(account),
      ]);
    listener();
  }

  switchAccount(state.getState().account);
  return combineSubscriptions([
    state.subscribe(({ account }, previous) => {
      if (account !== previous.account) switchAccount(account);
    }),
    services.appLifecycle.subscribe((isForeground) => {
      if (isForeground) listener();
    }),
    () => unsubscribeFromAccount?.(),
  ]);
}

/** Calls `listener` at most every `intervalMs` during a recording, and at once when its phase changes. */
export function subscribeToThrottledMetrics(
  account: Account,
  services: Services,
  intervalMs: number,
  listener: () => void,
): Unsubscribe {
  let notifiedAt = 0;
  return getRecorder(account.store, services).metrics.subscribe((metrics, previous) => {
    const now = services.clock.getNow();
    if (metrics?.phase === previous?.phase && Math.abs(now - notifiedAt) < intervalMs) return;
    notifiedAt = now;
    listener();
  });
}
