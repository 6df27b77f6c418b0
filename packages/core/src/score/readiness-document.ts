import { z } from 'zod';
import { defineDocument } from '../sync/document-definition';
import { localDateSchema } from '../time';

export const MAX_SLEEP_HOURS = 24;

/** In order of precedence: typed, ring, health store, platform. */
export const READINESS_SOURCES = ['manual', 'oura', 'appleHealth', 'healthConnect', 'intervals'] as const;
export type ReadinessSource = (typeof READINESS_SOURCES)[number];

export const READINESS_SOURCE_LABELS: Record<ReadinessSource, string> = {
  manual: 'Typed by you',
  oura: 'Oura',
  appleHealth: 'Apple Health',
  healthConnect: 'Health Connect',
  intervals: 'intervals.icu',
};

const hrvMsSchema = z.number().positive().max(500).nullable();

/** What one source measured on one date. Null means no samples. */
const readinessEntrySchema = z.object({
  /** The local date of waking up. */
  date: localDateSchema,
  source: z.enum(READINESS_SOURCES),
  sleepHours: z.number().min(0).max(MAX_SLEEP_HOURS).nullable(),
  restingHr: z.number().min(20).max(220).nullable(),
  // RMSSD and SDNN are different measures of HRV, and each has its own baseline.
  hrvRmssdMs: hrvMsSchema,
  hrvSdnnMs: hrvMsSchema,
});
export type ReadinessEntry = z.infer<typeof readinessEntrySchema>;

type ReadinessEntryKey = Pick<ReadinessEntry, 'date' | 'source'>;
export type ReadinessMetric = Exclude<keyof ReadinessEntry, keyof ReadinessEntryKey>;

export function getReadinessEntryId({ date, source }: ReadinessEntryKey): string {
  return `readiness:${date}:${source}`;
}

/** A metric that is absent or out of range becomes null, so that one bad reading does not lose the others. */
export function createReadinessEntry(fields: ReadinessEntryKey & Partial<ReadinessEntry>): ReadinessEntry {
  const parseMetric = (metric: ReadinessMetric): number | null =>
    readinessEntrySchema.shape[metric].safeParse(fields[metric]).data ?? null;
  return {
    date: fields.date,
    source: fields.source,
    sleepHours: parseMetric('sleepHours'),
    restingHr: parseMetric('restingHr'),
    hrvRmssdMs: parseMetric('hrvRmssdMs'),
    hrvSdnnMs: parseMetric('hrvSdnnMs'),
  };
}

/** One document per date and source, because the newest version of a document replaces all of it. */
export const readinessDocument = defineDocument(readinessEntrySchema, getReadinessEntryId);
