import {
  formatCardioSpeed,
  formatInteger,
  formatRelativeDate,
  getCardioUnits,
  isFitnessMachine,
  type LocalDate,
  type SensorMetric,
  type SensorType,
  type WeightUnit,
} from '@tracker/core';
import type { SensorStatus } from './sensor-feed';

/** `machine` is a fitness machine that has not yet been connected. */
export type SensorKind = SensorType | 'machine';

const SENSOR_LABELS: Record<SensorKind, string> = {
  heartRate: 'Heart rate',
  power: 'Power',
  speedCadence: 'Speed and cadence',
  footPod: 'Foot pod',
  bike: 'Smart bike',
  treadmill: 'Treadmill',
  rower: 'Rower',
  machine: 'Fitness machine',
};

export function getSensorKind(types: readonly SensorType[]): SensorKind {
  const [mainType] = types;
  return !mainType || types.filter(isFitnessMachine).length > 1 ? 'machine' : mainType;
}

export function getSensorLabel(types: readonly SensorType[]): string {
  return SENSOR_LABELS[getSensorKind(types)];
}

/** Returns `Last seen today`, `Last seen Tue` or `Last seen 17 Oct`. */
export function formatLastSeen(date: LocalDate, today: LocalDate): string {
  const relativeDate = formatRelativeDate(date, today);
  return `Last seen ${['Today', 'Yesterday'].includes(relativeDate) ? relativeDate.toLowerCase() : relativeDate}`;
}

export interface LiveValue {
  label: string;
  value: string;
  unit: string;
}

type LiveMetric = Exclude<SensorMetric, 'distanceM'>;

const LIVE_METRICS: readonly LiveMetric[] = [
  'strokeRateSpm',
  'powerW',
  'speedMps',
  'cadencePerMin',
  'heartRateBpm',
];
const MAIN_METRICS: Partial<Record<SensorKind, LiveMetric>> = {
  heartRate: 'heartRateBpm',
  treadmill: 'speedMps',
  footPod: 'speedMps',
};

/** Returns the sensor's current values, starting with the one that is typical of its kind. */
export function listLiveValues({ sensor, readings }: SensorStatus, weightUnit: WeightUnit): LiveValue[] {
  const cadenceUnit = sensor.types.includes('footPod') ? 'spm' : 'rpm';
  const speedUnits = getCardioUnits({ sport: 'ride' }, weightUnit);
  const formatters: Record<LiveMetric, (reading: number) => LiveValue> = {
    heartRateBpm: (bpm) => ({ label: 'Heart rate', value: formatInteger(bpm), unit: 'bpm' }),
    powerW: (watts) => ({ label: 'Power', value: formatInteger(watts), unit: 'W' }),
    cadencePerMin: (rate) => ({ label: 'Cadence', value: formatInteger(rate), unit: cadenceUnit }),
    speedMps: (speedMps) => ({ label: 'Speed', ...formatCardioSpeed(speedMps, speedUnits) }),
    strokeRateSpm: (rate) => ({ label: 'Stroke rate', value: formatInteger(rate), unit: 'spm' }),
  };
  const mainMetric = MAIN_METRICS[getSensorKind(sensor.types)];
  const metrics = mainMetric ? [...new Set([mainMetric, ...LIVE_METRICS])] : LIVE_METRICS;
  return metrics.flatMap((metric) => {
    const reading = readings[metric];
    return reading === null ? [] : formatters[metric](reading);
  });
}
