import { createExerciseCatalog, hasEquipmentFor, type Exercise, type GetExercise } from '../exercises';
import { getStateId } from './assisted-pairs';
import { loadsBodyPart } from './constraints';
import type { LiftContext } from './effective-load';
import type { ExerciseState } from './exercise-state';
import { createLoadContext, getConfiguredRestSec } from './lifter-setup';
import { estimateStartingE1rm } from './starting-e1rm';
import { isPlannable } from './templates';
import type { WorkoutRequest } from './workout-request';

/** A request together with the catalog that resolves its exercise ids. */
export interface PlanContext extends WorkoutRequest {
  getExercise: GetExercise;
  /** The exercises of an earlier plan, which the selection keeps where the constraints allow. */
  pinnedIds: readonly string[];
}

export function createPlanContext(request: WorkoutRequest, pinnedIds: readonly string[] = []): PlanContext {
  return { ...request, pinnedIds, getExercise: createExerciseCatalog(request.customExercises).getExercise };
}

export function getLiftContext(exercise: Exercise, context: PlanContext): LiftContext {
  return { ...createLoadContext(exercise, context), bodyweightKg: context.profile.bodyweightKg };
}

/** Returns the request's state of the exercise or, without history, one from the bodyweight estimate. */
export function getExerciseState(exerciseId: string, context: PlanContext): ExerciseState {
  const stateId = getStateId(exerciseId);
  const state = context.exerciseStates.find((candidate) => candidate.exerciseId === stateId);
  if (state) return state;
  const e1rmKg = estimateStartingE1rm(stateId, context.profile);
  const restSec = getConfiguredRestSec(exerciseId, context);
  return {
    exerciseId: stateId,
    sessionCount: 0,
    workingE1rm: e1rmKg === null ? null : { e1rmKg, restSec, isCalibrating: true, cause: 'estimate' },
    lastTopSet: null,
    bestSet: null,
    idleWeekCount: 0,
    lastDayTypeKg: null,
  };
}

export function isExerciseAllowed(exercise: Exercise, { profile, constraints }: PlanContext): boolean {
  const equipment = constraints.equipment ?? profile.equipment;
  return (
    isPlannable(exercise) &&
    hasEquipmentFor(exercise, equipment) &&
    !constraints.excludedExerciseIds.includes(exercise.id) &&
    !constraints.injuredBodyParts.some((bodyPart) => loadsBodyPart(exercise, bodyPart))
  );
}
