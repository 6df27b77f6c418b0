import type { Barometer } from '../../src/platform/barometer';
import type { DevClock } from './clock';
import { getSampleAltitudeM } from './sample-route';

/** Reports the standard-atmosphere pressure at the sample route's altitude. */
export function createFakeBarometer(clock: DevClock): Barometer {
  return {
    subscribe: (listener) =>
      clock.subscribeToSeconds(() =>
        listener(1013.25 * (1 - getSampleAltitudeM(clock.getNow()) / 44_330) ** 5.255),
      ),
  };
}
