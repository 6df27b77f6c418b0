import type { Unsubscribe } from './emitter';

export interface Network {
  fetch: typeof fetch;
  /** Calls `listener` when the device gains or loses its connection. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
