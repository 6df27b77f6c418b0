import {
  formatCount,
  formatRelativeDate,
  getAllSets,
  isRoutineSession,
  isWorkingSet,
  type Routine,
  type RoutineBlock,
} from '@tracker/core';
import { useHistory } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';

/** Returns `4 exercises · 12 sets`. */
export function describeBlocks(blocks: readonly RoutineBlock[]): string {
  const setCount = getAllSets({ blocks }).filter(isWorkingSet).length;
  return `${formatCount(blocks.length, 'exercise')} · ${formatCount(setCount, 'set')}`;
}

/** Returns `4 exercises · 12 sets · Last: Tue`. */
export function useRoutineDescription(routine: Routine): string {
  const today = useToday();
  const lastSession = useHistory().sessions.findLast((session) => isRoutineSession(session, routine));
  const contents = describeBlocks(routine.blocks);
  return lastSession ? `${contents} · Last: ${formatRelativeDate(lastSession.localDate, today)}` : contents;
}
