import { BUNDLED_CATALOG, type Exercise } from '../exercises';
import { sum } from '../math';
import { memoizeByIdentity } from '../memoize';
import type { Sex } from '../profile';
import { estimateOneRepMax } from '../records';
import { unpackTopSets, type SessionSummary } from '../sessions';
import type { LocalDate } from '../time';

export const TOP_LIFT_PATTERNS = ['squat', 'hinge', 'press'] as const;
export type TopLiftPattern = (typeof TOP_LIFT_PATTERNS)[number];

/** The sum of the top lifts, as a multiple of bodyweight, that earns a strength value of 100. */
export const FULL_STRENGTH_RATIOS: Record<Sex, number> = { male: 6, female: 4.2, other: 5.1 };

export interface TopLift {
  exercise: Exercise;
  e1rmKg: number;
  date: LocalDate;
}

export type TopLifts = Record<TopLiftPattern, TopLift | null>;

/**
 * Only bundled barbell exercises count, because other loads are not comparable between lifters.
 * Memoized, because a trend reads each session once per day of its window.
 */
const listBarbellLifts = memoizeByIdentity((session: SessionSummary): TopLift[] =>
  unpackTopSets(session.packedTopSets).flatMap(({ exerciseId, sets }) => {
    const exercise = BUNDLED_CATALOG.getExercise(exerciseId);
    if (exercise.custom || exercise.equipment !== 'barbell') return [];
    const e1rmKg = Math.max(0, ...sets.map((set) => estimateOneRepMax(set) ?? 0));
    return { exercise, e1rmKg, date: session.localDate };
  }),
);

function findTopLift(sessions: readonly SessionSummary[], pattern: TopLiftPattern): TopLift | null {
  let best: TopLift | null = null;
  for (const session of sessions) {
    for (const lift of listBarbellLifts(session)) {
      if (lift.exercise.pattern === pattern && lift.e1rmKg > (best?.e1rmKg ?? 0)) best = lift;
    }
  }
  return best;
}

export function findTopLifts(sessions: readonly SessionSummary[]): TopLifts {
  return {
    squat: findTopLift(sessions, 'squat'),
    hinge: findTopLift(sessions, 'hinge'),
    press: findTopLift(sessions, 'press'),
  };
}

/** A missing pattern adds 0. Returns null when all three are missing. */
export function getStrengthRatio(topLifts: TopLifts, bodyweightKg: number): number | null {
  const totalKg = sum(TOP_LIFT_PATTERNS.map((pattern) => topLifts[pattern]?.e1rmKg ?? 0));
  return totalKg === 0 ? null : totalKg / bodyweightKg;
}
