import {
  BUNDLED_CATALOG,
  EMPTY_EXERCISE_FILTER,
  type Exercise,
  type ExerciseFilter,
  type Session,
} from '@tracker/core';
import { buildHistory, buildLiftSession } from '@tracker/core/test';
import { describe, expect, it } from 'vitest';
import { buildListItems } from './list-items';

const EXERCISES = ['overhead-press', 'dumbbell-bench-press', 'bench-press', 'back-squat'].map(
  BUNDLED_CATALOG.getExercise,
);

function listLabels(
  { sessions = [] as Session[], query = '', filter = {} as Partial<ExerciseFilter> },
  similarTo?: Exercise,
) {
  return buildListItems(
    EXERCISES,
    buildHistory(sessions),
    query,
    {
      ...EMPTY_EXERCISE_FILTER,
      ...filter,
    },
    similarTo,
  ).map((item) => (item.type === 'heading' ? item.title : item.exercise.id));
}

describe('buildListItems', () => {
  it('sorts exercises by name', () => {
    expect(listLabels({})).toEqual([
      'All exercises',
      'back-squat',
      'bench-press',
      'dumbbell-bench-press',
      'overhead-press',
    ]);
  });

  it('moves logged exercises to a recent section, newest first', () => {
    const sessions = [
      buildLiftSession('back-squat', [{}], { localDate: '2026-10-01' }),
      buildLiftSession('overhead-press', [{}], { localDate: '2026-10-05' }),
    ];
    expect(listLabels({ sessions })).toEqual([
      'Recent',
      'overhead-press',
      'back-squat',
      'All exercises',
      'bench-press',
      'dumbbell-bench-press',
    ]);
  });

  it('lists the alternatives to an exercise first', () => {
    expect(listLabels({}, BUNDLED_CATALOG.getExercise('bench-press')).slice(0, 3)).toEqual([
      'Similar',
      'dumbbell-bench-press',
      'All exercises',
    ]);
  });

  it('combines the pattern, muscle and equipment filters', () => {
    expect(listLabels({ filter: { pattern: 'press', muscle: 'chest', equipment: 'barbell' } })).toEqual([
      'All presses',
      'bench-press',
    ]);
  });

  it('ranks a logged exercise first in a search', () => {
    const sessions = [buildLiftSession('dumbbell-bench-press', [{}])];
    expect(listLabels({ sessions, query: 'bench' })).toEqual([
      'Results',
      'dumbbell-bench-press',
      'bench-press',
    ]);
  });
});
