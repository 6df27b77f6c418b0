import { describe, expect, it } from 'vitest';
import { BUNDLED_EXERCISES } from './bundled';
import {
  editCustomExercise,
  getCompatibleTrackingTypes,
  getExerciseNameError,
  parseSpecialBarWeight,
} from './custom-exercise';
import { createExercise } from './exercise';

const SAVED = createExercise({ id: 'custom', name: 'Zottman curl', custom: true });

describe('getExerciseNameError', () => {
  it('rejects a blank name', () => {
    expect(getExerciseNameError('  ', '', [])).toBe('Enter a name.');
  });

  it('rejects another spelling of an existing name', () => {
    expect(getExerciseNameError('PULL UPS', '', BUNDLED_EXERCISES)).toBe(
      '“Pull-up” is already in your exercises.',
    );
  });

  it('says when the existing exercise is archived', () => {
    expect(getExerciseNameError('Zottman curl', '', [{ ...SAVED, isArchived: true }])).toMatch(/archive/);
  });

  it('accepts an unchanged name that another exercise shares', () => {
    expect(getExerciseNameError('Zottman Curl', SAVED.name, [{ ...SAVED, id: 'other' }, SAVED])).toBeNull();
  });
});

describe('getCompatibleTrackingTypes', () => {
  it('allows every type before the first set', () => {
    expect(getCompatibleTrackingTypes('weightReps', [])).toHaveLength(5);
  });

  it('keeps the logged weight of a timed carry visible', () => {
    expect(getCompatibleTrackingTypes('distanceDuration', [{ kg: 40, reps: 0, durationSec: 60 }])).toEqual([
      'distanceDuration',
    ]);
  });

  it('keeps logged weights and reps visible', () => {
    expect(getCompatibleTrackingTypes('weightReps', [{ kg: 20, reps: 8 }])).toEqual([
      'weightReps',
      'bodyweight',
      'assisted',
    ]);
  });

  it('keeps logged distances visible', () => {
    const sets = [{ kg: 0, reps: 0, distanceM: 40 }];
    expect(getCompatibleTrackingTypes('distanceDuration', sets)).toEqual(['distanceDuration']);
  });
});

describe('editCustomExercise', () => {
  it('keeps the previous name as an alias', () => {
    expect(editCustomExercise(SAVED, { name: 'Twist curl' }).aliases).toEqual(['Zottman curl']);
  });

  it('removes extra whitespace from the name', () => {
    expect(editCustomExercise(SAVED, { name: ' Twist   curl ' }).name).toBe('Twist curl');
  });

  it('subtracts assistance from bodyweight', () => {
    expect(editCustomExercise(SAVED, { tracking: 'assisted' }).liftsBodyweight).toBe(true);
  });

  it('clears the bar weight of an exercise without a barbell', () => {
    expect(editCustomExercise(SAVED, { equipment: 'cable', barKg: 10 }).barKg).toBeNull();
  });
});

describe('parseSpecialBarWeight', () => {
  it('converts pounds with a decimal comma to kg', () => {
    expect(parseSpecialBarWeight('17,5', 'lb').value).toBeCloseTo(7.938, 3);
  });

  it.each(['0', '101'])('rejects %s kg', (text) => {
    expect(parseSpecialBarWeight(text, 'kg').error).toBe('Enter a weight above 0 and up to 100 kg.');
  });
});
