import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useAccountManager } from '../../data/account/account-context';
import { DARK_COLORS, LIGHT_COLORS } from '../../ui/theme/colors';
import { IsDarkThemeContext } from '../../ui/theme/theme';

const DARK_NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: DARK_COLORS.background },
};
const LIGHT_NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.background },
};

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useStore(useAccountManager().preferences, (preferences) => preferences.appearance);
  const systemScheme = useColorScheme();
  const isDarkTheme = (appearance === 'system' ? systemScheme : appearance) !== 'light';
  return (
    <IsDarkThemeContext value={isDarkTheme}>
      <StatusBar style={isDarkTheme ? 'light' : 'dark'} />
      <ThemeProvider value={isDarkTheme ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME}>
        {children}
      </ThemeProvider>
    </IsDarkThemeContext>
  );
}
