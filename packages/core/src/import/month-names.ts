import type { Month } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { pt } from 'date-fns/locale/pt';
import { ru } from 'date-fns/locale/ru';
import { tr } from 'date-fns/locale/tr';
import { memoizeByText } from '../memoize';
import { normalizeLabel } from './header';

const LOCALES = [enUS, de, fr, es, pt, it, nl, pl, ru, tr];
const MONTHS: readonly Month[] = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
const MIN_ABBREVIATION_LENGTH = 3;

function listMonthNames(month: Month): string[] {
  return LOCALES.flatMap(({ localize }) => [
    localize.month(month, { width: 'abbreviated' }),
    localize.month(month, { width: 'wide', context: 'formatting' }),
  ]).map(normalizeLabel);
}

/** The returned function gives the month, from 0, that a word names or abbreviates in any of `LOCALES`. */
export function createMonthFinder(): (word: string) => Month | null {
  const namesByMonth = MONTHS.map(listMonthNames);
  return memoizeByText((word) => {
    const prefix = normalizeLabel(word);
    if (prefix.length < MIN_ABBREVIATION_LENGTH) return null;
    const months = MONTHS.filter((month) => namesByMonth[month]?.some((name) => name.startsWith(prefix)));
    return months.length === 1 ? (months[0] ?? null) : null;
  });
}
