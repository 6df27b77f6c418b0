import { systemClock } from '../../src/platform/clock';
import type { OpenKeyValueStore } from '../../src/platform/key-value-store';
import type { SecureStore } from '../../src/platform/secure-store';
import type { Services } from '../../src/platform/services';
import { fakeAppleSignIn } from './apple-sign-in';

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

export type FakeServices = Omit<Services, 'config' | 'network' | 'appLifecycle'>;

/** Fakes for all hardware, shared by the browser preview and the screen tests. */
export function createFakeServices(openKeyValueStore: OpenKeyValueStore): FakeServices {
  return {
    clock: systemClock,
    createId: () => crypto.randomUUID(),
    openKeyValueStore,
    secureStore: createFakeSecureStore(openKeyValueStore),
    haptics: { playEffect: () => undefined },
    appleSignIn: fakeAppleSignIn,
  };
}
