import { getYear, type LocalDate, type RecordScope } from '@tracker/core';
import type { ColorName } from '../../../ui/theme/colors';

/** A record's heading and its marker on the chart share this colour. */
export const SCOPE_COLORS: Record<RecordScope, ColorName> = {
  alltime: 'record',
  year: 'textPrimary',
  current: 'accent',
};

export function getScopeHeading(scope: RecordScope, today: LocalDate): string {
  return { alltime: 'All-time', year: getYear(today), current: 'Current' }[scope];
}
