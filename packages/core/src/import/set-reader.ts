import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_REST_SEC } from '../limits';
import { roundToDecimals, roundToStep } from '../math';
import { MAX_RPE, roundRpe, type SetType } from '../sessions';
import { parseDuration } from '../time';
import { convertFromKg, convertToKg, METRES_PER_UNIT, type WeightUnit } from '../units';
import type { CellReader } from './cell-reader';
import type { CsvRow } from './csv-table';
import { METRES_BY_UNIT_NAME, WEIGHT_UNITS_BY_NAME } from './header';
import { CsvRowError, type ImportedSet, type ImportUnits, type ParsedWorkoutCsv } from './imported-workout';

const SET_TYPES_BY_LABEL = new Map<string, SetType>([
  ['w', 'warmup'],
  ['warmup', 'warmup'],
  ['d', 'drop'],
  ['drop', 'drop'],
  ['dropset', 'drop'],
  ['f', 'failure'],
  ['failure', 'failure'],
  // The French `É`, for échec.
  ['e', 'failure'],
]);

/** A spreadsheet saves `true` in its own language. */
const TRUE_LABELS = new Set(['true', '1', 'yes', 'wahr', 'vrai', 'verdadero', 'verdadeiro', 'vero', 'waar']);
const REST_TIMER_LABELS = new Set(['resttimer', 'ruhezeit']);

const WEIGHT_STEP = 0.25;
/** Other apps round a converted weight to two decimals at worst; this app rounds to six. */
const CONVERSION_TOLERANCES = { otherApp: 0.005, tracker: 1e-6 };

/** FitNotes often labels kilometres or miles as metres, which gives a long activity almost no distance. */
const MISLABELLED_METRES = { maxDistance: 50, minDurationSec: 300 };

/** Restores the exact load when `weight` was converted from the other unit: 61.23 kg is 135 lb. */
function convertWeightToKg(weight: number, unit: WeightUnit, tolerance: number): number {
  const kg = convertToKg(weight, unit);
  if (weight % WEIGHT_STEP === 0) return kg;
  const otherUnit = unit === 'kg' ? 'lb' : 'kg';
  const otherWeight = roundToStep(convertFromKg(kg, otherUnit), WEIGHT_STEP);
  const originalKg = convertToKg(otherWeight, otherUnit);
  return Math.abs(convertFromKg(originalKg, unit) - weight) <= tolerance ? originalKg : kg;
}

/** Reads the set columns of each row. A bad cell throws `CsvRowError`. */
export class SetReader {
  readonly unitlessSamples: ParsedWorkoutCsv['unitlessSamples'] = {};

  constructor(
    private readonly cells: CellReader,
    private readonly units: ImportUnits,
  ) {}

  /** Returns null unless `row` is one of Strong's rest-timer rows. */
  readRestSec(row: CsvRow): number | null {
    const label = this.cells.readLabel(row, 'setOrder');
    if (label.length < 2 || /\d/.test(label) || SET_TYPES_BY_LABEL.has(label)) return null;
    const restSec = this.readDurationSec(row);
    // In other languages, the row is recognized by a word as its set order and a time as its only value.
    const hasOnlyTime =
      restSec > 0 &&
      (['weight', 'reps', 'distance'] as const).every(
        (field) => this.cells.readNumber(row, field, field) === 0,
      );
    return REST_TIMER_LABELS.has(label) || hasOnlyTime ? Math.min(Math.round(restSec), MAX_REST_SEC) : null;
  }

  readSet(row: CsvRow): ImportedSet {
    const { cells } = this;
    const exerciseName = cells.readText(row, 'exercise', 'exercise name', MAX_NAME_LENGTH).trim();
    if (exerciseName === '') throw new CsvRowError('The exercise name is missing.');
    const durationSec = this.readDurationSec(row);
    return {
      line: row.line,
      exerciseName,
      category: cells.readLabel(row, 'category'),
      type: this.readSetType(row),
      kg: this.readKg(row, exerciseName),
      reps: cells.readNumber(row, 'reps', 'rep count'),
      durationSec: durationSec || null,
      distanceM: this.readDistanceM(row, exerciseName, durationSec) || null,
      rpe: this.readRpe(row),
      notes: cells.readText(row, 'notes', 'note', MAX_NOTE_LENGTH),
      supersetId: cells.readCell(row, 'superset'),
      restSec: null,
      details: cells.readDetails(row),
    };
  }

  private readSetType(row: CsvRow): SetType {
    const { cells } = this;
    if (cells.header.format === 'fitbod')
      return TRUE_LABELS.has(cells.readLabel(row, 'isWarmup')) ? 'warmup' : 'normal';
    const field = cells.header.columns.has('setType') ? 'setType' : 'setOrder';
    return SET_TYPES_BY_LABEL.get(cells.readLabel(row, field)) ?? 'normal';
  }

  private readKg(row: CsvRow, exerciseName: string): number {
    const { value, unitName } = this.cells.readMeasurement(row, 'weight');
    if (value === 0) return 0;
    const statedUnit = WEIGHT_UNITS_BY_NAME.get(unitName);
    if (!statedUnit) this.unitlessSamples.weight ??= { exerciseName, value };
    const tolerance = CONVERSION_TOLERANCES[this.cells.header.format === 'tracker' ? 'tracker' : 'otherApp'];
    return convertWeightToKg(value, statedUnit ?? this.units.weightUnit, tolerance);
  }

  private readDistanceM(row: CsvRow, exerciseName: string, durationSec: number): number {
    const { value, unitName } = this.cells.readMeasurement(row, 'distance');
    if (value === 0) return 0;
    const isMislabelled =
      this.cells.header.format === 'fitnotes' &&
      unitName === 'm' &&
      value < MISLABELLED_METRES.maxDistance &&
      durationSec >= MISLABELLED_METRES.minDurationSec;
    const metresPerUnit = isMislabelled ? undefined : METRES_BY_UNIT_NAME.get(unitName);
    if (metresPerUnit === undefined) this.unitlessSamples.distance ??= { exerciseName, value };
    return roundToDecimals(value * (metresPerUnit ?? METRES_PER_UNIT[this.units.distanceUnit]), 6);
  }

  private readDurationSec(row: CsvRow): number {
    const text = this.cells.readCell(row, 'duration');
    if (!text.includes(':')) return this.cells.readNumber(row, 'duration', 'time');
    const { value } = parseDuration(text, 'seconds');
    // A spreadsheet shortens both 1:30:00 and 0:01:30 to 1:30.
    if (value !== undefined && text.split(':').length === 3) return value;
    throw new CsvRowError(`The time “${text}” isn’t in hours, minutes and seconds, like 0:01:30.`);
  }

  /** The lowest RPE in the app means "6 or easier". */
  private readRpe(row: CsvRow): number | null {
    const rpe = this.cells.readNumber(row, 'rpe', 'RPE');
    if (rpe > MAX_RPE) throw new CsvRowError(`The RPE ${rpe} is above ${MAX_RPE}.`);
    return rpe === 0 ? null : roundRpe(rpe);
  }
}
