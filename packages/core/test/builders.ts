import { randomUUID } from 'node:crypto';
import {
  compareSessions,
  createBlock,
  createSession,
  createSet,
  History,
  HOUR_MS,
  summarizeSession,
  getDocumentId,
  type DocumentBody,
  type DocumentType,
  type SyncDocument,
  type ExerciseBlock,
  type Profile,
  type Session,
  type SetEntry,
} from '../src';

/** Thursday 22 October 2026, 09:00 UTC. */
export const NOW = Date.UTC(2026, 9, 22, 9);
export const TODAY = '2026-10-22';

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return {
    sex: 'male',
    birthYear: 1992,
    bodyweightKg: 80,
    unit: 'kg',
    experience: 'intermediate',
    daysPerWeek: 3,
    equipment: ['barbell', 'dumbbell', 'machine', 'cable', 'pullUpBar'],
    ...fields,
  };
}

/** Returns a logged set; pass `loggedAt: null` for a pending one. */
export function buildSet(fields: Partial<SetEntry> = {}): SetEntry {
  return createSet({ id: randomUUID(), kg: 100, reps: 5, loggedAt: NOW, ...fields });
}

export function buildBlock(
  exerciseId: string,
  sets: Partial<SetEntry>[],
  fields: Partial<ExerciseBlock> = {},
): ExerciseBlock {
  return createBlock({ id: randomUUID(), exerciseId, restSec: 150, sets: sets.map(buildSet), ...fields });
}

/** Returns a completed one-hour session at 07:00 UTC on `localDate`, by default two days before `TODAY`. */
export function buildSession(fields: Partial<Session> = {}): Session {
  const startedAt = fields.startedAt ?? Date.parse(`${fields.localDate ?? '2026-10-20'}T07:00:00Z`);
  return createSession({
    id: randomUUID(),
    status: 'completed',
    startedAt,
    endedAt: startedAt + HOUR_MS,
    utcOffsetMin: 0,
    bodyweightKg: 80,
    ...fields,
  });
}

/** Returns a completed session of one exercise. */
export function buildLiftSession(
  exerciseId: string,
  sets: Partial<SetEntry>[],
  fields: Partial<Session> = {},
): Session {
  return buildSession({ blocks: [buildBlock(exerciseId, sets)], ...fields });
}

export function buildHistory(sessions: Session[]): History {
  return new History(sessions.map(summarizeSession).sort(compareSessions));
}

export function buildDocument<TType extends DocumentType>(
  type: TType,
  body: DocumentBody<TType>,
  fields: Partial<SyncDocument> = {},
): SyncDocument {
  return {
    id: getDocumentId(type, body),
    type,
    updatedAt: NOW,
    deviceId: randomUUID(),
    isDeleted: false,
    body,
    ...fields,
  };
}
