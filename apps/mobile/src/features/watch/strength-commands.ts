import {
  addLateSet,
  addSet,
  findLastLoggedSet,
  findSet,
  getSuggestedEndTime,
  getWatchSetChanges,
  hasLoggedWork,
  isLogged,
  REST_STEP_SEC,
  type LogSetCommand,
  type Session,
  type WatchCommand,
} from '@tracker/core';
import type { LocalStore } from '../../data/store/local-store';
import type { Services } from '../../platform/services';
import { addExercises } from '../logger/add-exercises';
import { updateWithinSetLimit } from '../logger/session-editor';
import { Workout } from '../logger/workout';
import { getWatchStorage } from './watch-storage';

/** Applies `command` to the active `session` as of the time it was issued. */
export function applyStrengthCommand(
  command: WatchCommand,
  session: Session,
  store: LocalStore,
  { clock, createId }: Services,
): void {
  const workout = new Workout(store, { createId, clock: { ...clock, getNow: () => command.issuedAt } });
  const lastLogged = findLastLoggedSet(session);
  // The user has since logged a set on the phone, which started another rest and continued the workout.
  const isSuperseded = (lastLogged?.set.loggedAt ?? 0) > command.issuedAt;
  const addSets = (update: (session: Session) => Session): void =>
    workout.updateSession((current) => updateWithinSetLimit(current, update));

  switch (command.type) {
    case 'logSet': {
      const set = findSet(session, command.setId)?.set;
      if (!set || isLogged(set)) return;
      const { restTimer } = store.activeSession.state.getState();
      workout.logSet(set.id, getWatchSetChanges(set, command));
      if (isSuperseded) store.activeSession.saveRestTimer(restTimer);
      return;
    }
    case 'addSet':
      if (lastLogged) addSets((current) => addSet(current, lastLogged.block.id, createId()));
      return;
    case 'addExercise': {
      const selection = { exerciseIds: [command.optionId], isSuperset: false };
      addSets((current) => addExercises(current, selection, store.documents, createId));
      return;
    }
    case 'extendRest':
      if (!isSuperseded) workout.adjustRest(REST_STEP_SEC);
      return;
    case 'skipRest':
      if (!isSuperseded) workout.skipRest();
      return;
    case 'finish':
      if (isSuperseded) return;
      if (hasLoggedWork(session))
        workout.finishSession(getSuggestedEndTime(session, command.issuedAt) ?? command.issuedAt);
      else workout.discardSession();
  }
}

/** Keeps a set that was logged out of range when the workout has meanwhile been finished on the phone. */
export function saveLateSet(command: LogSetCommand, store: LocalStore): void {
  const original = getWatchStorage(store).lastWorkout.get();
  const completed = store.documents.getBody('session', command.sessionId);
  const updated =
    completed && original?.id === completed.id ? addLateSet(completed, original, command) : null;
  if (updated) store.documents.saveBody('session', updated);
}
