import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../theme/theme';

/** Fades the top of a map into the background, so that the status bar stays readable. */
export function MapFade({ height }: { height: number }): ReactNode {
  const { background } = useColors();
  const gradientId = useId();
  return (
    <View style={{ position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' }}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0.95} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
