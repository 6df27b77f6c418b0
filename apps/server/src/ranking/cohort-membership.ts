import {
  DAY_MS,
  getScoreSnapshotId,
  getWeightBand,
  PROFILE_ID,
  RANKING_CONSENT_ID,
  toLocalDate,
  type DocumentType,
  type ScoreSnapshot,
  type SyncDocument,
} from '@tracker/core';
import { between, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database';
import { readBody, readLastBody } from '../sync/read-body';
import { documents } from '../sync/tables';
import { cohortMembers } from './tables';

export type CohortMember = typeof cohortMembers.$inferSelect;

const MEMBERSHIP_TYPES: readonly string[] = [
  'profile',
  'rankingConsent',
  'scoreSnapshot',
] satisfies DocumentType[];

export function affectsCohortMembership({ type }: SyncDocument): boolean {
  return MEMBERSHIP_TYPES.includes(type);
}

export async function isOptedIn(database: Database | Transaction, userId: string): Promise<boolean> {
  const consent = await readBody(database, userId, 'rankingConsent', RANKING_CONSENT_ID);
  return consent?.isOptedIn === true;
}

/** No time zone is a day ahead of UTC, so a later snapshot comes from a wrong device clock and is ignored. */
function readLatestSnapshot(
  transaction: Transaction,
  userId: string,
  now: number,
): Promise<ScoreSnapshot | null> {
  const firstId = getScoreSnapshotId(toLocalDate(0, 0));
  const lastId = getScoreSnapshotId(toLocalDate(now + DAY_MS, 0));
  return readLastBody(transaction, userId, 'scoreSnapshot', between(documents.id, firstId, lastId));
}

async function deriveMember(
  transaction: Transaction,
  userId: string,
  now: number,
): Promise<CohortMember | null> {
  if (!(await isOptedIn(transaction, userId))) return null;
  const profile = await readBody(transaction, userId, 'profile', PROFILE_ID);
  const snapshot = await readLatestSnapshot(transaction, userId, now);
  if (!profile || !snapshot || snapshot.total === null) return null;
  return {
    userId,
    sex: profile.sex,
    weightBand: getWeightBand(profile.bodyweightKg),
    birthYear: profile.birthYear,
    hasStrength: snapshot.strength !== null,
    lastSessionDate: snapshot.lastSessionDate,
    total: snapshot.total,
  };
}

/** Derives the user's row from their stored documents. Call it in the transaction that changed them. */
export async function updateCohortMembership(
  transaction: Transaction,
  userId: string,
  now: number,
): Promise<void> {
  const member = await deriveMember(transaction, userId, now);
  if (member) {
    await transaction
      .insert(cohortMembers)
      .values(member)
      .onConflictDoUpdate({ target: cohortMembers.userId, set: member });
  } else {
    await transaction.delete(cohortMembers).where(eq(cohortMembers.userId, userId));
  }
}
