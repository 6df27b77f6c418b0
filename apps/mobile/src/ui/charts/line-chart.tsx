import { clamp } from '@tracker/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineGraph } from 'react-native-graph';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';
import { Row } from '../layout';
import { Text } from '../text';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';
import { TEXT_VARIANTS } from '../theme/typography';
import { findNearestPoint, getPaddedRange, getTicks, resampleValues, type ChartPoint } from './chart-scale';

/** react-native-graph spaces points by index, so the series is resampled to even steps. */
const SAMPLE_COUNT = 100;
const AXIS_WIDTH = 38;
const PLOT_PADDING = 6;
const X_LABEL_COUNT = 4;

export interface ChartMarker extends ChartPoint {
  label?: string;
  color: ColorName;
}

interface LineChartProps {
  /** At least one point, in ascending x order. Memoize it: a new array restarts the animation. */
  points: readonly ChartPoint[];
  /** The summary for screen readers. */
  label: string;
  formatX: (x: number) => string;
  formatY: (y: number) => string;
  /** The text shown for a point while the user scrubs; by default its formatted y and x. */
  formatPoint?: (point: ChartPoint) => string;
  height?: number;
  color?: ColorName;
  markers?: readonly ChartMarker[];
  hasXAxis?: boolean;
}

export function LineChart({
  points,
  label,
  formatX,
  formatY,
  formatPoint,
  height = 160,
  color = 'accent',
  markers = [],
  hasXAxis = true,
}: LineChartProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint | null>(null);
  const { xRange, graphRange, samples } = useMemo(() => {
    const range = { min: points[0]?.x ?? 0, max: points.at(-1)?.x ?? 0 };
    return {
      xRange: range,
      graphRange: { y: getPaddedRange(points.map((point) => point.y)) },
      samples: resampleValues(points, range, SAMPLE_COUNT).map((value, index) => ({
        value,
        date: new Date(index),
      })),
    };
  }, [points]);

  const xSpan = xRange.max - xRange.min;
  const plotWidth = Math.max(0, width - AXIS_WIDTH);
  const getLeft = (x: number): number =>
    PLOT_PADDING + (plotWidth - 2 * PLOT_PADDING) * (xSpan === 0 ? 0.5 : (x - xRange.min) / xSpan);
  const getTop = (y: number): number =>
    (height * (graphRange.y.max - y)) / (graphRange.y.max - graphRange.y.min);
  const xLabels = new Set(
    Array.from({ length: X_LABEL_COUNT }, (_, index) =>
      formatX(xRange.min + (xSpan * index) / (X_LABEL_COUNT - 1)),
    ),
  );
  const visibleMarkers: readonly ChartMarker[] = selectedPoint
    ? [
        {
          ...selectedPoint,
          color: 'textPrimary',
          label: formatPoint?.(selectedPoint) ?? `${formatY(selectedPoint.y)} · ${formatX(selectedPoint.x)}`,
        },
      ]
    : markers;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={{ height }}>
        {xSpan > 0 && plotWidth > 0 && (
          <LineGraph
            animated
            enablePanGesture
            panGestureDelay={120}
            SelectionDot={null}
            points={samples}
            range={graphRange}
            lineThickness={2}
            horizontalPadding={PLOT_PADDING}
            verticalPadding={0}
            color={colors[color]}
            gradientFillColors={[`${colors[color]}4D`, `${colors[color]}00`]}
            onPointSelected={({ date }) =>
              setSelectedPoint(
                findNearestPoint(points, xRange.min + (xSpan * date.getTime()) / (SAMPLE_COUNT - 1)),
              )
            }
            onGestureEnd={() => setSelectedPoint(null)}
            style={{ width: plotWidth, height }}
          />
        )}
        <View style={styles.overlay}>
          <Svg width={width} height={height}>
            {getTicks(graphRange.y, height < 120 ? 3 : 5).map((tick) => (
              <G key={tick}>
                <Line
                  x2={plotWidth}
                  y1={getTop(tick)}
                  y2={getTop(tick)}
                  stroke={colors.borderStrong}
                  strokeOpacity={0.4}
                  strokeDasharray={[2, 4]}
                />
                <SvgText
                  x={width}
                  y={clamp(getTop(tick) + 4, 10, height)}
                  textAnchor="end"
                  fontSize={11}
                  fontFamily={TEXT_VARIANTS.caption.style.fontFamily}
                  fill={colors.textTertiary}
                >
                  {formatY(tick)}
                </SvgText>
              </G>
            ))}
            {visibleMarkers.map(({ x, y, label: text = '', color: markerColor }, index) => (
              <G key={index}>
                <Circle
                  cx={getLeft(x)}
                  cy={getTop(y)}
                  r={5}
                  fill={colors[markerColor]}
                  stroke={colors.background}
                  strokeWidth={2}
                />
                <SvgText
                  x={clamp(getLeft(x), text.length * 4, plotWidth - text.length * 4)}
                  y={Math.max(12, getTop(y) - 11)}
                  textAnchor="middle"
                  fontSize={15}
                  fontFamily={TEXT_VARIANTS.tableValue.style.fontFamily}
                  fill={colors[markerColor]}
                >
                  {text}
                </SvgText>
              </G>
            ))}
          </Svg>
        </View>
      </View>
      {hasXAxis && (
        <Row justify={xLabels.size === 1 ? 'center' : 'space-between'} style={styles.xAxis}>
          {[...xLabels].map((text) => (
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
  overlay: { position: 'absolute', pointerEvents: 'none' },
  xAxis: { marginRight: AXIS_WIDTH, paddingTop: 6 },
});
