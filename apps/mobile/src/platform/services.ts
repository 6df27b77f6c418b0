import type { AppLifecycle } from './app-lifecycle';
import type { AppleSignIn } from './apple-sign-in';
import type { Clock } from './clock';
import type { Haptics } from './haptics';
import type { OpenKeyValueStore } from './key-value-store';
import type { Network } from './network';
import type { SecureStore } from './secure-store';
import type { KeepAwake } from './keep-awake';
import type { DateTimePicker } from './date-time-picker';
import type { LocationTracker } from './location-tracker';
import type { Barometer } from './barometer';
import type { Maps } from './maps';
import type { SpeechSynthesizer } from './speech-synthesizer';
import type { SpeechRecognizer } from './speech-recognizer';
import type { Bluetooth } from './bluetooth';
import type { PurchaseGateway } from './purchase-gateway';
import type { HealthStore } from './health-store';
import type { AuthBrowser } from './auth-browser';
import type { FileExchange } from './file-exchange';
import type { Notifications } from './notifications';
import type { LiveActivities } from './live-activities';
import type { Widgets } from './widgets';
import type { WatchLink } from './watch-link';

export interface AppConfig {
  apiUrl: string;
  termsUrl?: string;
  privacyUrl?: string;
}

/** Everything that the app takes from outside. Each entry point builds one. */
export interface Services {
  config: AppConfig;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  openKeyValueStore: OpenKeyValueStore;
  secureStore: SecureStore;
  network: Network;
  appLifecycle: AppLifecycle;
  haptics: Haptics;
  /** Null on Android. */
  appleSignIn: AppleSignIn | null;
  keepAwake: KeepAwake;
  dateTimePicker: DateTimePicker;
  locationTracker: LocationTracker;
  barometer: Barometer;
  maps: Maps;
  speechSynthesizer: SpeechSynthesizer;
  speechRecognizer: SpeechRecognizer;
  bluetooth: Bluetooth;
  purchaseGateway: PurchaseGateway;
  healthStore: HealthStore;
  authBrowser: AuthBrowser;
  fileExchange: FileExchange;
  notifications: Notifications;
  liveActivities: LiveActivities;
  widgets: Widgets;
  watchLink: WatchLink;
}
