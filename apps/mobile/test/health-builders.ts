import { DAY_MS, MINUTE_MS } from '@tracker/core';
import { NOW } from '@tracker/core/test';
import type { FakeHealthWorkout } from '../dev/fakes/health-samples';

/** A 5 km run of 30 minutes in the health store, with the id `run-<ageDays>`. */
export function buildHealthRun(ageDays: number, fields: Partial<FakeHealthWorkout> = {}): FakeHealthWorkout {
  const startedAt = NOW - ageDays * DAY_MS;
  return {
    id: `run-${ageDays}`,
    isOwn: false,
    sport: 'run',
    indoor: false,
    startedAt,
    endedAt: startedAt + 30 * MINUTE_MS,
    distanceM: 5000,
    ...fields,
  };
}
