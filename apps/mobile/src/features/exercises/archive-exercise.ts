import type { DocumentStore } from '../../data/store/document-store';
import { attemptSave } from '../../ui/toast';

/** Archives or restores a custom exercise. Returns false if the write failed. */
export function setExerciseArchived(
  documents: DocumentStore,
  exerciseId: string,
  isArchived: boolean,
): boolean {
  const exercise = documents.getBody('exercise', exerciseId);
  return exercise !== null && attemptSave(() => documents.saveBody('exercise', { ...exercise, isArchived }));
}
