import { MIN_RPE, type SetValues } from '../sessions';

export const TOO_EASY_RPE = MIN_RPE;
export const TOO_HARD_RPE = 9.5;

export function hasMissedReps(set: SetValues): boolean {
  return set.reps < (set.targetReps ?? 0);
}

export function isTooHard(set: SetValues): boolean {
  return hasMissedReps(set) || (set.rpe ?? 0) >= TOO_HARD_RPE;
}

/** True for a working set that the generator prescribed. A drop set is lighter on purpose, so it is excluded. */
export function isPrescribedSet(set: SetValues): boolean {
  return typeof set.targetRpe === 'number' && set.type !== 'warmup' && set.type !== 'drop';
}
