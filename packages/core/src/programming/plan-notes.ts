import { EQUIPMENT_LABELS, hasEquipmentFor, type Equipment } from '../exercises';
import { BODY_PART_RULES, loadsBodyPart, type TrainingGoal } from './constraints';
import { GOAL_RULES } from './goals';
import type { PlannedExercise } from './plan';
import type { PlanContext } from './plan-context';
import { selectExercises } from './selection';
import { isLegLift } from './templates';
import { fitsTimeLimit } from './time-limit';

function getEquipmentNote(equipment: readonly Equipment[]): string {
  const [first = 'bodyweight', ...others] = equipment.filter((item) => item !== 'bodyweight');
  return others.length === 0 ? `${EQUIPMENT_LABELS[first]} only` : 'Uses the equipment you have';
}

/** Names only the exclusions and swaps that changed this plan. */
function describeExerciseChoices(plannedIds: readonly string[], context: PlanContext): string[] {
  const { constraints, getExercise } = context;
  const { mainLifts, accessories } = selectExercises({
    ...context,
    pinnedIds: [],
    constraints: { ...constraints, excludedExerciseIds: [], swaps: [] },
  });
  const removalNotes = [...mainLifts, ...accessories]
    .filter(({ id }) => !plannedIds.includes(id))
    .flatMap(({ id, name }) => {
      const swap = constraints.swaps.findLast(({ fromId }) => fromId === id);
      if (swap && plannedIds.includes(swap.toId)) return `${getExercise(swap.toId).name} replaces ${name}`;
      return swap || constraints.excludedExerciseIds.includes(id) ? `${name} left out` : [];
    });
  const preferredIds = plannedIds.filter((id) => constraints.preferredExerciseIds.includes(id));
  return [...removalNotes, ...preferredIds.map((id) => `${getExercise(id).name}, as you prefer`)];
}

/** A time limit can take back what a goal added, and an upper-body day has no leg sets to remove. */
function isGoalApplied(
  goal: TrainingGoal,
  exercises: readonly PlannedExercise[],
  context: PlanContext,
): boolean {
  switch (goal) {
    case 'strength':
      return exercises.some(({ restSec }) => restSec > context.settings.defaultRestSec);
    case 'fatLoss':
      return exercises.some(({ restSec }) => restSec < context.settings.defaultRestSec);
    case 'muscle':
      return exercises.filter(({ role }) => role === 'accessory').length === GOAL_RULES.muscle.accessoryCount;
    case 'endurance':
      return exercises.some(({ exerciseId }) => isLegLift(context.getExercise(exerciseId)));
  }
}

/** Returns a phrase for each constraint that `exercises` satisfy. */
export function getPlanNotes(exercises: PlannedExercise[], context: PlanContext): string[] {
  const { injuredBodyParts, timeLimitMin, equipment, goal, daysPerWeek } = context.constraints;
  const plannedIds = exercises.map(({ exerciseId }) => exerciseId);
  const lifts = plannedIds.map(context.getExercise);
  const notes = injuredBodyParts
    .filter((bodyPart) => !lifts.some((lift) => loadsBodyPart(lift, bodyPart)))
    .map((bodyPart) => `Easy on your ${BODY_PART_RULES[bodyPart].label}`);

  if (timeLimitMin !== null && fitsTimeLimit(exercises, timeLimitMin))
    notes.push(`Fits ${timeLimitMin} minutes`);
  if (equipment && lifts.every((lift) => hasEquipmentFor(lift, equipment)))
    notes.push(getEquipmentNote(equipment));
  notes.push(...describeExerciseChoices(plannedIds, context));
  if (goal && isGoalApplied(goal, exercises, context)) notes.push(GOAL_RULES[goal].note);
  if (daysPerWeek !== null) notes.push(`Built for ${daysPerWeek} days a week`);
  if (context.longCardioSport && !context.backoffCause && lifts.some(isLegLift))
    notes.push(`One leg set fewer after your long ${context.longCardioSport}`);
  return [...new Set(notes)];
}
