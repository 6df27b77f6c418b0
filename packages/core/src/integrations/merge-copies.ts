import { correctCardioEntry, getTrackChunkIds, type CardioEntry } from '../cardio';
import { MAX_NOTE_LENGTH, MAX_SOURCE_IDS_PER_SESSION } from '../limits';
import type { Session } from '../sessions';

const SOURCE_PRECEDENCE: readonly Session['source'][] = ['app', 'health', 'platform', 'import'];

/** Negative when `a` takes precedence: the latest user edit, then the app, the health store, a platform, a file. */
export function compareWorkoutPrecedence(a: Session, b: Session): number {
  return (
    (b.editedAt ?? 0) - (a.editedAt ?? 0) ||
    SOURCE_PRECEDENCE.indexOf(a.source) - SOURCE_PRECEDENCE.indexOf(b.source)
  );
}

function correctRecordedEntry(recorded: CardioEntry, edited: CardioEntry): CardioEntry {
  const changes = {
    sport: edited.sport,
    indoor: edited.indoor,
    poolLengthM: edited.poolLengthM,
    durationSec: edited.durationSec,
    distanceM: edited.distanceM || recorded.distanceM,
    elevationGainM: edited.elevationGainM ?? recorded.elevationGainM,
    avgHr: edited.avgHr ?? recorded.avgHr,
    avgPowerW: edited.avgPowerW ?? recorded.avgPowerW,
  };
  // The unit only affects splits that are computed from a track.
  return correctCardioEntry(recorded, changes, 'km');
}

/** Applies the fields that a user can edit. `recording` keeps its track, its laps and what `edited` did not measure. */
function correctRecording(recording: Session, edited: Session): Session {
  const { title, startedAt, endedAt, localDate, utcOffsetMin, editedAt } = edited;
  const cardio = recording.cardio.map((entry, index) =>
    correctRecordedEntry(entry, edited.cardio[index] ?? entry),
  );
  return { ...recording, title, startedAt, endedAt, localDate, utcOffsetMin, editedAt, cardio };
}

function selectValues(kept: Session, copy: Session): Session {
  const [preferred, other] = compareWorkoutPrecedence(kept, copy) <= 0 ? [kept, copy] : [copy, kept];
  if (getTrackChunkIds(preferred).length > 0) return preferred;
  if (getTrackChunkIds(other).length > 0) return correctRecording(other, preferred);
  return { ...preferred, id: kept.id };
}

function mergeNotes(keptNotes: string, copyNotes: string): string {
  if (keptNotes.includes(copyNotes)) return keptNotes;
  if (copyNotes.includes(keptNotes)) return copyNotes;
  return `${keptNotes}\n\n${copyNotes}`.slice(0, MAX_NOTE_LENGTH);
}

/**
 * Returns the values of the copy that takes precedence (`kept` in a tie), with all source ids and notes.
 * The id is that of `kept`, unless `copy` has a track, whose documents refer to its id.
 */
export function mergeWorkoutCopies(kept: Session, copy: Session): Session {
  return {
    ...selectValues(kept, copy),
    notes: mergeNotes(kept.notes, copy.notes),
    sourceIds: [...new Set([...kept.sourceIds, ...copy.sourceIds])].slice(0, MAX_SOURCE_IDS_PER_SESSION),
  };
}
