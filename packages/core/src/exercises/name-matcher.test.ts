import { describe, expect, it } from 'vitest';
import { BUNDLED_EXERCISES } from './bundled';
import { createExercise, type Exercise } from './exercise';
import { createExerciseMatcher } from './name-matcher';

function matchId(name: string, customFields?: Partial<Exercise>) {
  const customExercises = customFields
    ? [createExercise({ id: 'custom', name: 'Custom', custom: true, ...customFields })]
    : [];
  return createExerciseMatcher([...BUNDLED_EXERCISES, ...customExercises])(name)?.id ?? null;
}

describe('createExerciseMatcher', () => {
  it.each([
    ['Bench Press (Barbell)', 'bench-press'],
    ['Barbell Bench Press', 'bench-press'],
    ['Flat Barbell Bench Press', 'bench-press'],
    ['  bench  press ', 'bench-press'],
    ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
    ['Bench Press (Smith Machine)', 'smith-machine-bench-press'],
    ['Bench Press - Close Grip (Barbell)', 'close-grip-bench-press'],
    ['Pull Up (Assisted)', 'assisted-pull-up'],
    ['Pull Up (Weighted)', 'pull-up'],
    ['Lat Pulldown (Cable)', 'lat-pulldown'],
    ['Lat Pulldown (Machine)', 'machine-lat-pulldown'],
    ['Shoulder Press (Plate Loaded)', 'plate-loaded-shoulder-press'],
    ['Lateral Dumbbell Raise', 'dumbbell-lateral-raise'],
    ['Hammer Curls', 'hammer-curl'],
    ['Rope Push Down', 'rope-pushdown'],
  ])('matches %s to %s', (name, expectedId) => {
    expect(matchId(name)).toBe(expectedId);
  });

  it.each([
    ['other equipment', 'Hack Squat (Barbell)'],
    ['no obvious equipment', 'Triceps Extension'],
    ['an unknown variation', 'Bench Press (Barbell) Feet Up'],
    ['assistance that the list lacks', 'Pistol Squat (Assisted)'],
    ['a typing error', 'Bnech Press'],
    ['cardio', 'Rowing (Machine)'],
    ['no words', '()'],
  ])('returns null for %s: %s', (_, name) => {
    expect(matchId(name)).toBeNull();
  });

  it.each(['barbell', 'dumbbell', 'cable', 'kettlebell', 'band'])(
    'matches a name that states %s only to that equipment',
    (equipment) => {
      const matchName = createExerciseMatcher(BUNDLED_EXERCISES);
      const matchedEquipment = BUNDLED_EXERCISES.flatMap(({ name, aliases }) => [name, ...aliases]).flatMap(
        (name) => matchName(`${name} (${equipment})`)?.equipment ?? [],
      );
      expect(new Set(matchedEquipment)).toEqual(new Set([equipment]));
    },
  );

  it('prefers the name of a custom exercise to a bundled alias', () => {
    expect(matchId('Military Press', { name: 'Military press' })).toBe('custom');
  });

  it('matches the previous name of a renamed custom exercise', () => {
    expect(matchId('Supino Reto', { aliases: ['Supino reto'] })).toBe('custom');
  });

  it('distinguishes high-to-low from low-to-high', () => {
    expect(matchId('Low to High Fly', { name: 'High to low fly' })).toBeNull();
  });
});
