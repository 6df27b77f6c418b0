import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';
import { Column, DividedList, Row } from './layout';
import { RADII } from './theme/metrics';
import { useColors } from './theme/theme';

const SKELETON_DELAY_MS = 300;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({ width, height, radius = RADII.cell }: SkeletonBlockProps): ReactNode {
  const { surfaceRaised } = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: surfaceRaised }} />;
}

/** Fades its children in after a delay, so that a quick load shows no skeleton. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      entering={FadeIn.delay(SKELETON_DELAY_MS).reduceMotion(ReduceMotion.Never)}
      style={{ gap: 16 }}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonRows({ count }: { count: number }): ReactNode {
  return (
    <DividedList>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap={12} style={{ paddingVertical: 9 }}>
          <SkeletonBlock width={40} height={40} radius={RADII.pill} />
          <Column gap={8} fill>
            <SkeletonBlock width="50%" height={14} />
            <SkeletonBlock width="72%" height={10} />
          </Column>
          <SkeletonBlock width={56} height={18} />
        </Row>
      ))}
    </DividedList>
  );
}
