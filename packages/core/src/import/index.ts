export { assertImportSize, MAX_IMPORT_BYTES } from './csv-table';
export * from './imported-session';
export * from './imported-workout';
export {
  canMapExercise,
  isImportedExercise,
  type ExerciseMappings,
  type UnmatchedExercise,
} from './match-exercises';
export * from './parse-workout-csv';
export { countDraftRows, planImport, type ImportContext, type ImportPlan } from './plan-import';
export { listImportedIds, listPastImports, type PastImport } from './source-ids';
export type { WorkoutDraft } from './workout-draft';
