import type { Sport } from '../cardio';
import { MAX_NOTE_LENGTH } from '../limits';
import type { Session } from '../sessions';

const MIN_OVERLAP_FRACTION = 0.8;
const MAX_MERGED_SOURCE_IDS = 20;
const SOURCE_PRECEDENCE: readonly Session['source'][] = ['app', 'health', 'platform', 'import'];

/** The fields that identify a workout. Sessions and their summaries both have them. */
export interface WorkoutIdentity extends Pick<
  Session,
  'kind' | 'source' | 'sourceIds' | 'startedAt' | 'endedAt'
> {
  cardio: readonly { sport: Sport }[];
}

/** The app and a file hold what the user entered, so two sessions from one of them are two workouts. */
function hasSameManualSource(a: WorkoutIdentity, b: WorkoutIdentity): boolean {
  return a.source === b.source && (a.source === 'app' || a.source === 'import');
}

function hasSameSports(a: WorkoutIdentity, b: WorkoutIdentity): boolean {
  return (
    a.cardio.length === b.cardio.length &&
    a.cardio.every(({ sport }, index) => sport === b.cardio[index]?.sport)
  );
}

/** Returns the common time as a fraction of the longer workout. */
function getOverlapFraction(a: WorkoutIdentity, b: WorkoutIdentity): number {
  if (a.endedAt === null || b.endedAt === null) return 0;
  const overlapMs = Math.min(a.endedAt, b.endedAt) - Math.max(a.startedAt, b.startedAt);
  return overlapMs > 0 ? overlapMs / Math.max(a.endedAt - a.startedAt, b.endedAt - b.startedAt) : 0;
}

export function hasCommonSourceId(a: WorkoutIdentity, b: WorkoutIdentity): boolean {
  return a.sourceIds.some((sourceId) => b.sourceIds.includes(sourceId));
}

/** Matches by source id, or else by sport and time. */
export function isSameWorkout(a: WorkoutIdentity, b: WorkoutIdentity): boolean {
  if (a.kind !== 'cardio' || b.kind !== 'cardio' || hasSameManualSource(a, b)) return false;
  if (hasCommonSourceId(a, b)) return true;
  return hasSameSports(a, b) && getOverlapFraction(a, b) >= MIN_OVERLAP_FRACTION;
}

/** Negative when `a` takes precedence: the latest user edit, then the app, the health store, a platform, a file. */
export function compareWorkoutPrecedence(a: Session, b: Session): number {
  return (
    (b.editedAt ?? 0) - (a.editedAt ?? 0) ||
    SOURCE_PRECEDENCE.indexOf(a.source) - SOURCE_PRECEDENCE.indexOf(b.source)
  );
}

/** Returns the copy that takes precedence (`kept` in a tie) under the id of `kept`, with all source ids and notes. */
export function mergeWorkoutCopies(kept: Session, copy: Session): Session {
  const notes = new Set([kept.notes, copy.notes].filter(Boolean));
  return {
    ...(compareWorkoutPrecedence(kept, copy) <= 0 ? kept : copy),
    id: kept.id,
    notes: [...notes].join('\n\n').slice(0, MAX_NOTE_LENGTH),
    sourceIds: [...new Set([...kept.sourceIds, ...copy.sourceIds])].slice(0, MAX_MERGED_SOURCE_IDS),
  };
}
