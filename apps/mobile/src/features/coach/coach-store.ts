import type { CoachUserMessage } from '@tracker/core';
import type { StoreApi } from 'zustand';
import { useAccount } from '../../data/account/account-context';
import { createPersistedStore } from '../../data/storage/persisted-store';
import type { LocalStore } from '../../data/store/local-store';

interface CoachStoreState {
  /** Messages without a reply, oldest first. */
  outbox: CoachUserMessage[];
  speaksReplies: boolean;
}

const DEFAULT_STATE: CoachStoreState = { outbox: [], speaksReplies: true };

const coachStores = new WeakMap<LocalStore, StoreApi<CoachStoreState>>();

function getCoachStore(store: LocalStore): StoreApi<CoachStoreState> {
  const coachStore =
    coachStores.get(store) ?? createPersistedStore(store.storage.deviceState, 'coach', DEFAULT_STATE);
  coachStores.set(store, coachStore);
  return coachStore;
}

export function useCoachStore(): StoreApi<CoachStoreState> {
  return getCoachStore(useAccount().store);
}
