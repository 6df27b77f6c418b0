// With Reduce Motion, Reanimated skips every animation. These hooks substitute a short fade.
import { useCallback } from 'react';
import type { ViewStyle } from 'react-native';
import {
  FadeIn,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
  type AnimatedStyle,
  type BaseAnimationBuilder,
  type CSSTransitionProperties,
} from 'react-native-reanimated';

const FADE_TIMING = { duration: 150, reduceMotion: ReduceMotion.Never };
const FADE_ENTRANCE = FadeIn.duration(FADE_TIMING.duration).reduceMotion(ReduceMotion.Never);
const FADE_START_OPACITY = 0.3;
const SHAKE_OFFSETS = [-6, 6, -4, 0];
const PULSE_SCALE = 1.15;

/** Add to the style of an animated view whose colours show that it is selected. */
export const SELECTION_TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['backgroundColor', 'borderColor'],
  transitionDuration: FADE_TIMING.duration,
};

/** Returns the `entering` animation of a view. */
export function useEntrance(animation: BaseAnimationBuilder): BaseAnimationBuilder {
  return useReducedMotion() ? FADE_ENTRANCE : animation;
}

interface FeedbackAnimation {
  animatedStyle: AnimatedStyle<ViewStyle>;
  playAnimation: () => void;
}

/** An animation that plays once on each call and leaves its view unchanged. */
export function useFeedbackAnimation(preferredKind: 'fade' | 'shake' | 'pulse'): FeedbackAnimation {
  const kind = useReducedMotion() ? 'fade' : preferredKind;
  const opacity = useSharedValue(1);
  const offset = useSharedValue(0);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: offset.get() }, { scale: scale.get() }],
  }));
  const playAnimation = useCallback(() => {
    if (kind === 'shake') {
      offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 50 }))));
    } else if (kind === 'pulse') {
      scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: 250 }), 4, true));
    } else {
      opacity.set(FADE_START_OPACITY);
      opacity.set(withTiming(1, FADE_TIMING));
    }
  }, [kind, opacity, offset, scale]);
  return { animatedStyle, playAnimation };
}
