import { expect, it } from 'vitest';
import { describeHealthImport } from './import-result';

it.each([
  [{ addedSports: ['run', 'run', 'run'], existingCount: 1 }, '3 runs added. 1 was already here.'],
  [{ addedSports: ['run', 'swim'] }, '2 workouts added.'],
  [{ existingCount: 4, deletedCount: 1 }, 'Nothing new. 4 were already here. 1 you deleted was left out.'],
  [{}, null],
])('describes %j as %j', (fields, expected) => {
  expect(describeHealthImport({ addedSports: [], existingCount: 0, deletedCount: 0, ...fields })).toBe(
    expected,
  );
});
