import type { Account } from '../../data/account/account';
import { createCoalescedTask } from '../../platform/background-task';
import type { Unsubscribe } from '../../platform/emitter';
import {
  NOTIFICATION_KINDS,
  type LocalNotification,
  type NotificationKind,
} from '../../platform/notifications';
import type { Services } from '../../platform/services';
import { getEntitlementStore } from '../billing/entitlement-store';
import { getOnboardedAccount, observeAccount } from '../shell/observe-account';
import { NOTIFICATION_FACTORIES } from './notification-content';
import { getNotificationPreferences } from './notification-preferences';

/** Shows the system's prompt. Recording that also makes the service schedule what was waiting for the answer. */
export async function requestNotificationPermission(account: Account, services: Services): Promise<void> {
  await services.notifications.requestPermission();
  getNotificationPreferences(account.store).setState({ hasRequestedPermission: true });
}

/** Returns a function that makes the system's pending notification of `kind` match the account's state. */
function createReconciler(kind: NotificationKind, services: Services): () => void {
  const { notifications, clock } = services;
  /** Null while the system's state is unknown or a notification waits for permission. */
  let appliedJson: string | null = null;

  /** Returns false without permission, after asking for it if the app never has. */
  async function scheduleIfPermitted(account: Account, notification: LocalNotification): Promise<boolean> {
    const permission = await notifications.getPermission();
    const { hasRequestedPermission } = getNotificationPreferences(account.store).getState();
    if (permission === 'granted') await notifications.scheduleNotification(kind, notification);
    else if (permission === 'undetermined' && !hasRequestedPermission && notifications.canShowPrompt())
      await requestNotificationPermission(account, services);
    return permission === 'granted';
  }

  return createCoalescedTask(`Scheduling the ${kind} notification`, async () => {
    const account = getOnboardedAccount(services);
    const isEnabled = account !== null && getNotificationPreferences(account.store).getState()[kind];
    const notification = isEnabled ? NOTIFICATION_FACTORIES[kind](account, clock) : null;
    const json = JSON.stringify([account?.userId, notification]);
    if (json === appliedJson) return;

    appliedJson = null;
    await notifications.cancelNotification(kind);
    // A delivered rest notification is out of date as soon as the rest changes.
    if (!account || kind === 'restFinished') await notifications.dismissNotification(kind);
    const isUpcoming = account && notification && notification.deliverAt > clock.getNow();
    if (!isUpcoming || (await scheduleIfPermitted(account, notification))) appliedJson = json;
  });
}

export function startNotificationService(services: Services): Unsubscribe {
  const reconcilers = NOTIFICATION_KINDS.map((kind) => createReconciler(kind, services));
  const reconcileNotifications = (): void => reconcilers.forEach((reconcile) => reconcile());
  return observeAccount(services, reconcileNotifications, (account) => [
    getNotificationPreferences(account.store).subscribe(reconcileNotifications),
    getEntitlementStore(account).subscribe(reconcileNotifications),
  ]);
}
