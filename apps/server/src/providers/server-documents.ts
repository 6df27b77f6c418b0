import type { Session, SyncDocument } from '@tracker/core';

/** The lowest device id, so that a device wins a tie against the server. */
const SERVER_DEVICE_ID = '00000000-0000-0000-0000-000000000000';

export function getCompletedSessions(candidates: readonly SyncDocument[]): Session[] {
  return candidates
    .filter(({ type, isDeleted }) => type === 'session' && !isDeleted)
    .map(({ body }) => body as Session)
    .filter(({ status }) => status === 'completed');
}

/** The new version is only 1 ms newer than the one in `stored`, so that an edit that is not yet synced beats it. */
export function createServerDocument(
  change: Pick<SyncDocument, 'id' | 'type' | 'body'> & { isDeleted?: boolean },
  stored: readonly SyncDocument[],
  now: number,
): SyncDocument {
  const previous = stored.find(({ id }) => id === change.id);
  return {
    isDeleted: false,
    ...change,
    deviceId: SERVER_DEVICE_ID,
    updatedAt: previous ? previous.updatedAt + 1 : now,
  };
}
