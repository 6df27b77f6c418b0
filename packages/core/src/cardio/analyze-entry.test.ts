import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  analyzeCardioEntry,
  correctCardioEntry,
  createCardioEntry,
  getHeartRateZones,
  getTrackSeries,
  sum,
  type CardioEntry,
  type Track,
  type TrackSample,
} from '..';

function buildSegment(durationSec: number, getFields: (second: number) => Partial<TrackSample>) {
  return Array.from({ length: durationSec + 1 }, (_, second) => ({ t: second * 1000, ...getFields(second) }));
}

function analyzeEntry(fields: Partial<CardioEntry>, track?: Track, unit: 'km' | 'mi' = 'km') {
  const entry = createCardioEntry({
    id: randomUUID(),
    sport: 'run',
    indoor: false,
    distanceM: 0,
    durationSec: 3600,
    ...fields,
  });
  return analyzeCardioEntry(entry, unit, track);
}

function getEffortSec({ bestEfforts }: CardioEntry, distanceM: number) {
  return bestEfforts.find((effort) => effort.distanceM === distanceM)?.durationSec;
}

const STEADY_6_KM = [buildSegment(1500, (second) => ({ distanceM: 4 * second }))];

describe('best efforts', () => {
  it('finds the fastest kilometre between split boundaries', () => {
    const getDistanceM = (second: number) => 2 * second + 3 * Math.min(200, Math.max(0, second - 250));
    const entry = analyzeEntry({}, [buildSegment(900, (second) => ({ distanceM: getDistanceM(second) }))]);
    expect(getEffortSec(entry, 1000)).toBe(200);
  });

  it('tests a window that starts at a sample', () => {
    const track = [
      [
        { t: 0, distanceM: 0 },
        { t: 200_000, distanceM: 800 },
        { t: 600_000, distanceM: 1600 },
      ],
    ];
    expect(getEffortSec(analyzeEntry({}, track), 1000)).toBe(300);
  });

  it('spreads the distance of a signal gap over the gap', () => {
    const track = [
      buildSegment(600, (second) => (second > 100 && second < 200 ? {} : { distanceM: 4 * second })),
    ];
    expect(getEffortSec(analyzeEntry({}, track), 1000)).toBe(250);
  });

  it('counts a pause inside the window', () => {
    const track = [
      [
        { t: 0, distanceM: 0 },
        { t: 100_000, distanceM: 500 },
      ],
      [
        { t: 160_000, distanceM: 500 },
        { t: 260_000, distanceM: 1000 },
      ],
    ];
    expect(getEffortSec(analyzeEntry({}, track), 1000)).toBe(260);
  });

  it('uses split boundaries without a track', () => {
    const splits = [330, 300, 290, 310, 300, 300].map((durationSec, index) => ({
      index,
      distanceM: 1000,
      durationSec,
    }));
    expect(analyzeEntry({ splits }).bestEfforts).toEqual([
      { distanceM: 1000, durationSec: 290 },
      { distanceM: 5000, durationSec: 1500 },
    ]);
  });

  it.each([
    [4999, undefined],
    [5000, 1530],
    [5100, 1500],
    [5101, undefined],
  ])('turns totals of %d m in 25:30 into a 5 km effort of %s s', (distanceM, expectedSec) => {
    expect(getEffortSec(analyzeEntry({ distanceM, durationSec: 1530 }), 5000)).toBe(expectedSec);
  });

  it('rejects an impossible speed', () => {
    expect(analyzeEntry({ distanceM: 5000, durationSec: 25 }).bestEfforts).toEqual([]);
  });

  it.each([
    ['row', [500, 2000]],
    ['swim', [100, 400]],
  ] as const)('uses the distances of a %s', (sport, expectedM) => {
    const { bestEfforts } = analyzeEntry({ sport }, [
      buildSegment(2100, (second) => ({ distanceM: second })),
    ]);
    expect(bestEfforts.map(({ distanceM }) => distanceM)).toEqual(expectedM);
  });

  it('is never slower than the fastest split', () => {
    const steps = fc.array(fc.integer({ min: 100, max: 500 }), { minLength: 10, maxLength: 40 });
    fc.assert(
      fc.property(steps, (stepsM) => {
        const segment = [0, ...stepsM].map((_, index) => ({
          t: index * 60_000,
          distanceM: sum(stepsM.slice(0, index)),
        }));
        const entry = analyzeEntry({}, [segment]);
        const splitsSec = entry.splits
          .filter(({ distanceM }) => distanceM === 1000)
          .map(({ durationSec }) => durationSec);
        expect(getEffortSec(entry, 1000)).toBeLessThanOrEqual(Math.min(...splitsSec) + 0.11);
      }),
      { seed: 1 },
    );
  });
});

describe('20-minute power', () => {
  const getBestW = (durationSec: number, getPowerW: (second: number) => number | undefined) =>
    analyzeEntry({ sport: 'ride' }, [buildSegment(durationSec, (second) => ({ powerW: getPowerW(second) }))])
      .best20MinPowerW;

  it('finds the best window of a longer ride', () => {
    expect(getBestW(3000, (second) => (second > 600 && second <= 1800 ? 250 : 100))).toBe(250);
  });

  it('counts zeros', () => {
    expect(getBestW(1200, (second) => (second <= 120 ? 0 : 200))).toBe(180);
  });

  it('excludes a sensor gap of 5%', () => {
    expect(getBestW(1200, (second) => (second <= 60 ? undefined : 200))).toBe(200);
  });

  it('is null with a longer gap', () => {
    expect(getBestW(1200, (second) => (second <= 61 ? undefined : 200))).toBeNull();
  });

  it('is null for a ride shorter than 20 minutes', () => {
    expect(getBestW(1199, () => 200)).toBeNull();
  });
});

describe('track totals', () => {
  it('closes a split every mile and keeps the remainder', () => {
    const { splits } = analyzeEntry({}, STEADY_6_KM, 'mi');
    expect(splits.map(({ durationSec }) => durationSec)).toEqual([402.3, 402.3, 402.3, 293]);
  });

  it('excludes sensor gaps from the average heart rate', () => {
    const track = [buildSegment(300, (second) => ({ heartRateBpm: second > 100 ? undefined : 150 }))];
    expect(analyzeEntry({}, track).avgHr).toBe(150);
  });

  it('excludes standing still from the moving time', () => {
    const track = [buildSegment(400, (second) => ({ distanceM: 4 * Math.min(second, 100) }))];
    expect(analyzeEntry({}, track).movingSec).toBe(100);
  });

  it('assigns each second to its heart-rate zone', () => {
    const track = [buildSegment(100, (second) => ({ heartRateBpm: second <= 40 ? 139 : 140 }))];
    expect(getHeartRateZones(track, 200).map(({ durationSec }) => durationSec)).toEqual([0, 40, 60, 0, 0]);
  });

  it('charts a track over time when half of it has no distance', () => {
    const track = [buildSegment(1000, (second) => (second < 500 ? { distanceM: 4 * second } : {}))];
    expect(getTrackSeries(track, 100).axis).toBe('time');
  });
});

describe('correctCardioEntry', () => {
  const recorded = analyzeEntry({ distanceM: 6000, durationSec: 1500 }, STEADY_6_KM);
  const correctEntry = (changes: Partial<CardioEntry>, entry = recorded) =>
    correctCardioEntry(entry, changes, 'km', STEADY_6_KM);

  it('keeps splits and best efforts when the totals are unchanged', () => {
    expect(correctEntry({ indoor: true })).toEqual({ ...recorded, indoor: true });
  });

  it('takes best efforts from totals that contradict the track', () => {
    expect(correctEntry({ distanceM: 5000 })).toMatchObject({
      splits: [],
      bestEfforts: [{ distanceM: 5000, durationSec: 1500 }],
    });
  });

  it('restores splits and best efforts with the recorded totals', () => {
    expect(correctEntry({ distanceM: 6000 }, correctEntry({ distanceM: 5000 }))).toEqual(recorded);
  });

  it('uses the distances of a new sport', () => {
    expect(getEffortSec(correctEntry({ sport: 'row' }), 2000)).toBe(500);
  });
});
