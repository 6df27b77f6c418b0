import type { SessionSummary } from '../sessions';
import { SECOND_MS } from '../time';
import type { CsvFormat } from './imported-workout';
import { findKnownWorkouts } from './known-workouts';
import { hashSets, parseCsvSourceIds, type WorkoutKey } from './source-ids';
import type { WorkoutDraft } from './workout-draft';

export interface StoredSessions {
  sessions: readonly SessionSummary[];
  /** The source ids in the tombstones of sessions. */
  deletedSourceIds: readonly string[];
}

function formatKey({ startMinute, fingerprint }: WorkoutKey): string {
  return `${startMinute}:${fingerprint}`;
}

/** An exported session is stored under its own id, or as a copy that shares a source or its start and title. */
function removeExportedSessions(
  drafts: readonly WorkoutDraft[],
  sessions: readonly SessionSummary[],
  sourceIds: readonly string[],
): WorkoutDraft[] {
  const formatStart = ({ startedAt, title }: WorkoutDraft | SessionSummary): string =>
    `${Math.floor(startedAt / SECOND_MS)}:${title}`;
  const listSourceKeys = (ids: readonly string[]): string[] => [
    ...ids,
    ...parseCsvSourceIds(ids).map(formatKey),
  ];

  const storedKeys = new Set([
    ...sessions.map(({ id }) => id),
    ...sessions.map(formatStart),
    ...listSourceKeys(sourceIds),
  ]);
  return drafts.filter((draft) => {
    const sourceKeys = listSourceKeys(draft.exportedFields?.sourceIds ?? []);
    const keys = [draft.key.fingerprint, formatKey(draft.key), formatStart(draft), ...sourceKeys];
    return !keys.some((key) => storedKeys.has(key));
  });
}

/** Returns `draft` without its first rows if exactly those were imported before; otherwise nothing. */
function selectAppendedRows(draft: WorkoutDraft, knownKeys: ReadonlySet<string>): WorkoutDraft[] {
  const { key, allRows, sets, cardioRows } = draft;
  if (knownKeys.has(formatKey(key))) return [];
  for (let rowCount = allRows.length - 1; rowCount > 0; rowCount -= 1) {
    if (!knownKeys.has(formatKey({ ...key, fingerprint: hashSets(allRows.slice(0, rowCount)) }))) continue;
    const newRows = allRows.slice(rowCount);
    const newSets = sets.filter((set) => newRows.includes(set));
    return [{ ...draft, sets: newSets, cardioRows: cardioRows.filter(({ set }) => newRows.includes(set)) }];
  }
  return [];
}

/** Returns the `drafts` that are neither in the history nor deleted from it. */
export function selectNewDrafts(
  drafts: readonly WorkoutDraft[],
  format: CsvFormat,
  { sessions, deletedSourceIds }: StoredSessions,
): WorkoutDraft[] {
  // A restored session shares its source ids with its tombstone.
  const sourceIds = [...new Set([...sessions.flatMap((session) => session.sourceIds), ...deletedSourceIds])];
  if (format === 'tracker') return removeExportedSessions(drafts, sessions, sourceIds);
  const sources = parseCsvSourceIds(sourceIds);
  const sourceKeys = new Set(sources.map(formatKey));
  // Hevy converts every start to the time zone of the export.
  const knownKeys = findKnownWorkouts(
    drafts.map(({ key }) => key),
    sources,
    format === 'hevy',
  );
  return drafts.flatMap((draft) => {
    if (!knownKeys.has(draft.key)) return draft;
    // A FitNotes workout is a whole day, which can continue after an export.
    return format === 'fitnotes' ? selectAppendedRows(draft, sourceKeys) : [];
  });
}
