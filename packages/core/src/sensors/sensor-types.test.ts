import { describe, expect, it } from 'vitest';
import { listApplicableSensorTypes } from './sensor-types';

describe('listApplicableSensorTypes', () => {
  it('excludes cycling sensors from a run', () => {
    expect(listApplicableSensorTypes(['power', 'speedCadence'], { sport: 'run', indoor: true })).toEqual([]);
  });

  it('uses the power of a foot pod in a run', () => {
    expect(listApplicableSensorTypes(['footPod', 'power'], { sport: 'run', indoor: false })).toContain(
      'power',
    );
  });

  it('does not use a foot pod as a cycling power meter', () => {
    expect(listApplicableSensorTypes(['footPod', 'power'], { sport: 'ride', indoor: false })).toEqual([]);
  });

  it('excludes every service of a trainer from an outdoor ride', () => {
    expect(listApplicableSensorTypes(['bike', 'power'], { sport: 'ride', indoor: false })).toEqual([]);
  });
});
