import type { Exercise } from './exercise';
import { EQUIPMENT_WORDS, getCanonicalWords, normalizeName } from './name-words';

/** Returns the exercise that a name from another app denotes, or null when that is not certain. */
export type MatchExerciseName = (name: string) => Exercise | null;

const ALL_EQUIPMENT_WORDS = new Set(Object.values(EQUIPMENT_WORDS));

function createKey(words: readonly string[]): string {
  return [...new Set(words)].sort().join(' ');
}

/** A `name` that states no equipment also gets a key with the equipment of `exercise`. */
function createKeys(name: string, exercise: Exercise): string[] {
  const words = getCanonicalWords(name);
  if (words.length === 0) return [];
  if (words.some((word) => ALL_EQUIPMENT_WORDS.has(word))) return [createKey(words)];
  return [createKey(words), createKey([...words, EQUIPMENT_WORDS[exercise.equipment]])];
}

/**
 * Indexes `exercises` for imports. A name matches when it has the same canonical words, in any order, as a
 * name or alias. Typing errors do not match: a wrong match would merge two histories.
 */
export function createExerciseMatcher(exercises: readonly Exercise[]): MatchExerciseName {
  const customExercises = exercises.filter((exercise) => exercise.custom);
  const bundledExercises = exercises.filter((exercise) => !exercise.custom);
  const customByName = new Map(customExercises.map((exercise) => [normalizeName(exercise.name), exercise]));
  const exercisesByKey = new Map<string, Exercise>();

  function indexNames(exercise: Exercise, names: readonly string[]): void {
    for (const key of names.flatMap((name) => createKeys(name, exercise))) exercisesByKey.set(key, exercise);
  }

  // In ascending order of precedence.
  for (const exercise of customExercises) indexNames(exercise, exercise.aliases);
  for (const exercise of bundledExercises) indexNames(exercise, [exercise.name, ...exercise.aliases]);
  for (const exercise of customExercises) indexNames(exercise, [exercise.name]);

  return (name) =>
    customByName.get(normalizeName(name)) ?? exercisesByKey.get(createKey(getCanonicalWords(name))) ?? null;
}
