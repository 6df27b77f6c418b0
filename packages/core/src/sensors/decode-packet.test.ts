import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeSensorPacket } from './decode-packet';
import { SENSOR_ADDRESSES, type SensorType } from './sensor-types';

function decodeHex(type: SensorType, hex: string) {
  return decodeSensorPacket(
    SENSOR_ADDRESSES[type].characteristic,
    Buffer.from(hex.replaceAll(' ', ''), 'hex'),
  );
}

describe('decodeSensorPacket', () => {
  it('reads an 8-bit heart rate', () => {
    expect(decodeHex('heartRate', '00 48')).toEqual({ heartRateBpm: 72 });
  });

  it('reads a 16-bit heart rate', () => {
    expect(decodeHex('heartRate', '01 0401')).toEqual({ heartRateBpm: 260 });
  });

  it('reports skin contact when the strap can detect it', () => {
    expect(decodeHex('heartRate', '04 48').hasSkinContact).toBe(false);
    expect(decodeHex('heartRate', '06 48').hasSkinContact).toBe(true);
  });

  it('reads power as a signed value', () => {
    expect(decodeHex('power', '0000 fbff')).toEqual({ powerW: -5 });
  });

  it('finds the counters of a power meter after its balance and torque', () => {
    expect(decodeHex('power', '3500 c800 64 1111 0a000000 0008 0300 0004')).toEqual({
      powerW: 200,
      wheelRevolutionCount: 10,
      lastWheelEventTicks2048: 2048,
      crankRevolutionCount: 3,
      lastCrankEventTicks1024: 1024,
    });
  });

  it('reads a wheel count above 2^31 as unsigned', () => {
    expect(decodeHex('speedCadence', '01 feffffff 0000').wheelRevolutionCount).toBe(4_294_967_294);
  });

  it('converts the units of a foot pod', () => {
    expect(decodeHex('footPod', '03 8003 56 7800 39300000')).toEqual({
      speedMps: 3.5,
      cadencePerMin: 86,
      totalDistanceM: 1234.5,
    });
  });

  it('reads a smart bike', () => {
    expect(decodeHex('bike', '5402 b80b b400 a08601 fa00 96')).toEqual({
      speedKmh: 30,
      cadenceRpm: 90,
      totalDistanceM: 100_000,
      powerW: 250,
      heartRateBpm: 150,
    });
  });

  it('reads the cadence that a Life Fitness bike sends without its flag', () => {
    const packet = decodeHex('bike', 'fa09 b80b 0000 b400 0000 e80300 0000 fa00 0000 0000000000 0000');
    expect(packet).toEqual({ speedKmh: 30, cadenceRpm: 90, totalDistanceM: 1000, powerW: 250 });
  });

  it('reads a treadmill', () => {
    expect(decodeHex('treadmill', '0c01 b004 881300 0a00ff7f a0')).toEqual({
      speedKmh: 12,
      totalDistanceM: 5000,
      heartRateBpm: 160,
    });
  });

  it('reads a rower', () => {
    expect(decodeHex('rower', '2c00 35 6400 d00700 7d00 b400')).toEqual({
      strokeRateSpm: 26.5,
      totalDistanceM: 2000,
      paceSecPer500m: 125,
      powerW: 180,
    });
  });

  it('reads no speed from a machine packet whose More Data bit is set', () => {
    expect(decodeHex('treadmill', '0500 881300')).toEqual({ totalDistanceM: 5000 });
  });

  it('returns the complete fields of a truncated packet', () => {
    expect(decodeHex('bike', '4400 b80b b400 fa')).toEqual({ speedKmh: 30, cadenceRpm: 90 });
  });

  it('ignores reserved flags and trailing bytes', () => {
    expect(decodeHex('treadmill', '0020 b004 010203')).toEqual({ speedKmh: 12 });
  });

  it('returns no fields for an unknown characteristic', () => {
    expect(decodeSensorPacket(0x2a19, Uint8Array.of(0, 80))).toEqual({});
  });

  it('returns finite values without throwing for any bytes', () => {
    const knownIds = Object.values(SENSOR_ADDRESSES).map(({ characteristic }) => characteristic);
    const characteristics = fc.constantFrom(...knownIds, 0, NaN);
    const property = fc.property(
      characteristics,
      fc.uint8Array({ maxLength: 40, size: 'max' }),
      (id, bytes) =>
        Object.values(decodeSensorPacket(id, bytes)).every((value) => Number.isFinite(Number(value))),
    );
    fc.assert(property, { seed: 1, numRuns: 5000 });
  });
});
