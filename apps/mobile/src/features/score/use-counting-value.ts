import { useEffect, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const COUNT_TIMING = { duration: 800, easing: Easing.out(Easing.cubic) };

/** Starts at `initialValue` and counts to each new `value` on the UI thread. */
export function useCountingValue(value: number, initialValue: number): SharedValue<number> {
  const countingValue = useSharedValue(initialValue);
  useEffect(() => {
    countingValue.set(withTiming(value, COUNT_TIMING));
  }, [countingValue, value]);
  return countingValue;
}

/** Like `useCountingValue`, but re-renders the calling component at each integer. */
export function useCountingInteger(value: number, initialValue: number): number {
  const countingValue = useCountingValue(value, initialValue);
  const [integer, setInteger] = useState(initialValue);
  useAnimatedReaction(
    () => Math.round(countingValue.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setInteger, current);
    },
  );
  return useReducedMotion() ? value : integer;
}
