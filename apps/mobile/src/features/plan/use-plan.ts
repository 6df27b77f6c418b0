import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  buildWorkoutRequest,
  convertPlanToSession,
  generateWorkoutEndpoint,
  type WorkoutPlan,
} from '@tracker/core';
import { useMemo } from 'react';
import { useAccount } from '../../data/account/account-context';
import { useHistory, useProfile, useSettings } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { useToday } from '../../platform/use-clock';
import { attemptSave } from '../../ui/toast';
import { useEntitlement } from '../billing/use-entitlement';
import { useWorkout } from '../logger/use-workout';

/** Today's plan. It is generated again whenever its inputs change. */
export function usePlan(): UseQueryResult<WorkoutPlan> {
  const { api } = useAccount();
  const { isEntitled } = useEntitlement();
  const profile = useProfile();
  const settings = useSettings();
  const history = useHistory();
  const today = useToday();
  const request = useMemo(
    () => buildWorkoutRequest({ profile, settings, history, readiness: null, today }),
    [profile, settings, history, today],
  );
  return useQuery({
    queryKey: ['plan', request],
    queryFn: () => api.callEndpoint(generateWorkoutEndpoint, request),
    staleTime: Infinity,
    enabled: isEntitled,
  });
}

/** The returned function starts `plan` as the active session, and returns whether it did. */
export function useStartPlan(): (plan: WorkoutPlan) => boolean {
  const workout = useWorkout();
  const { createId } = useServices();
  return (plan) => attemptSave(() => workout.startSession(convertPlanToSession(plan, createId)));
}
