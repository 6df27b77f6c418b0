import { describe, expect, it } from 'vitest';
import { exerciseSchema, muscleSchema } from '../exercise';
import { isPlateLoaded } from '../loads';
import { createExerciseMatcher } from '../name-matcher';
import { searchExercises } from '../search';
import { BUNDLED_EXERCISES } from '.';

describe('BUNDLED_EXERCISES', () => {
  it('satisfies the exercise schema', () => {
    expect(BUNDLED_EXERCISES.filter((exercise) => !exerciseSchema.safeParse(exercise).success)).toEqual([]);
  });

  it('has unique ids', () => {
    expect(new Set(BUNDLED_EXERCISES.map(({ id }) => id)).size).toBe(BUNDLED_EXERCISES.length);
  });

  it('has an exercise for every muscle', () => {
    const muscles = new Set(BUNDLED_EXERCISES.flatMap((exercise) => exercise.primaryMuscles));
    expect(muscles).toEqual(new Set(muscleSchema.options));
  });

  it('gives a bar weight only to plate-loaded exercises', () => {
    expect(BUNDLED_EXERCISES.filter((exercise) => exercise.barKg && !isPlateLoaded(exercise))).toEqual([]);
  });

  it('has no name or alias that matches another exercise', () => {
    const matchName = createExerciseMatcher(BUNDLED_EXERCISES);
    const ambiguousNames = BUNDLED_EXERCISES.flatMap((exercise) =>
      [exercise.name, ...exercise.aliases].filter((name) => matchName(name) !== exercise),
    );
    expect(ambiguousNames).toEqual([]);
  });

  it('ranks each exercise first in a search for its name', () => {
    const firstResults = BUNDLED_EXERCISES.map(({ name }) => searchExercises(BUNDLED_EXERCISES, name)[0]);
    expect(firstResults).toEqual(BUNDLED_EXERCISES);
  });
});
