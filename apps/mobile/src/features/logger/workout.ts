import {
  adjustRestTimer,
  completeSession,
  createSession,
  getRestAfterSet,
  logSet,
  startRestTimer,
  updateSet,
  type Session,
  type SetChanges,
} from '@tracker/core';
import type { LocalStore } from '../../data/store/local-store';
import { getProfile } from '../../data/store/selectors';
import type { Services } from '../../platform/services';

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

  /** Logs the set with `changes` applied, and starts the rest that follows it. */
  logSet(setId: string, changes: SetChanges = {}): void {
    const now = this.services.clock.getNow();
    const session = logSet(updateSet(this.requireSession(), setId, changes), setId, now);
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

  private requireSession(): Session {
    const session = this.store.activeSession.getSession();
    if (!session) throw new Error('This command requires an active session');
    return session;
  }
}
