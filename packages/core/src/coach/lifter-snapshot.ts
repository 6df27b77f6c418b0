import { z } from 'zod';
import {
  formatCardioResult,
  getCardioRecords,
  getCardioResultLabel,
  joinQuantity,
  sportSchema,
} from '../cardio';
import { exerciseIdSchema, exerciseSchema } from '../exercises';
import { History } from '../history';
import {
  buildWorkoutRequest,
  hasBackoffStreak,
  workoutPlanSchema,
  workoutRequestSchema,
  type LifterState,
  type WorkoutPlan,
} from '../programming';
import { createLoadContext } from '../programming/lifter-setup';
import { getRecordIndex, listLiftRecords, type LiftRecord, type RecordEntry } from '../records';
import { SCORE_COMPONENTS } from '../score';
import { formatSet, type SessionSummary } from '../sessions';
import { addDays, localDateSchema } from '../time';
import { weightUnitSchema } from '../units';

/** Progress compares the best of the recent weeks with the best of the earlier weeks before them. */
export const RECENT_WEEK_COUNT = 4;
export const EARLIER_WEEK_COUNT = 8;

const MAX_LIST_LENGTH = 500;

const phraseSchema = z.string().max(500);
const recordSchema = z.object({ value: z.number(), set: phraseSchema, localDate: localDateSchema });

const liftSnapshotSchema = z.object({
  exerciseId: exerciseIdSchema,
  unit: weightUnitSchema,
  allTime: recordSchema,
  thisYear: recordSchema.nullable(),
  heaviest: recordSchema.nullable(),
  recent: recordSchema.nullable(),
  earlier: recordSchema.nullable(),
});
export type LiftSnapshot = z.infer<typeof liftSnapshotSchema>;

const componentSchema = z.enum(SCORE_COMPONENTS);

/** The numbers that the phone computes for a reply. The server does not store them. */
export const lifterSnapshotSchema = z.object({
  today: localDateSchema,
  /** The plan on the lifter's screen. */
  plan: workoutPlanSchema,
  workoutRequest: workoutRequestSchema,
  customExercises: z.array(exerciseSchema).max(MAX_LIST_LENGTH),
  readiness: z.number().nullable(),
  hasBackoffStreak: z.boolean(),
  recentSessionCount: z.int().nonnegative(),
  /** The most often trained first. */
  lifts: z.array(liftSnapshotSchema).max(MAX_LIST_LENGTH),
  cardioRecords: z
    .array(z.object({ sport: sportSchema, indoor: z.boolean(), label: phraseSchema, result: phraseSchema }))
    .max(MAX_LIST_LENGTH),
  score: z.object({
    total: z.number().nullable(),
    values: z.record(componentSchema, z.number().nullable()),
    drivers: z
      .array(z.object({ component: componentSchema, points: z.number(), reason: phraseSchema }))
      .max(SCORE_COMPONENTS.length),
    /** How to raise each component. */
    advice: z.partialRecord(componentSchema, phraseSchema),
  }),
});
export type LifterSnapshot = z.infer<typeof lifterSnapshotSchema>;

function listLifts(lifter: LifterState, firstRecentDate: string): LiftSnapshot[] {
  const { history, today } = lifter;
  const { getExercise } = lifter.catalog;
  const listRecords = (sessions: readonly SessionSummary[]): readonly LiftRecord[] =>
    getRecordIndex(new History(sessions), getExercise).liftRecords;
  const firstEarlierDate = addDays(firstRecentDate, -7 * EARLIER_WEEK_COUNT);
  const recentRecords = listRecords(history.getSessionsSince(firstRecentDate));
  const earlierRecords = listRecords(
    history.getSessionsBetween(firstEarlierDate, addDays(firstRecentDate, -1)),
  );
  const yearRecords = listLiftRecords(history, getExercise, 'year', today);

  return listLiftRecords(history, getExercise, 'alltime', today)
    .slice(0, MAX_LIST_LENGTH)
    .map(({ exerciseId, best, repMaxes: [heaviest] }) => {
      const { exercise, unit } = createLoadContext(getExercise(exerciseId), lifter);

      function describeEntry({ value, set, localDate }: RecordEntry): LiftSnapshot['allTime'] {
        return { value, localDate, set: formatSet(set, exercise.tracking, unit, { showUnit: true }) };
      }

      function findBest(records: readonly LiftRecord[]): LiftSnapshot['recent'] {
        const entry = records.find((record) => record.exerciseId === exerciseId)?.best;
        return entry ? describeEntry(entry) : null;
      }

      return {
        exerciseId,
        unit,
        allTime: describeEntry(best),
        thisYear: findBest(yearRecords),
        heaviest: heaviest ? describeEntry(heaviest) : null,
        recent: findBest(recentRecords),
        earlier: findBest(earlierRecords),
      };
    });
}

export function buildLifterSnapshot(
  lifter: LifterState,
  plan: WorkoutPlan,
  score: LifterSnapshot['score'],
): LifterSnapshot {
  const { history, catalog, readiness, today } = lifter;
  const firstRecentDate = addDays(today, 1 - 7 * RECENT_WEEK_COUNT);
  return {
    today,
    plan,
    score,
    readiness,
    workoutRequest: buildWorkoutRequest(lifter, {
      extraExerciseIds: plan.exercises.map(({ exerciseId }) => exerciseId),
    }),
    customExercises: catalog.exercises.filter(({ custom }) => custom).slice(0, MAX_LIST_LENGTH),
    hasBackoffStreak: hasBackoffStreak(history),
    recentSessionCount: history.getSessionsSince(firstRecentDate).length,
    lifts: listLifts(lifter, firstRecentDate),
    cardioRecords: getCardioRecords(history, 'alltime', today).map((record) => ({
      sport: record.sport,
      indoor: record.indoor,
      label: getCardioResultLabel(record),
      result: joinQuantity(formatCardioResult(record)),
    })),
  };
}
