import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown, FadeOut, ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import type { Action } from './banner';
import { TextButton } from './button';
import { useEntrance } from './motion';
import { Text } from './text';
import { RADII, SCREEN_MARGIN } from './theme/metrics';
import { createStyles } from './theme/theme';

const TOAST_DURATION_MS = 8000;
/** Clears the rest timer, and the tab bar with a minimized session. */
const BOTTOM_OFFSET = 128;

const useToast = create<{ message: string; action?: Action } | null>(() => null);

export function showToast(message: string, action?: Action): void {
  useToast.setState({ message, action }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToast.setState(null, true);
}

/** Runs a local write. If storage refuses it, tells the user and returns false. */
export function attemptSave(save: () => void): boolean {
  try {
    save();
    return true;
  } catch (error) {
    console.error('A local write failed', error);
    showToast('That didn’t save. Free up some space on your phone and try again.');
    return false;
  }
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const entrance = useEntrance(FadeInDown.duration(220));
  const toast = useToast();
  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  function runAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <Animated.View
      role="alert"
      entering={entrance}
      exiting={FadeOut.duration(150).reduceMotion(ReduceMotion.Never)}
      style={[styles.toast, { bottom: bottom + BOTTOM_OFFSET }]}
    >
      <Text variant="bodyMedium" color="background" fill style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && <TextButton label={toast.action.label} color="background" onPress={runAction} />}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
    backgroundColor: colors.textPrimary,
  },
  message: { paddingVertical: 16 },
}));
