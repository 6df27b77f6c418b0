import {
  compareSessions,
  filterExercises,
  searchExercises,
  type Exercise,
  type ExerciseFilter,
  type History,
  type Pattern,
} from '@tracker/core';

const MAX_RECENT_COUNT = 12;
const MAX_SIMILAR_COUNT = 6;

const PATTERN_HEADINGS: Record<Pattern, string> = {
  squat: 'All squats',
  hinge: 'All hinges',
  press: 'All presses',
  pull: 'All pulls',
  accessory: 'All accessories',
};

export type ListItem = { type: 'heading'; title: string } | { type: 'exercise'; exercise: Exercise };

function createSection(title: string, exercises: readonly Exercise[]): ListItem[] {
  if (exercises.length === 0) return [];
  return [
    { type: 'heading', title },
    ...exercises.map((exercise): ListItem => ({ type: 'exercise', exercise })),
  ];
}

function listRecentExercises(exercises: readonly Exercise[], history: History): Exercise[] {
  return exercises
    .flatMap((exercise) => {
      const session = history.getPerformances(exercise.id).at(-1)?.session;
      return session ? { exercise, session } : [];
    })
    .sort((a, b) => compareSessions(b.session, a.session))
    .slice(0, MAX_RECENT_COUNT)
    .map(({ exercise }) => exercise);
}

/** Returns exercises with the pattern and first main muscle of `original`, the most often logged first. */
function listSimilarExercises(
  exercises: readonly Exercise[],
  history: History,
  original: Exercise,
): Exercise[] {
  const countSessions = ({ id }: Exercise): number => history.getPerformances(id).length;
  return exercises
    .filter(
      ({ pattern, primaryMuscles }) =>
        pattern === original.pattern &&
        primaryMuscles.some((muscle) => muscle === original.primaryMuscles[0]),
    )
    .filter(({ id }) => id !== original.id)
    .sort((a, b) => countSessions(b) - countSessions(a))
    .slice(0, MAX_SIMILAR_COUNT);
}

const nameCollator = new Intl.Collator('en');

/** Returns the ranked results for `query` or, without one, the similar, the recent and then the other exercises. */
export function buildListItems(
  exercises: readonly Exercise[],
  history: History,
  query: string,
  filter: ExerciseFilter,
  similarTo?: Exercise,
): ListItem[] {
  const candidates = filterExercises(exercises, filter);
  if (query.trim() !== '')
    return createSection('Results', searchExercises(candidates, query, new Set(history.getExerciseIds())));
  const similarExercises = similarTo ? listSimilarExercises(candidates, history, similarTo) : [];
  const remainingExercises = candidates.filter((exercise) => !similarExercises.includes(exercise));
  const recentExercises = listRecentExercises(remainingExercises, history);
  const otherExercises = remainingExercises
    .filter((exercise) => !recentExercises.includes(exercise))
    .sort((a, b) => nameCollator.compare(a.name, b.name));
  return [
    ...createSection('Similar', similarExercises),
    ...createSection('Recent', recentExercises),
    ...createSection(filter.pattern ? PATTERN_HEADINGS[filter.pattern] : 'All exercises', otherExercises),
  ];
}
