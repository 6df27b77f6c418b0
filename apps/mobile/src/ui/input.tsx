import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors, useIsDarkTheme } from './theme/theme';
import { TEXT_VARIANTS, type TextVariantName } from './theme/typography';

export const IsInSheetContext = createContext(false);

export interface InputProps extends TextInputProps {
  variant?: TextVariantName;
}

/** An unframed text input. Inside a sheet, it lifts the sheet above the keyboard. */
export function Input({ variant = 'input', style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const Component = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const {
    style: { fontFamily, fontSize },
    maxScale,
  } = TEXT_VARIANTS[variant];
  return (
    <Component
      maxFontSizeMultiplier={maxScale}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      keyboardAppearance={isDarkTheme ? 'dark' : 'light'}
      style={[styles.input, { fontFamily, fontSize, color: colors.textPrimary }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, minWidth: 0, includeFontPadding: false, outlineWidth: 0, outlineStyle: 'solid' },
});
