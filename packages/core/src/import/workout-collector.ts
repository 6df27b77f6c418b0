import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_SETS_PER_SESSION } from '../limits';
import { memoizeByText } from '../memoize';
import { HOUR_SEC, parseDuration, SECOND_MS } from '../time';
import { formatInteger } from '../units';
import { CellReader } from './cell-reader';
import type { CsvRow, CsvTable } from './csv-table';
import { normalizeLabel } from './header';
import {
  CsvRowError,
  type CsvTime,
  type ImportedSet,
  type ImportedWorkout,
  type ImportUnits,
  type ParsedWorkoutCsv,
  type SkippedRow,
} from './imported-workout';
import { findEquipmentInName } from './infer-exercise';
import { getImplausibleSetReason } from './set-limits';
import { SetReader } from './set-reader';

const WORDED_DURATION_PATTERN =
  /^(?:(\d+)\s*(?:h|小时)[a-z.]*)?\s*(?:(\d+)\s*(?:m|分钟)[a-z.]*)?\s*(?:(\d+)\s*[s秒][a-z.]*)?$/i;

/** Parses `2h 38m`, `1h 14min`, `1小时13分钟`, `1:02:05` or seconds. Returns null for anything else. */
function parseWorkoutDurationSec(text: string): number | null {
  const [, hours = 0, minutes = 0, seconds = 0] = WORDED_DURATION_PATTERN.exec(text) ?? [];
  const wordedSec = Number(hours) * HOUR_SEC + Number(minutes) * 60 + Number(seconds);
  // A spreadsheet can add zero decimals or thousands separators to whole seconds.
  const integerText = text.replace(/[.,]0{1,2}$/, '').replace(/[.,\s'’]/g, '');
  return wordedSec || (parseDuration(integerText, 'seconds').value ?? null);
}

/** Groups the rows of one table into workouts. Every row becomes a set, a rest time or a skipped row. */
export class WorkoutCollector {
  private readonly cells: CellReader;
  private readonly sets: SetReader;
  private readonly skippedRows: SkippedRow[];
  private readonly workoutsByStart = new Map<number, ImportedWorkout[]>();
  private readonly findEquipment = memoizeByText(findEquipmentInName);
  private previousSet: ImportedSet | null = null;

  constructor(table: CsvTable, units: ImportUnits) {
    this.cells = new CellReader(table);
    this.sets = new SetReader(this.cells, units);
    this.skippedRows = [...table.malformedRows];
  }

  addRow(row: CsvRow): void {
    try {
      this.readRow(this.alignRow(row));
    } catch (error) {
      if (!(error instanceof CsvRowError)) throw error;
      this.skippedRows.push({ line: row.line, reason: error.message });
      this.previousSet = null;
    }
  }

  getResult(): ParsedWorkoutCsv {
    return {
      format: this.cells.header.format,
      workouts: [...this.workoutsByStart.values()]
        .flat()
        .sort((a, b) => a.start.wallClockMs - b.start.wallClockMs),
      skippedRows: this.skippedRows.sort((a, b) => a.line - b.line),
      unitlessSamples: this.sets.unitlessSamples,
    };
  }

  /** FitNotes does not quote names, so a comma in one shifts text into the weight column. */
  private alignRow(row: CsvRow): CsvRow {
    const { format, columnCount, columns } = this.cells.header;
    if (row.cells.length <= columnCount) return row;
    if (format === 'fitnotes' && /[^\d.,]/.test(this.cells.readCell(row, 'weight'))) {
      const nameIndex = columns.get('exercise')?.index ?? 0;
      const cells = [...row.cells];
      cells.splice(nameIndex, 2, cells.slice(nameIndex, nameIndex + 2).join(','));
      return this.alignRow({ line: row.line, cells });
    }
    if (row.cells.slice(columnCount).every((cell) => cell.trim() === '')) return row;
    throw new CsvRowError('This row has more cells than there are headings.');
  }

  private readRow(row: CsvRow): void {
    const restSec = this.sets.readRestSec(row);
    if (restSec !== null) {
      if (this.previousSet) this.previousSet.restSec = restSec;
      return;
    }
    const start = this.readStart(row);
    const notes = this.cells.readText(row, 'workoutNotes', 'workout note', MAX_NOTE_LENGTH);
    const set = this.sets.readSet(row);
    // A name without equipment gets the highest limit until it is matched to an exercise.
    const reason = getImplausibleSetReason(set, this.findEquipment(set.exerciseName) ?? 'machine');
    if (reason !== null) throw new CsvRowError(reason);
    const workout = this.findOrAddWorkout(row, start);
    if (workout.sets.length >= MAX_SETS_PER_SESSION && !set.details?.cardio) {
      throw new CsvRowError(`A workout holds at most ${formatInteger(MAX_SETS_PER_SESSION)} sets.`);
    }
    workout.notes ||= notes;
    workout.sets.push(set);
    this.previousSet = set;
  }

  private readStart(row: CsvRow): CsvTime {
    const start = this.cells.readTime(row, 'start');
    if (start) return start;
    const text = this.cells.readCell(row, 'start');
    throw new CsvRowError(text === '' ? 'The date is missing.' : `The date “${text}” can’t be read.`);
  }

  private readDurationSec(row: CsvRow, start: CsvTime): number | null {
    const end = this.cells.readTime(row, 'end');
    if (end) return (end.wallClockMs - start.wallClockMs) / SECOND_MS;
    return parseWorkoutDurationSec(this.cells.readCell(row, 'workoutDuration'));
  }

  private findOrAddWorkout(row: CsvRow, start: CsvTime): ImportedWorkout {
    const id = this.cells.readText(row, 'workoutId', 'workout ID', MAX_NAME_LENGTH);
    const title = this.cells.readText(row, 'title', 'workout name', MAX_NAME_LENGTH);
    const workouts = this.workoutsByStart.get(start.wallClockMs) ?? [];
    const existing = workouts.find(
      (workout) =>
        workout.id === id &&
        (workout.title === title || normalizeLabel(workout.title) === normalizeLabel(title)),
    );
    if (existing) return existing;
    const workout = { id, title, notes: '', start, durationSec: this.readDurationSec(row, start), sets: [] };
    this.workoutsByStart.set(start.wallClockMs, [...workouts, workout]);
    return workout;
  }
}
