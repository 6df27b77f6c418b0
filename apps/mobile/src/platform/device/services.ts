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
  };
}
