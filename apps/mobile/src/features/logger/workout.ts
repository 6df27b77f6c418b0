import {
  adjustRemainingSets,
  adjustRestTimer,
  completeSession,
  createSession,
  findSet,
  getRestAfterSet,
  isLogged,
  logSet,
  startRestTimer,
  updateSetAndCarryWeight,
  type Session,
  type SetChanges,
} from '@tracker/core';
import type { LocalStore } from '../../data/store/local-store';
import { getLoadContext, getProfile } from '../../data/store/selectors';
import type { Services } from '../../platform/services';

/** The values of a logged set that decide the suggestion for the sets after it. */
const EFFORT_KEYS = ['kg', 'reps', 'rpe'] as const;

/** The commands of the active strength session. It holds no state and does not depend on React. */
export class Workout {
  constructor(
    private readonly store: LocalStore,
    private readonly services: Pick<Services, 'clock' | 'createId'>,
  ) {}

  startSession(fields: Partial<Session> = {}): void {
    const { clock, createId } = this.services;
    const startedAt = clock.getNow();
    this.store.activeSession.saveSession(
      createSession({
        id: createId(),
        startedAt,
        utcOffsetMin: clock.getUtcOffsetMin(startedAt),
        bodyweightKg: getProfile(this.store.documents).bodyweightKg,
        recordingDeviceId: this.store.deviceId,
        ...fields,
      }),
    );
  }

  updateSession(update: (session: Session) => Session): void {
    this.store.activeSession.saveSession(update(this.requireSession()));
  }

  /** Changes a set without logging it. Correcting a logged set adjusts the remaining sets again. */
  updateSet(setId: string, changes: SetChanges): void {
    this.updateSession((session) => {
      const set = findSet(session, setId)?.set;
      const isEffortCorrected =
        set && isLogged(set) && EFFORT_KEYS.some((key) => key in changes && changes[key] !== set[key]);
      const updatedSession = updateSetAndCarryWeight(session, setId, changes);
      return isEffortCorrected ? this.adjustSetsAfter(updatedSession, setId) : updatedSession;
    });
  }

  /** Logs the set with `changes` applied, and starts the rest that follows it. */
  logSet(setId: string, changes: SetChanges = {}): void {
    const now = this.services.clock.getNow();
    const updatedSession = updateSetAndCarryWeight(this.requireSession(), setId, changes);
    const session = this.adjustSetsAfter(logSet(updatedSession, setId, now), setId);
    const restSec = getRestAfterSet(session, setId);
    // The set is written last, so that a failed call never leaves it logged.
    this.store.activeSession.saveRestTimer(restSec > 0 ? startRestTimer(restSec, now) : null);
    this.store.activeSession.saveSession(session);
  }

  adjustRest(deltaSec: number): void {
    const { restTimer } = this.store.activeSession.state.getState();
    if (restTimer)
      this.store.activeSession.saveRestTimer(
        adjustRestTimer(restTimer, deltaSec, this.services.clock.getNow()),
      );
  }

  skipRest(): void {
    this.store.activeSession.saveRestTimer(null);
  }

  finishSession(endedAt = this.services.clock.getNow()): void {
    this.store.activeSession.finishSession(completeSession(this.requireSession(), endedAt));
  }

  discardSession(): void {
    this.store.activeSession.discardSession();
  }

  private adjustSetsAfter(session: Session, setId: string): Session {
    const block = findSet(session, setId)?.block;
    if (!block) return session;
    return adjustRemainingSets(session, setId, getLoadContext(this.store.documents, block.exerciseId));
  }

  private requireSession(): Session {
    const session = this.store.activeSession.getSession();
    if (!session) throw new Error('This command requires an active session');
    return session;
  }
}
