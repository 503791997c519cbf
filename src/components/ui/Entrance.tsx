import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { ENTRANCE_DURATION_MS } from '@/theme/metrics';

const RISE_DISTANCE = 12;

/** Fades its children in from below. Reanimated skips the animation under Reduce Motion. */
export function Entrance({ delayMs = 0, style, ...props }: ViewProps & { delayMs?: number }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: ENTRANCE_DURATION_MS })));
  }, [delayMs, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
