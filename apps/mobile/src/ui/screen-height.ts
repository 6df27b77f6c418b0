import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_SAFE_HEIGHT = 700;

/** Returns the window's height between the status bar and the home bar. */
export function useSafeHeight(): number {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom;
}

/** True when optional content would push a screen's main action out of view. */
export function useIsShortScreen(): boolean {
  return useSafeHeight() < MIN_REGULAR_SAFE_HEIGHT;
}
