import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineGraph, type GraphPoint } from 'react-native-graph';
import Svg from 'react-native-svg';
import { Row } from '../layout';
import { Text } from '../text';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';
import {
  BandLayer,
  CursorLayer,
  GridLayer,
  MarkerLayer,
  type ChartBand,
  type ChartMarker,
  type Plot,
} from './chart-layers';
import {
  findExtremePoints,
  findNearestPoint,
  getPaddedRange,
  getRangeFraction,
  getRangeValue,
  getTicks,
  getXLabels,
  removeRoundedTicks,
  getSplineControlValues,
  resampleValues,
  type ChartPoint,
} from './chart-scale';
import { ChartTooltip } from './chart-tooltip';

export type { ChartMarker } from './chart-layers';

/** react-native-graph spaces values by index, and skips some of those that are less than 4 points apart. */
const SAMPLE_SPACING = 4;
const AXIS_WIDTH = 38;
const PLOT_PADDING = 6;
const SCRUB_DELAY_MS = 120;

interface LineChartProps<TPoint extends ChartPoint> {
  /** At least one point, in ascending x order. Memoize it: a new array restarts the animation. */
  points: readonly TPoint[];
  /** The summary for screen readers. */
  label: string;
  formatX: (x: number) => string;
  formatY: (y: number) => string;
  /** The text shown for one of `points` while the user scrubs; by default its formatted y and x. */
  formatPoint?: (point: TPoint) => string;
  height?: number;
  color?: ColorName;
  /** The most important first. */
  markers?: readonly ChartMarker[];
  band?: ChartBand;
  hasXAxis?: boolean;
}

export function LineChart<TPoint extends ChartPoint>({
  points,
  label,
  formatX,
  formatY,
  formatPoint = ({ x, y }): string => `${formatY(y)} · ${formatX(x)}`,
  height = 160,
  color = 'accent',
  markers = [],
  band,
  hasXAxis = true,
}: LineChartProps<TPoint>): ReactNode {
  const lineColor = useColors()[color];
  const [width, setWidth] = useState(0);
  const [scrubbedSample, setScrubbedSample] = useState<GraphPoint | null>(null);
  const plotWidth = Math.max(0, width - AXIS_WIDTH);
  const lineWidth = plotWidth - 2 * PLOT_PADDING;
  const sampleCount = Math.max(2, Math.floor(lineWidth / SAMPLE_SPACING));

  // The graph restarts its animations and gesture reactions whenever a prop changes identity.
  const endScrubbing = useCallback(() => setScrubbedSample(null), []);
  const gradientColors = useMemo(() => [`${lineColor}4D`, `${lineColor}00`], [lineColor]);
  const { xRange, graphRange, samples } = useMemo(() => {
    const range = { min: points[0]?.x ?? 0, max: points.at(-1)?.x ?? 0 };
    const values = resampleValues(points, range, sampleCount, findExtremePoints(points));
    return {
      xRange: range,
      graphRange: { y: getPaddedRange(points.map((point) => point.y)) },
      samples: getSplineControlValues(values).map((value, index) => ({ value, date: new Date(index) })),
    };
  }, [points, sampleCount]);

  const plot: Plot = {
    width: plotWidth,
    height,
    getLeft: (x) => PLOT_PADDING + lineWidth * getRangeFraction(x, xRange),
    getTop: (y) => height * (1 - getRangeFraction(y, graphRange.y)),
  };
  const hasLine = xRange.max > xRange.min;
  const visibleMarkers =
    hasLine || markers.length > 0 ? markers : points.map(({ x, y }) => ({ x, y, color }));
  const ticks = removeRoundedTicks(getTicks(graphRange.y, height < 120 ? 4 : 5), formatY);
  const xLabels = getXLabels(xRange, formatX);
  const scrubbedPoint =
    scrubbedSample &&
    findNearestPoint(points, getRangeValue(scrubbedSample.date.getTime() / (sampleCount - 1), xRange));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={{ height }}>
        {hasLine && lineWidth > 0 && (
          <LineGraph
            animated
            enablePanGesture
            panGestureDelay={SCRUB_DELAY_MS}
            SelectionDot={null}
            points={samples}
            range={graphRange}
            lineThickness={2}
            horizontalPadding={PLOT_PADDING}
            verticalPadding={0}
            color={lineColor}
            gradientFillColors={gradientColors}
            onPointSelected={setScrubbedSample}
            onGestureEnd={endScrubbing}
            style={styles.graph}
          />
        )}
        <View style={styles.overlay}>
          <Svg width={width} height={height}>
            {band && <BandLayer plot={plot} band={band} />}
            <GridLayer plot={plot} ticks={ticks} labelRight={width} formatY={formatY} />
            {scrubbedPoint ? (
              <CursorLayer plot={plot} point={scrubbedPoint} />
            ) : (
              <MarkerLayer plot={plot} markers={visibleMarkers} />
            )}
          </Svg>
        </View>
        {scrubbedPoint && (
          <ChartTooltip
            text={formatPoint(scrubbedPoint)}
            fraction={getRangeFraction(scrubbedPoint.x, xRange)}
          />
        )}
      </View>
      {hasXAxis && (
        <Row justify={xLabels.length === 1 ? 'center' : 'space-between'} style={styles.xAxis}>
          {xLabels.map((text) => (
            <Text key={text} variant="label" color="textTertiary" maxFontSizeMultiplier={1.3}>
              {text}
            </Text>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { flex: 1, marginRight: AXIS_WIDTH },
  overlay: { position: 'absolute', pointerEvents: 'none' },
  xAxis: { marginRight: AXIS_WIDTH, paddingTop: 6 },
});
