import type { ReactNode } from 'react';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { useColors } from '../../ui/theme/theme';

export function EmptyBarIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Svg width="100%" height={124} viewBox="-160 -62 320 124">
      <Rect x={-82} y={-3} width={164} height={6} fill={colors.borderStrong} />
      {[1, -1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Line x1={18} x2={70} stroke={colors.textSecondary} strokeWidth={6} strokeDasharray={[1, 2]} />
          <Rect x={84} y={-6} width={72} height={12} rx={3} fill={colors.textSecondary} />
          <Rect x={78} y={-13} width={8} height={26} rx={2} fill={colors.textPrimary} />
          <Rect
            x={89}
            y={-56}
            width={19}
            height={112}
            rx={6}
            fill={colors.accent}
            fillOpacity={0.14}
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeDasharray={[4, 4]}
          />
          <Rect
            x={112}
            y={-42}
            width={14}
            height={84}
            rx={5}
            fill="none"
            stroke={colors.borderStrong}
            strokeWidth={1.5}
            strokeDasharray={[4, 4]}
          />
        </G>
      ))}
    </Svg>
  );
}
