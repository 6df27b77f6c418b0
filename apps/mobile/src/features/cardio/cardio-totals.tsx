import {
  formatCardioDistance,
  formatDuration,
  formatElevation,
  formatInteger,
  formatPaceOrSpeed,
  formatPoolLength,
  getEffortSpeedMps,
  SECOND_MS,
  type CardioEntry,
  type CardioUnits,
  type Session,
} from '@tracker/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, type DimensionValue } from 'react-native';
import { Column, Divider, Row } from '../../ui/layout';
import { MetricTile } from '../../ui/metric';
import { useIsLargeText } from '../../ui/theme/typography';
import { getCadenceLabels } from './cadence-labels';
import { useCardioUnits } from './use-cardio-units';

/** The screen width that the main values need in display type, per character of value and unit. */
const DISPLAY_WIDTH_PER_CHARACTER = 21;

interface Tile {
  label: string;
  value: string;
  unit?: string;
}

function listSecondaryTiles(session: Session, entry: CardioEntry, units: CardioUnits): Tile[] {
  const { movingSec, elevationGainM, avgHr, avgPowerW, avgCadence, poolLengthM } = entry;
  const elapsedSec = ((session.endedAt ?? session.startedAt) - session.startedAt) / SECOND_MS;
  const tiles: Tile[] = [];
  if (movingSec !== null) tiles.push({ label: 'Moving', value: formatDuration(movingSec) });
  tiles.push({
    label: 'Elapsed',
    value: formatDuration(Math.max(Math.floor(elapsedSec), entry.durationSec)),
  });
  if (poolLengthM) tiles.push({ label: 'Pool', ...formatPoolLength(poolLengthM) });
  if (poolLengthM && entry.distanceM > 0)
    tiles.push({ label: 'Lengths', value: formatInteger(entry.distanceM / poolLengthM) });
  if (elevationGainM !== null) tiles.push({ label: 'Climb', ...formatElevation(elevationGainM, units) });
  if (avgHr !== null) tiles.push({ label: 'Avg heart', value: formatInteger(avgHr), unit: 'bpm' });
  if (avgPowerW !== null) tiles.push({ label: 'Avg power', value: formatInteger(avgPowerW), unit: 'W' });
  if (avgCadence !== null) tiles.push({ ...getCadenceLabels(entry.sport), value: formatInteger(avgCadence) });
  return tiles;
}

function getColumnWidth(tileCount: number, isLargeText: boolean): DimensionValue {
  if (isLargeText) return '50%';
  return tileCount === 4 ? '25%' : '33%';
}

export function CardioTotals({ session, entry }: { session: Session; entry: CardioEntry }): ReactNode {
  const units = useCardioUnits(entry);
  const secondaryTiles = listSecondaryTiles(session, entry, units);
  const columnWidth = getColumnWidth(secondaryTiles.length, useIsLargeText());
  const mainTiles = [
    { label: 'Distance', ...formatCardioDistance(entry.distanceM || null, units) },
    { label: 'Time', value: formatDuration(entry.durationSec), unit: '' },
    { label: units.pace ? 'Pace' : 'Speed', ...formatPaceOrSpeed(getEffortSpeedMps(entry), units) },
  ];
  const characterCount = mainTiles.map(({ value, unit }) => value + unit).join('').length;
  const isShort = characterCount * DISPLAY_WIDTH_PER_CHARACTER <= useWindowDimensions().width;
  return (
    <Column gap={12}>
      <Row gap={8} justify="space-between" wrap>
        {mainTiles.map((tile) => (
          <MetricTile key={tile.label} variant={isShort ? 'display4' : 'largeTitle'} {...tile} />
        ))}
      </Row>
      <Divider />
      <Row wrap style={{ rowGap: 12 }}>
        {secondaryTiles.map((tile) => (
          <Column key={tile.label} style={{ minWidth: columnWidth }}>
            <MetricTile variant="title3" {...tile} />
          </Column>
        ))}
      </Row>
      <Divider />
    </Column>
  );
}
