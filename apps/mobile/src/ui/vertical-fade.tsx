import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { ColorName } from './theme/colors';
import { useColors } from './theme/theme';

/** Fills its parent with `color`, from `topOpacity` at the top to transparent at the bottom. */
export function VerticalFade({ color, topOpacity }: { color: ColorName; topOpacity: number }): ReactNode {
  const stopColor = useColors()[color];
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={stopColor} stopOpacity={topOpacity} />
          <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
