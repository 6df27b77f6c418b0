import { sum } from '@tracker/core';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { IconCircle } from '../../ui/icon';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/theme';
import { MAX_SIGNAL_LEVEL, type NearbySensor } from './sensor-scan';

const SIZE = 196;
const CENTER = SIZE / 2;
const INNER_RADIUS = 48;
const OUTER_RADIUS = 92;
const RINGS = [
  { radius: OUTER_RADIUS, strokeOpacity: 0.18 },
  { radius: 70, strokeOpacity: 0.32 },
  { radius: INNER_RADIUS, strokeOpacity: 0.5 },
];
const PULSE_DURATION_MS = 2400;
/** Multiples of this angle spread evenly around a circle. */
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

/** A stronger signal is nearer the centre. The angle depends only on `id`, so it is stable. */
function getMarkerPosition({ id, signalLevel }: NearbySensor): { cx: number; cy: number } {
  const idHash = sum(id.split('').map((character) => character.charCodeAt(0)));
  const angle = GOLDEN_ANGLE_RAD * idHash;
  const distanceFraction = (MAX_SIGNAL_LEVEL - (signalLevel ?? MAX_SIGNAL_LEVEL)) / (MAX_SIGNAL_LEVEL - 1);
  const radius = INNER_RADIUS + distanceFraction * (OUTER_RADIUS - INNER_RADIUS);
  return { cx: CENTER + radius * Math.cos(angle), cy: CENTER + radius * Math.sin(angle) };
}

function Pulse(): ReactNode {
  const { accent } = useColors();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withRepeat(withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.out(Easing.quad) }), -1),
    );
  }, [progress]);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.3 * (1 - progress.get()),
    transform: [{ scale: 0.28 + 0.66 * progress.get() }],
  }));
  return <Animated.View style={[styles.pulse, { backgroundColor: accent }, pulseStyle]} />;
}

interface ScanRadarProps {
  icon: LucideIcon;
  isScanning: boolean;
  sensors: readonly NearbySensor[];
}

export function ScanRadar({ icon, isScanning, sensors }: ScanRadarProps): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const ringColor = isScanning ? colors.accent : colors.borderStrong;
  return (
    <View aria-hidden style={styles.radar}>
      {isScanning && !isMotionReduced && <Pulse />}
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {RINGS.map(({ radius, strokeOpacity }) => (
          <Circle
            key={radius}
            cx={CENTER}
            cy={CENTER}
            r={radius}
            fill={ringColor}
            fillOpacity={isScanning ? 0.05 : 0}
            stroke={ringColor}
            strokeOpacity={strokeOpacity}
          />
        ))}
        {sensors.map((sensor) => (
          <Circle key={sensor.id} {...getMarkerPosition(sensor)} r={4.5} fill={colors.textPrimary} />
        ))}
      </Svg>
      <IconCircle
        icon={icon}
        size={56}
        color={isScanning ? 'onAccent' : 'textPrimary'}
        background={isScanning ? 'accent' : 'surfaceRaised'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  radar: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  pulse: { position: 'absolute', width: SIZE, height: SIZE, borderRadius: RADII.pill },
});
