import type { Session } from '../sessions';
import { MINUTE_MS } from '../time';
import {
  CSV_FORMAT_LABELS,
  type CsvFormat,
  type ImportedSet,
  type ImportedWorkout,
} from './imported-workout';

const SOURCE_ID_PATTERN = new RegExp(`^(${Object.keys(CSV_FORMAT_LABELS).join('|')}):(\\d+):([^:]*):(\\d+)$`);

/** Identifies a workout across exports. */
export interface WorkoutKey {
  /** The start as written, in minutes since the epoch, because a spreadsheet drops the seconds. */
  startMinute: number;
  /** The session id in this app's export; otherwise a hash of the sets. */
  fingerprint: string;
}

export interface CsvSource extends WorkoutKey {
  format: CsvFormat;
  /** The same for all sessions of one import, so that any device can undo it. */
  importedAt: number;
}

export interface PastImport extends Pick<CsvSource, 'format' | 'importedAt'> {
  sessionIds: string[];
}

/** The result is stored in ids, so the formula must not change. */
export function hashIntegers(integers: readonly number[]): string {
  return (integers.reduce((hash, integer) => Math.imul(hash, 65_599) + integer, 0) >>> 0).toString(36);
}

/** Ignores the exercise names, which Hevy translates to the language of the export. */
export function hashSets(sets: readonly ImportedSet[]): string {
  const integers: number[] = [];
  for (const { kg, reps, durationSec } of sets)
    integers.push(Math.round(kg), reps, Math.round(durationSec ?? 0));
  return hashIntegers(integers);
}

export function getWorkoutKey(workout: ImportedWorkout, format: CsvFormat): WorkoutKey {
  const hasSessionId = format === 'tracker' && /^[\da-f-]{36}$/.test(workout.id);
  return {
    startMinute: Math.floor(workout.start.wallClockMs / MINUTE_MS),
    fingerprint: hasSessionId ? workout.id : hashSets(workout.sets),
  };
}

export function formatCsvSourceId({ format, startMinute, fingerprint, importedAt }: CsvSource): string {
  return `${format}:${startMinute}:${fingerprint}:${importedAt}`;
}

function parseCsvSourceId(sourceId: string): CsvSource | null {
  const [, format, startMinute, fingerprint = '', importedAt] = SOURCE_ID_PATTERN.exec(sourceId) ?? [];
  if (!format) return null;
  return {
    format: format as CsvFormat,
    startMinute: Number(startMinute),
    fingerprint,
    importedAt: Number(importedAt),
  };
}

/** Omits the ids of other providers. */
export function parseCsvSourceIds(sourceIds: readonly string[]): CsvSource[] {
  return sourceIds.flatMap((sourceId) => parseCsvSourceId(sourceId) ?? []);
}

type SessionSources = Pick<Session, 'id' | 'source' | 'sourceIds'>;

/** Groups `sessions` by the import that added them, newest import first. */
export function listPastImports(sessions: readonly SessionSources[]): PastImport[] {
  const imports = new Map<number, PastImport>();
  // A session from another source has a CSV source id when a copy was merged into it.
  for (const { id, sourceIds } of sessions.filter((session) => session.source === 'import')) {
    // A session from this app's export also keeps the source ids of its earlier imports.
    const [source] = parseCsvSourceIds(sourceIds).sort((a, b) => b.importedAt - a.importedAt);
    if (!source) continue;
    const { format, importedAt } = source;
    const pastImport = imports.get(importedAt) ?? { format, importedAt, sessionIds: [] };
    pastImport.sessionIds.push(id);
    imports.set(importedAt, pastImport);
  }
  return [...imports.values()].sort((a, b) => b.importedAt - a.importedAt);
}

/** Returns the ids of the `sessions` that the import at `importedAt` added. */
export function listImportedIds(sessions: readonly SessionSources[], importedAt: number): string[] {
  return listPastImports(sessions).find((entry) => entry.importedAt === importedAt)?.sessionIds ?? [];
}

/** Returns the remaining source ids of each of `sessions` that has one from the import at `importedAt`. */
export function removeImportSourceIds(
  sessions: readonly Pick<Session, 'id' | 'sourceIds'>[],
  importedAt: number,
): Pick<Session, 'id' | 'sourceIds'>[] {
  return sessions.flatMap(({ id, sourceIds }) => {
    const remainingIds = sourceIds.filter(
      (sourceId) => parseCsvSourceId(sourceId)?.importedAt !== importedAt,
    );
    return remainingIds.length < sourceIds.length ? { id, sourceIds: remainingIds } : [];
  });
}
