import { memoizeByIdentity, type LocalDate, type Session, type WorkoutPlan } from '@tracker/core';
import { createJsonValue, type JsonValue } from '../../data/storage/json-storage';
import { createPersistedStore } from '../../data/storage/persisted-store';
import type { LocalStore } from '../../data/store/local-store';

/** What the phone needs when a watch message launches the app. */
interface WatchStorage {
  /** Oldest first. */
  handledCommandIds: JsonValue<string[]>;
  /** The last strength session as it was before Finish dropped its pending sets. */
  lastWorkout: JsonValue<Session>;
}

export function getWatchStorage({ storage }: LocalStore): WatchStorage {
  return {
    handledCommandIds: createJsonValue(storage.deviceState, 'watch.handledCommandIds'),
    lastWorkout: createJsonValue(storage.deviceState, 'watch.lastWorkout'),
  };
}

/** The plan that the watch can start on `date`. */
interface PlanOffer {
  date: LocalDate | null;
  plan: WorkoutPlan | null;
}

export const getPlanOfferStore = memoizeByIdentity((store: LocalStore) =>
  createPersistedStore<PlanOffer>(store.storage.deviceState, 'watch.planOffer', { date: null, plan: null }),
);
