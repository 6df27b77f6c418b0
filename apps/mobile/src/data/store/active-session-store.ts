import {
  getAllSets,
  getNextUpdatedAt,
  type ExerciseBlock,
  type RestTimer,
  type Session,
  type SetEntry,
  type SyncDocument,
} from '@tracker/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../../platform/key-value-store';
import { createJsonMap, createJsonValue, type JsonMap, type JsonValue } from '../storage/json-storage';
import type { Author, DocumentStore } from './document-store';
import type { SyncQueue } from './sync-queue';

export interface ActiveSessionState {
  session: Session | null;
  restTimer: RestTimer | null;
}

/** A session with set ids in place of its sets. */
interface SessionOutline extends Omit<Session, 'blocks'> {
  blocks: (Omit<ExerciseBlock, 'sets'> & { setIds: string[] })[];
}

function getOutline(session: Session): SessionOutline {
  return {
    ...session,
    blocks: session.blocks.map(({ sets, ...block }) => ({ ...block, setIds: sets.map(({ id }) => id) })),
  };
}

/** The session being recorded on this device. Each set has its own key, so logging one writes only that set. */
export class ActiveSessionStore {
  /** Changes only after the write succeeded. */
  readonly state: StoreApi<ActiveSessionState>;
  private readonly outline: JsonValue<SessionOutline>;
  private readonly sets: JsonMap<SetEntry>;
  private readonly updatedAt: JsonValue<number>;
  private readonly restTimer: JsonValue<RestTimer | null>;

  constructor(
    private readonly store: KeyValueStore,
    private readonly documents: DocumentStore,
    private readonly queue: SyncQueue,
    private readonly author: Author,
  ) {
    this.outline = createJsonValue(store, 'outline');
    this.sets = createJsonMap(store, 'set');
    this.updatedAt = createJsonValue(store, 'updatedAt');
    this.restTimer = createJsonValue(store, 'restTimer');
    if (this.hasSessionEnded()) store.clearAll();
    this.state = createStore(() => ({ session: this.readSession(), restTimer: this.restTimer.get() }));
  }

  getSession(): Session | null {
    return this.state.getState().session;
  }

  getDocument(): SyncDocument | null {
    const body = this.getSession();
    if (!body) return null;
    const { deviceId } = this.author;
    return {
      id: body.id,
      type: 'session',
      updatedAt: this.updatedAt.get() ?? 0,
      deviceId,
      isDeleted: false,
      body,
    };
  }

  /** Starts `session`, or saves what changed since its last save. */
  saveSession(session: Session): void {
    const previous = this.getSession();
    if (previous && previous.id !== session.id)
      throw new Error(`Cannot start session ${session.id} while ${previous.id} is active`);

    const updatedAt = getNextUpdatedAt(this.author.getServerTime(), this.updatedAt.get() ?? 0);
    this.queue.enqueueEntries([{ id: session.id, type: 'session', updatedAt }]);
    this.updatedAt.set(updatedAt);

    const savedSets = new Set(previous ? getAllSets(previous) : []);
    for (const set of getAllSets(session)) {
      if (!savedSets.has(set)) this.sets.set(set.id, set);
    }
    const outline = getOutline(session);
    if (!previous || JSON.stringify(outline) !== JSON.stringify(getOutline(previous)))
      this.outline.set(outline);
    this.state.setState({ session });
  }

  saveRestTimer(restTimer: RestTimer | null): void {
    this.restTimer.set(restTimer);
    this.state.setState({ restTimer });
  }

  /** Moves `completedSession`, the final state of the active session, into history. */
  finishSession(completedSession: Session): void {
    this.endSession({ id: completedSession.id, isDeleted: false, body: completedSession });
  }

  discardSession(): void {
    const session = this.getSession();
    if (session) this.endSession({ id: session.id, isDeleted: true, body: { sourceIds: [] } });
  }

  private endSession(change: Pick<SyncDocument, 'id' | 'isDeleted' | 'body'>): void {
    this.documents.applyLocalChanges([
      { ...change, type: 'session', previousUpdatedAt: this.updatedAt.get() ?? 0 },
    ]);
    this.store.clearAll();
    this.state.setState({ session: null, restTimer: null });
  }

  /** True after a kill between the two steps of `endSession`, unless the user went on after a failed Finish. */
  private hasSessionEnded(): boolean {
    const outline = this.outline.get();
    const finalDocument = outline && this.documents.readDocument('session', outline.id);
    return finalDocument !== null && finalDocument.updatedAt > (this.updatedAt.get() ?? 0);
  }

  private readSession(): Session | null {
    const outline = this.outline.get();
    if (!outline) return null;
    const blocks = outline.blocks.map(({ setIds, ...block }) => ({
      ...block,
      sets: setIds.flatMap((id) => this.sets.get(id) ?? []),
    }));
    return { ...outline, blocks };
  }
}
