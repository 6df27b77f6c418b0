import { BUNDLED_CATALOG, type Exercise } from '../exercises';
import { sum } from '../math';
import type { Sex } from '../profile';
import { estimateOneRepMax } from '../records';
import type { SessionSummary } from '../sessions';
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

/** Only bundled barbell exercises count, because other loads are not comparable between lifters. */
function getTopLiftPattern({ custom, equipment, pattern }: Exercise): TopLiftPattern | undefined {
  return custom || equipment !== 'barbell' ? undefined : TOP_LIFT_PATTERNS.find((name) => name === pattern);
}

export function findTopLifts(sessions: readonly SessionSummary[]): TopLifts {
  const topLifts: TopLifts = { squat: null, hinge: null, press: null };
  for (const session of sessions) {
    for (const block of session.blocks) {
      const exercise = BUNDLED_CATALOG.getExercise(block.exerciseId);
      const pattern = getTopLiftPattern(exercise);
      if (!pattern) continue;
      for (const set of block.sets) {
        const e1rmKg = estimateOneRepMax(set) ?? 0;
        if (e1rmKg > (topLifts[pattern]?.e1rmKg ?? 0)) {
          topLifts[pattern] = { exercise, e1rmKg, date: session.localDate };
        }
      }
    }
  }
  return topLifts;
}

/** A missing pattern adds 0. Returns null when all three are missing. */
export function getStrengthRatio(topLifts: TopLifts, bodyweightKg: number): number | null {
  const totalKg = sum(TOP_LIFT_PATTERNS.map((pattern) => topLifts[pattern]?.e1rmKg ?? 0));
  return totalKg === 0 ? null : totalKg / bodyweightKg;
}
