import { analyzeCardioEntry, createCardioEntry, getCardioTitle, type CardioEntry } from '../cardio';
import { MAX_NOTE_LENGTH, MAX_SOURCE_IDS_PER_SESSION } from '../limits';
import {
  createBlock,
  createSession,
  createSet,
  SUPERSET_LETTERS,
  type ExerciseBlock,
  type Session,
} from '../sessions';
import { toLocalDate, type LocalDate } from '../time';
import type { ImportedSet } from './imported-workout';
import { getMatchedExercise, type ImportPlan, type PlannedDraft } from './plan-import';
import { formatCsvSourceId } from './source-ids';
import type { CardioRow, WorkoutDraft } from './workout-draft';

const STRENGTH_TITLE = 'Strength';

export interface DraftSessionContext {
  importedAt: number;
  /** Returns a random UUID. */
  createId: () => string;
  getBodyweightKg: (date: LocalDate) => number;
  getRestSec: (exerciseId: string) => number;
}

/** Hevy repeats the note of an exercise on each of its sets; other apps have a note per set. */
function appendNote(notes: string, note: string): string {
  if (note === '' || note === notes || `\n${notes}\n`.includes(`\n${note}\n`)) return notes;
  return notes === '' ? note : `${notes}\n${note}`;
}

/** Assigns letters in order of appearance, and adds a new id to `seenIds`. */
function getSupersetGroup({ supersetId }: ImportedSet, seenIds: string[]): string | null {
  if (supersetId === '') return null;
  if (/^[A-Z]{1,2}$/.test(supersetId)) return supersetId;
  if (!seenIds.includes(supersetId)) seenIds.push(supersetId);
  return SUPERSET_LETTERS[seenIds.indexOf(supersetId)] ?? null;
}

function createBlocks(
  draft: WorkoutDraft,
  plan: ImportPlan,
  { getRestSec }: DraftSessionContext,
): ExerciseBlock[] {
  const blocks: ExerciseBlock[] = [];
  const supersetIds: string[] = [];
  let block: ExerciseBlock | undefined;
  for (const [index, set] of draft.sets.entries()) {
    const { type, kg, reps, durationSec, distanceM, rpe, notes, details } = set;
    const exerciseId = getMatchedExercise(plan, set).id;
    const supersetGroup = getSupersetGroup(set, supersetIds);
    if (
      block?.exerciseId !== exerciseId ||
      block.supersetGroup !== supersetGroup ||
      details?.block ||
      appendNote(block.notes, notes).length > MAX_NOTE_LENGTH
    ) {
      const restSec = getRestSec(exerciseId);
      block = createBlock({ id: `b${blocks.length}`, exerciseId, supersetGroup, restSec, ...details?.block });
      blocks.push(block);
    }
    block.notes = appendNote(block.notes, notes);
    if (set.restSec && type !== 'warmup') block.restSec = set.restSec;
    const loggedAt = draft.endedAt;
    block.sets.push(
      createSet({ id: `s${index}`, type, kg, reps, durationSec, distanceM, rpe, loggedAt, ...details?.set }),
    );
  }
  return blocks;
}

function convertCardioRow({ set, activity }: CardioRow, id: string): CardioEntry {
  const totals = { id, distanceM: set.distanceM ?? 0, durationSec: set.durationSec ?? 0 };
  if (set.details?.cardio) return createCardioEntry({ ...set.details.cardio, ...totals });
  // The unit selects the length of splits, and an entry without a track has none.
  return analyzeCardioEntry(createCardioEntry({ ...activity, ...totals }), 'km');
}

/** A cardio entry has no note, so the session takes those that fit. */
function getSessionNotes({ notes, cardioRows }: WorkoutDraft): string {
  return cardioRows.reduce((sessionNotes, { set }) => {
    const joinedNotes = appendNote(sessionNotes, set.notes);
    return joinedNotes.length > MAX_NOTE_LENGTH ? sessionNotes : joinedNotes;
  }, notes);
}

function getSessionKind({ sets, cardioRows, exportedFields }: WorkoutDraft): Session['kind'] {
  if (cardioRows.length === 0) return 'strength';
  return exportedFields?.kind ?? (sets.length === 0 ? 'cardio' : 'strength');
}

/** Fitbod and FitNotes have no workout names, and Fitbod lists each yoga class or elliptical session on its own. */
function getDefaultTitle({ sets, cardioRows: [cardioRow] }: WorkoutDraft): string {
  const [firstSet] = sets;
  if (!firstSet) return cardioRow ? getCardioTitle(cardioRow.activity) : STRENGTH_TITLE;
  const isOneActivity = sets.every(
    ({ reps, exerciseName }) => reps === 0 && exerciseName === firstSet.exerciseName,
  );
  return isOneActivity ? firstSet.exerciseName : STRENGTH_TITLE;
}

/** Returns the completed session for `draft`, which is one of the drafts of `plan`. */
export function createSessionFromDraft(
  draft: PlannedDraft,
  plan: ImportPlan,
  context: DraftSessionContext,
): Session {
  const { startedAt, endedAt, utcOffsetMin, exportedFields } = draft;
  const { createId, getBodyweightKg, importedAt } = context;
  const sourceId = formatCsvSourceId({ ...draft.key, format: plan.format, importedAt });
  return createSession({
    id: draft.sessionId,
    status: 'completed',
    source: 'import',
    title: draft.title || getDefaultTitle(draft),
    notes: getSessionNotes(draft),
    startedAt,
    endedAt,
    utcOffsetMin,
    kind: getSessionKind(draft),
    dayType: exportedFields?.dayType ?? 'none',
    isBackoff: exportedFields?.isBackoff ?? false,
    bodyweightKg: exportedFields?.bodyweightKg ?? getBodyweightKg(toLocalDate(startedAt, utcOffsetMin)),
    sourceIds: [sourceId, ...(exportedFields?.sourceIds ?? [])].slice(0, MAX_SOURCE_IDS_PER_SESSION),
    blocks: createBlocks(draft, plan, context),
    cardio: draft.cardioRows.map((row) => convertCardioRow(row, createId())),
  });
}
