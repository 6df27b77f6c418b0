import { isPlateLoaded, type Exercise, type Muscle } from '../exercises';
import { getRecordKind } from '../records';
import { findAssistedPair, getStateId } from './assisted-pairs';
import { selectProgressionStep } from './bodyweight-progressions';
import { DAY_PRESCRIPTIONS } from './day-types';
import { GOAL_RULES } from './goals';
import { getExerciseState, isExerciseAllowed, type PlanContext } from './plan-context';
import { isMinimumLoadTooHeavy } from './prescription';
import {
  DEFAULT_ACCESSORY_IDS,
  EXPLOSIVE_LIFT_IDS,
  SESSION_TEMPLATES,
  type LiftSlot,
  type PlanFocus,
} from './templates';

const MIN_MAIN_LIFT_COUNT = 2;
const DEFAULT_ACCESSORY_COUNT = 2;
const BEGINNER_ACCESSORY_COUNT = 1;

export interface ExerciseSelection {
  focus: PlanFocus;
  mainLifts: Exercise[];
  accessories: Exercise[];
}

/** A load below bodyweight takes the assisted exercise of a pair, and any other load the unassisted one. */
function selectFromAssistedPair(exercise: Exercise, context: PlanContext): Exercise {
  const pair = findAssistedPair(exercise.id);
  if (!pair || context.constraints.excludedExerciseIds.includes(exercise.id)) return exercise;
  const e1rmKg = getExerciseState(exercise.id, context).workingE1rm?.e1rmKg ?? 0;
  const needsAssistance =
    DAY_PRESCRIPTIONS[context.dayType].e1rmFraction * e1rmKg < context.profile.bodyweightKg;
  const ids = needsAssistance ? [pair.assistedId, pair.unassistedId] : [pair.unassistedId, pair.assistedId];
  return ids.map(context.getExercise).find((variant) => isExerciseAllowed(variant, context)) ?? exercise;
}

/** Returns the exercise to plan for `candidate`, after swaps, or null when it cannot be planned. */
function resolveCandidate(candidate: Exercise, context: PlanContext): Exercise | null {
  const step = selectProgressionStep(candidate, context);
  const swap = context.constraints.swaps.findLast(
    ({ fromId }) => fromId === candidate.id || fromId === step.id,
  );
  const exercise = swap ? context.getExercise(swap.toId) : candidate;
  const isRequested = swap !== undefined || context.constraints.preferredExerciseIds.includes(exercise.id);
  const options = [
    isRequested ? exercise : selectFromAssistedPair(step, context),
    selectFromAssistedPair(exercise, context),
  ];
  return (
    options.find((option) => isExerciseAllowed(option, context) && !isMinimumLoadTooHeavy(option, context)) ??
    null
  );
}

type Criterion = (exercise: Exercise) => number | boolean;

/** Orders by the first of `criteria` that differs, the greater value first. */
function compareByCriteria(a: Exercise, b: Exercise, criteria: readonly Criterion[]): number {
  for (const getValue of criteria) {
    const difference = Number(getValue(b)) - Number(getValue(a));
    if (difference !== 0) return difference;
  }
  return 0;
}

/**
 * Chooses among `defaultIds` and the lifter's own exercises that pass `isSuitable`: preferred ones first, then pinned
 * ones, then those that take a load, then the most logged, a barbell lift winning a tie. A planned lift gets
 * logged, so it stays selected.
 */
function chooseExercise(
  defaultIds: readonly string[],
  isSuitable: (exercise: Exercise) => boolean,
  chosen: readonly Exercise[],
  context: PlanContext,
): Exercise | undefined {
  const { preferredExerciseIds } = context.constraints;
  const loggedIds = context.exerciseStates
    .filter(({ exerciseId, sessionCount }) => sessionCount > 0 && !EXPLOSIVE_LIFT_IDS.has(exerciseId))
    .map(({ exerciseId }) => exerciseId);
  const criteria: Criterion[] = [
    ({ id }) => preferredExerciseIds.includes(id),
    ({ id }) => context.pinnedIds.includes(id),
    (exercise) => exercise.pattern !== 'accessory' && getRecordKind(exercise) === 'e1rm',
    ({ id }) => getExerciseState(id, context).sessionCount,
    (exercise) => isPlateLoaded(exercise) && getExerciseState(exercise.id, context).sessionCount > 0,
  ];
  const ownExercises = [...preferredExerciseIds, ...context.pinnedIds, ...loggedIds].map(context.getExercise);
  return [...defaultIds.map(context.getExercise), ...ownExercises.filter(isSuitable)]
    .sort((a, b) => compareByCriteria(a, b, criteria))
    .flatMap((candidate) => resolveCandidate(candidate, context) ?? [])
    .find(({ id }) => chosen.every((other) => getStateId(other.id) !== getStateId(id)));
}

function fitsSlot({ pattern, primaryMuscles: [muscle] }: Exercise, slot: LiftSlot): boolean {
  return pattern === slot.pattern && (!slot.muscles || !muscle || slot.muscles.includes(muscle));
}

function selectMainLifts(focus: PlanFocus, context: PlanContext): Exercise[] {
  const lifts: Exercise[] = [];
  for (const slot of SESSION_TEMPLATES[focus].slots) {
    const lift = chooseExercise(slot.defaultIds, (exercise) => fitsSlot(exercise, slot), lifts, context);
    if (lift) lifts.push(lift);
  }
  return lifts;
}

function getAccessoryMuscles(exerciseIds: readonly string[], { getExercise }: PlanContext): Muscle[] {
  const accessories = exerciseIds.map(getExercise).filter(({ pattern }) => pattern === 'accessory');
  return accessories.flatMap(({ primaryMuscles }) => primaryMuscles.slice(0, 1));
}

/** Returns the template's muscles, least trained first. Today's main lifts count as trained. */
function rankMuscles(focus: PlanFocus, mainLifts: readonly Exercise[], context: PlanContext): Muscle[] {
  function countSets(muscle: Muscle): number {
    const liftCount = mainLifts.filter(({ primaryMuscles }) => primaryMuscles.includes(muscle)).length;
    return (context.weeklySetCounts[muscle] ?? 0) + liftCount * DAY_PRESCRIPTIONS[context.dayType].setCount;
  }

  return [...SESSION_TEMPLATES[focus].accessoryMuscles].sort((a, b) => countSets(a) - countSets(b));
}

function getAccessoryCount({ constraints: { goal }, profile }: PlanContext): number {
  if (goal) return GOAL_RULES[goal].accessoryCount;
  return profile.experience === 'beginner' ? BEGINNER_ACCESSORY_COUNT : DEFAULT_ACCESSORY_COUNT;
}

function selectAccessories(
  focus: PlanFocus,
  mainLifts: readonly Exercise[],
  context: PlanContext,
): Exercise[] {
  const requiredIds = [...context.constraints.preferredExerciseIds, ...context.pinnedIds];
  const muscles = new Set([
    ...getAccessoryMuscles(requiredIds, context),
    ...rankMuscles(focus, mainLifts, context),
  ]);
  const candidates: Exercise[] = [];
  for (const muscle of muscles) {
    const accessory = chooseExercise(
      DEFAULT_ACCESSORY_IDS[muscle] ?? [],
      ({ pattern, primaryMuscles }) => pattern === 'accessory' && primaryMuscles[0] === muscle,
      [...mainLifts, ...candidates],
      context,
    );
    if (accessory) candidates.push(accessory);
  }
  const required = candidates.filter(({ id }) => requiredIds.includes(id));
  const optional = candidates.filter(({ id }) => !requiredIds.includes(id));
  const offset = context.variation % Math.max(1, optional.length);
  const rotated = [...optional.slice(offset), ...optional.slice(0, offset)];
  return [...required, ...rotated].slice(0, getAccessoryCount(context));
}

/** An injury can rule out most of one half of the body; the session then trains the other half, or both. */
function selectFocus(context: PlanContext): PlanFocus {
  const options: PlanFocus[] = [context.focus, 'upper', 'lower'];
  return options.find((focus) => selectMainLifts(focus, context).length >= MIN_MAIN_LIFT_COUNT) ?? 'full';
}

export function selectExercises(context: PlanContext): ExerciseSelection {
  const focus = selectFocus(context);
  const mainLifts = selectMainLifts(focus, context);
  return { focus, mainLifts, accessories: selectAccessories(focus, mainLifts, context) };
}
