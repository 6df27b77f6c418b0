import {
  formatCardioReading,
  formatDuration,
  formatElevation,
  formatInteger,
  formatPaceOrSpeed,
  getMedian,
  getTrackSeries,
  HOUR_SEC,
  isPoolSwim,
  joinQuantity,
  METRES_PER_UNIT,
  roundToDecimals,
  type CardioEntry,
  type CardioUnits,
  type SeriesPoint,
  type Track,
  type TrackSeries,
} from '@tracker/core';
import { useMemo, type ReactNode } from 'react';
import { LineChart } from '../../ui/charts/line-chart';
import type { ColorName } from '../../ui/theme/colors';
import { DetailSection } from './detail-section';
import { useCardioUnits } from './use-cardio-units';

const POINT_COUNT = 100;
const CHART_HEIGHT = 76;

interface Chart {
  title: string;
  detail: string;
  color: ColorName;
  points: SeriesPoint[];
  formatY: (y: number) => string;
}

function createSpeedChart(speeds: SeriesPoint[], units: CardioUnits): Chart {
  const speedsMps = speeds.map(({ y }) => y);
  const best = joinQuantity(formatPaceOrSpeed(Math.max(0, ...speedsMps), units));
  const { pace } = units;
  if (!pace) {
    const points = speeds.map(({ x, y }) => ({
      x,
      y: roundToDecimals((y * HOUR_SEC) / METRES_PER_UNIT[units.split], 1),
    }));
    return {
      title: 'Speed',
      detail: `best ${best}`,
      color: 'accent',
      points,
      formatY: (y) => String(roundToDecimals(y, 1)),
    };
  }
  // Pace is negated so that faster is higher, and limited so that one stop does not flatten the rest.
  const minSpeedMps = (getMedian(speedsMps) ?? 0) / 2;
  const points = speeds.map(({ x, y }) => ({ x, y: -Math.round(pace.distanceM / Math.max(y, minSpeedMps)) }));
  return {
    title: 'Pace',
    detail: `best ${best}`,
    color: 'accent',
    points,
    formatY: (y) => formatDuration(-y),
  };
}

function listCharts(entry: CardioEntry, series: TrackSeries, units: CardioUnits): Chart[] {
  const charts: Chart[] = [
    createSpeedChart(isPoolSwim(entry) ? [] : series.speedMps, units),
    {
      title: 'Heart rate',
      detail: `avg ${formatCardioReading(entry.avgHr)} · max ${formatCardioReading(entry.maxHr)} bpm`,
      color: 'danger',
      points: series.heartRateBpm,
      formatY: formatInteger,
    },
    {
      title: 'Power',
      detail: `avg ${formatCardioReading(entry.avgPowerW)} · max ${formatCardioReading(entry.maxPowerW)} W`,
      color: 'warning',
      points: series.powerW,
      formatY: formatInteger,
    },
    {
      title: 'Elevation',
      detail: `${joinQuantity(formatElevation(entry.elevationGainM, units))} climbed`,
      color: 'textSecondary',
      points: series.altM.map(({ x, y }) => ({
        x,
        y: roundToDecimals(y / METRES_PER_UNIT[units.elevation], 1),
      })),
      formatY: formatInteger,
    },
  ];
  return charts.filter(({ points }) => points.length > 1);
}

/** One chart for each of pace or speed, heart rate, power and elevation that the track has. */
export function TrackCharts({ entry, track }: { entry: CardioEntry; track: Track }): ReactNode {
  const units = useCardioUnits(entry);
  const series = useMemo(() => getTrackSeries(track, POINT_COUNT), [track]);
  const charts = useMemo(() => listCharts(entry, series, units), [entry, series, units]);
  const formatDistance = (distanceM: number): string =>
    `${roundToDecimals(distanceM / METRES_PER_UNIT[units.split], 1)} ${units.split}`;
  return charts.map(({ title, detail, ...chart }, index) => (
    <DetailSection key={title} title={title} detail={detail} titleVariant="bodyStrong">
      <LineChart
        {...chart}
        label={`${title}: ${detail}`}
        height={CHART_HEIGHT}
        hasXAxis={index === charts.length - 1}
        formatX={series.axis === 'distance' ? formatDistance : formatDuration}
      />
    </DetailSection>
  ));
}
