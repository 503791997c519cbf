import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import {
  cancelAnimation,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/**
 * Returns a value that goes from 0 to 1 in `durationMs` and back, repeatedly, on the UI thread.
 * It stays at 0 under Reduce Motion and while the screen is not focused.
 */
export function useOscillation(durationMs: number): SharedValue<number> {
  const value = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useFocusEffect(
    useCallback(() => {
      if (isMotionReduced) return;
      value.set(withRepeat(withTiming(1, { duration: durationMs }), -1, true));
      return () => {
        cancelAnimation(value);
        value.set(0);
      };
    }, [durationMs, isMotionReduced, value]),
  );

  return value;
}
