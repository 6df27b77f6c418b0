import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type CSSTransitionProperties,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);
const PRESS_TIMING = { duration: 80, reduceMotion: ReduceMotion.Never };

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle | CSSTransitionProperties>;
}

/** The base of every control: it shrinks and dims while pressed. */
export function Pressable({ style, role = 'button', ...props }: PressableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const scaleLoss = useReducedMotion() ? 0 : 0.03;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - scaleLoss * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      role={role}
      style={[style, pressStyle]}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      {...props}
    />
  );
}
