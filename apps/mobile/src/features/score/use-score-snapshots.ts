import {
  createScoreSnapshot,
  getScoreSnapshotId,
  scoreSnapshotSchema,
  type ScoreSnapshot,
} from '@tracker/core';
import { useEffect } from 'react';
import { useDocumentStore, useHasPulled } from '../../data/hooks';
import type { DocumentStore } from '../../data/store/document-store';
import { runSilently } from '../../platform/background-task';
import { useToday } from '../../platform/use-clock';
import { useScoreCalculator } from './use-score-calculator';

function saveChangedSnapshot(documents: DocumentStore, snapshot: ScoreSnapshot): void {
  // A snapshot without a total serves only to withdraw an earlier one from the ranking.
  if (snapshot.total === null && documents.listIds('scoreSnapshot').length === 0) return;
  // Parsing gives the key order of the copy that the server returns.
  const body = scoreSnapshotSchema.parse(snapshot);
  const storedBody = documents.getBody('scoreSnapshot', getScoreSnapshotId(body.date));
  if (JSON.stringify(body) !== JSON.stringify(storedBody)) documents.saveBody('scoreSnapshot', body);
}

/**
 * Keeps today's snapshot up to date. Only a change of the date or of the score's inputs causes a write, never
 * another device's snapshot, so two devices that disagree cannot rewrite each other's in a loop.
 */
export function useScoreSnapshots(): void {
  const documents = useDocumentStore();
  const hasPulled = useHasPulled();
  const today = useToday();
  const calculator = useScoreCalculator(today);
  useEffect(() => {
    // During the first pull the history is partial, and its score would be wrong.
    if (!hasPulled) return;
    const snapshot = createScoreSnapshot(calculator, today);
    // The user did not ask for this write, and the next change of the inputs repeats it.
    runSilently('Saving the score snapshot', () => saveChangedSnapshot(documents, snapshot));
  }, [documents, hasPulled, calculator, today]);
}
