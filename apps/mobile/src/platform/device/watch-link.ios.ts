import {
  getIsWatchAppInstalled,
  sendMessage,
  updateApplicationContext,
  watchEvents,
  type WatchPayload,
} from 'react-native-watch-connectivity';
import { combineSubscriptions } from '../subscriptions';
import type { WatchLink } from '../watch-link';

/** Every payload is `{ json }`: a property list cannot hold null, and the library reserves the key `id`. */
export function createDeviceWatchLink(): WatchLink {
  return {
    isWatchAppInstalled: getIsWatchAppInstalled,
    sendSnapshot(json) {
      updateApplicationContext({ json });
      // A message arrives sooner than the context, and fails whenever the watch is unreachable.
      sendMessage({ json }, undefined, () => undefined);
    },
    subscribeToMessages(listener) {
      function handlePayload({ json }: WatchPayload): void {
        if (typeof json === 'string') listener(json);
      }
      return combineSubscriptions([
        watchEvents.addListener('message', handlePayload),
        watchEvents.addListener('user-info', (payloads) => payloads.forEach(handlePayload)),
      ]);
    },
    subscribeToConnection: (listener) =>
      combineSubscriptions([
        watchEvents.addListener('installed', listener),
        watchEvents.addListener('reachability', listener),
      ]),
  };
}
