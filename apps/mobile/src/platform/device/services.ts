import './polyfills';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { systemClock } from '../clock';
import type { AppConfig, Services } from '../services';
import { deviceAppLifecycle } from './app-lifecycle';
import { deviceAppleSignIn } from './apple-sign-in';
import { deviceHaptics } from './haptics';
import { openDeviceKeyValueStore } from './key-value-store';
import { deviceNetwork } from './network';
import { deviceSecureStore } from './secure-store';
import { createDeviceKeepAwake } from './keep-awake';
import { createDeviceDateTimePicker } from './date-time-picker';
import { createDeviceLocationTracker } from './location-tracker';
import { createDeviceBarometer } from './barometer';
import { createDeviceMaps } from './maps';
import { createDeviceSpeechSynthesizer } from './speech-synthesizer';
import { createDeviceSpeechRecognizer } from './speech-recognizer';
import { createDeviceBluetooth } from './bluetooth';
import { createDevicePurchaseGateway } from './purchase-gateway';
import { createDeviceHealthStore } from './health-store';
import { createDeviceAuthBrowser } from './auth-browser';
import { createDeviceFileExchange } from './file-exchange';
import { createDeviceNotifications } from './notifications';
import { createDeviceLiveActivities } from './live-activities';
import { createDeviceWidgets } from './widgets';
import { createDeviceWatchLink } from './watch-link';

/** Only entry points call this. */
export function createDeviceServices(config: AppConfig): Services {
  return {
    config,
    clock: systemClock,
    createId: randomUUID,
    openKeyValueStore: openDeviceKeyValueStore,
    secureStore: deviceSecureStore,
    network: deviceNetwork,
    appLifecycle: deviceAppLifecycle,
    haptics: deviceHaptics,
    appleSignIn: Platform.OS === 'ios' ? deviceAppleSignIn : null,
    keepAwake: createDeviceKeepAwake(),
    dateTimePicker: createDeviceDateTimePicker(),
    locationTracker: createDeviceLocationTracker(),
    barometer: createDeviceBarometer(),
    maps: createDeviceMaps(),
    speechSynthesizer: createDeviceSpeechSynthesizer(),
    speechRecognizer: createDeviceSpeechRecognizer(),
    bluetooth: createDeviceBluetooth(),
    purchaseGateway: createDevicePurchaseGateway(),
    healthStore: createDeviceHealthStore(),
    authBrowser: createDeviceAuthBrowser(),
    fileExchange: createDeviceFileExchange(),
    notifications: createDeviceNotifications(),
    liveActivities: createDeviceLiveActivities(),
    widgets: createDeviceWidgets(),
    watchLink: createDeviceWatchLink(),
  };
}
