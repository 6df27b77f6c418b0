import type { WatchLink } from '../watch-link';

/** Android has no watch app; `watch-link.ios.ts` is the iOS adapter. */
export function createDeviceWatchLink(): WatchLink {
  return {
    isWatchAppInstalled: () => Promise.resolve(false),
    sendSnapshot: () => undefined,
    subscribeToMessages: () => () => undefined,
    subscribeToConnection: () => () => undefined,
  };
}
