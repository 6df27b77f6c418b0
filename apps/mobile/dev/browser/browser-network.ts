import type { Network } from '../../src/platform/network';

export const browserNetwork: Network = {
  fetch: (input, init) => fetch(input, init),
  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => listener(navigator.onLine), { signal: subscription.signal });
    }
    return () => subscription.abort();
  },
};
