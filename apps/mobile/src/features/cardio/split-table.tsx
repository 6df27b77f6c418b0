import {
  formatCardioDistance,
  formatCardioReading,
  formatCardioSpeed,
  formatDuration,
  formatPaceOrSpeed,
  getEffortSpeedMps,
  joinQuantity,
  METRES_PER_UNIT,
  type CardioSplit,
  type CardioUnits,
} from '@tracker/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/theme';

/** Speeds differ by a few percent, which bars of proportional length would hide. */
const BAR_EXPONENT = 3;
const MIN_BAR_PERCENT = 6;

interface DetailColumn {
  title: string;
  width: number;
  formatSplit: (split: CardioSplit) => string;
}

interface SplitTableProps {
  kind: 'splits' | 'laps';
  splits: readonly CardioSplit[];
  units: CardioUnits;
  /** Shows only this many of the last splits, newest first, in compact rows. */
  recentCount?: number;
}

function formatElevationChange({ elevationChangeM }: CardioSplit, units: CardioUnits): string {
  if (elevationChangeM === undefined) return '—';
  const change = Math.round(elevationChangeM / METRES_PER_UNIT[units.elevation]);
  return change === 0 ? '0' : `${change > 0 ? '+' : '−'}${Math.abs(change)}`;
}

function listDetailColumns({ kind, splits, units, recentCount }: SplitTableProps): DetailColumn[] {
  const columns: DetailColumn[] = [];
  const addColumn = (title: string, width: number, formatSplit: DetailColumn['formatSplit']): number =>
    columns.push({ title, width, formatSplit });
  const hasDistance = splits.some(({ distanceM }) => distanceM > 0);
  if (hasDistance && kind === 'laps' && units.pace)
    addColumn('Time', 42, (split) => formatDuration(split.durationSec));
  if (hasDistance && !units.pace)
    addColumn(
      formatCardioSpeed(null, units).unit,
      38,
      (split) => formatCardioSpeed(getEffortSpeedMps(split), units).value,
    );
  if (hasDistance && kind === 'laps')
    addColumn('Distance', 66, (split) => joinQuantity(formatCardioDistance(split.distanceM, units)));
  if (kind === 'splits' && !recentCount && splits.some((split) => split.elevationChangeM !== undefined))
    addColumn('Elev', 36, (split) => formatElevationChange(split, units));
  if (splits.some(({ avgHr }) => avgHr !== undefined))
    addColumn('bpm', 32, (split) => formatCardioReading(split.avgHr));
  return columns;
}

/** Each row has the pace, or the time where a sport shows speed. The fastest complete split takes the accent. */
export function SplitTable(props: SplitTableProps): ReactNode {
  const { kind, splits, units, recentCount } = props;
  const styles = useStyles();
  const columns = listDetailColumns(props);
  const paceLabel = splits.some(({ distanceM }) => distanceM > 0) ? units.pace?.label : undefined;
  // Splits keep the length that they were recorded with, whatever the current unit.
  const splitUnit =
    (['km', 'mi'] as const).find((unit) => splits[0]?.distanceM === METRES_PER_UNIT[unit]) ?? units.split;
  const getFraction = ({ distanceM }: CardioSplit): number =>
    kind === 'laps' ? 1 : distanceM / METRES_PER_UNIT[splitUnit];
  const isComplete = (split: CardioSplit): boolean => getFraction(split) > 0.99;
  const getSpeedMps = (split: CardioSplit): number => getEffortSpeedMps(split) ?? 0;
  const maxSpeedMps = Math.max(...splits.map(getSpeedMps));
  const bestSpeedMps = Math.max(...splits.filter(isComplete).map(getSpeedMps));
  const fastestSplit = splits.find((split) => bestSpeedMps > 0 && getSpeedMps(split) === bestSpeedMps);
  const valueTitle = paceLabel ? `Pace ${paceLabel}` : 'Time';
  const compactTitle = kind === 'splits' ? `Splits, ${splitUnit}` : `Laps, ${valueTitle}`;

  return (
    <Column>
      <Row gap={8} style={styles.header}>
        {!recentCount && (
          <Text variant="overline" color="textTertiary" style={styles.number}>
            {kind === 'splits' ? splitUnit : 'Lap'}
          </Text>
        )}
        <Text variant="overline" color="textTertiary" fill>
          {recentCount ? compactTitle : valueTitle}
        </Text>
        {columns.map(({ title, width }) => (
          <Text key={title} variant="overline" color="textTertiary" align="right" style={{ minWidth: width }}>
            {title}
          </Text>
        ))}
      </Row>
      {(recentCount ? splits.slice(-recentCount).reverse() : splits).map((split) => {
        const isFastest = split === fastestSplit;
        const barPercent = Math.max(
          MIN_BAR_PERCENT,
          100 * (getSpeedMps(split) / maxSpeedMps) ** BAR_EXPONENT,
        );
        return (
          <Row key={split.index} accessible gap={8} style={recentCount ? styles.compactRow : styles.row}>
            <Text variant="tableValueSmall" color="textSecondary" style={styles.number}>
              {isComplete(split) ? split.index + 1 : getFraction(split).toFixed(2)}
            </Text>
            <Text variant="tableValue" color={isFastest ? 'accent' : 'textPrimary'} style={styles.value}>
              {paceLabel
                ? formatPaceOrSpeed(getEffortSpeedMps(split), units).value
                : formatDuration(split.durationSec)}
            </Text>
            <Column fill>
              {getSpeedMps(split) > 0 && (
                <View style={[styles.bar, isFastest && styles.fastestBar, { width: `${barPercent}%` }]} />
              )}
            </Column>
            {columns.map(({ title, width, formatSplit }) => (
              <Text
                key={title}
                variant="tableValueSmall"
                color="textSecondary"
                align="right"
                style={{ minWidth: width }}
              >
                {formatSplit(split)}
              </Text>
            ))}
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingBottom: 4 },
  row: { minHeight: 36 },
  compactRow: { minHeight: 26 },
  number: { minWidth: 32 },
  value: { minWidth: 40 },
  bar: { height: 12, borderRadius: 4, backgroundColor: colors.borderStrong },
  fastestBar: { backgroundColor: colors.accent },
}));
