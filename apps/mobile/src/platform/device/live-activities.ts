import * as ExpoNotifications from 'expo-notifications';
import type { LiveActivities, StrengthActivityContent } from '../live-activities';

/** Identifies both the notification and its channel. */
const NOTIFICATION_ID = 'activeWorkout';

function joinParts(parts: readonly (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

async function showWorkout({
  title,
  nextSet,
  position,
  plates,
  rest,
}: StrengthActivityContent): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(NOTIFICATION_ID, {
    name: 'Workout in progress',
    importance: ExpoNotifications.AndroidImportance.LOW,
    lockscreenVisibility: ExpoNotifications.AndroidNotificationVisibility.PUBLIC,
    showBadge: false,
  });
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: {
      title: joinParts([title, nextSet]),
      body: joinParts([rest && `Rest until ${rest.endTime}`, position, plates]),
      data: { route: '/workout' },
      sticky: true,
      autoDismiss: false,
      sound: false,
    },
    trigger: { channelId: NOTIFICATION_ID },
  });
}

/** The Android adapter; `live-activities.ios.ts` is the iOS one. */
export function createDeviceLiveActivities(): LiveActivities {
  const endActivities = (): Promise<void> => ExpoNotifications.dismissNotificationAsync(NOTIFICATION_ID);
  return {
    // The location service of a recording has its own notification.
    showActivity: (content) => (content.kind === 'strength' ? showWorkout(content) : endActivities()),
    endActivities,
    subscribeToActions: () => () => undefined,
  };
}
