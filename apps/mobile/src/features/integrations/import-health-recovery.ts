import {
  DAY_MS,
  FIRST_RECOVERY_IMPORT_DAYS,
  getReadinessEntryId,
  summarizeRecoverySamples,
} from '@tracker/core';
import { shallow } from 'zustand/vanilla/shallow';
import { getLocalDate, getToday } from '../../platform/clock';
import type { HealthContext } from './health-context';

/** A watch or ring can deliver its samples days late. */
const REREAD_DAYS = 7;

/** Saves the readiness entries that changed since shortly before `lastSyncAt`. */
export async function importHealthRecovery(
  { healthStore, documents, clock, signal }: HealthContext,
  lastSyncAt: number | null,
): Promise<void> {
  const since = Math.max(
    clock.getNow() - FIRST_RECOVERY_IMPORT_DAYS * DAY_MS,
    (lastSyncAt ?? 0) - REREAD_DAYS * DAY_MS,
  );
  // The night of the first date began on the day before it.
  const samples = await healthStore.readRecoverySamples(since - 2 * DAY_MS);
  signal.throwIfAborted();
  const changedEntries = summarizeRecoverySamples(samples, healthStore.source, (timestamp) =>
    getLocalDate(clock, timestamp),
  )
    .filter(({ date }) => date >= getLocalDate(clock, since) && date <= getToday(clock))
    .filter((entry) => !shallow(entry, documents.getBody('readiness', getReadinessEntryId(entry))));
  if (changedEntries.length > 0) documents.saveBodies('readiness', changedEntries);
}
