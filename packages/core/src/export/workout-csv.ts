import Papa from 'papaparse';
import { getCardioTitle, type CardioEntry } from '../cardio';
import type { Exercise, GetExercise } from '../exercises';
import { FORMULA_PATTERN, rowDetailsSchema, type RowDetails } from '../import/row-details';
import { roundToDecimals } from '../math';
import { isLogged, type ExerciseBlock, type Session } from '../sessions';
import { SECOND_MS, toLocalDateTime } from '../time';
import { convertFromKg, type WeightUnit } from '../units';

const HEADINGS = [
  'Date',
  'Workout Name',
  'Duration (sec)',
  'Exercise Name',
  'Superset',
  'Set Order',
  'Set Type',
  'Weight',
  'Weight Unit',
  'Reps',
  'RPE',
  'Distance (m)',
  'Seconds',
  'Notes',
  'Workout Notes',
  'Workout ID',
  'App Data',
] as const;

/** Without it, Excel reads UTF-8 as a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
const WEIGHT_DECIMAL_COUNT = 6;

type Cells = Partial<Record<(typeof HEADINGS)[number], string | number | null>>;

interface ExportRow {
  cells: Cells;
  details: RowDetails;
}

function createSetRows(block: ExerciseBlock, exercise: Exercise, unit: WeightUnit): ExportRow[] {
  return block.sets.filter(isLogged).map((set, index) => ({
    cells: {
      'Exercise Name': exercise.name,
      Superset: block.supersetGroup,
      'Set Order': index + 1,
      'Set Type': set.type,
      Weight: roundToDecimals(convertFromKg(set.kg, unit), WEIGHT_DECIMAL_COUNT),
      'Weight Unit': unit,
      Reps: set.reps,
      RPE: set.rpe,
      'Distance (m)': set.distanceM,
      Seconds: set.durationSec,
      Notes: index === 0 ? block.notes : '',
    },
    details: {
      ...(index === 0 && { block }),
      ...(index === 0 && exercise.custom && { exercise }),
      ...((set.targetKg ?? set.targetReps ?? set.targetRpe) !== null && { set }),
    },
  }));
}

function createCardioRow(entry: CardioEntry): ExportRow {
  return {
    cells: {
      'Exercise Name': getCardioTitle(entry),
      'Distance (m)': entry.distanceM,
      Seconds: entry.durationSec,
    },
    details: { cardio: entry },
  };
}

/** Parsing removes the fields that the schema does not list. */
function formatDetails(details: RowDetails): string {
  return Object.keys(details).length === 0 ? '' : JSON.stringify(rowDetailsSchema.parse(details));
}

function formatSessionRows(session: Session, getExercise: GetExercise, unit: WeightUnit): string {
  const { startedAt, endedAt, utcOffsetMin } = session;
  const sessionCells: Cells = {
    Date: toLocalDateTime(startedAt, utcOffsetMin).replace('T', ' '),
    'Workout Name': session.title,
    'Duration (sec)': Math.round(((endedAt ?? startedAt) - startedAt) / SECOND_MS),
    'Workout ID': session.id,
  };
  const rows = [
    ...session.blocks.flatMap((block) => createSetRows(block, getExercise(block.exerciseId), unit)),
    ...session.cardio.map(createCardioRow),
  ];
  if (rows.length === 0) return '';
  const table = rows.map(({ cells, details }, index) => {
    const closingCells: Cells = {
      'Workout Notes': index === 0 ? session.notes : '',
      'App Data': formatDetails(index === 0 ? { ...details, session } : details),
    };
    return HEADINGS.map((heading) => cells[heading] ?? sessionCells[heading] ?? closingCells[heading]);
  });
  // A spreadsheet that splits on semicolons or tabs would otherwise start a cell in the middle of a note.
  const needsQuotes = (value: unknown): boolean => typeof value === 'string' && /[;\t]/.test(value);
  return (
    Papa.unparse(table, { newline: NEWLINE, escapeFormulae: FORMULA_PATTERN, quotes: needsQuotes }) + NEWLINE
  );
}

/** Yields the header, then the rows of each session: one per logged set and one per cardio entry. */
export function* generateWorkoutCsv(
  sessions: Iterable<Session>,
  getExercise: GetExercise,
  unit: WeightUnit,
): Generator<string> {
  yield BYTE_ORDER_MARK + HEADINGS.join(',') + NEWLINE;
  for (const session of sessions) yield formatSessionRows(session, getExercise, unit);
}
