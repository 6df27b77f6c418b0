import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from './theme/colors';
import { useColors } from './theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  isFilled,
  strokeWidth = 2,
}: IconProps): ReactNode {
  const value = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={value} fill={isFilled ? value : 'none'} strokeWidth={strokeWidth} />
    </View>
  );
}

interface IconCircleProps extends Pick<IconProps, 'icon' | 'size' | 'color'> {
  background?: ColorName;
}

export function IconCircle({
  icon,
  size = 40,
  color,
  background = 'surfaceRaised',
}: IconCircleProps): ReactNode {
  const backgroundColor = useColors()[background];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} size={size / 2} color={color} />
    </View>
  );
}
