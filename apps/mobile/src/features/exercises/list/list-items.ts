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

const nameCollator = new Intl.Collator('en');

/** Returns the ranked results for `query` or, without one, the recent exercises and then the rest by name. */
export function buildListItems(
  exercises: readonly Exercise[],
  history: History,
  query: string,
  filter: ExerciseFilter,
): ListItem[] {
  const candidates = filterExercises(exercises, filter);
  if (query.trim() !== '')
    return createSection('Results', searchExercises(candidates, query, new Set(history.getExerciseIds())));
  const recentExercises = listRecentExercises(candidates, history);
  const otherExercises = candidates
    .filter((exercise) => !recentExercises.includes(exercise))
    .sort((a, b) => nameCollator.compare(a.name, b.name));
  return [
    ...createSection('Recent', recentExercises),
    ...createSection(filter.pattern ? PATTERN_HEADINGS[filter.pattern] : 'All exercises', otherExercises),
  ];
}
