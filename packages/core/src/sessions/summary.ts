import { summarizeCardioEntry, type CardioSummary } from '../cardio/cardio-entry';
import type { ExerciseBlock, Session } from './session';
import { isLogged, type SetEntry, type SetValues } from './set-entry';
import { packTopSets, type PackedTopSets } from './top-sets';

export interface BlockSummary {
  exerciseId: string;
  sets: SetValues[];
}

/** The part of a completed session that lists, records, adaptation and the score read. */
export interface SessionSummary extends Pick<
  Session,
  | 'id'
  | 'kind'
  | 'title'
  | 'dayType'
  | 'isBackoff'
  | 'routineId'
  | 'startedAt'
  | 'localDate'
  | 'bodyweightKg'
  | 'source'
  | 'sourceIds'
> {
  endedAt: number;
  /** A stored summary loads this on first access, so avoid reading it for all of history. */
  blocks: BlockSummary[];
  /** The part of `blocks` that records read. */
  packedTopSets: PackedTopSets;
  cardio: CardioSummary[];
}

/** Omits default values, because the size of the summaries decides their load time. */
function summarizeSet(set: SetEntry): SetValues {
  const values: SetValues = { kg: set.kg, reps: set.reps };
  if (set.type !== 'normal') values.type = set.type;
  if (set.durationSec !== null) values.durationSec = set.durationSec;
  if (set.distanceM !== null) values.distanceM = set.distanceM;
  if (set.rpe !== null) values.rpe = set.rpe;
  if (set.targetKg !== null) values.targetKg = set.targetKg;
  if (set.targetReps !== null) values.targetReps = set.targetReps;
  if (set.targetRpe !== null) values.targetRpe = set.targetRpe;
  return values;
}

function summarizeBlock({ exerciseId, sets }: ExerciseBlock): BlockSummary {
  return { exerciseId, sets: sets.filter(isLogged).map(summarizeSet) };
}

export function summarizeSession(session: Session): SessionSummary {
  const blocks = session.blocks.map(summarizeBlock).filter((block) => block.sets.length > 0);
  return {
    id: session.id,
    kind: session.kind,
    title: session.title,
    dayType: session.dayType,
    isBackoff: session.isBackoff,
    routineId: session.routineId,
    startedAt: session.startedAt,
    endedAt: session.endedAt ?? session.startedAt,
    localDate: session.localDate,
    bodyweightKg: session.bodyweightKg,
    source: session.source,
    sourceIds: session.sourceIds,
    blocks,
    packedTopSets: packTopSets(blocks),
    cardio: session.cardio.map(summarizeCardioEntry),
  };
}

export type SessionPosition = Pick<Session, 'startedAt' | 'id'>;

/** Orders by `(startedAt, id)`, so that every device replays history alike. */
export function compareSessions(a: SessionPosition, b: SessionPosition): number {
  if (a.startedAt !== b.startedAt) return a.startedAt - b.startedAt;
  if (a.id === b.id) return 0;
  return a.id < b.id ? -1 : 1;
}
