import type { SetType } from '../sessions';
import type { DistanceUnit, WeightUnit } from '../units';
import type { RowDetails } from './row-details';

/** `tracker` is this app's own export. */
export const CSV_FORMAT_LABELS = {
  strong: 'Strong',
  hevy: 'Hevy',
  fitbod: 'Fitbod',
  fitnotes: 'FitNotes',
  tracker: 'Strength Tracker',
};
export type CsvFormat = keyof typeof CSV_FORMAT_LABELS;

export interface ImportUnits {
  weightUnit: WeightUnit;
  distanceUnit: DistanceUnit;
}

/** One row of the file: a set, a timed set or a cardio activity. */
export interface ImportedSet {
  line: number;
  exerciseName: string;
  /** The muscle group of a FitNotes row; otherwise empty. */
  category: string;
  type: SetType;
  kg: number;
  reps: number;
  durationSec: number | null;
  distanceM: number | null;
  rpe: number | null;
  notes: string;
  /** Empty outside a superset. */
  supersetId: string;
  /** From the rest-timer row that follows the set. */
  restSec: number | null;
  /** Null unless the format is `tracker`. */
  details: RowDetails | null;
}

export interface CsvTime {
  /** The date and time as written, in epoch milliseconds as if they were UTC. */
  wallClockMs: number;
  /** Null when the file states none. */
  utcOffsetMin: number | null;
}

export interface ImportedWorkout {
  /** Empty when the format has no id column. Only `tracker` ids are globally unique. */
  id: string;
  title: string;
  notes: string;
  start: CsvTime;
  /** As the file states it, however implausible. */
  durationSec: number | null;
  sets: ImportedSet[];
}

export interface SkippedRow {
  /** The first line of the row, counted from 1. */
  line: number;
  /** User-facing text. */
  reason: string;
}

export interface ParsedWorkoutCsv {
  format: CsvFormat;
  /** Oldest first. */
  workouts: ImportedWorkout[];
  skippedRows: SkippedRow[];
  /** For each option that was applied, the first set that had no unit of its own. */
  unitlessSamples: { weight?: UnitlessSample; distance?: UnitlessSample };
}

export interface UnitlessSample {
  exerciseName: string;
  value: number;
}

/** Awaited between batches of work, so that the caller can render. A rejection cancels the work. */
export type ReportProgress = (fraction: number) => Promise<void> | void;

/** The file cannot be imported. `message` is user-facing text. */
export class CsvFileError extends Error {}

/** One row cannot be imported. `message` is user-facing text. */
export class CsvRowError extends Error {}
