import { describe, expect, it } from 'vitest';
import { convertWorkout, RIDE_START } from '../../test/integration-builders';

describe('createExternalSession', () => {
  it('dates the session in the time zone of the workout', () => {
    expect(convertWorkout({ utcOffsetMin: -480 })?.localDate).toBe('2026-10-19');
  });

  it('stores a heart rate of 0 as not measured', () => {
    expect(convertWorkout({ avgHr: 0 })?.cardio[0]?.avgHr).toBeNull();
  });

  it('drops an impossible distance', () => {
    expect(convertWorkout({ distanceM: 11_000_000 })?.cardio[0]).toMatchObject({
      distanceM: 0,
      durationSec: 3600,
    });
  });

  it('derives a best effort from the totals', () => {
    expect(
      convertWorkout({ sport: 'run', distanceM: 5000, durationSec: 1500 })?.cardio[0]?.bestEfforts,
    ).toContainEqual({ distanceM: 5000, durationSec: 1500 });
  });

  it('replaces a blank title', () => {
    expect(convertWorkout({ title: ' ' })?.title).toBe('Outdoor ride');
  });

  it.each([{ endedAt: RIDE_START }, { startedAt: NaN }, { utcOffsetMin: 5000 }])(
    'returns null for %o',
    (fields) => {
      expect(convertWorkout(fields)).toBeNull();
    },
  );
});
