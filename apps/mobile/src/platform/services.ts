import type { AppLifecycle } from './app-lifecycle';
import type { AppleSignIn } from './apple-sign-in';
import type { Clock } from './clock';
import type { Haptics } from './haptics';
import type { OpenKeyValueStore } from './key-value-store';
import type { Network } from './network';
import type { SecureStore } from './secure-store';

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
}
