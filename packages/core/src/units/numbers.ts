import { roundToDecimals } from '../math';

export type ParsedNumber = { value: number; error?: never } | { value?: never; error: string };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL_PATTERN = /^[1-9][.,]\d{3}$/;

/** Parses a typed non-negative number with a decimal point or comma. `error` is user-facing text. */
export function parseDecimal(text: string, example = '82.5'): ParsedNumber {
  const normalized = text.normalize('NFKC').trim();
  if (!DECIMAL_PATTERN.test(normalized)) return { error: `Enter a number, such as ${example}.` };
  const value = Number(normalized.replace(',', '.'));
  if (THOUSANDS_OR_DECIMAL_PATTERN.test(normalized)) {
    const digits = normalized.replace(/[.,]/, '');
    return { error: `“${normalized}” can be read two ways. Type ${digits} or ${roundToDecimals(value, 2)}.` };
  }
  return { value };
}

/** Rounds to an integer with thousands separators: `8,040`. */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns `1 set` or `3 sets`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
