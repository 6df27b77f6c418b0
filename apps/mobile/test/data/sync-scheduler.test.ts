import { DAY_MS, HOUR_MS } from '@tracker/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { SyncScheduler, WRITE_DELAY_MS } from '../../src/data/sync/sync-scheduler';

beforeEach(() => {
  vi.useFakeTimers();
});

async function failForADay() {
  const attemptTimes: number[] = [];
  const scheduler = new SyncScheduler(() => {
    attemptTimes.push(Date.now());
    return Promise.reject(new Error('Network request failed'));
  });
  scheduler.syncNow();
  await vi.advanceTimersByTimeAsync(DAY_MS);
  return {
    scheduler,
    getDelays: () => attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]!),
  };
}

describe('SyncScheduler', () => {
  it('doubles the delay after each failure', async () => {
    expect((await failForADay()).getDelays().slice(0, 3)).toEqual([5000, 10_000, 20_000]);
  });

  it('limits the delay to one hour', async () => {
    expect(Math.max(...(await failForADay()).getDelays())).toBe(HOUR_MS);
  });

  it('resets the backoff on syncNow', async () => {
    const { scheduler, getDelays } = await failForADay();
    scheduler.syncNow();
    await vi.advanceTimersByTimeAsync(5000);
    expect(getDelays().at(-1)).toBe(5000);
  });

  it('does not postpone a run for a later write', async () => {
    const syncDocuments = vi.fn(() => Promise.resolve());
    const scheduler = new SyncScheduler(syncDocuments);
    scheduler.syncNow();
    scheduler.syncAfterWrite();
    await vi.advanceTimersByTimeAsync(0);
    expect(syncDocuments).toHaveBeenCalledTimes(1);
  });

  it('syncs a burst of writes once', async () => {
    const syncDocuments = vi.fn(() => Promise.resolve());
    const scheduler = new SyncScheduler(syncDocuments);
    scheduler.syncAfterWrite();
    scheduler.syncAfterWrite();
    await vi.advanceTimersByTimeAsync(10 * WRITE_DELAY_MS);
    expect(syncDocuments).toHaveBeenCalledTimes(1);
  });
});
