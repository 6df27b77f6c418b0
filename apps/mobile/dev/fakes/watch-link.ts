import { createEmitter } from '../../src/platform/emitter';
import type { WatchLink } from '../../src/platform/watch-link';

/** Adds the watch's end of the link. */
export interface FakeWatchLink extends WatchLink {
  installWatchApp(onSnapshot: (json: string) => void): void;
  sendMessage(json: string): void;
}

export function createFakeWatchLink(): FakeWatchLink {
  const messages = createEmitter<string>();
  const connectionChanges = createEmitter();
  let snapshotListener: ((json: string) => void) | null = null;
  return {
    isWatchAppInstalled: () => Promise.resolve(snapshotListener !== null),
    sendSnapshot: (json) => snapshotListener?.(json),
    subscribeToMessages: messages.subscribe,
    subscribeToConnection: connectionChanges.subscribe,
    installWatchApp(onSnapshot) {
      snapshotListener = onSnapshot;
      connectionChanges.emit();
    },
    sendMessage: messages.emit,
  };
}
