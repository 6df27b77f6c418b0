import {
  findRevertedRecords,
  formatCardioResult,
  getCardioRecords,
  getCardioResultLabel,
  getCardioTitle,
  History,
  type Session,
} from '@tracker/core';
import { useMemo } from 'react';
import { useDocumentStore, useHistory } from '../../data/hooks';
import type { DocumentStore } from '../../data/store/document-store';
import { getCatalog, getLoadContext } from '../../data/store/selectors';
import { describeRecord } from '../records/describe-record';

/** An all-time record of a session, with the value that it takes when the session is deleted. */
interface RevertedRecord {
  title: string;
  value: string;
  unit: string;
}

function listRevertedLiftRecords(
  session: Session,
  history: History,
  documents: DocumentStore,
): RevertedRecord[] {
  return findRevertedRecords(session, history, getCatalog(documents).getExercise).map((record) => {
    const context = getLoadContext(documents, record.exerciseId);
    const { name, previousValue, unit } = describeRecord(record, context.unit);
    return { title: `${context.exercise.name} · ${name}`, value: previousValue, unit };
  });
}

function listRevertedCardioRecords(session: Session, history: History): RevertedRecord[] {
  const remainingHistory = new History(history.sessions.filter(({ id }) => id !== session.id));
  const records = getCardioRecords(history, 'alltime', session.localDate);
  return getCardioRecords(remainingHistory, 'alltime', session.localDate)
    .filter((remaining) =>
      records.some(({ key, value }) => key === remaining.key && value !== remaining.value),
    )
    .map((remaining) => ({
      title: `${getCardioTitle(remaining)} · ${getCardioResultLabel(remaining)}`,
      ...formatCardioResult(remaining),
    }));
}

export function useRevertedRecords(session: Session): RevertedRecord[] {
  const documents = useDocumentStore();
  const history = useHistory();
  return useMemo(
    () => [
      ...listRevertedLiftRecords(session, history, documents),
      ...listRevertedCardioRecords(session, history),
    ],
    [session, history, documents],
  );
}
