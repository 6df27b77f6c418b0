import type { Session } from '../sessions';
import { compareWorkoutPrecedence, mergeWorkoutCopies } from './merge-copies';
import { hasCommonSourceId, isSameWorkout } from './same-workout';

export interface WorkoutImportPlan {
  addedSessions: Session[];
  /** Stored sessions that gained a source id, and the values of that source if it takes precedence. */
  updatedSessions: Session[];
}

/** `storedSessions` must include every session that can match one of `importedSessions`. */
export function planWorkoutImport(
  importedSessions: readonly Session[],
  storedSessions: readonly Session[],
  deletedSourceIds: ReadonlySet<string>,
): WorkoutImportPlan {
  const sessions = [...storedSessions];
  for (const imported of importedSessions) {
    if (imported.sourceIds.some((sourceId) => deletedSourceIds.has(sourceId))) continue;
    if (sessions.some((session) => hasCommonSourceId(session, imported))) continue;
    const match = sessions.find((session) => isSameWorkout(session, imported));
    if (match) sessions[sessions.indexOf(match)] = mergeWorkoutCopies(match, imported);
    else sessions.push(imported);
  }
  return {
    addedSessions: sessions.slice(storedSessions.length),
    updatedSessions: sessions
      .slice(0, storedSessions.length)
      .filter((session, index) => session !== storedSessions[index]),
  };
}

export interface DuplicateMergePlan {
  updatedSessions: Session[];
  removedIds: string[];
}

/**
 * Merges stored copies of one workout, which writers that cannot see each other create. In a tie the earlier
 * element stays. Only the server applies this plan: two devices could each remove the copy that the other keeps.
 */
export function planDuplicateMerge(sessions: readonly Session[]): DuplicateMergePlan {
  const keptSessions: Session[] = [];
  const removedIds: string[] = [];
  for (const session of [...sessions].sort(compareWorkoutPrecedence)) {
    const match = keptSessions.find((kept) => isSameWorkout(kept, session));
    if (match) {
      const merged = mergeWorkoutCopies(match, session);
      keptSessions[keptSessions.indexOf(match)] = merged;
      removedIds.push(merged.id === match.id ? session.id : match.id);
    } else {
      keptSessions.push(session);
    }
  }
  return { updatedSessions: keptSessions.filter((session) => !sessions.includes(session)), removedIds };
}
