import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  applyExerciseEdits,
  buildWorkoutRequest,
  generateFallbackWorkout,
  generateWorkout,
  generateWorkoutEndpoint,
  HOUR_MS,
  WORKOUT_MODEL_TIMEOUT_MS,
  type WorkoutPlan,
  type WorkoutRequest,
} from '@tracker/core';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../../data/account/account';
import { useAccount } from '../../data/account/account-context';
import { attemptSave } from '../../ui/toast';
import { invalidateEntitlement, isEntitlementRefusal, useEntitlement } from '../billing/use-entitlement';
import { usePlanStore } from './plan-store';
import { useLifterState } from './use-lifter-state';
import { usePlanChoices } from './use-plan-choices';

export interface TodayPlan {
  /** With the lifter's swaps and loads. */
  plan: WorkoutPlan;
  /** Without them; the exercises are in the same order. */
  generatedPlan: WorkoutPlan;
  /** True when the server gave no plan, so the device moved the last one on. */
  isFallback: boolean;
  isFetching: boolean;
  retryRequest: () => void;
}

/** Returns null when the server refuses the account's entitlement. */
async function fetchPlan(
  { api, queryClient }: Account,
  request: WorkoutRequest,
): Promise<WorkoutPlan | null> {
  try {
    return await api.callEndpoint(generateWorkoutEndpoint, request, { timeoutMs: WORKOUT_MODEL_TIMEOUT_MS });
  } catch (error) {
    if (!isEntitlementRefusal(error)) throw error;
    invalidateEntitlement(queryClient);
    return null;
  }
}

function useServerPlan(request: WorkoutRequest | null): UseQueryResult<WorkoutPlan | null> {
  const account = useAccount();
  const planStore = usePlanStore();
  const query = useQuery({
    queryKey: ['plan', request],
    queryFn: request ? () => fetchPlan(account, request) : skipToken,
    // A plan depends only on its request, but a purchase ends a refusal.
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    gcTime: HOUR_MS,
  });
  const lastPlan = query.data;
  useEffect(() => {
    if (lastPlan) attemptSave(() => planStore.setState({ lastPlan }));
  }, [lastPlan, planStore]);
  return query;
}

/**
 * Returns today's plan, or null without an entitlement. It is generated again whenever its inputs change.
 * Until the server answers, the device runs the same rules, so there is no loading state.
 */
export function usePlan(): TodayPlan | null {
  const { isEntitled } = useEntitlement();
  const lifter = useLifterState();
  const { variation, isBackoffDeclined, exerciseEdits } = usePlanChoices().choices;
  const lastPlan = useStore(usePlanStore(), (state) => state.lastPlan);
  const request = useMemo(
    () => (isEntitled ? buildWorkoutRequest(lifter, { variation, isBackoffDeclined }) : null),
    [isEntitled, lifter, variation, isBackoffDeclined],
  );
  const { data: serverPlan, errorUpdateCount, isFetching, refetch } = useServerPlan(request);
  // Unlike `isError`, the count stays above 0 during a retry.
  const isFallback = !serverPlan && errorUpdateCount > 0;

  const generatedPlan = useMemo(() => {
    if (!request) return null;
    return serverPlan ?? (isFallback ? generateFallbackWorkout(request, lastPlan) : generateWorkout(request));
  }, [serverPlan, isFallback, request, lastPlan]);
  const plan = useMemo(() => {
    if (!generatedPlan?.exercises.some(({ exerciseId }) => exerciseEdits[exerciseId])) return generatedPlan;
    const extraExerciseIds = Object.values(exerciseEdits).flatMap((edit) => edit?.replacementId ?? []);
    const editRequest = buildWorkoutRequest(lifter, { variation, isBackoffDeclined, extraExerciseIds });
    return applyExerciseEdits(generatedPlan, exerciseEdits, editRequest);
  }, [generatedPlan, exerciseEdits, lifter, variation, isBackoffDeclined]);

  const isRefused = serverPlan === null && !isFetching;
  if (!plan || !generatedPlan || isRefused) return null;
  return { plan, generatedPlan, isFallback, isFetching, retryRequest: () => void refetch() };
}
