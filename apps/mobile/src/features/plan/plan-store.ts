import { memoizeByIdentity, type ExerciseEdits, type WorkoutPlan } from '@tracker/core';
import type { StoreApi } from 'zustand';
import { useAccount } from '../../data/account/account-context';
import { createPersistedStore } from '../../data/storage/persisted-store';
import type { LocalStore } from '../../data/store/local-store';

/** What the lifter changed in the preview. */
export interface PlanChoices {
  exerciseEdits: ExerciseEdits;
  variation: number;
  isBackoffDeclined: boolean;
}

interface PlanStoreState {
  /** The last plan from the server: the basis of the fallback, and the template after a lapse. */
  lastPlan: WorkoutPlan | null;
  /** Identifies the upcoming session that `choices` belong to. */
  choicesKey: string | null;
  choices: PlanChoices;
}

export const NO_CHOICES: PlanChoices = { exerciseEdits: {}, variation: 0, isBackoffDeclined: false };

const DEFAULT_STATE: PlanStoreState = { lastPlan: null, choicesKey: null, choices: NO_CHOICES };

const getPlanStore = memoizeByIdentity((store: LocalStore) =>
  createPersistedStore(store.storage.deviceState, 'plan', DEFAULT_STATE),
);

export function usePlanStore(): StoreApi<PlanStoreState> {
  return getPlanStore(useAccount().store);
}
