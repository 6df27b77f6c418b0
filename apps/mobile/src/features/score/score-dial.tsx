import { MAX_SCORE, type ComponentValues } from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';
import type { TextVariantName } from '../../ui/theme/typography';
import { CORNER_RADIUS, DIAL_ARCS, FACE_RADIUS, getArcPath, type DialArc } from './dial-geometry';
import { useCountingInteger, useCountingValue } from './use-counting-value';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const TRACK_OPACITY = 0.2;
/** The dial has a fixed size, so the text in and around it scales no further than this. */
export const DIAL_MAX_FONT_SCALE = 1.3;

interface ComponentArcProps {
  arc: DialArc;
  size: number;
  value: number | null;
  initialValue: number | null;
}

function ComponentArc({ arc, size, value, initialValue }: ComponentArcProps): ReactNode {
  const { accent, border } = useColors();
  const countingValue = useCountingValue(value ?? 0, initialValue ?? 0);
  const fillProps = useAnimatedProps(() => ({
    d: getArcPath(arc, countingValue.get() / 100, size),
    opacity: Math.min(1, countingValue.get()),
  }));
  const trackColor = value === null ? border : accent;
  return (
    <G strokeWidth={2 * CORNER_RADIUS * size} strokeLinejoin="round">
      <G opacity={value === null ? 1 : TRACK_OPACITY}>
        <Path d={getArcPath(arc, 1, size)} fill={trackColor} stroke={trackColor} />
      </G>
      <AnimatedPath animatedProps={fillProps} fill={accent} stroke={accent} />
    </G>
  );
}

interface ScoreDialProps {
  size: number;
  values: ComponentValues;
  /** The values that the arcs count from when the dial appears. */
  initialValues?: ComponentValues;
  children: ReactNode;
}

export function ScoreDial({ size, values, initialValues = values, children }: ScoreDialProps): ReactNode {
  const { surface, border } = useColors();
  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle cx={size / 2} cy={size / 2} r={FACE_RADIUS * size} fill={surface} stroke={border} />
        {DIAL_ARCS.map((arc) => (
          <ComponentArc
            key={arc.component}
            arc={arc}
            size={size}
            value={values[arc.component]}
            initialValue={initialValues[arc.component]}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

interface ScoreTotalProps {
  total: number | null;
  /** The total that the number counts from when it appears. */
  initialTotal?: number | null;
  variant: TextVariantName;
}

export function ScoreTotal({ total, initialTotal = total, variant }: ScoreTotalProps): ReactNode {
  const countingTotal = useCountingInteger(total ?? 0, initialTotal ?? 0);
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={DIAL_MAX_FONT_SCALE}
      aria-label={total === null ? 'No score yet' : `Score ${total} of ${MAX_SCORE}`}
    >
      {total === null ? '—' : countingTotal}
    </Text>
  );
}

/** Hidden from screen readers, because `ScoreTotal` says the same. */
export function DialCaption({ children }: { children: string }): ReactNode {
  return (
    <Text aria-hidden variant="caption" color="textTertiary" maxFontSizeMultiplier={DIAL_MAX_FONT_SCALE}>
      {children}
    </Text>
  );
}
