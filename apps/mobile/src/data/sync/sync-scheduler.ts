import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tracker/core';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api-client';

/** Lets a burst of writes share one push. */
export const WRITE_DELAY_MS = SECOND_MS;
const POLL_INTERVAL_MS = 5 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;

export interface SyncStatus {
  isSyncing: boolean;
  /** True when the last attempt failed. */
  isOffline: boolean;
  /** True when that failure was an answer from the API. */
  isServerError: boolean;
}

/** Decides when to sync: after writes, periodically, and with exponential backoff after failures. */
export class SyncScheduler {
  readonly status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    isOffline: false,
    isServerError: false,
  }));
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** The delay that `timer` was set with; Infinity when no run is scheduled. */
  private scheduledDelayMs = Infinity;
  private failureCount = 0;
  private isRerunRequested = false;
  private isStopped = false;

  constructor(private readonly syncDocuments: () => Promise<void>) {}

  /** Syncs at once and resets the backoff. */
  syncNow(): void {
    this.failureCount = 0;
    this.scheduleRun(0);
  }

  /** Syncs shortly, unless a backoff is pending. */
  syncAfterWrite(): void {
    if (this.failureCount === 0 || this.status.getState().isSyncing) this.scheduleRun(WRITE_DELAY_MS);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private scheduleRun(delayMs: number): void {
    if (this.isStopped) return;
    if (this.status.getState().isSyncing) {
      this.isRerunRequested = true;
      return;
    }
    // Otherwise a stream of writes would postpone the run without limit.
    if (delayMs > 0 && delayMs >= this.scheduledDelayMs) return;
    clearTimeout(this.timer);
    this.scheduledDelayMs = delayMs;
    this.timer = setTimeout(() => void this.runSync(), delayMs);
  }

  private async runSync(): Promise<void> {
    this.scheduledDelayMs = Infinity;
    this.isRerunRequested = false;
    this.status.setState({ isSyncing: true });
    let isServerError = false;
    try {
      await this.syncDocuments();
      this.failureCount = 0;
    } catch (error) {
      isServerError = error instanceof ApiError;
      this.failureCount += 1;
    }
    this.status.setState({ isSyncing: false, isOffline: this.failureCount > 0, isServerError });
    this.scheduleRun(this.getNextDelayMs());
  }

  private getNextDelayMs(): number {
    if (this.failureCount > 0)
      return Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (this.failureCount - 1));
    return this.isRerunRequested ? WRITE_DELAY_MS : POLL_INTERVAL_MS;
  }
}
