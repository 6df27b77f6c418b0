import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from './theme/theme';

export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 30 30">
      <Rect width={30} height={30} rx={9} fill={colors.accent} />
      <Path d="M10 9.5v11M20 9.5v11" stroke={colors.onAccent} strokeWidth={3.2} strokeLinecap="round" />
      <Path
        d="M6 12.5v5M24 12.5v5M6 15h18"
        stroke={colors.onAccent}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
