import type { DevClock } from '../fakes/clock';

const STORAGE_KEY = 'clockGainMs';

/** Keeps a reload from moving a clock that was sped up back to before the data that it stamped. */
export function persistClockGain(clock: DevClock): void {
  clock.advanceTime(Number(sessionStorage.getItem(STORAGE_KEY)));
  addEventListener('pagehide', () =>
    sessionStorage.setItem(STORAGE_KEY, String(clock.getNow() - Date.now())),
  );
}
