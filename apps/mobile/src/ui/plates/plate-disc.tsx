import type { WeightUnit } from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../text';
import { useColors } from '../theme/theme';
import { getPlateStyle, MAX_PLATE_RADIUS, shadeColor } from './plate-styles';

interface PlateDiscProps {
  weight: number;
  unit: WeightUnit;
  /** The diameter of the largest plate. */
  maxSize?: number;
}

/** A plate seen from the front. */
export function PlateDisc({ weight, unit, maxSize = 54 }: PlateDiscProps): ReactNode {
  const { borderStrong } = useColors();
  const { color, labelColor, radius } = getPlateStyle(weight, unit);
  const size = maxSize * (0.58 + (0.42 * radius) / MAX_PLATE_RADIUS);
  const fontSize = size * (String(weight).length > 3 ? 0.34 : 0.4);
  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Circle
          r={49}
          fill={shadeColor(color, -0.14)}
          stroke={borderStrong}
          strokeOpacity={0.6}
          strokeWidth={2}
        />
        <Circle r={39} fill={color} stroke={shadeColor(color, 0.3)} strokeWidth={2} />
      </Svg>
      <Text variant="title3" allowFontScaling={false} style={{ color: labelColor, fontSize }}>
        {weight}
      </Text>
    </View>
  );
}
