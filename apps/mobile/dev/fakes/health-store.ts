import type { HealthExport, RecoverySamples } from '@tracker/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { systemClock } from '../../src/platform/clock';
import type { HealthAccess, HealthStore } from '../../src/platform/health-store';
import { createSampleRecovery, createSampleWorkouts, type FakeHealthWorkout } from './health-samples';

interface HealthStoreControls {
  access: HealthAccess;
  /** In the order in which they were added, because the cursor is an index. */
  workouts: FakeHealthWorkout[];
  recoverySamples: RecoverySamples;
}

export interface FakeHealthStore extends HealthStore {
  controls: StoreApi<HealthStoreControls>;
  /** Every call of `writeWorkout`, repeats included. */
  writes: HealthExport[];
}

export function createFakeHealthStore(): FakeHealthStore {
  const controls = createStore<HealthStoreControls>(() => ({
    access: 'granted',
    workouts: createSampleWorkouts(systemClock),
    recoverySamples: createSampleRecovery(systemClock),
  }));
  const writes: HealthExport[] = [];
  return {
    controls,
    writes,
    source: 'appleHealth',
    getAccess: () => Promise.resolve(controls.getState().access),
    requestAccess() {
      if (controls.getState().access === 'undetermined') controls.setState({ access: 'granted' });
      return Promise.resolve();
    },
    openSettings: () => undefined,
    readWorkouts(cursor) {
      const { workouts } = controls.getState();
      return Promise.resolve({
        workouts: workouts
          .slice(Number(cursor))
          .map((workout) => ({ ...workout, readMeasurements: () => Promise.resolve(workout) })),
        cursor: String(workouts.length),
      });
    },
    readRecoverySamples: () => Promise.resolve(controls.getState().recoverySamples),
    writeWorkout(workout) {
      const { sessionId, startedAt, endedAt, cardio } = workout;
      writes.push(workout);
      const { workouts } = controls.getState();
      if (cardio && !workouts.some(({ id }) => id === sessionId)) {
        controls.setState({
          workouts: [...workouts, { ...cardio, id: sessionId, isOwn: true, startedAt, endedAt }],
        });
      }
      return Promise.resolve(true);
    },
  };
}
