import type { SensorType } from './sensor-types';

export type PacketFieldName =
  | 'heartRateBpm'
  | 'powerW'
  | 'speedKmh'
  | 'speedMps'
  | 'cadenceRpm'
  | 'cadencePerMin'
  | 'totalDistanceM'
  | 'strokeRateSpm'
  | 'paceSecPer500m'
  | 'crankRevolutionCount'
  | 'lastCrankEventTicks1024'
  | 'wheelRevolutionCount'
  | 'lastWheelEventTicks1024'
  | 'lastWheelEventTicks2048';

/** A little-endian integer. It is always present unless `ifSet` or `ifClear` gives the index of a flag bit. */
export interface PacketField {
  /** Omitted for bytes that are skipped. */
  name?: PacketFieldName;
  byteCount: number;
  ifSet?: number;
  ifClear?: number;
  isSigned?: boolean;
  /** Converts the integer to the unit in `name`. */
  divisor?: number;
}

interface PacketLayout {
  flagByteCount: number;
  /** In wire order, up to the last field that is used. */
  fields: readonly PacketField[];
}

/** From the Bluetooth SIG's characteristic definitions. */
export const PACKET_LAYOUTS: Record<SensorType, PacketLayout> = {
  heartRate: {
    flagByteCount: 1,
    fields: [
      { ifClear: 0, byteCount: 1, name: 'heartRateBpm' },
      { ifSet: 0, byteCount: 2, name: 'heartRateBpm' },
    ],
  },
  power: {
    flagByteCount: 2,
    fields: [
      { byteCount: 2, name: 'powerW', isSigned: true },
      { ifSet: 0, byteCount: 1 }, // Pedal balance
      { ifSet: 2, byteCount: 2 }, // Accumulated torque
      { ifSet: 4, byteCount: 4, name: 'wheelRevolutionCount' },
      { ifSet: 4, byteCount: 2, name: 'lastWheelEventTicks2048' },
      { ifSet: 5, byteCount: 2, name: 'crankRevolutionCount' },
      { ifSet: 5, byteCount: 2, name: 'lastCrankEventTicks1024' },
    ],
  },
  speedCadence: {
    flagByteCount: 1,
    fields: [
      { ifSet: 0, byteCount: 4, name: 'wheelRevolutionCount' },
      { ifSet: 0, byteCount: 2, name: 'lastWheelEventTicks1024' },
      { ifSet: 1, byteCount: 2, name: 'crankRevolutionCount' },
      { ifSet: 1, byteCount: 2, name: 'lastCrankEventTicks1024' },
    ],
  },
  footPod: {
    flagByteCount: 1,
    fields: [
      { byteCount: 2, name: 'speedMps', divisor: 256 },
      { byteCount: 1, name: 'cadencePerMin' },
      { ifSet: 0, byteCount: 2 }, // Stride length
      { ifSet: 1, byteCount: 4, name: 'totalDistanceM', divisor: 10 },
    ],
  },
  bike: {
    flagByteCount: 2,
    fields: [
      { ifClear: 0, byteCount: 2, name: 'speedKmh', divisor: 100 },
      { ifSet: 1, byteCount: 2 }, // Average speed
      { ifSet: 2, byteCount: 2, name: 'cadenceRpm', divisor: 2 },
      { ifSet: 3, byteCount: 2 }, // Average cadence
      { ifSet: 4, byteCount: 3, name: 'totalDistanceM' },
      { ifSet: 5, byteCount: 2 }, // Resistance
      { ifSet: 6, byteCount: 2, name: 'powerW', isSigned: true },
      { ifSet: 7, byteCount: 2 }, // Average power
      { ifSet: 8, byteCount: 5 }, // Energy
      { ifSet: 9, byteCount: 1, name: 'heartRateBpm' },
    ],
  },
  treadmill: {
    flagByteCount: 2,
    fields: [
      { ifClear: 0, byteCount: 2, name: 'speedKmh', divisor: 100 },
      { ifSet: 1, byteCount: 2 }, // Average speed
      { ifSet: 2, byteCount: 3, name: 'totalDistanceM' },
      { ifSet: 3, byteCount: 4 }, // Inclination and ramp angle
      { ifSet: 4, byteCount: 4 }, // Elevation gain
      { ifSet: 5, byteCount: 1 }, // Pace
      { ifSet: 6, byteCount: 1 }, // Average pace
      { ifSet: 7, byteCount: 5 }, // Energy
      { ifSet: 8, byteCount: 1, name: 'heartRateBpm' },
      { ifSet: 9, byteCount: 1 }, // Metabolic equivalent
      { ifSet: 10, byteCount: 2 }, // Elapsed time
      { ifSet: 11, byteCount: 2 }, // Remaining time
      { ifSet: 12, byteCount: 2 }, // Belt force
      { ifSet: 12, byteCount: 2, name: 'powerW', isSigned: true },
    ],
  },
  rower: {
    flagByteCount: 2,
    fields: [
      { ifClear: 0, byteCount: 1, name: 'strokeRateSpm', divisor: 2 },
      { ifClear: 0, byteCount: 2 }, // Stroke count
      { ifSet: 1, byteCount: 1 }, // Average stroke rate
      { ifSet: 2, byteCount: 3, name: 'totalDistanceM' },
      { ifSet: 3, byteCount: 2, name: 'paceSecPer500m' },
      { ifSet: 4, byteCount: 2 }, // Average pace
      { ifSet: 5, byteCount: 2, name: 'powerW', isSigned: true },
      { ifSet: 6, byteCount: 2 }, // Average power
      { ifSet: 7, byteCount: 2 }, // Resistance
      { ifSet: 8, byteCount: 5 }, // Energy
      { ifSet: 9, byteCount: 1, name: 'heartRateBpm' },
    ],
  },
};
