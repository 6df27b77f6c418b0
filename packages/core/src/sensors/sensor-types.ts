import type { CardioEntry } from '../cardio/cardio-entry';
import type { Sport } from '../cardio/sports';

/** A device with several types is presented as the first of them in this order. */
export const SENSOR_TYPES = [
  'bike',
  'treadmill',
  'rower',
  'heartRate',
  'footPod',
  'power',
  'speedCadence',
] as const;
export type SensorType = (typeof SENSOR_TYPES)[number];

/** 16-bit ids assigned by the Bluetooth SIG. */
export interface GattAddress {
  service: number;
  characteristic: number;
}

const FITNESS_MACHINE_SERVICE = 0x1826;

export const SENSOR_ADDRESSES: Record<SensorType, GattAddress> = {
  bike: { service: FITNESS_MACHINE_SERVICE, characteristic: 0x2ad2 },
  treadmill: { service: FITNESS_MACHINE_SERVICE, characteristic: 0x2acd },
  rower: { service: FITNESS_MACHINE_SERVICE, characteristic: 0x2ad1 },
  heartRate: { service: 0x180d, characteristic: 0x2a37 },
  footPod: { service: 0x1814, characteristic: 0x2a53 },
  power: { service: 0x1818, characteristic: 0x2a63 },
  speedCadence: { service: 0x1816, characteristic: 0x2a5b },
};

export function findSensorType(characteristic: number): SensorType | undefined {
  return SENSOR_TYPES.find((type) => SENSOR_ADDRESSES[type].characteristic === characteristic);
}

/** Returns all three machine types for the fitness machine service: only a connection tells them apart. */
export function listAdvertisedSensorTypes(services: readonly number[]): SensorType[] {
  return SENSOR_TYPES.filter((type) => services.includes(SENSOR_ADDRESSES[type].service));
}

export function listDiscoveredSensorTypes(characteristics: readonly number[]): SensorType[] {
  return SENSOR_TYPES.filter((type) => characteristics.includes(SENSOR_ADDRESSES[type].characteristic));
}

export type SensorActivity = Pick<CardioEntry, 'sport' | 'indoor'>;

const ON_FOOT_TYPES: readonly SensorType[] = ['heartRate', 'treadmill', 'footPod'];

const TYPES_BY_SPORT: Record<Sport, readonly SensorType[]> = {
  run: ON_FOOT_TYPES,
  walk: ON_FOOT_TYPES,
  hike: ON_FOOT_TYPES,
  ride: ['heartRate', 'bike', 'power', 'speedCadence'],
  row: ['heartRate', 'rower'],
  swim: ['heartRate'],
};

export function isFitnessMachine(type: SensorType): boolean {
  return SENSOR_ADDRESSES[type].service === FITNESS_MACHINE_SERVICE;
}

/** Returns those of one device's `types` that measure the activity. */
export function listApplicableSensorTypes(
  types: readonly SensorType[],
  { sport, indoor }: SensorActivity,
): SensorType[] {
  if (!indoor && types.some(isFitnessMachine)) return [];
  return types.filter((type) => {
    // A foot pod reports running power through the cycling power service.
    const isRunningPower = type === 'power' && types.includes('footPod');
    return TYPES_BY_SPORT[sport].includes(isRunningPower ? 'footPod' : type);
  });
}
