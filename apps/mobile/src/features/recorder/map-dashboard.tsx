import type { CardioUnits } from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divider, Row } from '../../ui/layout';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/theme/typography';
import type { LiveMetrics } from './engine/live-metrics';
import { LiveMap } from './live-map';
import { LiveSplits } from './live-splits';
import { LiveTile } from './live-tile';
import { getLiveTiles, type Tile } from './live-tiles';
import { RecorderBanners } from './recorder-banners';

/** Distance and time fit one row in the larger display type up to this many characters. */
const MAX_LARGE_DISPLAY_LENGTH = 9;
const MAX_TILES_IN_ROW = 4;

/** The recorder of an outdoor session with location. */
export function MapDashboard({ metrics, units }: { metrics: LiveMetrics; units: CardioUnits }): ReactNode {
  const { time, distance, pace, averagePace, heartRate, climb, power, cadence } = getLiveTiles(
    metrics,
    units,
  );
  const variant =
    distance.value.length + time.value.length <= MAX_LARGE_DISPLAY_LENGTH ? 'display2' : 'display3';
  const { sport } = metrics.activity;
  const paceUnit = pace.unit ?? '';
  const tiles: Tile[] = [
    {
      label: units.pace ? `Pace ${paceUnit}` : paceUnit,
      value: pace.value,
      color: metrics.speedMps ? 'accent' : undefined,
    },
    { label: `Avg ${paceUnit}`, value: averagePace.value },
    heartRate,
  ];
  if (sport !== 'row' && sport !== 'swim') tiles.push(climb);
  if (metrics.maxPowerW !== null) tiles.push(power);
  if (metrics.hasCadence) tiles.push(cadence);
  const isLargeText = useIsLargeText();
  const isOneRow = tiles.length <= MAX_TILES_IN_ROW && !isLargeText;
  return (
    <>
      <LiveMap metrics={metrics} units={units} />
      <Column gap={12} style={styles.panel}>
        <RecorderBanners metrics={metrics} />
        <Row gap={8} justify="space-between" wrap>
          <LiveTile variant={variant} {...distance} />
          <LiveTile variant={variant} align={isLargeText ? 'flex-start' : 'flex-end'} {...time} />
        </Row>
        <Divider />
        <Row wrap justify={isOneRow ? 'space-between' : 'flex-start'} style={styles.grid}>
          {tiles.map((tile) => (
            <Column key={tile.label} style={!isOneRow && { minWidth: isLargeText ? '48%' : '31%' }}>
              <LiveTile variant="largeTitle" {...tile} />
            </Column>
          ))}
        </Row>
        <Divider />
        <LiveSplits metrics={metrics} units={units} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 16, paddingBottom: 8 },
  grid: { rowGap: 12, columnGap: 8 },
});
