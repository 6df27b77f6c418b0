import { z } from 'zod';
import { HOUR_SEC } from '../time';
import { sportSchema } from './sports';

export const MAX_RECORDING_SEC = 48 * HOUR_SEC;
const MAX_TRACK_CHUNKS = 200;

const measurementSchema = z.number().nonnegative();

const effortSchema = z.object({ distanceM: measurementSchema, durationSec: measurementSchema });
export type CardioEffort = z.infer<typeof effortSchema>;

const splitSchema = effortSchema.extend({
  index: z.int().nonnegative(),
  avgHr: measurementSchema.optional(),
  elevationChangeM: z.number().optional(),
});
/** A split or a lap. `durationSec` excludes pauses. */
export type CardioSplit = z.infer<typeof splitSchema>;

export const cardioEntrySchema = z.object({
  id: z.uuid(),
  sport: sportSchema,
  indoor: z.boolean(),
  /** 0 in a time-only entry. */
  distanceM: measurementSchema,
  /** Excludes pauses. */
  durationSec: measurementSchema,
  /** Excludes pauses and standing still; null without distance samples. */
  movingSec: measurementSchema.nullable(),
  elevationGainM: measurementSchema.nullable(),
  avgHr: measurementSchema.nullable(),
  maxHr: measurementSchema.nullable(),
  avgPowerW: measurementSchema.nullable(),
  maxPowerW: measurementSchema.nullable(),
  /** Steps, crank revolutions or strokes per minute, by sport. */
  avgCadence: measurementSchema.nullable(),
  poolLengthM: measurementSchema.nullable(),
  /** One per kilometre or mile; the last can be shorter. */
  splits: z.array(splitSchema),
  /** The intervals that the user marked. */
  laps: z.array(splitSchema),
  /** The fastest window of each standard distance, computed from the samples when they are stored. */
  bestEfforts: z.array(effortSchema),
  best20MinPowerW: measurementSchema.nullable(),
  /** The number of `track` documents. Only the first entry of a session has any. */
  trackChunkCount: z.int().min(0).max(MAX_TRACK_CHUNKS),
});
export type CardioEntry = z.infer<typeof cardioEntrySchema>;

/** What the user selects before a recording. */
export type CardioActivity = Pick<CardioEntry, 'sport' | 'indoor' | 'poolLengthM'>;

/** The part of a cardio entry that lists, records and the score read. */
export type CardioSummary = CardioActivity &
  Pick<CardioEntry, 'distanceM' | 'durationSec' | 'avgHr' | 'avgPowerW' | 'bestEfforts' | 'best20MinPowerW'>;

export function createCardioEntry(
  fields: Pick<CardioEntry, 'id' | 'sport' | 'indoor' | 'distanceM' | 'durationSec'> & Partial<CardioEntry>,
): CardioEntry {
  return {
    movingSec: null,
    elevationGainM: null,
    avgHr: null,
    maxHr: null,
    avgPowerW: null,
    maxPowerW: null,
    avgCadence: null,
    poolLengthM: null,
    splits: [],
    laps: [],
    bestEfforts: [],
    best20MinPowerW: null,
    trackChunkCount: 0,
    ...fields,
  };
}

export function summarizeCardioEntry(entry: CardioEntry): CardioSummary {
  return {
    sport: entry.sport,
    indoor: entry.indoor,
    poolLengthM: entry.poolLengthM,
    distanceM: entry.distanceM,
    durationSec: entry.durationSec,
    avgHr: entry.avgHr,
    avgPowerW: entry.avgPowerW,
    bestEfforts: entry.bestEfforts,
    best20MinPowerW: entry.best20MinPowerW,
  };
}

export function isPoolSwim({ sport, indoor }: Pick<CardioEntry, 'sport' | 'indoor'>): boolean {
  return sport === 'swim' && indoor;
}

/** Returns `Outdoor run`, `Indoor ride`, `Pool swim`. */
export function getCardioTitle({ sport, indoor }: Pick<CardioEntry, 'sport' | 'indoor'>): string {
  if (sport === 'swim') return indoor ? 'Pool swim' : 'Open-water swim';
  return `${indoor ? 'Indoor' : 'Outdoor'} ${sport}`;
}

/** Returns `Outdoor`, `Indoor`, `Open water` or `Pool`. */
export function getVenueLabel({ sport, indoor }: Pick<CardioEntry, 'sport' | 'indoor'>): string {
  if (sport === 'swim') return indoor ? 'Pool' : 'Open water';
  return indoor ? 'Indoor' : 'Outdoor';
}
