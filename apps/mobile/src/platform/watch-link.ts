import type { Unsubscribe } from './emitter';

/** Carries JSON between the phone and the watch app. A message can be lost, repeated, delayed or overtaken. */
export interface WatchLink {
  isWatchAppInstalled(): Promise<boolean>;
  /** Replaces a snapshot that has not been delivered yet. */
  sendSnapshot(json: string): void;
  /** Also delivers the messages that launched the app. */
  subscribeToMessages(listener: (json: string) => void): Unsubscribe;
  /** Calls `listener` when the watch app is installed or its reachability changes. */
  subscribeToConnection(listener: () => void): Unsubscribe;
}
