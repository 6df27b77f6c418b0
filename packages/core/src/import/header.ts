import Papa from 'papaparse';
import { METRES_PER_UNIT, type WeightUnit } from '../units';
import { CsvFileError, type CsvFormat } from './imported-workout';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 10_000;
const HEADER_SEARCH_LINE_COUNT = 30;

/** The headings of every format and language. A weight or distance heading can end with a unit. */
const HEADINGS = {
  workoutId: ['Workout ID', 'Workout #'],
  start: ['Date', 'start_time', 'Datum', '日期'],
  end: ['end_time'],
  title: ['Workout Name', 'title', "Nom de l'entraînement", '锻炼名称'],
  workoutDuration: ['Duration', 'Duration (sec)', 'Workout Duration', 'Dauer', 'Durée', '时长'],
  workoutNotes: ['Workout Notes', 'description', 'Workout-Notizen', "Notes d'entraînement", '锻炼备注'],
  exercise: [
    'Exercise Name',
    'Exercise',
    'exercise_title',
    'Name der Übung',
    "Nom de l'exercice",
    '运动名称',
  ],
  category: ['Category'],
  superset: ['Superset', 'superset_id'],
  setOrder: ['Set Order', 'Reihenfolge festlegen', 'Ordre de la série', '设置顺序'],
  setType: ['Set Type'],
  isWarmup: ['isWarmup'],
  weight: ['Weight', 'Gewicht', 'Poids', '重量'],
  weightUnit: ['Weight Unit'],
  reps: ['Reps', 'Wiederh.', '次'],
  distance: ['Distance', 'Entfernung', '距离'],
  distanceUnit: ['Distance Unit'],
  duration: ['Seconds', 'duration_seconds', 'Duration(s)', 'Time', 'Sekunden', 'Secondes', '秒'],
  rpe: ['RPE'],
  notes: ['Notes', 'Note', 'Comment', 'exercise_notes', 'Notizen', '备注'],
  details: ['App Data'],
};
export type CsvField = keyof typeof HEADINGS;

const REQUIRED_FIELDS = { start: 'date', exercise: 'exercise', weight: 'weight', reps: 'reps' } as const;

/** The first entry whose field is present names the format. */
const FORMAT_SIGNATURES: readonly [CsvField, CsvFormat][] = [
  ['details', 'tracker'],
  ['setOrder', 'strong'],
  ['setType', 'hevy'],
  ['isWarmup', 'fitbod'],
  ['category', 'fitnotes'],
];

export const WEIGHT_UNITS_BY_NAME = new Map<string, WeightUnit>([
  ['kg', 'kg'],
  ['kgs', 'kg'],
  ['lb', 'lb'],
  ['lbs', 'lb'],
]);

export const METRES_BY_UNIT_NAME = new Map(
  Object.entries({ ...METRES_PER_UNIT, meters: 1, metres: 1, miles: METRES_PER_UNIT.mi }),
);

export interface CsvHeader {
  format: CsvFormat;
  delimiter: string;
  /** Counted from 1. */
  line: number;
  /** The index in the text of the first character after the header. */
  endIndex: number;
  columnCount: number;
  /** `unitName` is empty when the heading has none. */
  columns: Map<CsvField, { index: number; unitName: string }>;
}

/** Removes letter case, accents, spacing and punctuation. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s_\-.()'’"]/g, '');
}

function indexHeadings(): Map<string, { field: CsvField; unitName: string }> {
  const index = new Map<string, { field: CsvField; unitName: string }>();
  function addHeadings(field: CsvField, headings: readonly string[], unitName = ''): void {
    for (const heading of headings) index.set(normalizeLabel(heading) + unitName, { field, unitName });
  }

  for (const [field, headings] of Object.entries(HEADINGS)) addHeadings(field as CsvField, headings);
  // The oldest Strong exports use the unit alone as the heading.
  for (const name of WEIGHT_UNITS_BY_NAME.keys()) addHeadings('weight', [...HEADINGS.weight, ''], name);
  for (const name of METRES_BY_UNIT_NAME.keys()) addHeadings('distance', [...HEADINGS.distance, ''], name);
  return index;
}

function findColumns(headings: readonly string[]): CsvHeader['columns'] {
  const knownHeadings = indexHeadings();
  const columns: CsvHeader['columns'] = new Map();
  for (const [index, heading] of headings.entries()) {
    const match = knownHeadings.get(normalizeLabel(heading));
    if (match && !columns.has(match.field)) columns.set(match.field, { index, unitName: match.unitName });
  }
  return columns;
}

function assertRequiredColumns(columns: CsvHeader['columns'], line: number): void {
  for (const [field, label] of Object.entries(REQUIRED_FIELDS)) {
    if (columns.has(field as CsvField)) continue;
    throw new CsvFileError(`The headings on line ${line} have no ${label} column. Export the file again.`);
  }
}

/** Returns null when none of the first lines of `text` is a known header. `text` has LF line endings. */
export function findHeader(text: string): CsvHeader | null {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split('\n', HEADER_SEARCH_LINE_COUNT);
  let endIndex = 0;
  for (const [lineIndex, lineText] of lines.entries()) {
    endIndex += lineText.length + 1;
    for (const delimiter of DELIMITERS.filter((candidate) => lineText.includes(candidate))) {
      const headings = Papa.parse<string[]>(lineText, { delimiter }).data[0] ?? [];
      const columns = findColumns(headings);
      const format = FORMAT_SIGNATURES.find(([field]) => columns.has(field))?.[1];
      if (!format || !(columns.has('exercise') || columns.has('reps'))) continue;
      const line = lineIndex + 1;
      assertRequiredColumns(columns, line);
      const columnCount = headings.findLastIndex((heading) => heading.trim() !== '') + 1;
      return { format, delimiter, line, endIndex, columnCount, columns };
    }
  }
  return null;
}
