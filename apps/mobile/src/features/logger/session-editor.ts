import {
  formatInteger,
  getAllSets,
  isBlankSet,
  isLogged,
  MAX_SETS_PER_SESSION,
  type Session,
  type SetChanges,
  type SetEntry,
} from '@tracker/core';
import { useMemo } from 'react';
import { attemptSave, showToast } from '../../ui/toast';
import { useWorkout } from './use-workout';

/** What the cards show: the workout in progress, a completed session or a routine. */
export type EditorMode = 'active' | 'past' | 'routine';

/** How the exercise cards change their session. Its identity is stable, so that memoized cards do not re-render. */
export interface SessionEditor {
  mode: EditorMode;
  /** Returns false when the change could not be saved. */
  updateSession(update: (session: Session) => Session): boolean;
  /** Also updates the pending sets that depend on the changed values. */
  updateSet(setId: string, changes: SetChanges): void;
  logSet(setId: string, changes?: SetChanges): void;
}

/** Returns true when `set` is logged or, in a past session, has a value that saving will log. */
export function isPerformedSet(set: SetEntry, mode: EditorMode): boolean {
  return isLogged(set) || (mode === 'past' && (set.kg > 0 || !isBlankSet(set)));
}

/** Returns the updated session, or tells the user and returns `session` when the result has too many sets. */
export function updateWithinSetLimit(session: Session, update: (session: Session) => Session): Session {
  const updatedSession = update(session);
  if (getAllSets(updatedSession).length <= MAX_SETS_PER_SESSION) return updatedSession;
  showToast(`A session holds up to ${formatInteger(MAX_SETS_PER_SESSION)} sets.`);
  return session;
}

export function useActiveSessionEditor(): SessionEditor {
  const workout = useWorkout();
  return useMemo(
    () => ({
      mode: 'active',
      updateSession: (update) =>
        attemptSave(() => workout.updateSession((session) => updateWithinSetLimit(session, update))),
      updateSet: (setId, changes) => attemptSave(() => workout.updateSet(setId, changes)),
      logSet: (setId, changes) => attemptSave(() => workout.logSet(setId, changes)),
    }),
    [workout],
  );
}
