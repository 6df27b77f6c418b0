import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export const IsDarkThemeContext = createContext(true);

export function useIsDarkTheme(): boolean {
  return use(IsDarkThemeContext);
}

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that selects the style sheet of the current theme. */
export function createStyles<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  getStyles: (colors: Colors) => TStyles,
): () => TStyles {
  const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));
  const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
