import { memoizeByText } from '../memoize';
import { formatInteger } from '../units';
import type { CsvRow, CsvTable } from './csv-table';
import { createDateParser } from './date-parser';
import { normalizeLabel, type CsvField, type CsvHeader } from './header';
import { CsvRowError, type CsvTime } from './imported-workout';
import { createNumberParser } from './number-parser';
import { FORMULA_PATTERN, rowDetailsSchema, type RowDetails } from './row-details';

const UNIT_SOURCES = {
  weight: { suffixPattern: /\s?(kg|lb)s?$/i, unitField: 'weightUnit' },
  distance: { suffixPattern: /\s?(km|mi|m)$/i, unitField: 'distanceUnit' },
} as const;

/** Reads the cells of one table by field. A missing column reads as empty; a bad cell throws `CsvRowError`. */
export class CellReader {
  readonly header: CsvHeader;
  private readonly normalizeLabel = memoizeByText(normalizeLabel);
  private readonly parseDate = memoizeByText(createDateParser(() => this.listCells(['start', 'end'])));
  private readonly parseNumber = createNumberParser(() =>
    this.listCells(['weight', 'reps', 'distance', 'duration', 'rpe']),
  );

  constructor(private readonly table: CsvTable) {
    this.header = table.header;
  }

  readCell(row: CsvRow, field: CsvField): string {
    return this.readRawCell(row, field).trim();
  }

  /** Returns the cell as `normalizeLabel` does. */
  readLabel(row: CsvRow, field: CsvField): string {
    return this.normalizeLabel(this.readRawCell(row, field));
  }

  readNumber(row: CsvRow, field: CsvField, label: string): number {
    return this.parseNumber(this.readCell(row, field), label);
  }

  /** The unit comes from the cell, else the heading, else the row's unit column; it can be empty. */
  readMeasurement(row: CsvRow, field: 'weight' | 'distance'): { value: number; unitName: string } {
    const { suffixPattern, unitField } = UNIT_SOURCES[field];
    const text = this.readCell(row, field);
    const suffix = suffixPattern.exec(text);
    if (suffix)
      return {
        value: this.parseNumber(text.slice(0, suffix.index), field),
        unitName: normalizeLabel(suffix[0]),
      };
    const unitName = this.header.columns.get(field)?.unitName || this.readLabel(row, unitField);
    return { value: this.parseNumber(text, field), unitName };
  }

  /** Returns null when the cell is not a date. */
  readTime(row: CsvRow, field: CsvField): CsvTime | null {
    return this.parseDate(this.readRawCell(row, field));
  }

  /** Reads text that the user typed, without the escaping that its format adds. */
  readText(row: CsvRow, field: CsvField, label: string, maxLength: number): string {
    const text = this.unescapeText(this.readRawCell(row, field));
    if (text.length <= maxLength) return text;
    throw new CsvRowError(`The ${label} is longer than ${formatInteger(maxLength)} characters.`);
  }

  readDetails(row: CsvRow): RowDetails | null {
    if (this.header.format !== 'tracker') return null;
    const json = this.readCell(row, 'details');
    try {
      return json === '' ? {} : rowDetailsSchema.parse(JSON.parse(json));
    } catch {
      throw new CsvRowError('The App Data cell was changed and can’t be read.');
    }
  }

  private unescapeText(text: string): string {
    if (this.header.format === 'tracker') {
      return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
    }
    return (text.includes('\\n') ? text.replaceAll('\\n', '\n') : text).trim();
  }

  private readRawCell({ cells }: CsvRow, field: CsvField): string {
    const column = this.header.columns.get(field);
    return column ? (cells[column.index] ?? '') : '';
  }

  private listCells(fields: readonly CsvField[]): string[] {
    return fields.flatMap((field) => [...new Set(this.table.rows.map((row) => this.readCell(row, field)))]);
  }
}
