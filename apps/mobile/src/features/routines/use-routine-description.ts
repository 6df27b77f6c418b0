import { formatCount, formatRelativeDate, getAllSets, isWorkingSet, type Routine } from '@tracker/core';
import { useHistory } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';

/** Returns `4 exercises · 12 sets · Last: Tue`. */
export function useRoutineDescription(routine: Routine): string {
  const today = useToday();
  const lastSession = useHistory().sessions.findLast(({ title }) => title === routine.name);
  const parts = [
    formatCount(routine.blocks.length, 'exercise'),
    formatCount(getAllSets(routine).filter(isWorkingSet).length, 'set'),
  ];
  if (lastSession) parts.push(`Last: ${formatRelativeDate(lastSession.localDate, today)}`);
  return parts.join(' · ');
}
