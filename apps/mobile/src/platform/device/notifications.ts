import { SECOND_MS } from '@tracker/core';
import * as ExpoNotifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import type { NotificationKind, NotificationPermission, Notifications } from '../notifications';

const { AndroidImportance, SchedulableTriggerInputTypes } = ExpoNotifications;

const CHANNELS: Record<NotificationKind, ExpoNotifications.NotificationChannelInput> = {
  restFinished: { name: 'Rest finished', importance: AndroidImportance.HIGH, enableVibrate: true },
  scoreUpdated: { name: 'Score updated', importance: AndroidImportance.LOW },
  trialEnding: { name: 'Trial ending', importance: AndroidImportance.DEFAULT },
};

/** Android 12, from which exact alarms need a permission. */
const EXACT_ALARM_API_LEVEL = 31;

/** Android reports the status `denied` before its first prompt, so `canAskAgain` decides. */
function convertPermission(status: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** In the foreground the app shows the rest timer itself, so the end of a rest only plays its sound. */
function getForegroundBehavior({
  request,
}: ExpoNotifications.Notification): ExpoNotifications.NotificationBehavior {
  const isRest = request.identifier === ('restFinished' satisfies NotificationKind);
  return {
    shouldPlaySound: isRest,
    shouldShowBanner: !isRest,
    shouldShowList: !isRest,
    shouldSetBadge: false,
  };
}

export function createDeviceNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: (notification) => Promise.resolve(getForegroundBehavior(notification)),
  });

  return {
    getPermission: () => ExpoNotifications.getPermissionsAsync().then(convertPermission),
    canShowPrompt: () => AppState.currentState === 'active',
    async requestPermission() {
      // Android shows its prompt only for an app that has a channel.
      await createChannel('restFinished');
      return convertPermission(await ExpoNotifications.requestPermissionsAsync());
    },
    async scheduleNotification(kind, { title, body, route, deliverAt }) {
      await createChannel(kind);
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: kind,
        content: {
          title,
          body,
          data: { route },
          sound: kind !== 'scoreUpdated',
          interruptionLevel: kind === 'restFinished' ? 'timeSensitive' : 'active',
        },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          // iOS truncates the date to a second, which would deliver early.
          date: Math.ceil(deliverAt / SECOND_MS) * SECOND_MS,
          channelId: kind,
        },
      });
    },
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    dismissNotification: ExpoNotifications.dismissNotificationAsync,
    subscribeToTaps(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
        const route = response?.notification.request.content.data?.route;
        if (typeof route !== 'string') return;
        ExpoNotifications.clearLastNotificationResponse();
        listener(route);
      }
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(ExpoNotifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
    openAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : null,
  };
}

async function createChannel(kind: NotificationKind): Promise<void> {
  if (Platform.OS === 'android') await ExpoNotifications.setNotificationChannelAsync(kind, CHANNELS[kind]);
}
