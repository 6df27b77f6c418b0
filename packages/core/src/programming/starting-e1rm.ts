import type { Experience, Profile } from '../profile';
import { LIFT_RATIOS } from './lift-ratios';

const LEVEL_FACTORS: Record<Experience, number> = { beginner: 0.6, intermediate: 1, advanced: 1.4 };
const NON_MALE_FACTOR = 0.6;

/** Returns null for an exercise without a lift ratio, such as a custom one. */
export function estimateStartingE1rm(
  exerciseId: string,
  { bodyweightKg, experience, sex }: Pick<Profile, 'bodyweightKg' | 'experience' | 'sex'>,
): number | null {
  const liftRatio = LIFT_RATIOS[exerciseId];
  if (typeof liftRatio !== 'number') return null;
  return bodyweightKg * liftRatio * LEVEL_FACTORS[experience] * (sex === 'male' ? 1 : NON_MALE_FACTOR);
}
