import { findCardioSessionRecords, getRecordIndex, type SessionSummary } from '@tracker/core';
import { useCatalog, useHistory } from '../../data/hooks';

/** Returns how many all-time records `session` beat on its date. */
export function useRecordCount(
  session: Pick<SessionSummary, 'id' | 'startedAt' | 'localDate' | 'cardio'>,
): number {
  const history = useHistory();
  const { countsBySessionId } = getRecordIndex(history, useCatalog().getExercise);
  return (
    (countsBySessionId.get(session.id) ?? 0) +
    findCardioSessionRecords(session, history).filter(({ scope }) => scope === 'alltime').length
  );
}
