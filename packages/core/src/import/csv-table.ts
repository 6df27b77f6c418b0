import Papa from 'papaparse';
import { findHeader, type CsvHeader } from './header';
import { CsvFileError, type ReportProgress, type SkippedRow } from './imported-workout';

const MAX_IMPORT_MEGABYTES = 25;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
const CHUNK_LENGTH = 256 * 1024;

const ENCODING_MESSAGE =
  'This file isn’t saved as UTF-8 text. Choose the original export, or save it again as “CSV UTF-8”.';

const OTHER_FILE_MESSAGES: readonly [RegExp, string][] = [
  [/^\s*$/, 'This file is empty. Export it again.'],
  [/^PK/, 'This is a spreadsheet or a ZIP archive, not a CSV file. Save it as CSV or unzip it first.'],
  [/^%PDF/, 'This is a PDF, not a CSV file. Choose your app’s CSV export.'],
  [/^SQLite/, 'This is a backup, not a CSV file. Choose your app’s spreadsheet export.'],
  [/^\s*[[{]/, 'This is a JSON file, not a CSV file. Choose your app’s CSV export.'],
];

export interface CsvRow {
  /** The first line of the row, counted from 1. */
  line: number;
  cells: string[];
}

export interface CsvTable {
  header: CsvHeader;
  /** Excludes blank rows. */
  rows: CsvRow[];
  malformedRows: SkippedRow[];
}

/** Throws `CsvFileError` when `byteCount` exceeds `MAX_IMPORT_BYTES`. */
export function assertImportSize(byteCount: number): void {
  if (byteCount <= MAX_IMPORT_BYTES) return;
  throw new CsvFileError(
    `This file is over the ${MAX_IMPORT_MEGABYTES} MB limit. Split it into smaller files, each with the heading row.`,
  );
}

/** Read as UTF-8, UTF-16 has NUL characters, and a legacy encoding has U+FFFD for all but ASCII. */
function isMisdecoded(text: string): boolean {
  return text.includes('\0') || (text.includes('\uFFFD') && !/[\u0080-\uFFFC]/.test(text));
}

function describeUnknownFile(text: string): string {
  const message = OTHER_FILE_MESSAGES.find(([pattern]) => pattern.test(text))?.[1];
  if (message !== undefined) return message;
  if (text.includes('\uFFFD') || text.includes('\0')) return ENCODING_MESSAGE;
  return 'The column headings aren’t those of a workout export from Strong, Hevy, Fitbod, FitNotes or Strength Tracker.';
}

function countLineBreaks(cells: readonly string[]): number {
  let count = 0;
  for (const cell of cells) {
    if (cell.includes('\n')) count += cell.split('\n').length - 1;
  }
  return count;
}

function parseInChunks(
  text: string,
  delimiter: string,
  handleChunk: (chunk: Papa.ParseResult<string[]>) => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk(chunk: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
        parser.pause();
        handleChunk(chunk).then(() => parser.resume(), reject);
      },
      complete: (): void => resolve(),
    };
    Papa.parse<string[]>(text, config);
  });
}

function addRow({ rows }: CsvTable, row: CsvRow): void {
  if (row.cells.some((cell) => cell.trim() !== '')) rows.push(row);
}

/** A stray quotation mark joins later lines to its row. Parsing each of `lines` alone recovers the others. */
function addLinesSeparately(table: CsvTable, lines: readonly string[], firstLine: number): void {
  for (const [index, lineText] of lines.entries()) {
    const line = firstLine + index;
    const { data, errors } = Papa.parse<string[]>(lineText, { delimiter: table.header.delimiter });
    if (errors.length === 0) addRow(table, { line, cells: data[0] ?? [] });
    else table.malformedRows.push({ line, reason: 'A stray quotation mark makes this row unreadable.' });
  }
}

/** A last row that is shorter than every other was cut off, possibly in the middle of a number. */
function removeTruncatedRow({ header, rows, malformedRows }: CsvTable): void {
  const shortRow = rows.find(({ cells }) => cells.length < header.columnCount);
  if (rows.length < 2 || !shortRow || shortRow !== rows.at(-1)) return;
  rows.pop();
  malformedRows.push({ line: shortRow.line, reason: 'The file ends in the middle of this row.' });
}

/** Throws `CsvFileError` when `fileText` is not a workout export. */
export async function readCsvTable(fileText: string, reportProgress: ReportProgress): Promise<CsvTable> {
  assertImportSize(fileText.length);
  // Papa Parse supports one line ending per file, and some Hevy files mix two.
  const text = fileText.replace(/^\uFEFF+/, '').replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) throw new CsvFileError(describeUnknownFile(text));
  if (isMisdecoded(text)) throw new CsvFileError(ENCODING_MESSAGE);

  const table: CsvTable = { header, rows: [], malformedRows: [] };
  let lines: string[] | undefined;
  let line = header.line + 1;
  await parseInChunks(text.slice(header.endIndex), header.delimiter, async ({ data, errors, meta }) => {
    const misquotedIndexes = new Set(errors.map((error) => error.row));
    data.forEach((cells, index) => {
      const lastLine = line + countLineBreaks(cells);
      if (misquotedIndexes.has(index)) {
        lines ??= text.split('\n');
        addLinesSeparately(table, lines.slice(line - 1, lastLine), line);
      } else {
        addRow(table, { line, cells });
      }
      line = lastLine + 1;
    });
    await reportProgress(meta.cursor / text.length);
  });
  removeTruncatedRow(table);
  return table;
}
