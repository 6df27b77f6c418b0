import type { HealthImportResult } from '@tracker/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from '../../data/storage/persisted-store';
import type { LocalStore } from '../../data/store/local-store';
import type { HealthAccess } from '../../platform/health-store';
import { exportHealthWorkouts } from './export-health-workouts';
import type { HealthContext, HealthServices } from './health-context';
import { importHealthRecovery } from './import-health-recovery';
import { importHealthWorkouts, type ImportProgress } from './import-health-workouts';
import { settleTasks } from './settle-tasks';

interface HealthLink {
  hasRequestedAccess: boolean;
  /** Null while disconnected. */
  connectedAt: number | null;
  /** False until the user imports past cardio. Until then, workouts from before `connectedAt` are skipped. */
  includesPastWorkouts: boolean;
  cursor: string | null;
  lastSyncAt: number | null;
}

export type PastImportState =
  | { phase: 'idle' | 'reading' | 'failed' }
  | { phase: 'saving'; progress: ImportProgress }
  | { phase: 'done'; result: HealthImportResult };

export interface HealthStatus {
  /** Null until the first check. */
  access: HealthAccess | null;
  hasSyncFailed: boolean;
  pastImport: PastImportState;
}

export function isImportRunning({ phase }: PastImportState): boolean {
  return phase === 'reading' || phase === 'saving';
}

const DISCONNECTED = { connectedAt: null, includesPastWorkouts: false, cursor: null, lastSyncAt: null };

/** The link between one account and this device's health store. Its tasks run one at a time and never reject. */
export class HealthSync {
  readonly link: StoreApi<HealthLink>;
  readonly status = createStore<HealthStatus>(() => ({
    access: null,
    hasSyncFailed: false,
    pastImport: { phase: 'idle' },
  }));
  private lastTask = Promise.resolve();
  private cancellation = new AbortController();

  constructor(
    private readonly store: LocalStore,
    private readonly services: HealthServices,
  ) {
    this.link = createPersistedStore<HealthLink>(store.storage.deviceState, 'healthLink', {
      ...DISCONNECTED,
      hasRequestedAccess: false,
    });
  }

  connectStore(): Promise<void> {
    return this.enqueueTask(async (context) => {
      const wasDenied = this.status.getState().access === 'denied';
      if (await this.requestConnection(context)) await this.exchangeData(context);
      // After a denial the system can show no prompt, so only its settings can grant access.
      else if (wasDenied) context.healthStore.openSettings('denied');
    });
  }

  disconnectStore(): void {
    this.cancelTasks();
    this.link.setState(DISCONNECTED);
  }

  cancelTasks(): void {
    this.cancellation.abort();
    this.cancellation = new AbortController();
    this.status.setState({ hasSyncFailed: false, pastImport: { phase: 'idle' } });
  }

  /** Checks the access, then exchanges what changed. It shows no prompt. */
  syncChanges(): Promise<void> {
    return this.enqueueTask(async (context) => {
      if ((await this.refreshAccess()) === 'granted') await this.exchangeData(context);
    });
  }

  exportSessions(): Promise<void> {
    return this.enqueueTask(async (context) => {
      const { connectedAt } = this.link.getState();
      if (connectedAt !== null && this.status.getState().access === 'granted')
        await exportHealthWorkouts(context, connectedAt);
    });
  }

  /** Connects first if necessary. */
  async importPastWorkouts(): Promise<void> {
    if (isImportRunning(this.status.getState().pastImport) || !this.canImportWorkouts()) return;
    const setPastImport = (pastImport: PastImportState): void => this.status.setState({ pastImport });
    setPastImport({ phase: 'reading' });
    await this.enqueueTask(
      async (context) => {
        if (!(await this.requestConnection(context))) {
          setPastImport({ phase: 'idle' });
          return;
        }
        // If the app closes during the import, the next sync continues it.
        this.link.setState({ includesPastWorkouts: true, cursor: null });
        const result = await this.importWorkouts(context, (progress) =>
          setPastImport({ phase: 'saving', progress }),
        );
        setPastImport({ phase: 'done', result });
      },
      { pastImport: { phase: 'failed' } },
    );
    if (this.status.getState().pastImport.phase === 'done') await this.syncChanges();
  }

  /** Before the first complete pull, this device does not know which workouts the user deleted. */
  private canImportWorkouts(): boolean {
    return this.store.syncProgress.getState().hasPulled;
  }

  private enqueueTask(
    runTask: (context: HealthContext) => Promise<void>,
    failureStatus: Partial<HealthStatus> = { hasSyncFailed: true },
  ): Promise<void> {
    const { signal } = this.cancellation;
    const { documents, deviceId } = this.store;
    this.lastTask = this.lastTask
      .then(() => (signal.aborted ? undefined : runTask({ ...this.services, documents, deviceId, signal })))
      .catch(() => {
        if (!signal.aborted) this.status.setState(failureStatus);
      });
    return this.lastTask;
  }

  private async refreshAccess(): Promise<HealthAccess> {
    const reported = await this.services.healthStore.getAccess();
    const access =
      reported === 'undetermined' && this.link.getState().hasRequestedAccess ? 'denied' : reported;
    this.status.setState({ access });
    return access;
  }

  private async requestConnection({ healthStore, clock, signal }: HealthContext): Promise<boolean> {
    const access = await this.refreshAccess();
    if (access === 'unavailable' || access === 'installRequired') return false;
    // The watch app can have obtained access to workouts without the types that only the phone reads.
    if (access !== 'granted' || this.link.getState().connectedAt === null) await healthStore.requestAccess();
    signal.throwIfAborted();
    this.link.setState({ hasRequestedAccess: true });
    if ((await this.refreshAccess()) !== 'granted') return false;
    signal.throwIfAborted();
    this.link.setState(({ connectedAt }) => ({ connectedAt: connectedAt ?? clock.getNow() }));
    return true;
  }

  private async importWorkouts(
    context: HealthContext,
    onProgress?: (progress: ImportProgress) => void,
  ): Promise<HealthImportResult> {
    const link = this.link.getState();
    const since = link.includesPastWorkouts ? 0 : (link.connectedAt ?? Infinity);
    const { workouts, cursor } = await context.healthStore.readWorkouts(link.cursor);
    context.signal.throwIfAborted();
    const result = await importHealthWorkouts(
      context,
      workouts.filter(({ endedAt }) => endedAt >= since),
      onProgress,
    );
    // The cursor is saved last, so that an interrupted import is read again.
    this.link.setState({ cursor });
    return result;
  }

  private async exchangeData(context: HealthContext): Promise<void> {
    const { connectedAt, lastSyncAt } = this.link.getState();
    if (connectedAt === null) return;
    const tasks: Promise<unknown>[] = [
      importHealthRecovery(context, lastSyncAt),
      exportHealthWorkouts(context, connectedAt),
    ];
    if (this.canImportWorkouts()) tasks.push(this.importWorkouts(context));
    await settleTasks(tasks);
    context.signal.throwIfAborted();
    this.link.setState({ lastSyncAt: context.clock.getNow() });
    this.status.setState({ hasSyncFailed: false });
  }
}
