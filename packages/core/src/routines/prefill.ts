import type { History, Performance } from '../history/history';
import { isBlankSet, prefillSets } from '../workout';
import { isRoutineSession, type Routine, type RoutineBlock } from './routine';

/**
 * Returns the routine's last performance since `setsUpdatedAt` or, without one, the last outside all routines.
 * A heavy and a light routine therefore progress separately.
 */
function findSourcePerformance(
  performances: readonly Performance[],
  routine: Routine,
  allRoutines: readonly Routine[],
): Performance | undefined {
  const laterPerformances = performances.filter(({ session }) => session.endedAt > routine.setsUpdatedAt);
  return (
    laterPerformances.findLast(({ session }) => isRoutineSession(session, routine)) ??
    laterPerformances.findLast(
      ({ session }) => !allRoutines.some((other) => isRoutineSession(session, other)),
    )
  );
}

/** Returns the blocks of `routine` with last time's measurements. Blank sets fall back to any session. */
export function prefillRoutine(
  routine: Routine,
  allRoutines: readonly Routine[],
  history: History,
): RoutineBlock[] {
  return routine.blocks.map((block, index) => {
    const performances = history.getPerformances(block.exerciseId);
    const source =
      findSourcePerformance(performances, routine, allRoutines) ??
      (block.sets.every(isBlankSet) ? performances.at(-1) : undefined);
    // A performance concatenates all blocks of its exercise.
    const earlierSets = routine.blocks
      .slice(0, index)
      .flatMap(({ exerciseId, sets }) => (exerciseId === block.exerciseId ? sets : []));
    const sets = prefillSets([...earlierSets, ...block.sets], source?.sets ?? []);
    return { ...block, sets: sets.slice(earlierSets.length) };
  });
}
