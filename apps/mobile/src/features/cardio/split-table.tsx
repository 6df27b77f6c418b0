import {
  formatDuration,
  formatPaceOrSpeed,
  getEffortSpeedMps,
  METRES_PER_UNIT,
  type CardioSplit,
} from '@tracker/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/typography';
import { formatSplitDetails, listSplitColumns, type SplitList } from './split-columns';

/** Speeds differ by a few percent, which bars of proportional length would hide. */
const BAR_EXPONENT = 3;
const MIN_BAR_PERCENT = 6;
const NUMBER_WIDTH = 32;
const VALUE_WIDTH = 40;

/**
 * Each row has the pace, or the time where a sport shows speed. The fastest complete split takes the accent.
 * With large text, the values after the bar move to a second line.
 */
export function SplitTable(props: SplitList): ReactNode {
  const { kind, splits, units, recentCount } = props;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columns = listSplitColumns(props);
  const hasDetailLine = useIsLargeText() && columns.length > 0;
  const inlineColumns = hasDetailLine ? [] : columns;
  const numberStyle = { minWidth: NUMBER_WIDTH * fontScale };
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
  // The pace of a row or a swim is not the time of its split, so the title names it.
  const splitsTitle = `Splits, ${units.distance === units.split ? splitUnit : valueTitle}`;
  const compactTitle = kind === 'splits' ? splitsTitle : `Laps, ${valueTitle}`;

  return (
    <Column>
      <Row gap={8} style={styles.header}>
        {!recentCount && (
          <Text variant="overline" color="textTertiary" style={numberStyle}>
            {kind === 'splits' ? splitUnit : 'Lap'}
          </Text>
        )}
        <Text variant="overline" color="textTertiary" fill>
          {recentCount ? compactTitle : valueTitle}
        </Text>
        {inlineColumns.map(({ title, width }) => (
          <Text
            key={title}
            variant="overline"
            color="textTertiary"
            align="right"
            style={{ minWidth: width * fontScale }}
          >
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
          <Column key={split.index} accessible>
            <Row gap={8} style={recentCount ? styles.compactRow : styles.row}>
              <Text variant="tableValueSmall" color="textSecondary" style={numberStyle}>
                {isComplete(split) ? split.index + 1 : getFraction(split).toFixed(2)}
              </Text>
              <Text
                variant="tableValue"
                color={isFastest ? 'accent' : 'textPrimary'}
                style={{ minWidth: VALUE_WIDTH * fontScale }}
              >
                {paceLabel
                  ? formatPaceOrSpeed(getEffortSpeedMps(split), units).value
                  : formatDuration(split.durationSec)}
              </Text>
              <Column fill>
                {getSpeedMps(split) > 0 && (
                  <View style={[styles.bar, isFastest && styles.fastestBar, { width: `${barPercent}%` }]} />
                )}
              </Column>
              {inlineColumns.map(({ title, width, formatSplit }) => (
                <Text
                  key={title}
                  variant="tableValueSmall"
                  color="textSecondary"
                  align="right"
                  style={{ minWidth: width * fontScale }}
                >
                  {formatSplit(split)}
                </Text>
              ))}
            </Row>
            {hasDetailLine && (
              <Text variant="footnote" color="textSecondary" style={styles.details}>
                {formatSplitDetails(split, columns)}
              </Text>
            )}
          </Column>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingBottom: 4 },
  row: { minHeight: 36 },
  compactRow: { minHeight: 26 },
  details: { paddingBottom: 8 },
  bar: { height: 12, borderRadius: 4, backgroundColor: colors.borderStrong },
  fastestBar: { backgroundColor: colors.accent },
}));
