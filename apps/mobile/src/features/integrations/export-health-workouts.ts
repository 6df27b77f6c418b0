import { createHealthExport, DAY_MS } from '@tracker/core';
import type { HealthContext } from './health-context';
import { settleTasks } from './settle-tasks';

/** Limits the documents that each pass reads, and so how long a failed write is retried. */
const EXPORT_WINDOW_MS = 30 * DAY_MS;

async function exportSession(
  { healthStore, documents, deviceId, clock, signal }: HealthContext,
  id: string,
): Promise<void> {
  const session = documents.getBody('session', id);
  const workout = session && createHealthExport(session, deviceId);
  if (!workout || !(await healthStore.writeWorkout(workout))) return;
  signal.throwIfAborted();
  // The user can edit or delete the session during the write.
  const current = documents.getBody('session', id);
  if (current) documents.saveBody('session', { ...current, healthExportedAt: clock.getNow() });
}

/** Writes the sessions that this device completed after `connectedAt`. One failed write does not stop the others. */
export async function exportHealthWorkouts(context: HealthContext, connectedAt: number): Promise<void> {
  const since = Math.max(connectedAt, context.clock.getNow() - EXPORT_WINDOW_MS);
  const summaries = context.documents
    .getHistory()
    .sessions.filter(({ source, endedAt }) => source === 'app' && endedAt >= since);
  await settleTasks(summaries.map(({ id }) => exportSession(context, id)));
}
