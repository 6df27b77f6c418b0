import { clampFraction } from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from './theme/colors';
import { RADII } from './theme/metrics';
import { useColors } from './theme/theme';

interface ProgressRingProps {
  fraction: number;
  size: number;
  strokeWidth: number;
  color?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color = 'accent',
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} />
        <Circle
          {...circle}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[circumference * clampFraction(fraction), circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      {children}
    </View>
  );
}

/** One step of a segmented progress bar; place several in a row. */
export function ProgressSegment({ color }: { color: ColorName }): ReactNode {
  const backgroundColor = useColors()[color];
  return <View style={{ flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor }} />;
}

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const colors = useColors();
  const percent = Math.round(100 * clampFraction(fraction));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={`${percent}%`}
      style={{ borderRadius: RADII.pill, backgroundColor: colors.border }}
    >
      <View
        style={{ width: `${percent}%`, height: 8, borderRadius: RADII.pill, backgroundColor: colors.accent }}
      />
    </View>
  );
}
