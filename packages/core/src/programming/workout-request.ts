import { z } from 'zod';
import type { Endpoint } from '../api';
import { sportSchema } from '../cardio';
import { exerciseSchema, muscleSchema, type ExerciseCatalog, type Muscle } from '../exercises';
import type { History } from '../history';
import { exerciseSettingsSchema, profileSchema, settingsSchema } from '../profile';
import { isWorkingSet } from '../sessions';
import { addDays, SECOND_MS, type LocalDate } from '../time';
import { getStateId } from './assisted-pairs';
import { trainingConstraintsSchema, type TrainingConstraints } from './constraints';
import { exerciseStateSchema, buildExerciseState } from './exercise-state';
import { groupLiftPerformances } from './lift-performances';
import type { LifterSetup } from './lifter-setup';
import { workoutPlanSchema } from './plan';
import {
  findLongCardioSport,
  getBackoffCause,
  getNextDayType,
  getNextFocus,
  getRecentMeanRpes,
} from './rotation';
import { DEFAULT_ACCESSORY_IDS, SESSION_TEMPLATES } from './templates';

export const WORKOUT_MODEL_TIMEOUT_MS = 20 * SECOND_MS;

/** Each generated session pins the working e1RM to within one increment, so older ones add only cost. */
const REPLAYED_SESSION_COUNT = 200;
const RECENT_EXERCISE_COUNT = 50;
const MAX_REQUEST_EXERCISE_COUNT = 1500;

const DEFAULT_EXERCISE_IDS = [
  ...Object.values(SESSION_TEMPLATES).flatMap(({ slots }) => slots.flatMap((slot) => slot.defaultIds)),
  ...Object.values(DEFAULT_ACCESSORY_IDS).flat(),
];

export const workoutRequestSchema = workoutPlanSchema
  .pick({ dayType: true, focus: true, backoffCause: true })
  .extend({
    profile: profileSchema,
    settings: settingsSchema,
    constraints: trainingConstraintsSchema,
    exerciseStates: z.array(exerciseStateSchema).max(MAX_REQUEST_EXERCISE_COUNT),
    exerciseSettings: z.array(exerciseSettingsSchema).max(MAX_REQUEST_EXERCISE_COUNT),
    customExercises: z.array(exerciseSchema).max(MAX_REQUEST_EXERCISE_COUNT),
    /** Working sets of the last 7 days, by primary muscle. */
    weeklySetCounts: z.partialRecord(muscleSchema, z.int().nonnegative()),
    longCardioSport: sportSchema.nullable(),
    /** Each value selects other accessories; the main lifts stay. */
    variation: z.int().nonnegative(),
  });
export type WorkoutRequest = z.infer<typeof workoutRequestSchema>;

export const generateWorkoutEndpoint = {
  method: 'POST',
  path: '/v1/coach/workout',
  summary: 'Generate the next workout; requires an entitlement',
  input: workoutRequestSchema,
  output: workoutPlanSchema,
} satisfies Endpoint;

export interface LifterState extends LifterSetup {
  catalog: ExerciseCatalog;
  history: History;
  constraints: TrainingConstraints;
  readiness: number | null;
  today: LocalDate;
  now: number;
}

interface RequestOptions {
  variation?: number;
  /** The lifter chose the normal session instead of a back-off. */
  isBackoffDeclined?: boolean;
  /** Exercises to include although the generator would not select them. */
  extraExerciseIds?: readonly string[];
}

function countWeeklySets({ history, catalog, today }: LifterState): Partial<Record<Muscle, number>> {
  const setCounts: Partial<Record<Muscle, number>> = {};
  const sessions = history.getSessionsSince(addDays(today, -6));
  for (const { exerciseId, sets } of sessions.flatMap(({ blocks }) => blocks)) {
    for (const muscle of catalog.getExercise(exerciseId).primaryMuscles)
      setCounts[muscle] = (setCounts[muscle] ?? 0) + sets.filter(isWorkingSet).length;
  }
  return setCounts;
}

/** Reduces the lifter's history to a request whose size does not depend on the number of sessions. */
export function buildWorkoutRequest(
  lifter: LifterState,
  { variation = 0, isBackoffDeclined = false, extraExerciseIds = [] }: RequestOptions = {},
): WorkoutRequest {
  const { profile, settings, catalog, history, constraints, readiness, today, now } = lifter;
  const sessions = history.sessions.filter(({ kind }) => kind === 'strength').slice(-REPLAYED_SESSION_COUNT);
  const performancesById = groupLiftPerformances(sessions, catalog.getExercise, lifter);
  const stateIds = new Set(
    [
      ...[...performancesById.keys()].slice(-RECENT_EXERCISE_COUNT),
      ...DEFAULT_EXERCISE_IDS,
      ...constraints.preferredExerciseIds,
      ...constraints.swaps.map(({ toId }) => toId),
      ...extraExerciseIds,
    ].map(getStateId),
  );
  const dayType = getNextDayType(history);
  const backoffCause =
    getBackoffCause(readiness, getRecentMeanRpes(history, today)) ??
    (constraints.isFatigued ? 'reportedFatigue' : null);
  return {
    dayType,
    focus: getNextFocus(history, constraints.daysPerWeek ?? profile.daysPerWeek, today, catalog.getExercise),
    backoffCause: isBackoffDeclined ? null : backoffCause,
    profile,
    settings,
    constraints,
    exerciseStates: [...performancesById]
      .filter(([id]) => stateIds.has(id))
      .map(([id, performances]) => buildExerciseState(id, performances, lifter, { today, dayType })),
    exerciseSettings: lifter.exerciseSettings.filter(({ exerciseId }) =>
      stateIds.has(getStateId(exerciseId)),
    ),
    customExercises: catalog.exercises.filter(({ id, custom }) => custom && stateIds.has(id)),
    weeklySetCounts: countWeeklySets(lifter),
    longCardioSport: findLongCardioSport(history, now),
    variation,
  };
}
