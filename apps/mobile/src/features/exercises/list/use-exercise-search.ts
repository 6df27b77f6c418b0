import { EMPTY_EXERCISE_FILTER, type Exercise, type ExerciseFilter } from '@tracker/core';
import { useState } from 'react';

export interface ExerciseSearch {
  query: string;
  filter: ExerciseFilter;
  setQuery: (query: string) => void;
  updateFilter: (changes: Partial<ExerciseFilter>) => void;
  /** What the query and filter say about an exercise that the user goes on to create. */
  suggestedFields: Partial<Exercise>;
}

export function useExerciseSearch(): ExerciseSearch {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_EXERCISE_FILTER);
  const { pattern, muscle, equipment } = filter;
  return {
    query,
    filter,
    setQuery,
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
    suggestedFields: {
      name: query.trim(),
      ...(pattern && { pattern }),
      ...(equipment && { equipment }),
      ...(muscle && { primaryMuscles: [muscle] }),
    },
  };
}
