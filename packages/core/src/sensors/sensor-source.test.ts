import { describe, expect, it } from 'vitest';
import type { SensorPacket } from './decode-packet';
import type { SensorMetric } from './sensor-readings';
import { SensorSource } from './sensor-source';

/** `packets` is keyed by arrival time in seconds; `readSec` defaults to the last arrival. */
function readMetric(metric: SensorMetric, packets: Record<number, SensorPacket>, readSec?: number) {
  const source = new SensorSource();
  for (const [second, packet] of Object.entries(packets))
    source.addPacket(packet, 2105, Number(second) * 1000);
  return source.getValue(metric, (readSec ?? Number(Object.keys(packets).at(-1))) * 1000);
}

function buildCrank(count: number, ticks: number) {
  return { crankRevolutionCount: count, lastCrankEventTicks1024: ticks };
}

function buildWheel(count: number, ticks: number) {
  return { wheelRevolutionCount: count, lastWheelEventTicks1024: ticks };
}

function buildTotals(...totals: number[]) {
  return totals.map((totalDistanceM) => ({ totalDistanceM }));
}

describe('reported values', () => {
  it('keeps a value for 10 s', () => {
    expect(readMetric('heartRateBpm', [{ heartRateBpm: 150 }], 10)).toBe(150);
  });

  it('returns null after more than 10 s without data', () => {
    expect(readMetric('heartRateBpm', [{ heartRateBpm: 150 }], 10.001)).toBeNull();
  });

  it('keeps a field that the next part of a split record omits', () => {
    expect(readMetric('powerW', [{ powerW: 200 }, { speedKmh: 30 }])).toBe(200);
  });

  it('expires a field while other fields keep arriving', () => {
    expect(readMetric('powerW', { 0: { powerW: 200 }, 11: { speedKmh: 30 } })).toBeNull();
  });

  it.each([{ heartRateBpm: 0 }, { heartRateBpm: 255 }, { heartRateBpm: 90, hasSkinContact: false }])(
    'treats %o as no heart rate',
    (packet) => {
      expect(readMetric('heartRateBpm', [packet])).toBeNull();
    },
  );

  it('treats 0 W as a measurement', () => {
    expect(readMetric('powerW', [{ powerW: 200 }, { powerW: 0 }])).toBe(0);
  });

  it.each([
    [125, 4],
    [0, 0],
    [0xffff, 0],
  ])('converts a rowing pace of %i s per 500 m to %i m/s', (paceSecPer500m, expected) => {
    expect(readMetric('speedMps', [{ paceSecPer500m }])).toBe(expected);
  });

  it.each([
    [86, 3.3, 172],
    [172, 3.3, 172],
    [55, 1.4, 110],
    [110, 1.4, 110],
  ])('reads a foot pod cadence of %i at %d m/s as %i steps a minute', (cadencePerMin, speedMps, expected) => {
    expect(readMetric('cadencePerMin', [{ cadencePerMin, speedMps }])).toBe(expected);
  });
});

describe('revolution counters', () => {
  const pedallingAt90Rpm = [buildCrank(10, 0), buildCrank(13, 2048)];

  it('uses the first packet only as a baseline', () => {
    expect(readMetric('cadencePerMin', [buildCrank(28_000, 500)])).toBeNull();
  });

  it('holds the cadence through one repeated event', () => {
    expect(readMetric('cadencePerMin', [...pedallingAt90Rpm, buildCrank(13, 2048)])).toBe(90);
  });

  it('returns 0 rpm after 5 s of an unchanged crank count', () => {
    expect(readMetric('cadencePerMin', [...pedallingAt90Rpm, ...Array(5).fill(buildCrank(13, 2048))])).toBe(
      0,
    );
  });

  it('returns a speed of 0 for as long as a stopped wheel sends packets', () => {
    expect(readMetric('speedMps', [buildWheel(0, 0), ...Array(30).fill(buildWheel(4, 1024))])).toBe(0);
  });

  it('counts across the rollover of the crank count', () => {
    expect(readMetric('cadencePerMin', [buildCrank(65_535, 0), buildCrank(0, 1024)])).toBe(60);
  });

  it('counts 8.42 m at 30.3 km/h across the rollover of the wheel count and event time', () => {
    const packets = [buildWheel(4_294_967_294, 65_000), buildWheel(2, 488)];
    expect(readMetric('distanceM', packets)).toBeCloseTo(8.42);
    expect(readMetric('speedMps', packets)! * 3.6).toBeCloseTo(30.3, 1);
  });

  it('reads the wheel time of a power meter in 1/2048 s', () => {
    const packets = [
      { wheelRevolutionCount: 0, lastWheelEventTicks2048: 0 },
      { wheelRevolutionCount: 4, lastWheelEventTicks2048: 2048 },
    ];
    expect(readMetric('speedMps', packets)).toBeCloseTo(8.42);
  });

  it('adds no distance when the wheel counter resets', () => {
    expect(readMetric('distanceM', [buildWheel(9000, 0), buildWheel(0, 0), buildWheel(4, 1024)])).toBeCloseTo(
      8.42,
    );
  });

  it('counts the revolutions of a long gap but derives no speed from its event time', () => {
    const packets = { 0: buildWheel(0, 0), 100: buildWheel(400, (100 * 1024) % 65_536) };
    expect(readMetric('distanceM', packets)).toBeCloseTo(842);
    expect(readMetric('speedMps', packets)).toBeNull();
  });
});

describe('machine distance', () => {
  it('counts from the first total', () => {
    expect(readMetric('distanceM', buildTotals(3000, 3004, 3008))).toBe(8);
  });

  it('continues after the machine resets its total', () => {
    expect(readMetric('distanceM', buildTotals(3000, 3004, 0, 4))).toBe(8);
  });

  it('ignores an impossible jump of the total', () => {
    expect(readMetric('distanceM', buildTotals(100, 0xffffff, 108, 112))).toBe(4);
  });

  it('integrates the speed of a machine that sends no total', () => {
    expect(readMetric('distanceM', Array(4).fill({ speedKmh: 36 }))).toBe(30);
  });

  it('integrates the speed of a machine whose total stays 0', () => {
    expect(readMetric('distanceM', Array(4).fill({ speedKmh: 36, totalDistanceM: 0 }))).toBe(30);
  });

  it('does not integrate speed across a gap', () => {
    expect(readMetric('distanceM', { 0: { speedKmh: 36 }, 60: { speedKmh: 36 } })).toBe(0);
  });

  it('counts once when speed and total arrive in separate packets', () => {
    const packets = [{ speedKmh: 36 }, { totalDistanceM: 0 }, { speedKmh: 36 }, { totalDistanceM: 20 }];
    expect(readMetric('distanceM', packets)).toBe(20);
  });
});
