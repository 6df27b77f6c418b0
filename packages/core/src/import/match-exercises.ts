import {
  createExerciseMatcher,
  findExerciseByName,
  isTimedExercise,
  type Exercise,
  type MatchExerciseName,
} from '../exercises';
import { normalizeName } from '../exercises/name-words';
import { MAX_NAME_LENGTH } from '../limits';
import { memoizeByText } from '../memoize';
import type { ImportIdAllocator } from './document-ids';
import type { ImportedSet } from './imported-workout';
import { inferExercise } from './infer-exercise';

/** Maps `UnmatchedExercise.key` to the id of the exercise that the user chose. */
export type ExerciseMappings = Readonly<Record<string, string | null>>;

export interface UnmatchedExercise {
  /** The same for every spelling of the name, in every file. */
  key: string;
  setCount: number;
  /** Created by the import unless there is a `mappedExercise`. */
  customExercise: Exercise;
  mappedExercise: Exercise | null;
}

export interface ExerciseMatches {
  /** Has an entry for each `exerciseName` of the sets. */
  exercisesByName: Map<string, Exercise>;
  /** Most sets first. */
  unmatchedExercises: UnmatchedExercise[];
}

export interface MatchContext {
  exercises: readonly Exercise[];
  mappings: ExerciseMappings;
}

interface NameGroup {
  key: string;
  spellings: [string, ...string[]];
  sets: ImportedSet[];
}

/** False when `target` would hide the values of the sets of `source`, or read their assistance as load. */
export function canMapExercise(source: Exercise, target: Exercise): boolean {
  return source.tracking === 'assisted'
    ? target.tracking === 'assisted'
    : isTimedExercise(source) === isTimedExercise(target);
}

function groupSetsByName(sets: readonly ImportedSet[]): NameGroup[] {
  const groups = new Map<string, NameGroup>();
  const getGroup = memoizeByText((name) => {
    const key = normalizeName(name) || name;
    const existing = groups.get(key);
    existing?.spellings.push(name);
    const group: NameGroup = existing ?? { key, spellings: [name], sets: [] };
    groups.set(key, group);
    return group;
  });
  for (const set of sets) getGroup(set.exerciseName).sets.push(set);
  return [...groups.values()];
}

/** Returns one of `exercises`, or else a new custom exercise with an empty `id`. */
function resolveGroup(
  { spellings: [name], sets }: NameGroup,
  exercises: readonly Exercise[],
  matchName: MatchExerciseName,
): Exercise {
  const inferred = inferExercise(name, sets);
  const exportedFields = sets.find((set) => set.details?.exercise)?.details?.exercise;
  if (exportedFields) return findExerciseByName(exercises, name) ?? { ...inferred, ...exportedFields };
  const match = matchName(name);
  if (!match) return inferred;
  if (sets[0]?.details || canMapExercise(inferred, match)) return match;
  // The name is taken by an exercise with other measures, such as a timed plank for a plank in reps.
  const suffix = isTimedExercise(inferred) ? ' (timed)' : ' (reps)';
  const distinctName = inferred.name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  return matchName(distinctName) ?? { ...inferred, name: distinctName };
}

export function matchExercises(
  sets: readonly ImportedSet[],
  { exercises, mappings }: MatchContext,
  ids: ImportIdAllocator,
): ExerciseMatches {
  const matchName = createExerciseMatcher(exercises);
  const exercisesByName = new Map<string, Exercise>();
  const unmatchedExercises: UnmatchedExercise[] = [];
  for (const group of groupSetsByName(sets)) {
    let exercise = resolveGroup(group, exercises, matchName);
    if (exercise.id === '') {
      const customExercise = { ...exercise, id: ids.allocateExerciseId(group.key) };
      const mappedExercise = exercises.find(({ id }) => id === mappings[group.key]) ?? null;
      unmatchedExercises.push({
        key: group.key,
        setCount: group.sets.length,
        customExercise,
        mappedExercise,
      });
      exercise = mappedExercise ?? customExercise;
    }
    for (const spelling of group.spellings) exercisesByName.set(spelling, exercise);
  }
  return { exercisesByName, unmatchedExercises: unmatchedExercises.sort((a, b) => b.setCount - a.setCount) };
}
