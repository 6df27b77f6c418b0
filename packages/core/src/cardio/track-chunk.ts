import { z } from 'zod';
import { roundToDecimals } from '../math';
import { defineDocument } from '../sync/document-definition';
import { timestampSchema } from '../time';
import type { CardioEntry } from './cardio-entry';
import type { Track, TrackSample } from './track';

/** One hour at 1 Hz, or about 200 KB of JSON with every column. */
const SAMPLES_PER_CHUNK = 3600;

const columnNameSchema = z.enum(['distanceM', 'lat', 'lon', 'altM', 'heartRateBpm', 'powerW', 'cadenceRpm']);

const COLUMN_DECIMALS: Record<z.infer<typeof columnNameSchema>, number> = {
  distanceM: 2,
  lat: 6,
  lon: 6,
  altM: 1,
  heartRateBpm: 0,
  powerW: 0,
  cadenceRpm: 0,
};

/** Consecutive samples of a session's track, stored by column. */
const trackChunkSchema = z.object({
  sessionId: z.uuid(),
  index: z.int().nonnegative(),
  startedAt: timestampSchema,
  /** The time of each sample, relative to `startedAt`. */
  offsetsMs: z.array(z.int()).max(SAMPLES_PER_CHUNK),
  /** The indexes of the samples that start a segment. */
  segmentStarts: z.array(z.int().nonnegative()).max(SAMPLES_PER_CHUNK),
  /** A column without values is omitted. */
  columns: z.partialRecord(columnNameSchema, z.array(z.number().nullable()).max(SAMPLES_PER_CHUNK)),
});
export type TrackChunk = z.infer<typeof trackChunkSchema>;

function getTrackChunkId({ sessionId, index }: Pick<TrackChunk, 'sessionId' | 'index'>): string {
  return `track:${sessionId}:${index}`;
}

export const trackDocument = defineDocument<TrackChunk>(trackChunkSchema, getTrackChunkId);

export function getTrackChunkIds(session: { id: string; cardio: readonly CardioEntry[] }): string[] {
  return Array.from({ length: session.cardio[0]?.trackChunkCount ?? 0 }, (_, index) =>
    getTrackChunkId({ sessionId: session.id, index }),
  );
}

function createColumns(samples: readonly TrackSample[]): TrackChunk['columns'] {
  const columns: TrackChunk['columns'] = {};
  for (const name of columnNameSchema.options) {
    const values = samples.map(({ [name]: value }) =>
      value === undefined ? null : roundToDecimals(value, COLUMN_DECIMALS[name]),
    );
    if (values.some((value) => value !== null)) columns[name] = values;
  }
  return columns;
}

/** Store the length of the result as the entry's `trackChunkCount`. */
export function createTrackChunks(sessionId: string, track: Track): TrackChunk[] {
  const allSamples = track.flat();
  const firstSamples = new Set(track.map((segment) => segment[0]));
  return Array.from({ length: Math.ceil(allSamples.length / SAMPLES_PER_CHUNK) }, (_, index) => {
    const samples = allSamples.slice(index * SAMPLES_PER_CHUNK, (index + 1) * SAMPLES_PER_CHUNK);
    const startedAt = Math.round(samples[0]?.t ?? 0);
    return {
      sessionId,
      index,
      startedAt,
      offsetsMs: samples.map(({ t }) => Math.round(t) - startedAt),
      segmentStarts: samples.flatMap((sample, sampleIndex) => (firstSamples.has(sample) ? sampleIndex : [])),
      columns: createColumns(samples),
    };
  });
}

/** `chunks` are in index order. */
export function joinTrackChunks(chunks: readonly TrackChunk[]): Track {
  const segments: TrackSample[][] = [];
  for (const { startedAt, offsetsMs, segmentStarts, columns } of chunks) {
    const startIndexes = new Set(segmentStarts);
    offsetsMs.forEach((offsetMs, index) => {
      const sample: TrackSample = { t: startedAt + offsetMs };
      for (const name of columnNameSchema.options) {
        const value = columns[name]?.[index];
        if (typeof value === 'number') sample[name] = value;
      }
      const segment = segments.at(-1);
      if (segment && !startIndexes.has(index)) segment.push(sample);
      else segments.push([sample]);
    });
  }
  return segments;
}
