import {
  clearSetTargets,
  createBlock,
  createSet,
  type CreateId,
  type ExerciseBlock,
  type Session,
} from '../sessions';
import { getPlanTitle, type PlannedExercise, type WorkoutPlan } from './plan';
import { SESSION_TEMPLATES } from './templates';

function convertToBlock(planned: PlannedExercise, createId: CreateId): ExerciseBlock {
  const { exerciseId, restSec, isCalibrating, needsLoad, chosenKg } = planned;
  const warmupSets = planned.warmupSets.map(({ kg, reps }) =>
    createSet({ id: createId(), type: 'warmup', kg, reps, targetKg: kg, targetReps: reps }),
  );
  const workingSets = planned.sets.map(({ kg, reps, rpe }) =>
    createSet({
      id: createId(),
      kg: chosenKg ?? kg,
      reps,
      targetKg: needsLoad ? (chosenKg ?? null) : kg,
      targetReps: reps,
      targetRpe: rpe,
    }),
  );
  return createBlock({
    id: createId(),
    exerciseId,
    restSec,
    isCalibrating,
    sets: [...warmupSets, ...workingSets],
  });
}

/** Returns the session fields that start `plan` in the logger. */
export function convertPlanToSession(
  plan: WorkoutPlan,
  createId: CreateId,
): Pick<Session, 'title' | 'dayType' | 'isBackoff' | 'blocks'> {
  const blocks = plan.exercises.map((planned) => convertToBlock(planned, createId));
  return { title: getPlanTitle(plan), dayType: plan.dayType, isBackoff: plan.backoffCause !== null, blocks };
}

/** Returns the fields of a manual session with the sets of `plan`: no targets, rotation or adaptation. */
export function convertPlanToManualSession(
  plan: WorkoutPlan,
  createId: CreateId,
): Pick<Session, 'title' | 'blocks'> {
  const blocks = convertPlanToSession(plan, createId).blocks.map((block) => ({
    ...block,
    isCalibrating: false,
    sets: block.sets.map(clearSetTargets),
  }));
  return { title: SESSION_TEMPLATES[plan.focus].label, blocks };
}
