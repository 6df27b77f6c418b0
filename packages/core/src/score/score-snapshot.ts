import { z } from 'zod';
import { defineDocument } from '../sync/document-definition';
import { localDateSchema, type LocalDate } from '../time';
import { MAX_SCORE, SCORE_COMPONENTS } from './components';

const componentValueSchema = z.int().min(0).max(100).nullable();

const driverSchema = z.object({
  component: z.enum(SCORE_COMPONENTS),
  delta: z.int().min(-100).max(100),
  reason: z.string().max(300),
});

/** The last score that a device computed on `date`. The server ranks by the latest snapshot. */
export const scoreSnapshotSchema = z.object({
  date: localDateSchema,
  /** Null once every session is deleted. */
  total: z.int().min(0).max(MAX_SCORE).nullable(),
  activity: componentValueSchema,
  aerobic: componentValueSchema,
  strength: componentValueSchema,
  recovery: componentValueSchema,
  wellness: componentValueSchema,
  lastSessionDate: localDateSchema.nullable(),
  /** The changes since the day before. */
  drivers: z.array(driverSchema).max(SCORE_COMPONENTS.length),
});
export type ScoreSnapshot = z.infer<typeof scoreSnapshotSchema>;

export function getScoreSnapshotId(date: LocalDate): string {
  return `scoreSnapshot:${date}`;
}

export const scoreSnapshotDocument = defineDocument(scoreSnapshotSchema, ({ date }) =>
  getScoreSnapshotId(date),
);
