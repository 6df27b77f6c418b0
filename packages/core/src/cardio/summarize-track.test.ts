import { describe, expect, it } from 'vitest';
import { LocationOdometer, summarizeTrack, sum, type TrackPoint } from '..';

const METRES_PER_DEGREE = 111_195;

function buildPoint(second: number, northM: number, fields: Partial<TrackPoint> = {}): TrackPoint {
  return { t: second * 1000, lat: 47 + northM / METRES_PER_DEGREE, lon: 8, ...fields };
}

/** Returns 1,000 m at 4 m/s, with `getFields(second)` applied to each fix. */
function buildKilometre(getFields: (second: number) => Partial<TrackPoint> | false = () => false) {
  return Array.from({ length: 251 }, (_, second) => buildPoint(second, 4 * second, getFields(second) || {}));
}

describe('summarizeTrack distance', () => {
  it.each([
    ['in the middle', [100]],
    ['at the end', [250]],
    ['several times in a row', [100, 101, 102, 103, 104]],
  ])('ignores a fix at (0, 0) %s', (_, seconds) => {
    const points = buildKilometre((second) => seconds.includes(second) && { lat: 0, lon: 0, accuracyM: 5 });
    expect(Math.abs(summarizeTrack([points], 'run').distanceM - 1000)).toBeLessThan(10);
  });

  it('recovers when the first fix is the outlier', () => {
    const points = buildKilometre((second) => second === 0 && { lat: 0, lon: 0 });
    expect(Math.abs(summarizeTrack([points], 'run').distanceM - 1000)).toBeLessThan(10);
  });

  it('ignores fixes with an accuracy worse than 30 m', () => {
    const points = buildKilometre((second) => second % 10 === 5 && { lon: 8.0003, accuracyM: 31 });
    expect(summarizeTrack([points], 'run').distanceM).toBeCloseTo(1000, 0);
  });

  it.each([0, undefined])('adds less than 20 m in 300 s of 3 m jitter with speed %s', (speedMps) => {
    const points = Array.from({ length: 300 }, (_, second) =>
      buildPoint(second, second % 2 === 0 ? 3 : -3, { accuracyM: 10, speedMps }),
    );
    expect(summarizeTrack([points], 'run').distanceM).toBeLessThan(20);
  });

  it('measures a run whose fixes all report speed 0', () => {
    const points = buildKilometre(() => ({ speedMps: 0 }));
    expect(summarizeTrack([points], 'run').distanceM).toBeGreaterThan(975);
  });

  it('does not count the distance between segments', () => {
    const points = buildKilometre();
    expect(summarizeTrack([points.slice(0, 101), points.slice(200)], 'run').distanceM).toBeCloseTo(600, 0);
  });

  it('bridges a loss of signal with a straight line', () => {
    const points = buildKilometre().filter((_, second) => second < 50 || second > 150);
    expect(summarizeTrack([points], 'run').distanceM).toBeCloseTo(1000, 0);
  });
});

describe('summarizeTrack elevation', () => {
  it('gains less than 10 m on a flat track that alternates between 100 m and 102 m', () => {
    const points = Array.from({ length: 600 }, (_, second) =>
      buildPoint(second, 4 * second, { altM: 100 + 2 * (second % 2) }),
    );
    expect(summarizeTrack([points], 'run').elevationGainM).toBeLessThan(10);
  });

  it('counts a climb but not the descent after it', () => {
    const points = buildKilometre((second) => ({ altM: 150 - 0.4 * Math.abs(second - 125) }));
    expect(summarizeTrack([points], 'run').elevationGainM).toBeCloseTo(50, -1);
  });

  it('ignores a slow drift of 4 m in GPS altitude', () => {
    const points = buildKilometre((second) => ({ altM: 100 + 4 * Math.sin(second / 6) }));
    expect(summarizeTrack([points], 'run', 'gps').elevationGainM).toBe(0);
  });
});

describe('LocationOdometer', () => {
  function measureGainM(points: TrackPoint[], getPressureHpa: (second: number) => number | null) {
    const odometer = new LocationOdometer('run');
    return sum(
      points.map((point, second) => {
        const pressureHpa = getPressureHpa(second);
        if (pressureHpa !== null) odometer.addPressure(point.t, pressureHpa);
        return odometer.addPoint(point)?.gainM ?? 0;
      }),
    );
  }

  it('prefers the barometer to GPS altitude', () => {
    const points = buildKilometre(() => ({ altM: 100 }));
    expect(measureGainM(points, (second) => 1000 - second * 0.02)).toBeCloseTo(42, -1);
  });

  it('adds no climb when the barometer stops and GPS altitude differs from it', () => {
    const points = buildKilometre((second) => ({ altM: second < 50 ? 400 : 430 }));
    expect(measureGainM(points, (second) => (second < 100 ? 1000 : null))).toBe(0);
  });
});
