import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { FontSource } from 'expo-font';
import { useWindowDimensions, type TextStyle } from 'react-native';

export const FONT_SOURCES = {
  BarlowSemiCondensed_600SemiBold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
} satisfies Record<string, FontSource>;

interface TextVariant {
  style: TextStyle;
  /** The limit on the system's text size setting. */
  maxScale: number;
}

function createBarlowVariant(fontSize: number, lineHeight: number, maxScale: number): TextVariant {
  return {
    style: {
      fontFamily: 'BarlowSemiCondensed_600SemiBold',
      fontVariant: ['tabular-nums'],
      fontSize,
      lineHeight,
    },
    maxScale,
  };
}

function createInterVariant(
  fontFamily: keyof typeof FONT_SOURCES,
  fontSize: number,
  lineHeight: number,
  extraStyle?: TextStyle,
): TextVariant {
  return { style: { fontFamily, fontSize, lineHeight, ...extraStyle }, maxScale: 2 };
}

export const TEXT_VARIANTS = {
  display1: createBarlowVariant(96, 96, 1.3),
  display2: createBarlowVariant(72, 72, 1.3),
  display3: createBarlowVariant(56, 56, 1.3),
  display4: createBarlowVariant(44, 46, 1.3),
  largeTitle: createBarlowVariant(34, 38, 1.6),
  title1: createBarlowVariant(28, 32, 1.6),
  title2: createBarlowVariant(24, 27, 1.6),
  title3: createBarlowVariant(20, 23, 1.6),
  tableValue: createBarlowVariant(17, 19, 2),
  tableValueSmall: createBarlowVariant(15, 17, 2),
  headline: createInterVariant('Inter_600SemiBold', 17, 23),
  input: createInterVariant('Inter_400Regular', 17, 23),
  body: createInterVariant('Inter_400Regular', 15, 20),
  bodyMedium: createInterVariant('Inter_500Medium', 15, 20),
  bodyStrong: createInterVariant('Inter_600SemiBold', 15, 20),
  footnote: createInterVariant('Inter_400Regular', 13, 18),
  footnoteStrong: createInterVariant('Inter_600SemiBold', 13, 18),
  caption: createInterVariant('Inter_400Regular', 12, 16),
  captionStrong: createInterVariant('Inter_600SemiBold', 12, 16),
  label: createInterVariant('Inter_500Medium', 11, 14),
  overline: createInterVariant('Inter_600SemiBold', 11, 14, {
    textTransform: 'uppercase',
    letterSpacing: 0.8,
  }),
};

export type TextVariantName = keyof typeof TEXT_VARIANTS;

/** True above 130% text size, where rows stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
