import { formatCardioReading, formatDuration, formatInteger, getTrackSeries } from '@tracker/core';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from '../../ui/charts/line-chart';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';
import type { LiveMetrics } from './engine/live-metrics';

const POWER_BAR_COUNT = 48;
const HEART_RATE_POINT_COUNT = 60;

/** Power since the start. Bars above the average take the accent, and the last one is the current period. */
export function PowerBars({ metrics }: { metrics: LiveMetrics }): ReactNode {
  const colors = useColors();
  const { overview, avgPowerW, maxPowerW } = metrics;
  const powersW = getTrackSeries([overview], POWER_BAR_COUNT).powerW.map(({ y }) => y);
  const fullScaleW = Math.max(1, ...powersW);

  function getBarColor(index: number): string {
    const powerW = powersW[index];
    if (powerW === undefined) return colors.border;
    if (index === powersW.length - 1) return colors.textPrimary;
    return powerW >= (avgPowerW ?? 0) ? colors.accent : colors.borderStrong;
  }

  return (
    <Column
      accessible
      role="img"
      aria-label={`Power so far: average ${formatCardioReading(avgPowerW)} watts, maximum ${formatCardioReading(maxPowerW)}`}
      gap={6}
    >
      <Row gap={2} align="flex-end" style={styles.bars}>
        {Array.from({ length: POWER_BAR_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: `${(100 * (powersW[index] ?? 0)) / fullScaleW}%`,
                backgroundColor: getBarColor(index),
              },
            ]}
          />
        ))}
      </Row>
      <Row
        gap={8}
        justify="space-between"
        style={{ alignSelf: 'flex-start', minWidth: `${(100 * powersW.length) / POWER_BAR_COUNT}%` }}
      >
        <Text variant="label" color="textTertiary">
          0:00
        </Text>
        <Text variant="label" color="textTertiary">
          Now
        </Text>
      </Row>
    </Column>
  );
}

export function HeartRateChart({ metrics }: { metrics: LiveMetrics }): ReactNode {
  const { overview } = metrics;
  const points = useMemo(() => getTrackSeries([overview], HEART_RATE_POINT_COUNT).heartRateBpm, [overview]);
  const lastPoint = points.at(-1);
  if (!lastPoint || points.length < 2) return null;
  return (
    <LineChart
      points={points}
      label="Heart rate so far"
      color="danger"
      height={96}
      hasXAxis={false}
      markers={[{ ...lastPoint, color: 'danger' }]}
      formatX={formatDuration}
      formatY={formatInteger}
    />
  );
}

const styles = StyleSheet.create({
  bars: { height: 80 },
  bar: { flex: 1, minHeight: 4, borderRadius: 3 },
});
