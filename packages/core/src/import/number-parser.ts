import { CsvRowError } from './imported-workout';

const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_PATTERN = /^\+?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d{1,2})?$/i;
const GROUPED_PATTERN = /^(\d{1,3}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

type DecimalMark = '.' | ',' | 'unknown';

function findDecimalMark(cells: readonly string[]): DecimalMark {
  const unambiguousCells = cells.filter(
    (cell) => DECIMAL_PATTERN.test(cell) && !AMBIGUOUS_PATTERN.test(cell),
  );
  const hasPoint = unambiguousCells.some((cell) => cell.includes('.'));
  const hasComma = unambiguousCells.some((cell) => cell.includes(','));
  if (hasPoint === hasComma) return 'unknown';
  return hasPoint ? '.' : ',';
}

/**
 * The returned function parses a non-negative number, with empty text as 0, or throws a `CsvRowError` that
 * names `label`. It reads `1,250` with the decimal mark that the rest of `listNumberCells` uses.
 */
export function createNumberParser(listNumberCells: () => string[]): (text: string, label: string) => number {
  let decimalMark: DecimalMark | null = null;

  function parseAmbiguousNumber(text: string, label: string): number {
    decimalMark ??= findDecimalMark(listNumberCells());
    const decimal = Number(text.replace(',', '.'));
    const integer = Number(text.replace(/[.,]/, ''));
    if (decimalMark !== 'unknown') return text.includes(decimalMark) ? decimal : integer;
    // Every app writes decimal points.
    if (text.includes('.')) return decimal;
    throw new CsvRowError(`The ${label} “${text}” could mean ${integer} or ${decimal}.`);
  }

  function parseNumber(text: string, label: string): number {
    if (text === '') return 0;
    if (AMBIGUOUS_PATTERN.test(text)) return parseAmbiguousNumber(text, label);
    if (DECIMAL_PATTERN.test(text)) return Number(text.replace(',', '.'));
    const [, integerPart, , fraction = '0'] = GROUPED_PATTERN.exec(text) ?? [];
    if (integerPart) return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
    throw new CsvRowError(
      `The ${label} “${text}” ${/^[-−]\d/.test(text) ? 'is negative' : 'isn’t a number'}.`,
    );
  }

  const valuesByText = new Map<string, number>();
  return (text, label) => {
    const cached = valuesByText.get(text);
    if (cached !== undefined) return cached;
    const value = parseNumber(text.normalize('NFKC'), label);
    valuesByText.set(text, value);
    return value;
  };
}
