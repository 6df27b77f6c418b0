import type { StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from '../../data/storage/persisted-store';
import type { LocalStore } from '../../data/store/local-store';
import type { NotificationKind } from '../../platform/notifications';

/** Whether each kind is turned on for the account on this device. */
interface NotificationPreferences extends Record<NotificationKind, boolean> {
  /** The app shows the system's prompt by itself only once. */
  hasRequestedPermission: boolean;
}

const DEFAULT_PREFERENCES: NotificationPreferences = {
  restFinished: true,
  scoreUpdated: true,
  trialEnding: true,
  hasRequestedPermission: false,
};

const preferenceStores = new WeakMap<LocalStore, StoreApi<NotificationPreferences>>();

export function getNotificationPreferences(store: LocalStore): StoreApi<NotificationPreferences> {
  const preferences =
    preferenceStores.get(store) ??
    createPersistedStore(store.storage.deviceState, 'notificationPreferences', DEFAULT_PREFERENCES);
  preferenceStores.set(store, preferences);
  return preferences;
}
