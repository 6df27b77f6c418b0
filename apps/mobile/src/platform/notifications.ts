import type { Unsubscribe } from './emitter';

/** At most one notification of each kind is pending. */
export const NOTIFICATION_KINDS = ['restFinished', 'scoreUpdated', 'trialEnding'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** `undetermined` means that the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
  deliverAt: number;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** False while the app is in the background. */
  canShowPrompt(): boolean;
  requestPermission(): Promise<NotificationPermission>;
  scheduleNotification(kind: NotificationKind, notification: LocalNotification): Promise<void>;
  /** Removes the pending notification of `kind`. */
  cancelNotification(kind: NotificationKind): Promise<void>;
  /** Removes the delivered notification of `kind`. */
  dismissNotification(kind: NotificationKind): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (route: string) => void): Unsubscribe;
  /** Opens the system setting that allows delivery at an exact time. Null where there is no such setting. */
  openAlarmSettings: (() => Promise<void>) | null;
}
