import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';
import { getPaddedRange, getRangeFraction } from './chart-scale';

const WIDTH = 50;
const HEIGHT = 24;
/** The scale spans at least this fraction of the highest value, so that small changes look small. */
const MIN_SPAN_FRACTION = 0.1;

/** A trend without axes. Renders nothing for fewer than two `values`. */
export function Sparkline({ values, color }: { values: readonly number[]; color: ColorName }): ReactNode {
  const stroke = useColors()[color];
  const gradientId = useId();
  if (values.length < 2) return null;
  const range = getPaddedRange([...values, Math.max(...values) * (1 - MIN_SPAN_FRACTION)]);
  const points = values
    .map(
      (value, index) =>
        `${(WIDTH * index) / (values.length - 1)},${HEIGHT * (1 - getRangeFraction(value, range))}`,
    )
    .join(' ');
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={stroke} stopOpacity={0.22} />
          <Stop offset={1} stopColor={stroke} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Polygon points={`0,${HEIGHT} ${points} ${WIDTH},${HEIGHT}`} fill={`url(#${gradientId})`} />
      <Polyline points={points} fill="none" stroke={stroke} strokeWidth={1.5} strokeLinejoin="round" />
    </Svg>
  );
}
