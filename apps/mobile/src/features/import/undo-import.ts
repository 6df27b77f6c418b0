import { isImportedExercise, listImportedIds, removeImportSourceIds } from '@tracker/core';
import type { DocumentStore } from '../../data/store/document-store';
import type { LocalStore } from '../../data/store/local-store';
import { listSessionTombstones } from '../../data/store/session-tombstones';
import { getUsedExerciseIds } from './import-store';

/** Keeps the sessions that a workout of the file was merged into, without its source id. */
function detachMergedCopies(documents: DocumentStore, importedAt: number): void {
  const mergedSessions = removeImportSourceIds(documents.getHistory().sessions, importedAt).flatMap(
    ({ id, sourceIds }) => {
      const session = documents.readBody('session', id);
      return session ? { ...session, sourceIds } : [];
    },
  );
  documents.saveBodies('session', mergedSessions);
}

function deleteUnusedExercises({ documents, activeSession }: LocalStore): void {
  const usedIds = getUsedExerciseIds([
    ...documents.getHistory().sessions,
    ...documents.listUnfinishedSessions(),
    ...documents.listBodies('routine'),
    activeSession.getSession() ?? { blocks: [] },
  ]);
  const unusedExercises = documents
    .listBodies('exercise')
    .filter((exercise) => isImportedExercise(exercise) && !usedIds.has(exercise.id));
  documents.deleteDocuments('exercise', unusedExercises);
}

/** Leaves none of the source ids of the import at `importedAt`, so the file can be imported again. */
export function undoImport(store: LocalStore, importedAt: number): void {
  const { documents } = store;
  const sessionIds = listImportedIds(documents.getHistory().sessions, importedAt);
  const deletedIds = removeImportSourceIds(listSessionTombstones(documents), importedAt).map(({ id }) => id);
  documents.deleteDocuments(
    'session',
    [...sessionIds, ...deletedIds].map((id) => ({ id, sourceIds: [] })),
  );
  detachMergedCopies(documents, importedAt);
  deleteUnusedExercises(store);
}
