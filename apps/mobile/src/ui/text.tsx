import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './theme/colors';
import { useColors } from './theme/theme';
import { TEXT_VARIANTS, type TextVariantName } from './theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariantName;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const { style: variantStyle, maxScale } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[variantStyle, { color: colors[color], textAlign: align }, fill && { flex: 1 }, style]}
      {...props}
    />
  );
}
