import type { Sport, TrackPoint } from '@tracker/core';
import type { Unsubscribe } from './emitter';

/** `denied` includes location services that are switched off. */
export type LocationPermission = 'undetermined' | 'precise' | 'approximate' | 'denied';

/** In `foreground` mode, fixes stop when the screen locks. */
export type TrackingMode = 'background' | 'foreground';

export interface LocationTracker {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<LocationPermission>;
  /** Requires the `precise` permission. Calling it again retries the `background` mode. */
  startTracking(sport: Sport): Promise<TrackingMode>;
  /** Also stops tracking that an earlier process started. */
  stopTracking(): Promise<void>;
  /** Fixes arrive in time order, sometimes several at once. */
  subscribe(listener: (points: readonly TrackPoint[]) => void): Unsubscribe;
}
