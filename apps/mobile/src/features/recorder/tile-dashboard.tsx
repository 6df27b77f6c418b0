import { formatCardioReading, type CardioUnits } from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, DividedList, Divider, Row } from '../../ui/layout';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import type { LiveMetrics } from './engine/live-metrics';
import { HeartRateChart, PowerBars } from './live-charts';
import { LiveSplits } from './live-splits';
import { LiveTile, TileRow } from './live-tile';
import { getLiveTiles, getPoolTiles, type Tile } from './live-tiles';
import { PauseBadge } from './pause-badge';
import { RecorderBanners } from './recorder-banners';
import { RecorderHeader } from './recorder-header';

/** On a shorter screen, the power bars or the largest clock would push live values out of view. */
const MIN_TALL_SCREEN_HEIGHT = 720;
const MAX_TILES_IN_ROW = 3;

interface DashboardProps {
  metrics: LiveMetrics;
  units: CardioUnits;
}

function PowerHero({ metrics, tile }: { metrics: LiveMetrics; tile: Tile }): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Column gap={8} justify="center" style={styles.hero}>
      <Row gap={8} align="flex-end" justify="space-between" wrap>
        <LiveTile variant="display1" {...tile} />
        <Column gap={8} align="flex-end" style={styles.powerTotals}>
          <PauseBadge phase={metrics.phase} />
          <Row gap={20}>
            <LiveTile
              variant="title1"
              align="flex-end"
              label="Avg"
              value={formatCardioReading(metrics.avgPowerW)}
            />
            <LiveTile
              variant="title1"
              align="flex-end"
              label="Max"
              value={formatCardioReading(metrics.maxPowerW)}
            />
          </Row>
        </Column>
      </Row>
      {height >= MIN_TALL_SCREEN_HEIGHT && <PowerBars metrics={metrics} />}
    </Column>
  );
}

function TimeHero({ metrics, tile }: { metrics: LiveMetrics; tile: Tile }): ReactNode {
  const { height } = useWindowDimensions();
  const isLarge = height >= MIN_TALL_SCREEN_HEIGHT && metrics.durationSec < 3600;
  return (
    <Column gap={8} align="center" justify="center" style={styles.hero}>
      <PauseBadge phase={metrics.phase} />
      <LiveTile variant={isLarge ? 'display1' : 'display2'} align="center" {...tile} />
    </Column>
  );
}

/** The recorder without a map: indoors, in a pool, or outdoors without location. Power leads on a ride that measures it. */
export function TileDashboard({ metrics, units }: DashboardProps): ReactNode {
  const { activity, distanceM, speedMps, laps } = metrics;
  const { time, distance, pace, averagePace, heartRate, power, cadence } = getLiveTiles(metrics, units);
  const hasPower = metrics.maxPowerW !== null;
  const isPowerRide = hasPower && activity.sport === 'ride';
  const hasDistance = distanceM > 0 || speedMps !== null || activity.poolLengthM !== null;

  function selectTiles(): { main: Tile[]; secondary: Tile[] } {
    if (activity.poolLengthM !== null)
      return {
        main: [distance, averagePace],
        secondary: [...getPoolTiles(distanceM, activity.poolLengthM), heartRate],
      };
    if (isPowerRide) return { main: [time, distance], secondary: [cadence, pace, heartRate] };
    const secondary = metrics.hasCadence ? [cadence, heartRate] : [heartRate];
    // A third of the screen is too narrow for a pace beside its unit.
    if (hasDistance) secondary.unshift({ label: `Avg ${averagePace.unit ?? ''}`, value: averagePace.value });
    if (hasPower) secondary.push(power);
    return { main: [distance, pace], secondary };
  }

  const { main, secondary } = selectTiles();
  const secondaryRows =
    secondary.length > MAX_TILES_IN_ROW ? [secondary.slice(0, 2), secondary.slice(2)] : [secondary];
  const isMainShort = main.every(
    ({ value, unit = '' }) => value.length <= 5 && value.length + unit.length <= 10,
  );
  return (
    <Column gap={12} style={styles.dashboard}>
      <RecorderHeader activity={activity} />
      <RecorderBanners metrics={metrics} />
      {isPowerRide ? (
        <PowerHero metrics={metrics} tile={power} />
      ) : (
        <TimeHero metrics={metrics} tile={time} />
      )}
      <Column>
        <Divider />
        <TileRow tiles={main} variant={isMainShort ? 'display3' : 'display4'} />
        <Divider />
        <DividedList>
          {secondaryRows.map((tiles, index) => (
            <TileRow key={index} tiles={tiles} variant={tiles.length === 1 ? 'display4' : 'title1'} />
          ))}
        </DividedList>
        <Divider />
      </Column>
      <Column gap={12} style={styles.history}>
        {!hasDistance && <HeartRateChart metrics={metrics} />}
        {(hasDistance || laps.length > 0) && <LiveSplits metrics={metrics} units={units} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  dashboard: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  hero: { flexGrow: 2 },
  powerTotals: { paddingBottom: 6 },
  history: { flexGrow: 1, minHeight: 96 },
});
