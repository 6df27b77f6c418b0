import { SECOND_MS, type Sport, type TrackPoint } from '@tracker/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createEmitter, type Unsubscribe } from '../../src/platform/emitter';
import type { LocationPermission, LocationTracker } from '../../src/platform/location-tracker';
import type { DevClock } from './clock';
import { getSampleAltitudeM, getSampleCoordinate } from './sample-route';

const USUAL_SPEEDS_MPS: Record<Sport, number> = {
  run: 3.2,
  ride: 7.8,
  walk: 1.45,
  hike: 1.1,
  row: 3.4,
  swim: 0.8,
};

export interface LocationControls {
  permission: LocationPermission;
  /** Null varies around the sport's usual speed. */
  speedMps: number | null;
  hasSignal: boolean;
  canTrackInBackground: boolean;
}

export interface FakeLocationTracker extends LocationTracker {
  controls: StoreApi<LocationControls>;
}

function getUsualSpeedMps(sport: Sport, t: number): number {
  const seconds = t / SECOND_MS;
  return USUAL_SPEEDS_MPS[sport] * (1 + 0.05 * Math.sin(seconds / 170) + 0.02 * Math.sin(seconds / 13));
}

/** Travels around the sample route, with one fix per second of `clock`. */
export function createFakeLocationTracker(clock: DevClock): FakeLocationTracker {
  const points = createEmitter<readonly TrackPoint[]>();
  const controls = createStore<LocationControls>(() => ({
    permission: 'precise',
    speedMps: null,
    hasSignal: true,
    canTrackInBackground: true,
  }));
  let stopTimer: Unsubscribe | undefined;
  let distanceM = 0;
  let movedAt = 0;

  function emitFix(sport: Sport): void {
    const t = clock.getNow();
    const { permission, hasSignal, speedMps: fixedSpeedMps } = controls.getState();
    const speedMps = fixedSpeedMps ?? getUsualSpeedMps(sport, t);
    distanceM += (speedMps * (t - movedAt)) / SECOND_MS;
    movedAt = t;
    if (permission !== 'precise' || !hasSignal) return;
    points.emit([
      { t, ...getSampleCoordinate(distanceM), altM: getSampleAltitudeM(t), accuracyM: 5, speedMps },
    ]);
  }

  return {
    controls,
    subscribe: points.subscribe,
    getPermission: () => Promise.resolve(controls.getState().permission),
    requestPermission() {
      if (controls.getState().permission === 'undetermined') controls.setState({ permission: 'precise' });
      return Promise.resolve(controls.getState().permission);
    },
    startTracking(sport) {
      stopTimer?.();
      movedAt = clock.getNow();
      stopTimer = clock.subscribeToSeconds(() => emitFix(sport));
      emitFix(sport);
      return Promise.resolve(controls.getState().canTrackInBackground ? 'background' : 'foreground');
    },
    stopTracking() {
      stopTimer?.();
      return Promise.resolve();
    },
  };
}
