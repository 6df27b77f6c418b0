export { assertImportSize, MAX_IMPORT_BYTES } from './csv-table';
export { isImportedExercise } from './document-ids';
export * from './imported-session';
export * from './imported-workout';
export { canMapExercise, type ExerciseMappings, type UnmatchedExercise } from './match-exercises';
export * from './parse-workout-csv';
export {
  countDraftRows,
  planImport,
  type ImportContext,
  type ImportPlan,
  type PlannedDraft,
} from './plan-import';
export { listImportedIds, listPastImports, removeImportSourceIds, type PastImport } from './source-ids';
