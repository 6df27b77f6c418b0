import type { Sport } from '../cardio';
import type { Session } from '../sessions';

const MIN_OVERLAP_FRACTION = 0.8;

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
