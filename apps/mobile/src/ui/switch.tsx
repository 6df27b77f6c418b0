import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { SELECTION_TRANSITION } from './motion';
import { Pressable } from './pressable';
import { useSelectionFeedback } from './selection-feedback';
import { LIGHT_COLORS } from './theme/colors';
import { RADII, TOUCH_TARGET } from './theme/metrics';
import { createStyles } from './theme/theme';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  const styles = useStyles();
  const playFeedback = useSelectionFeedback();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? 20 : 0, { duration: 150 }) }],
  }));

  function toggleValue(): void {
    playFeedback();
    onChange(!isOn);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={toggleValue}
      style={styles.target}
    >
      <Animated.View style={[styles.track, isOn && styles.activeTrack, SELECTION_TRANSITION]}>
        <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  track: { width: 51, padding: 2, borderRadius: RADII.pill, backgroundColor: colors.borderStrong },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 27, height: 27, borderRadius: RADII.pill, backgroundColor: LIGHT_COLORS.surface },
  activeThumb: { backgroundColor: colors.onAccent },
}));
