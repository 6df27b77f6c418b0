import {
  formatCardioDistance,
  formatCardioReading,
  formatCardioSpeed,
  formatDuration,
  getEffortSpeedMps,
  joinQuantity,
  METRES_PER_UNIT,
  type CardioSplit,
  type CardioUnits,
} from '@tracker/core';

export interface SplitList {
  kind: 'splits' | 'laps';
  splits: readonly CardioSplit[];
  units: CardioUnits;
  /** Shows only this many of the last splits, newest first, in compact rows. */
  recentCount?: number;
}

export interface SplitColumn {
  title: string;
  width: number;
  /** Follows a value that is shown without the column's title. */
  unit?: string;
  formatSplit: (split: CardioSplit) => string;
}

function formatElevationChange({ elevationChangeM }: CardioSplit, units: CardioUnits): string {
  if (elevationChangeM === undefined) return '—';
  const change = Math.round(elevationChangeM / METRES_PER_UNIT[units.elevation]);
  return change === 0 ? '0' : `${change > 0 ? '+' : '−'}${Math.abs(change)}`;
}

/** Returns the columns that follow the bar. */
export function listSplitColumns({ kind, splits, units, recentCount }: SplitList): SplitColumn[] {
  const columns: SplitColumn[] = [];
  const hasDistance = splits.some(({ distanceM }) => distanceM > 0);
  const speedUnit = formatCardioSpeed(null, units).unit;
  if (hasDistance && kind === 'laps' && units.pace)
    columns.push({ title: 'Time', width: 42, formatSplit: (split) => formatDuration(split.durationSec) });
  if (hasDistance && !units.pace)
    columns.push({
      title: speedUnit,
      width: 38,
      unit: speedUnit,
      formatSplit: (split) => formatCardioSpeed(getEffortSpeedMps(split), units).value,
    });
  if (hasDistance && kind === 'laps')
    columns.push({
      title: 'Distance',
      width: 66,
      formatSplit: (split) => joinQuantity(formatCardioDistance(split.distanceM, units)),
    });
  if (kind === 'splits' && !recentCount && splits.some((split) => split.elevationChangeM !== undefined))
    columns.push({
      title: 'Elev',
      width: 36,
      unit: units.elevation,
      formatSplit: (split) => formatElevationChange(split, units),
    });
  if (splits.some(({ avgHr }) => avgHr !== undefined))
    columns.push({
      title: 'bpm',
      width: 32,
      unit: 'bpm',
      formatSplit: ({ avgHr }) => formatCardioReading(avgHr),
    });
  return columns;
}

/** Returns `18:13 · 3.49 km · 149 bpm`. */
export function formatSplitDetails(split: CardioSplit, columns: readonly SplitColumn[]): string {
  return columns
    .map(({ formatSplit, unit = '' }) => joinQuantity({ value: formatSplit(split), unit }))
    .join(' · ');
}
