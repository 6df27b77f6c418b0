import { getCardioRecordCounts, getRecordIndex } from '@tracker/core';
import { useCatalog, useHistory } from '../../data/hooks';

/** Returns how many all-time records the session beat on its date. */
export function useRecordCount(sessionId: string): number {
  const history = useHistory();
  const liftCounts = getRecordIndex(history, useCatalog().getExercise).countsBySessionId;
  return (liftCounts.get(sessionId) ?? 0) + (getCardioRecordCounts(history).get(sessionId) ?? 0);
}
