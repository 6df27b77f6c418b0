import { getPreferredBar, isPlateLoaded, roundDownToLoadable, type LoadContext } from '../exercises';
import {
  createSet,
  isLogged,
  isWorkingSet,
  type CreateId,
  type ExerciseBlock,
  type SetEntry,
} from '../sessions';
import { convertToKg } from '../units';

const WARMUP_STEPS = [
  { fraction: 0.4, reps: 8 },
  { fraction: 0.6, reps: 5 },
  { fraction: 0.8, reps: 3 },
];

export type WarmupSet = Pick<SetEntry, 'kg' | 'reps'>;

/**
 * Returns up to three loadable sets of increasing weight below `workingKg`, none lighter than the exercise's bar.
 * Steps that round to the same load are merged. Only `weightReps` exercises have warm-ups.
 */
export function getWarmupSets(workingKg: number, context: LoadContext): WarmupSet[] {
  if (context.exercise.tracking !== 'weightReps') return [];
  const minKg = isPlateLoaded(context.exercise) ? convertToKg(getPreferredBar(context), context.unit) : 0;
  const sets = WARMUP_STEPS.map(({ fraction, reps }) => ({
    kg: roundDownToLoadable(Math.max(minKg, fraction * workingKg), context),
    reps,
  }));
  return sets.filter(({ kg }, index) => kg < workingKg && kg !== sets[index - 1]?.kg);
}

/** Returns the warm-ups for the first working set of `block` that are heavier than its logged warm-ups. */
export function getBlockWarmups(block: ExerciseBlock, context: LoadContext): WarmupSet[] {
  const loggedWarmups = block.sets.filter((set) => !isWorkingSet(set) && isLogged(set));
  return getWarmupSets(block.sets.find(isWorkingSet)?.kg ?? 0, context).filter(({ kg }) =>
    loggedWarmups.every((logged) => kg > logged.kg),
  );
}

/** Replaces the pending warm-ups of `block` with `warmups`, placed before its working sets. */
export function replacePendingWarmups(
  block: ExerciseBlock,
  warmups: readonly WarmupSet[],
  createId: CreateId,
): ExerciseBlock {
  return {
    ...block,
    sets: [
      ...block.sets.filter((set) => !isWorkingSet(set) && isLogged(set)),
      ...warmups.map((warmup) => createSet({ id: createId(), type: 'warmup', ...warmup })),
      ...block.sets.filter(isWorkingSet),
    ],
  };
}
