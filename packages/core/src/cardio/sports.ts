import { z } from 'zod';

export const sportSchema = z.enum(['run', 'ride', 'walk', 'hike', 'row', 'swim']);
export type Sport = z.infer<typeof sportSchema>;

export const SPORT_LABELS: Record<Sport, string> = {
  run: 'Run',
  ride: 'Ride',
  walk: 'Walk',
  hike: 'Hike',
  row: 'Row',
  swim: 'Swim',
};

export const HALF_MARATHON_M = 21_097.5;

export interface SportRules {
  /** Slower movement counts as standing still. */
  minSpeedMps: number;
  /** Faster movement is a location error or a typing error. */
  maxSpeedMps: number;
  /** The distances that have a best effort. */
  effortDistancesM: readonly number[];
}

const FOOT_DISTANCES_M = [1000, 5000, 10_000, HALF_MARATHON_M];

export const SPORT_RULES: Record<Sport, SportRules> = {
  run: { minSpeedMps: 0.6, maxSpeedMps: 12, effortDistancesM: FOOT_DISTANCES_M },
  ride: { minSpeedMps: 0.8, maxSpeedMps: 35, effortDistancesM: [1000, 5000, 10_000] },
  walk: { minSpeedMps: 0.3, maxSpeedMps: 8, effortDistancesM: FOOT_DISTANCES_M },
  hike: { minSpeedMps: 0.2, maxSpeedMps: 8, effortDistancesM: FOOT_DISTANCES_M },
  row: { minSpeedMps: 0.5, maxSpeedMps: 9, effortDistancesM: [500, 2000] },
  swim: { minSpeedMps: 0.2, maxSpeedMps: 3, effortDistancesM: [100, 400] },
};

export function isPossibleSpeed(sport: Sport, distanceM: number, durationSec: number): boolean {
  return distanceM <= SPORT_RULES[sport].maxSpeedMps * durationSec;
}
