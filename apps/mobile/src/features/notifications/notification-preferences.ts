import { memoizeByIdentity } from '@tracker/core';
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

export const getNotificationPreferences = memoizeByIdentity((store: LocalStore) =>
  createPersistedStore(store.storage.deviceState, 'notificationPreferences', DEFAULT_PREFERENCES),
);
