import type { LocalDate, Session, WorkoutPlan } from '@tracker/core';
import type { StoreApi } from 'zustand/vanilla';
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

const planOfferStores = new WeakMap<LocalStore, StoreApi<PlanOffer>>();

export function getPlanOfferStore(store: LocalStore): StoreApi<PlanOffer> {
  const offerStore =
    planOfferStores.get(store) ??
    createPersistedStore<PlanOffer>(store.storage.deviceState, 'watch.planOffer', { date: null, plan: null });
  planOfferStores.set(store, offerStore);
  return offerStore;
}
