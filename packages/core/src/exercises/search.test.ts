import { describe, expect, it } from 'vitest';
import { BUNDLED_EXERCISES } from './bundled';
import { createExercise } from './exercise';
import { searchExercises } from './search';

function searchIds(query: string, preferredIds: string[] = []) {
  return searchExercises(BUNDLED_EXERCISES, query, new Set(preferredIds)).map(({ id }) => id);
}

describe('searchExercises', () => {
  it.each([
    ['an abbreviation', 'rdl', 'romanian-deadlift'],
    ['an abbreviation', 'OHP', 'overhead-press'],
    ['two abbreviations', 'db rdl', 'dumbbell-romanian-deadlift'],
    ['an unfinished word', 'lat pull', 'lat-pulldown'],
    ['a plural', 'squats', 'back-squat'],
    ['joined words', 'pullups', 'pull-up'],
    ['a split word', 'dead lift', 'deadlift'],
    ['another word order', 'press bench', 'bench-press'],
    ['an alias', 'military press', 'overhead-press'],
    ['transposed letters', 'bnech', 'bench-press'],
    ['a missing letter', 'dedlift', 'deadlift'],
    ['an error in each word', 'dumbel rwo', 'dumbbell-row'],
    ['equipment that the name omits', 'cable face pull', 'face-pull'],
  ])('resolves %s: %s', (_, query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('finds exercises by their primary muscle', () => {
    expect(searchIds('hamstrings')).toContain('romanian-deadlift');
  });

  it('allows no typing error when the query matches as typed', () => {
    expect(searchIds('hack')).toEqual(['hack-squat']);
  });

  it('ranks a preferred exercise above similar matches', () => {
    expect(searchIds('curl', ['incline-dumbbell-curl'])[0]).toBe('incline-dumbbell-curl');
  });

  it('ranks the exact name above a preferred exercise', () => {
    expect(searchIds('bench press', ['dumbbell-bench-press'])[0]).toBe('bench-press');
  });

  it.each([
    ['Développé couché', 'developpe'],
    ['卧推', '卧'],
  ])('finds the custom exercise %s by %s', (name, query) => {
    const exercise = createExercise({ id: 'custom', name });
    expect(searchExercises([exercise], query)).toEqual([exercise]);
  });

  it('returns every exercise for a query without words', () => {
    expect(searchExercises(BUNDLED_EXERCISES, ' ( ')).toEqual(BUNDLED_EXERCISES);
  });

  it('returns nothing when one word matches no exercise', () => {
    expect(searchIds('zottman curl')).toEqual([]);
  });
});
