import {
  addDays,
  countDaysBetween,
  DAY_MS,
  formatLocalDate,
  formatRecordValue,
  formatRelativeDate,
  formatSet,
  getRecordKind,
  RECORD_SCOPES,
  toLocalDate,
  type LocalDate,
} from '@tracker/core';
import { useMemo, type ReactNode } from 'react';
import type { ChartPoint } from '../../../ui/charts/chart-scale';
import { LineChart, type ChartMarker } from '../../../ui/charts/line-chart';
import { Card } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SCOPE_COLORS } from './scope-styles';
import { getTrendPoints, type TrendMetric, type TrendPoint } from './trend-metrics';
import type { ExerciseDetail } from './use-exercise-detail';

export const TWELVE_WEEK_DAYS = 84;
const CHART_HEIGHT = 200;

type DatedPoint = TrendPoint & ChartPoint;

function getAxisDatePattern(spanDays: number): string {
  if (spanDays > 365) return 'MMM yyyy';
  return spanDays > 150 ? 'MMM' : 'd MMM';
}

/** A date that holds the record of several scopes gets the marker of the widest. */
function getRecordMarkers(
  points: readonly DatedPoint[],
  { records, exercise, unit }: ExerciseDetail,
): ChartMarker[] {
  const markersByDate = new Map<LocalDate, ChartMarker>();
  for (const scope of RECORD_SCOPES) {
    const { best } = records[scope];
    const point = points.find(({ localDate }) => localDate === best?.localDate);
    if (!best || !point || markersByDate.has(point.localDate)) continue;
    const label = formatRecordValue(best.value, getRecordKind(exercise), unit).value;
    markersByDate.set(point.localDate, { x: point.x, y: point.y, label, color: SCOPE_COLORS[scope] });
  }
  return [...markersByDate.values()];
}

interface TrendChartProps {
  detail: ExerciseDetail;
  metric: TrendMetric;
  /** The number of days shown, today included; Infinity for all. */
  rangeDays: number;
}

export function TrendChart({ detail, metric, rangeDays }: TrendChartProps): ReactNode {
  const { exercise, unit, today, performances } = detail;
  const points = useMemo(() => {
    const inRange = performances.filter(
      ({ session }) => countDaysBetween(session.localDate, today) < rangeDays,
    );
    return getTrendPoints(inRange, metric).map((point): DatedPoint => ({
      ...point,
      x: Date.parse(point.localDate),
      y: point.value,
    }));
  }, [performances, metric, today, rangeDays]);
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) {
    return (
      <Card justify="center" style={{ minHeight: CHART_HEIGHT }}>
        <Text color="textSecondary" align="center">
          Nothing in this period. Choose a longer one.
        </Text>
      </Card>
    );
  }

  function describePoint({ value, set, localDate }: TrendPoint): string {
    const setText = set && formatSet(set, exercise.tracking, unit);
    const parts = new Set([metric.formatValue(value), setText, formatRelativeDate(localDate, today)]);
    return [...parts].filter(Boolean).join(' · ');
  }

  const datePattern = getAxisDatePattern((last.x - first.x) / DAY_MS);
  const bandStartX = Date.parse(addDays(today, 1 - TWELVE_WEEK_DAYS));
  const hasBand = metric.isRecordMeasure && first.x < bandStartX && bandStartX <= last.x;
  return (
    <LineChart
      points={points}
      height={CHART_HEIGHT}
      label={`${metric.title}: from ${metric.formatValue(first.value)} to ${metric.formatValue(last.value)}`}
      formatX={(x) => formatLocalDate(toLocalDate(x, 0), datePattern)}
      formatY={metric.formatTick}
      formatPoint={describePoint}
      markers={metric.isRecordMeasure ? getRecordMarkers(points, detail) : []}
      band={hasBand ? { startX: bandStartX, label: '12 weeks' } : undefined}
    />
  );
}
