import { clamp } from '@tracker/core';
import type { ReactNode } from 'react';
import { Circle, G, Line, Rect, Text as SvgText } from 'react-native-svg';
import type { ColorName } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { TEXT_VARIANTS } from '../theme/typography';
import type { ChartPoint } from './chart-scale';

const AXIS_FONT = { fontSize: 11, fontFamily: TEXT_VARIANTS.caption.style.fontFamily };
const MARKER_FONT = { fontSize: 15, fontFamily: TEXT_VARIANTS.tableValue.style.fontFamily };
/** SVG text cannot be measured before it is drawn, so label widths are estimated from this. */
const MARKER_CHARACTER_WIDTH = 8;
const MARKER_LABEL_OFFSET = 11;

/** The size of the plotting area, and the conversion from data to points within it. */
export interface Plot {
  width: number;
  height: number;
  getLeft: (x: number) => number;
  getTop: (y: number) => number;
}

export interface ChartMarker extends ChartPoint {
  label?: string;
  color: ColorName;
}

/** A shaded area from `startX` to the right edge. */
export interface ChartBand {
  startX: number;
  label: string;
}

interface GridLayerProps {
  plot: Plot;
  ticks: readonly number[];
  /** The right edge of the tick labels. */
  labelRight: number;
  formatY: (y: number) => string;
}

export function GridLayer({ plot, ticks, labelRight, formatY }: GridLayerProps): ReactNode {
  const colors = useColors();
  return ticks.map((tick) => {
    const top = plot.getTop(tick);
    return (
      <G key={tick}>
        <Line
          x2={plot.width}
          y1={top}
          y2={top}
          stroke={colors.borderStrong}
          strokeOpacity={0.4}
          strokeDasharray={[2, 4]}
        />
        <SvgText
          {...AXIS_FONT}
          x={labelRight}
          y={clamp(top + 4, AXIS_FONT.fontSize, plot.height)}
          textAnchor="end"
          fill={colors.textTertiary}
        >
          {formatY(tick)}
        </SvgText>
      </G>
    );
  });
}

export function BandLayer({ plot, band }: { plot: Plot; band: ChartBand }): ReactNode {
  const colors = useColors();
  const left = clamp(plot.getLeft(band.startX), 0, plot.width);
  const width = plot.width - left;
  const fitsLabel = width > band.label.length * AXIS_FONT.fontSize * 0.6;
  return (
    <>
      <Rect
        x={left}
        width={width}
        height={plot.height}
        rx={RADII.cell}
        fill={colors.textPrimary}
        fillOpacity={0.05}
      />
      {fitsLabel && (
        <SvgText
          {...AXIS_FONT}
          x={left + width / 2}
          y={plot.height - 8}
          textAnchor="middle"
          fill={colors.textTertiary}
        >
          {band.label}
        </SvgText>
      )}
    </>
  );
}

/** Where two labels would overlap, only the earlier marker keeps its label. */
export function MarkerLayer({ plot, markers }: { plot: Plot; markers: readonly ChartMarker[] }): ReactNode {
  const colors = useColors();
  const labels = markers.map((marker) => {
    const halfWidth = ((marker.label?.length ?? 0) * MARKER_CHARACTER_WIDTH) / 2;
    return {
      marker,
      halfWidth,
      centerX: clamp(plot.getLeft(marker.x), halfWidth, plot.width - halfWidth),
      baseline: Math.max(MARKER_FONT.fontSize, plot.getTop(marker.y) - MARKER_LABEL_OFFSET),
    };
  });
  return labels.map(({ marker, halfWidth, centerX, baseline }, index) => {
    const isCovered = labels
      .slice(0, index)
      .some(
        (other) =>
          other.halfWidth > 0 &&
          Math.abs(other.centerX - centerX) < other.halfWidth + halfWidth &&
          Math.abs(other.baseline - baseline) < MARKER_FONT.fontSize,
      );
    return (
      <G key={index} fill={colors[marker.color]}>
        <Circle
          cx={plot.getLeft(marker.x)}
          cy={plot.getTop(marker.y)}
          r={5}
          stroke={colors.background}
          strokeWidth={2}
        />
        {!isCovered && (
          <SvgText {...MARKER_FONT} x={centerX} y={baseline} textAnchor="middle">
            {marker.label}
          </SvgText>
        )}
      </G>
    );
  });
}

export function CursorLayer({ plot, point }: { plot: Plot; point: ChartPoint }): ReactNode {
  const colors = useColors();
  const left = plot.getLeft(point.x);
  return (
    <>
      <Line x1={left} x2={left} y2={plot.height} stroke={colors.borderStrong} />
      <MarkerLayer plot={plot} markers={[{ x: point.x, y: point.y, color: 'textPrimary' }]} />
    </>
  );
}
