import type { OpenKeyValueStore } from '../../src/platform/key-value-store';
import type { SecureStore } from '../../src/platform/secure-store';
import type { Services } from '../../src/platform/services';
import { fakeAppleSignIn } from './apple-sign-in';
import { createFakeKeepAwake } from './keep-awake';
import { createFakeDateTimePicker } from './date-time-picker';
import { createFakeLocationTracker } from './location-tracker';
import { createFakeBarometer } from './barometer';
import { createFakeMaps } from './maps';
import { createFakeSpeechSynthesizer } from './speech-synthesizer';
import { createFakeSpeechRecognizer } from './speech-recognizer';
import { createDevClock, type DevClock } from './clock';
import { createFakeBluetooth } from './bluetooth';
import { createFakePurchaseGateway } from './purchase-gateway';
import { createFakeHealthStore } from './health-store';
import { createFakeAuthBrowser } from './auth-browser';
import { createFakeFileExchange } from './file-exchange';
import { createFakeNotifications } from './notifications';
import { createFakeLiveActivities } from './live-activities';
import { createFakeWidgets } from './widgets';
import { createFakeWatchLink } from './watch-link';

function createFakeSecureStore(openKeyValueStore: OpenKeyValueStore): SecureStore {
  const store = openKeyValueStore('secrets');
  return {
    getSecret: (key) => store.getString(key) ?? null,
    setSecret: (key, value) => store.set(key, value),
    deleteSecret(key) {
      store.remove(key);
      return Promise.resolve();
    },
  };
}

/** The listed fakes have controls for the dev menu and tests. */
export interface FakeServices extends Omit<Services, 'config' | 'network' | 'appLifecycle'> {
  clock: DevClock;
  locationTracker: ReturnType<typeof createFakeLocationTracker>;
  barometer: ReturnType<typeof createFakeBarometer>;
  speechSynthesizer: ReturnType<typeof createFakeSpeechSynthesizer>;
  bluetooth: ReturnType<typeof createFakeBluetooth>;
  purchaseGateway: ReturnType<typeof createFakePurchaseGateway>;
  healthStore: ReturnType<typeof createFakeHealthStore>;
  speechRecognizer: ReturnType<typeof createFakeSpeechRecognizer>;
  notifications: ReturnType<typeof createFakeNotifications>;
  liveActivities: ReturnType<typeof createFakeLiveActivities>;
  widgets: ReturnType<typeof createFakeWidgets>;
  watchLink: ReturnType<typeof createFakeWatchLink>;
}

/** Fakes for all hardware, shared by the browser preview and the screen tests. */
export function createFakeServices(openKeyValueStore: OpenKeyValueStore): FakeServices {
  const clock = createDevClock();
  return {
    clock,
    createId: () => crypto.randomUUID(),
    openKeyValueStore,
    secureStore: createFakeSecureStore(openKeyValueStore),
    haptics: { playEffect: () => undefined },
    appleSignIn: fakeAppleSignIn,
    keepAwake: createFakeKeepAwake(),
    dateTimePicker: createFakeDateTimePicker(),
    locationTracker: createFakeLocationTracker(clock),
    barometer: createFakeBarometer(clock),
    maps: createFakeMaps(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    speechRecognizer: createFakeSpeechRecognizer(),
    bluetooth: createFakeBluetooth(clock),
    purchaseGateway: createFakePurchaseGateway(),
    healthStore: createFakeHealthStore(),
    authBrowser: createFakeAuthBrowser(),
    fileExchange: createFakeFileExchange(),
    notifications: createFakeNotifications(clock),
    liveActivities: createFakeLiveActivities(),
    widgets: createFakeWidgets(),
    watchLink: createFakeWatchLink(),
  };
}
