import type { SensorType } from '@tracker/core';

export interface Effort {
  heartRateBpm: number;
  powerW: number;
  cadencePerMin: number;
  speedMps: number;
  strokeRateSpm: number;
}

/** The current effort, and the totals since the device started. */
export interface DeviceState extends Effort {
  elapsedSec: number;
  distanceM: number;
  crankRevolutions: number;
}

interface FakeSensor {
  name: string;
  type: SensorType;
  rssiDbm: number;
  effort: Effort;
  encodePackets: (state: DeviceState) => number[][];
}

const WHEEL_CIRCUMFERENCE_M = 2.105;
const RIDE: Effort = { heartRateBpm: 148, powerW: 210, cadencePerMin: 88, speedMps: 8.6, strokeRateSpm: 0 };
const RUN: Effort = { ...RIDE, cadencePerMin: 172, speedMps: 3.3 };
const ROW: Effort = { ...RIDE, powerW: 180, speedMps: 4, strokeRateSpm: 26 };

/** Returns little-endian bytes; a `value` that does not fit rolls over. */
export function encodeInteger(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => Math.floor(Math.round(value) / 256 ** index) % 256);
}

/** Encodes the count of complete revolutions and the time of the last one, in 1/1024 s. */
function encodeRevolutions(
  revolutions: number,
  perSec: number,
  elapsedSec: number,
  byteCount: number,
): number[] {
  const lastEventSec = elapsedSec - (perSec > 0 ? (revolutions % 1) / perSec : 0);
  return [...encodeInteger(Math.floor(revolutions), byteCount), ...encodeInteger(lastEventSec * 1024, 2)];
}

function encodeCrank({ crankRevolutions, cadencePerMin, elapsedSec }: DeviceState): number[] {
  return encodeRevolutions(crankRevolutions, cadencePerMin / 60, elapsedSec, 2);
}

function encodeWheel({ distanceM, speedMps, elapsedSec }: DeviceState): number[] {
  return encodeRevolutions(
    distanceM / WHEEL_CIRCUMFERENCE_M,
    speedMps / WHEEL_CIRCUMFERENCE_M,
    elapsedSec,
    4,
  );
}

/** Encodes the speed in 0.01 km/h. */
function encodeMachineSpeed({ speedMps }: DeviceState): number[] {
  return encodeInteger(speedMps * 360, 2);
}

/** Each packet starts with its flag bytes. */
export const FAKE_SENSORS = {
  strap: {
    name: 'Chest strap',
    type: 'heartRate',
    rssiDbm: -48,
    effort: RUN,
    encodePackets: (state) => [[0x06, ...encodeInteger(state.heartRateBpm, 1)]],
  },
  powerMeter: {
    name: 'Power pedals 2210',
    type: 'power',
    rssiDbm: -57,
    effort: RIDE,
    encodePackets: (state) => [[0x20, 0x00, ...encodeInteger(state.powerW, 2), ...encodeCrank(state)]],
  },
  speedCadence: {
    name: 'Cadence pod 7F3A',
    type: 'speedCadence',
    rssiDbm: -78,
    effort: RIDE,
    encodePackets: (state) => [[0x03, ...encodeWheel(state), ...encodeCrank(state)]],
  },
  // Sends no distance, like many studio bikes.
  bike: {
    name: 'Studio bike 04',
    type: 'bike',
    rssiDbm: -62,
    effort: RIDE,
    encodePackets: (state) => [
      [
        0x44,
        0x00,
        ...encodeMachineSpeed(state),
        ...encodeInteger(state.cadencePerMin * 2, 2),
        ...encodeInteger(state.powerW, 2),
      ],
    ],
  },
  treadmill: {
    name: 'Treadmill 12',
    type: 'treadmill',
    rssiDbm: -68,
    effort: RUN,
    encodePackets: (state) => [
      [0x04, 0x00, ...encodeMachineSpeed(state), ...encodeInteger(state.distanceM, 3)],
    ],
  },
  // Splits each record over two packets.
  rower: {
    name: 'Rower PM5',
    type: 'rower',
    rssiDbm: -88,
    effort: ROW,
    encodePackets: ({ distanceM, speedMps, powerW, strokeRateSpm, elapsedSec }) => [
      [
        0x2d,
        0x00,
        ...encodeInteger(distanceM, 3),
        ...encodeInteger(speedMps > 0 ? 500 / speedMps : 0, 2),
        ...encodeInteger(powerW, 2),
      ],
      [
        0x00,
        0x00,
        ...encodeInteger(strokeRateSpm * 2, 1),
        ...encodeInteger((strokeRateSpm * elapsedSec) / 60, 2),
      ],
    ],
  },
  // Counts the steps of one foot.
  footPod: {
    name: 'Foot pod 91C2',
    type: 'footPod',
    rssiDbm: -66,
    effort: RUN,
    encodePackets: ({ speedMps, cadencePerMin, distanceM }) => [
      [
        0x06,
        ...encodeInteger(speedMps * 256, 2),
        ...encodeInteger(cadencePerMin / 2, 1),
        ...encodeInteger(distanceM * 10, 4),
      ],
    ],
  },
} satisfies Record<string, FakeSensor>;

export type FakeSensorId = keyof typeof FAKE_SENSORS;
export const FAKE_SENSOR_IDS = Object.keys(FAKE_SENSORS) as FakeSensorId[];

/** Returns the state `deltaSec` later. The values that `fixedEffort` omits vary around `typicalEffort`. */
export function advanceDeviceState(
  state: DeviceState,
  deltaSec: number,
  typicalEffort: Effort,
  fixedEffort: Partial<Effort>,
): DeviceState {
  const elapsedSec = state.elapsedSec + deltaSec;
  const intensity = 1 + 0.05 * Math.sin(elapsedSec / 70) + 0.015 * Math.sin(elapsedSec / 9);
  const effort = {
    heartRateBpm: typicalEffort.heartRateBpm * intensity,
    powerW: typicalEffort.powerW * intensity ** 3,
    cadencePerMin: typicalEffort.cadencePerMin * intensity,
    speedMps: typicalEffort.speedMps * intensity,
    strokeRateSpm: typicalEffort.strokeRateSpm * intensity,
    ...fixedEffort,
  };
  return {
    ...effort,
    elapsedSec,
    distanceM: state.distanceM + effort.speedMps * deltaSec,
    crankRevolutions: state.crankRevolutions + (effort.cadencePerMin / 60) * deltaSec,
  };
}
