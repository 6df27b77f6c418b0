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

const measurementSchema = z.number().nonnegative();
const effortSchema = z.object({ distanceM: measurementSchema, durationSec: measurementSchema });

export const cardioEntrySchema = z.object({
  id: z.uuid(),
  sport: sportSchema,
  indoor: z.boolean(),
  /** 0 in a time-only entry. */
  distanceM: measurementSchema,
  /** Excludes pauses. */
  durationSec: measurementSchema,
  elevationGainM: measurementSchema.nullable(),
  avgHr: measurementSchema.nullable(),
  avgPowerW: measurementSchema.nullable(),
  avgCadence: measurementSchema.nullable(),
  poolLengthM: measurementSchema.nullable(),
  splits: z.array(effortSchema.extend({ index: z.int().nonnegative() })),
  /** The fastest window of each standard distance, computed from the samples when they are stored. */
  bestEfforts: z.array(effortSchema),
  best20MinPowerW: measurementSchema.nullable(),
});
export type CardioEntry = z.infer<typeof cardioEntrySchema>;

/** The part of a cardio entry that lists, records and the score read. */
export type CardioSummary = Pick<
  CardioEntry,
  'sport' | 'indoor' | 'distanceM' | 'durationSec' | 'avgHr' | 'avgPowerW' | 'bestEfforts' | 'best20MinPowerW'
>;

export function createCardioEntry(
  fields: Pick<CardioEntry, 'id' | 'sport' | 'indoor' | 'distanceM' | 'durationSec'> & Partial<CardioEntry>,
): CardioEntry {
  return {
    elevationGainM: null,
    avgHr: null,
    avgPowerW: null,
    avgCadence: null,
    poolLengthM: null,
    splits: [],
    bestEfforts: [],
    best20MinPowerW: null,
    ...fields,
  };
}

export function summarizeCardioEntry(entry: CardioEntry): CardioSummary {
  const { sport, indoor, distanceM, durationSec, avgHr, avgPowerW, bestEfforts, best20MinPowerW } = entry;
  return { sport, indoor, distanceM, durationSec, avgHr, avgPowerW, bestEfforts, best20MinPowerW };
}

/** Returns `Outdoor run`, `Indoor ride`, `Pool swim`. */
export function getCardioTitle({ sport, indoor }: Pick<CardioEntry, 'sport' | 'indoor'>): string {
  if (sport === 'swim') return indoor ? 'Pool swim' : 'Open-water swim';
  return `${indoor ? 'Indoor' : 'Outdoor'} ${sport}`;
}
