import { useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { playHaptic } from '@/theme/haptics';

/** The celebration's keyframes, in milliseconds from its start. */
export const KEYFRAMES = {
  toothPops: 1100,
  mascotEnters: 1500,
  mascotArrives: 2300,
  countStarts: 2300,
  countEnds: 3100,
  end: 7000,
};

/** Returns the elapsed time, on the UI thread. Under Reduce Motion it starts at the end. */
export function useTimeline(): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const elapsedMs = useSharedValue(isMotionReduced ? KEYFRAMES.end : 0);

  useEffect(() => {
    elapsedMs.set(withTiming(KEYFRAMES.end, { duration: KEYFRAMES.end, easing: Easing.linear }));
    const timer = setTimeout(
      () => playHaptic('success'),
      isMotionReduced ? 0 : KEYFRAMES.toothPops,
    );
    return () => clearTimeout(timer);
  }, [elapsedMs, isMotionReduced]);

  return elapsedMs;
}
