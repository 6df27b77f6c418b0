import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeSensorPacket, type SensorPacket } from './decode-packet';
import { SensorAggregator } from './sensor-aggregator';
import { NO_SENSOR_READINGS } from './sensor-readings';
import { SENSOR_ADDRESSES, SENSOR_TYPES, type SensorType } from './sensor-types';

function addPacket(aggregator: SensorAggregator, type: SensorType, packet: SensorPacket, second: number) {
  aggregator.addNotification(
    { sensor: { id: type, wheelCircumferenceMm: null }, type, packet },
    second * 1000,
  );
}

function createAggregator(packets: Partial<Record<SensorType, SensorPacket>>) {
  const aggregator = new SensorAggregator();
  for (const [type, packet] of Object.entries(packets)) addPacket(aggregator, type as SensorType, packet, 0);
  return aggregator;
}

/** Simulates 60 s at 3 m/s; each sensor sends its total in the seconds that its predicate accepts. */
function measureRunDistance(sensors: Partial<Record<SensorType, (second: number) => boolean>>) {
  const aggregator = new SensorAggregator();
  for (let second = 0; second <= 60; second += 1) {
    for (const [type, isSending] of Object.entries(sensors)) {
      if (isSending(second))
        addPacket(aggregator, type as SensorType, { totalDistanceM: 3 * second }, second);
    }
  }
  return aggregator.getReadings(60_000).distanceM;
}

describe('source priority', () => {
  it('prefers a strap to the grips of a machine', () => {
    const aggregator = createAggregator({ bike: { heartRateBpm: 120 }, heartRate: { heartRateBpm: 150 } });
    expect(aggregator.getReadings(0).heartRateBpm).toBe(150);
  });

  it('prefers a power meter to a smart bike', () => {
    expect(createAggregator({ bike: { powerW: 230 }, power: { powerW: 200 } }).getReadings(0).powerW).toBe(
      200,
    );
  });

  it('prefers the speed of a treadmill to that of a foot pod', () => {
    const aggregator = createAggregator({ footPod: { speedMps: 4 }, treadmill: { speedKmh: 18 } });
    expect(aggregator.getReadings(0).speedMps).toBe(5);
  });

  it('falls back to the next source when the preferred one times out', () => {
    const aggregator = createAggregator({ power: { powerW: 200 } });
    addPacket(aggregator, 'bike', { powerW: 230 }, 11);
    expect(aggregator.getReadings(11_000).powerW).toBe(230);
  });

  it('reports the own value of a sensor that is not preferred', () => {
    const aggregator = createAggregator({ bike: { powerW: 230 }, power: { powerW: 200 } });
    expect(aggregator.getSensorReadings('bike', 0).powerW).toBe(230);
  });

  it('has no readings when every source has timed out', () => {
    expect(createAggregator({ bike: { powerW: 230, speedKmh: 30 } }).getReadings(11_000)).toEqual(
      NO_SENSOR_READINGS,
    );
  });
});

describe('combined distance', () => {
  const isOutsideGap = (second: number) => second < 10 || second > 40;

  it('counts once when two sensors measure it', () => {
    expect(measureRunDistance({ treadmill: () => true, footPod: () => true })).toBe(180);
  });

  it('loses nothing when another sensor takes over', () => {
    expect(measureRunDistance({ footPod: () => true, treadmill: (second) => second < 10 })).toBe(180);
  });

  it('is within one packet when a sensor whose packets arrive later takes over', () => {
    const distanceM = measureRunDistance({ treadmill: (second) => second < 10, footPod: () => true });
    expect(Math.abs(distanceM! - 180)).toBeLessThanOrEqual(3);
  });

  it('adds what a machine counted during a gap', () => {
    expect(measureRunDistance({ treadmill: isOutsideGap })).toBe(180);
  });

  it('does not repeat a gap that another sensor covered', () => {
    expect(measureRunDistance({ treadmill: isOutsideGap, footPod: () => true })).toBe(180);
  });

  it('never decreases, whatever the packets', () => {
    const notifications = fc.array(
      fc.tuple(fc.constantFrom(...SENSOR_TYPES), fc.uint8Array({ minLength: 8, maxLength: 32 }), fc.nat(15)),
      { size: 'medium' },
    );
    const property = fc.property(notifications, (sequence) => {
      const aggregator = new SensorAggregator();
      let second = 0;
      let previousDistanceM = 0;
      for (const [type, bytes, delaySec] of sequence) {
        second += delaySec;
        addPacket(aggregator, type, decodeSensorPacket(SENSOR_ADDRESSES[type].characteristic, bytes), second);
        const distanceM = aggregator.getReadings(second * 1000).distanceM ?? previousDistanceM;
        expect(distanceM).toBeGreaterThanOrEqual(previousDistanceM);
        previousDistanceM = distanceM;
      }
    });
    fc.assert(property, { seed: 1 });
  });
});
