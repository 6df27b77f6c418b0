import { readCsvTable } from './csv-table';
import type { ImportUnits, ParsedWorkoutCsv, ReportProgress } from './imported-workout';
import { WorkoutCollector } from './workout-collector';

const ROWS_PER_BATCH = 2000;
/** The share of the progress that splitting the text into rows takes. */
const SPLIT_PROGRESS = 0.4;

/** The units apply only to values for which the file names no unit. */
export interface ParseCsvOptions extends ImportUnits {
  onProgress?: ReportProgress;
}

/** Parses an export of Strong, Hevy, Fitbod, FitNotes or this app. Rejects with `CsvFileError` for any other text. */
export async function parseWorkoutCsv(
  text: string,
  { onProgress, ...units }: ParseCsvOptions,
): Promise<ParsedWorkoutCsv> {
  const table = await readCsvTable(text, (fraction) => onProgress?.(fraction * SPLIT_PROGRESS));
  const collector = new WorkoutCollector(table, units);
  for (let index = 0; index < table.rows.length; index += ROWS_PER_BATCH) {
    await onProgress?.(SPLIT_PROGRESS + ((1 - SPLIT_PROGRESS) * index) / table.rows.length);
    for (const row of table.rows.slice(index, index + ROWS_PER_BATCH)) collector.addRow(row);
  }
  return collector.getResult();
}
