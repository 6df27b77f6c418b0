import type { SyncDocument } from './document';

export type DocumentVersion = Pick<SyncDocument, 'updatedAt' | 'deviceId' | 'isDeleted'>;

/** A tombstone beats any edit; otherwise the newer `updatedAt` wins, then the greater `deviceId`. */
export function isNewerVersion(candidate: DocumentVersion, existing: DocumentVersion): boolean {
  if (candidate.isDeleted !== existing.isDeleted) return candidate.isDeleted;
  if (candidate.updatedAt !== existing.updatedAt) return candidate.updatedAt > existing.updatedAt;
  return candidate.deviceId > existing.deviceId;
}

/** Returns an `updatedAt` that beats `previousUpdatedAt` even when the clock was set back. */
export function getNextUpdatedAt(now: number, previousUpdatedAt = 0): number {
  return Math.max(now, previousUpdatedAt + 1);
}
