import {
  formatCardioDistance,
  formatCardioReading,
  formatDuration,
  formatElevation,
  formatInteger,
  formatPaceOrSpeed,
  formatPoolLength,
  getEffortSpeedMps,
  type CardioUnits,
} from '@tracker/core';
import type { ColorName } from '../../ui/theme/colors';
import { getCadenceLabels } from '../cardio/cadence-labels';
import type { LiveMetrics } from './engine/live-metrics';

export interface Tile {
  label: string;
  value: string;
  unit?: string;
  color?: ColorName;
}

type TileName = 'time' | 'distance' | 'pace' | 'averagePace' | 'heartRate' | 'power' | 'cadence' | 'climb';

/** True outdoors unless the permission is known to be missing. */
export function isTrackingLocation({ activity, locationPermission }: LiveMetrics): boolean {
  return !activity.indoor && (locationPermission ?? 'precise') === 'precise';
}

export function getLiveTiles(metrics: LiveMetrics, units: CardioUnits): Record<TileName, Tile> {
  const { activity, distanceM, durationSec, speedMps } = metrics;
  const missingColor = metrics.sensors.some(({ state }) => state === 'lost') ? 'warning' : 'textTertiary';
  const createReadingTile = (label: string, unit: string, value: number | undefined): Tile => ({
    label,
    unit,
    value: formatCardioReading(value),
    color: value === undefined ? missingColor : undefined,
  });
  const hasDistance =
    distanceM > 0 || speedMps !== null || activity.poolLengthM !== null || isTrackingLocation(metrics);
  // The lengths of the open lap have not been counted yet.
  const measuredSec = activity.poolLengthM ? durationSec - metrics.openLap.durationSec : durationSec;
  const cadence = getCadenceLabels(activity.sport);
  return {
    time: {
      label: 'Time',
      value: formatDuration(Math.floor(durationSec)),
      color: metrics.phase === 'recording' ? undefined : 'textSecondary',
    },
    distance: { label: 'Distance', ...formatCardioDistance(hasDistance ? distanceM : null, units) },
    pace: { label: units.pace ? 'Pace' : 'Speed', ...formatPaceOrSpeed(speedMps, units) },
    averagePace: {
      label: units.pace ? 'Avg pace' : 'Avg speed',
      ...formatPaceOrSpeed(getEffortSpeedMps({ distanceM, durationSec: measuredSec }), units),
    },
    heartRate: createReadingTile('Heart rate', 'bpm', metrics.heartRateBpm),
    power: createReadingTile('Power', 'W', metrics.powerW),
    cadence: createReadingTile(cadence.label, cadence.unit, metrics.cadenceRpm),
    climb: { label: 'Climb', ...formatElevation(metrics.elevationGainM, units) },
  };
}

export function getPoolTiles(distanceM: number, poolLengthM: number): Tile[] {
  return [
    { label: 'Lengths', value: formatInteger(distanceM / poolLengthM) },
    { label: 'Pool', ...formatPoolLength(poolLengthM) },
  ];
}
