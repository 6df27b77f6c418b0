import { convertPlanToSession, type WorkoutPlan } from '@tracker/core';
import { useServices } from '../../platform/services-context';
import { attemptSave } from '../../ui/toast';
import { useWorkout } from '../logger/use-workout';

/** The returned function starts `plan` as the active session, and returns whether it did. */
export function useStartPlan(): (plan: WorkoutPlan) => boolean {
  const workout = useWorkout();
  const { createId } = useServices();
  return (plan) => attemptSave(() => workout.startSession(convertPlanToSession(plan, createId)));
}
