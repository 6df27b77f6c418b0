import type { History } from '../history/history';
import { isBlankSet, prefillSets } from '../workout';
import type { Routine, RoutineBlock } from './routine';

/**
 * Returns the blocks of `routine` with the measurements of each exercise's last session since `setsUpdatedAt`.
 * Sessions titled after another of `allRoutines` are skipped, so that a heavy and a light routine progress separately.
 * An exercise with only blank sets takes its last session of any title and date.
 */
export function prefillRoutine(
  routine: Routine,
  allRoutines: readonly Routine[],
  history: History,
): RoutineBlock[] {
  const otherNames = new Set(allRoutines.map(({ name }) => name).filter((name) => name !== routine.name));
  return routine.blocks.map((block, index) => {
    const performances = history.getPerformances(block.exerciseId);
    const source = block.sets.every(isBlankSet)
      ? performances.at(-1)
      : performances.findLast(
          ({ session }) => session.endedAt > routine.setsUpdatedAt && !otherNames.has(session.title),
        );
    // A performance concatenates all blocks of its exercise.
    const earlierSets = routine.blocks
      .slice(0, index)
      .flatMap(({ exerciseId, sets }) => (exerciseId === block.exerciseId ? sets : []));
    const sets = prefillSets([...earlierSets, ...block.sets], source?.sets ?? []);
    return { ...block, sets: sets.slice(earlierSets.length) };
  });
}
