import { findSessionRecords, type BrokenRecord, type Session } from '@tracker/core';
import { useMemo } from 'react';
import { useCatalog, useHistory } from '../../data/hooks';

export function useSessionRecords(session: Session): BrokenRecord[] {
  const history = useHistory();
  const { getExercise } = useCatalog();
  return useMemo(() => findSessionRecords(session, history, getExercise), [session, history, getExercise]);
}
