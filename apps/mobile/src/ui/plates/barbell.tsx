import type { WeightUnit } from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeInRight, LayoutAnimationConfig } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useEntrance } from '../motion';
import { DARK_COLORS } from '../theme/colors';
import {
  COLLAR_THICKNESS,
  getKnurlingPath,
  mirrorSpan,
  computePlateLayouts,
  SHAFT_END,
  SLEEVE_END,
  SLEEVE_START,
  VIEW_HEIGHT,
  VIEW_WIDTH,
} from './barbell-geometry';
import { Cylinder, Face, FloorShadows, Plate } from './barbell-parts';

const SHAFT_RADIUS = 14;
const SLEEVE_RADIUS = 24;
const SHOULDER_RADIUS = 38;
const COLLAR_RADIUS = 46;
const KNURLING_PATH = [
  { from: -450, to: -180 },
  { from: -60, to: 60 },
  { from: 170, to: 440 },
]
  .map((span) => getKnurlingPath(span, SHAFT_RADIUS))
  .join('');
const PLATE_ENTRANCE = FadeInRight.springify().mass(1).damping(18).stiffness(260);

interface BarbellProps {
  /** The plates of one side. */
  plates: readonly number[];
  unit: WeightUnit;
  /** The part of the drawing to show. */
  viewBox?: string;
  style: StyleProp<ViewStyle>;
}

/** A loaded bar in perspective, painted far to near. Each near plate is its own layer, so that it can slide on. */
export function Barbell({
  plates,
  unit,
  viewBox = `0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`,
  style,
}: BarbellProps): ReactNode {
  const plateEntrance = useEntrance(PLATE_ENTRANCE);
  const plateLayouts = computePlateLayouts(plates, unit);
  const platesEnd = plateLayouts.at(-1)?.to;
  const collar = platesEnd === undefined ? null : { from: platesEnd, to: platesEnd + COLLAR_THICKNESS };
  const layerProps = { width: '100%', height: '100%', viewBox, style: StyleSheet.absoluteFill };
  const description = collar
    ? `Bar with ${plateLayouts.map(({ weight }) => weight).join(', ')} ${unit} on each side`
    : 'Empty bar';
  return (
    <View accessible role="img" aria-label={description} style={style}>
      <Svg {...layerProps}>
        {collar && <FloorShadows />}
        <Cylinder from={-1010} to={-SLEEVE_START} radius={SLEEVE_RADIUS} />
        {collar && <Cylinder {...mirrorSpan(collar)} radius={COLLAR_RADIUS} />}
        {[...plateLayouts].reverse().map((plate) => (
          <Plate key={plate.key} plate={{ ...plate, ...mirrorSpan(plate) }} />
        ))}
        <Cylinder from={-SLEEVE_START} to={-SHAFT_END} radius={SHOULDER_RADIUS} />
        <Cylinder from={-SHAFT_END} to={SHAFT_END} radius={SHAFT_RADIUS} />
        <Path d={KNURLING_PATH} stroke={DARK_COLORS.surfaceRaised} strokeOpacity={0.45} strokeWidth={0.55} />
        <Cylinder from={SHAFT_END} to={SLEEVE_START} radius={SHOULDER_RADIUS} />
      </Svg>
      <LayoutAnimationConfig skipEntering>
        {plateLayouts.map((plate) => (
          <Animated.View key={plate.key} entering={plateEntrance} style={StyleSheet.absoluteFill}>
            <Svg {...layerProps}>
              <Plate plate={plate} />
            </Svg>
          </Animated.View>
        ))}
      </LayoutAnimationConfig>
      <Svg {...layerProps}>
        {collar && <Cylinder {...collar} radius={COLLAR_RADIUS} />}
        <Cylinder from={collar?.to ?? SLEEVE_START} to={SLEEVE_END} radius={SLEEVE_RADIUS} />
        <Face position={SLEEVE_END} radius={16} colors={[DARK_COLORS.accent, DARK_COLORS.accent]} />
      </Svg>
    </View>
  );
}
