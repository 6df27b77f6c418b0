import { isLogged, isWorkingSet, type Session } from '../sessions';
import { findNextSet, getSetNumber, getSetOrder, type SetLocation } from '../workout';

/** Returns the pending sets from the next one on; skipped sets come last. */
export function getUpcomingSets(session: Session): SetLocation[] {
  const nextSet = findNextSet(session)?.set;
  const pendingSets = getSetOrder(session).filter(({ set }) => !isLogged(set));
  const nextIndex = pendingSets.findIndex(({ set }) => set === nextSet);
  return [...pendingSets.slice(nextIndex), ...pendingSets.slice(0, nextIndex)];
}

/** Returns `Set 3 of 4` or `Warm-up 1 of 2`. */
export function formatSetPosition(location: SetLocation): string {
  const isWorking = isWorkingSet(location.set);
  const peerCount = location.block.sets.filter((set) => isWorkingSet(set) === isWorking).length;
  return `${isWorking ? 'Set' : 'Warm-up'} ${getSetNumber(location)} of ${peerCount}`;
}
