import { getPlannedKg, type PlannedExercise, type WorkoutPlan } from './plan';
import { createPlanContext, getLiftContext, type PlanContext } from './plan-context';
import { getPlanNotes } from './plan-notes';
import { needsWarmups, prescribeExercise, prescribeWarmups } from './prescription';
import { selectExercises } from './selection';
import { isLegLift } from './templates';
import { fitToTimeLimit } from './time-limit';
import type { WorkoutRequest } from './workout-request';

function addWarmups(
  planned: PlannedExercise,
  exercises: readonly PlannedExercise[],
  context: PlanContext,
): PlannedExercise {
  const lift = getLiftContext(context.getExercise(planned.exerciseId), context);
  const warmupSets = needsWarmups(planned, exercises, context)
    ? prescribeWarmups(getPlannedKg(planned), lift)
    : [];
  return { ...planned, warmupSets };
}

/** The reasons to remove a set do not add up. */
function removeSetForRecovery(planned: PlannedExercise, context: PlanContext): PlannedExercise {
  const reducesLegSets = context.longCardioSport !== null || context.constraints.goal === 'endurance';
  const isReduced =
    context.backoffCause !== null || (reducesLegSets && isLegLift(context.getExercise(planned.exerciseId)));
  return isReduced ? { ...planned, sets: planned.sets.slice(1) } : planned;
}

function buildPlan(context: PlanContext): WorkoutPlan {
  const { dayType, backoffCause, constraints } = context;
  const { focus, mainLifts, accessories } = selectExercises(context);
  const prescribed = [
    ...mainLifts.map((exercise) => prescribeExercise(exercise, 'main', context)),
    ...accessories.map((exercise) => prescribeExercise(exercise, 'accessory', context)),
  ];
  const withWarmups = prescribed.map((planned) => addWarmups(planned, prescribed, context));
  const exercises = fitToTimeLimit(withWarmups, constraints).map((planned) =>
    removeSetForRecovery(planned, context),
  );
  return { dayType, focus, backoffCause, exercises, notes: getPlanNotes(exercises, context) };
}

export function generateWorkout(request: WorkoutRequest): WorkoutPlan {
  return buildPlan(createPlanContext(request));
}

/**
 * Prescribes `request`'s day on the exercises of `lastPlan`. The usual selection fills in where there is no last
 * plan, where it trained the other half of the body, and where a constraint now rules an exercise out.
 */
export function generateFallbackWorkout(request: WorkoutRequest, lastPlan: WorkoutPlan | null): WorkoutPlan {
  const pinnedIds = (lastPlan?.focus === request.focus ? lastPlan.exercises : [])
    .filter(({ role }) => role === 'main' || request.variation === 0)
    .map(({ exerciseId }) => exerciseId);
  return buildPlan(createPlanContext(request, pinnedIds));
}

/** What the lifter changed about one generated exercise in the preview. */
export interface ExerciseEdit {
  replacementId?: string;
  chosenKg?: number;
}

/** By the id of the generated exercise. */
export type ExerciseEdits = Readonly<Record<string, ExerciseEdit | undefined>>;

/** Keeps the order and the set counts of `plan`. `request` must include the replacements in `extraExerciseIds`. */
export function applyExerciseEdits(
  plan: WorkoutPlan,
  edits: ExerciseEdits,
  request: WorkoutRequest,
): WorkoutPlan {
  const context = createPlanContext(request);
  const keptIds = plan.exercises
    .map(({ exerciseId }) => exerciseId)
    .filter((id) => edits[id]?.replacementId === undefined);
  const editedExercises = plan.exercises.map((planned) => {
    const edit = edits[planned.exerciseId];
    if (!edit) return planned;
    const { replacementId, chosenKg } = edit;
    if (replacementId === undefined) return { ...planned, chosenKg };
    // A plan generated after the swap can hold the replacement already.
    if (keptIds.includes(replacementId)) return planned;
    const replacement = prescribeExercise(context.getExercise(replacementId), planned.role, context);
    const restSec = context.constraints.timeLimitMin === null ? replacement.restSec : planned.restSec;
    return { ...replacement, chosenKg, restSec, sets: replacement.sets.slice(0, planned.sets.length) };
  });
  const maxWarmupCount =
    context.constraints.timeLimitMin === null
      ? Infinity
      : Math.max(1, ...plan.exercises.map(({ warmupSets }) => warmupSets.length));
  const exercises = editedExercises
    .map((planned) => addWarmups(planned, editedExercises, context))
    .map((planned) => ({ ...planned, warmupSets: planned.warmupSets.slice(-maxWarmupCount) }));
  return { ...plan, exercises, notes: getPlanNotes(exercises, context) };
}
