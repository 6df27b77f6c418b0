// What the phone sends to the watch. `targets/watch/Messages.swift` mirrors these schemas.
import { z } from 'zod';
import { sportSchema } from '../cardio';
import { weightUnitSchema } from '../units';

/** Epoch milliseconds. Not an integer, because `Int` has 32 bits on most watches. */
export const watchTimeSchema = z.number().nonnegative();

const watchOptionSchema = z.object({ id: z.string(), title: z.string(), detail: z.string() });
export type WatchOption = z.infer<typeof watchOptionSchema>;

const watchMenuSchema = z.object({
  plan: watchOptionSchema.optional(),
  strength: z.array(watchOptionSchema),
  cardio: z.array(watchOptionSchema),
});
export type WatchMenu = z.infer<typeof watchMenuSchema>;

const plateGlyphSchema = z.object({
  label: z.string(),
  /** `#RRGGBB`. */
  color: z.string(),
  /** The diameter as a fraction of the largest plate's. */
  scale: z.number(),
});
export type PlateGlyph = z.infer<typeof plateGlyphSchema>;

/** A pending set. Weights are in `unit`; a measurement that the exercise does not track is absent. */
const watchSetSchema = z.object({
  id: z.string(),
  /** A changed weight carries over to the later sets with the same `loadGroupId`. */
  loadGroupId: z.string(),
  exerciseName: z.string(),
  position: z.string(),
  unit: weightUnitSchema,
  weight: z.number().optional(),
  weightLabel: z.string(),
  weightStep: z.number(),
  maxWeight: z.number(),
  reps: z.int().optional(),
  durationSec: z.number().optional(),
  plates: z.array(plateGlyphSchema),
  restSec: z.number(),
});
export type WatchSet = z.infer<typeof watchSetSchema>;

const watchStrengthSchema = z.object({
  sessionId: z.string(),
  title: z.string(),
  loggedSetCount: z.int(),
  /** In the order in which they are performed, so that the watch can advance out of range. */
  upcomingSets: z.array(watchSetSchema),
  rest: z.object({ endsAt: watchTimeSchema, durationSec: z.number() }).optional(),
  restStepSec: z.number(),
  /** The exercises that can be added; empty while a set is pending. */
  exercises: z.array(watchOptionSchema),
});
export type WatchStrength = z.infer<typeof watchStrengthSchema>;

const watchMetricSchema = z.object({ value: z.string(), unit: z.string() });

const watchCardioSchema = z.object({
  sessionId: z.string(),
  title: z.string(),
  sport: sportSchema,
  indoor: z.boolean(),
  /** The time from which the stopwatch counts; absent during a pause. */
  timerStartedAt: watchTimeSchema.optional(),
  duration: z.string(),
  metrics: z.array(watchMetricSchema),
  heartRate: z.string(),
  lapCount: z.int(),
  notice: z.string().optional(),
});
export type WatchCardio = z.infer<typeof watchCardioSchema>;

/** Has one of `menu`, `strength` and `cardio`, or none when nobody is signed in. */
export const watchSnapshotSchema = z.object({
  /** Increases with every snapshot, so that the watch can ignore one that arrives late. */
  sentAt: watchTimeSchema,
  /** Acknowledges this command and all before it. */
  lastCommandId: z.string().optional(),
  menu: watchMenuSchema.optional(),
  strength: watchStrengthSchema.optional(),
  cardio: watchCardioSchema.optional(),
});
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;
