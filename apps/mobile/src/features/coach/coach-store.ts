import { memoizeByIdentity, type CoachUserMessage } from '@tracker/core';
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

const getCoachStore = memoizeByIdentity((store: LocalStore) =>
  createPersistedStore(store.storage.deviceState, 'coach', DEFAULT_STATE),
);

export function useCoachStore(): StoreApi<CoachStoreState> {
  return getCoachStore(useAccount().store);
}
