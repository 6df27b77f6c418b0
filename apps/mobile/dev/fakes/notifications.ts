import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../src/platform/clock';
import type {
  LocalNotification,
  NotificationKind,
  NotificationPermission,
  Notifications,
} from '../../src/platform/notifications';

interface NotificationControls {
  permission: NotificationPermission;
  /** The permission after the system's prompt. */
  promptResult: NotificationPermission;
  promptCount: number;
  isForeground: boolean;
}

export interface FakeNotifications extends Notifications {
  controls: StoreApi<NotificationControls>;
  getPending(kind: NotificationKind): LocalNotification | undefined;
  /** Returns every notification of `kind` that has been delivered, including dismissed ones. */
  listDelivered(kind: NotificationKind): LocalNotification[];
  /** Returns the delivered notifications that have not been dismissed. */
  listVisible(): LocalNotification[];
  /** Without a subscriber, the tap launches the app. */
  tapNotification(route: string): void;
}

interface NotificationRequest extends LocalNotification {
  kind: NotificationKind;
  isDismissed: boolean;
}

/** Delivers by the clock alone, as the system does while the app is suspended. */
export function createFakeNotifications(clock: Clock): FakeNotifications {
  const controls = createStore<NotificationControls>(() => ({
    permission: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    isForeground: true,
  }));
  const isDelivered = ({ deliverAt }: NotificationRequest): boolean => deliverAt <= clock.getNow();
  let requests: NotificationRequest[] = [];
  let tapListener: ((route: string) => void) | null = null;
  let launchRoute: string | null = null;

  return {
    controls,
    getPermission: () => Promise.resolve(controls.getState().permission),
    canShowPrompt: () => controls.getState().isForeground,
    requestPermission() {
      const { permission, promptResult, promptCount } = controls.getState();
      if (permission === 'undetermined')
        controls.setState({ permission: promptResult, promptCount: promptCount + 1 });
      return Promise.resolve(controls.getState().permission);
    },
    scheduleNotification(kind, notification) {
      requests.push({ ...notification, kind, isDismissed: false });
      return Promise.resolve();
    },
    cancelNotification(kind) {
      requests = requests.filter((request) => request.kind !== kind || isDelivered(request));
      return Promise.resolve();
    },
    dismissNotification(kind) {
      for (const request of requests.filter(isDelivered)) request.isDismissed ||= request.kind === kind;
      return Promise.resolve();
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchRoute !== null) listener(launchRoute);
      launchRoute = null;
      return () => {
        tapListener = null;
      };
    },
    openAlarmSettings: null,
    getPending: (kind) => requests.find((request) => request.kind === kind && !isDelivered(request)),
    listDelivered: (kind) => requests.filter((request) => request.kind === kind && isDelivered(request)),
    listVisible: () => requests.filter((request) => isDelivered(request) && !request.isDismissed),
    tapNotification(route) {
      if (tapListener) tapListener(route);
      else launchRoute = route;
    },
  };
}
