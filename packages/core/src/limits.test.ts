import { describe, expect, it } from 'vitest';
import { parseDurationInput } from '.';
import { buildStrongCsv } from '../test/csv-builders';
import { parseCsv } from '../test/import-builders';

// The refusals are tested beside each parser.
describe('input at the limit', () => {
  it('is accepted for a typed duration of 48 hours', () => {
    expect(parseDurationInput({ hours: '48', minutes: '', seconds: '' }).value).toBe(48 * 3600);
  });

  it('is accepted for a CSV file of 25 MB', async () => {
    const rows = Array.from({ length: 2900 }, (_, index) => ({
      'Workout Name': `Workout ${index}`,
      'Workout Notes': 'x'.repeat(8950),
    }));
    const text = buildStrongCsv(rows);
    const { workouts } = await parseCsv(text + '\n'.repeat(25 * 1024 * 1024 - text.length));
    expect(workouts).toHaveLength(2900);
  });
});
