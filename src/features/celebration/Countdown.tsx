import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';

import { KEYFRAMES } from './timeline';

const SLIDE_DISTANCE = 18;

interface CountdownProps {
  startCount: number;
  endCount: number;
  elapsedMs: SharedValue<number>;
}

/** Every number is rendered once, and the UI thread slides through them. */
export function Countdown(props: CountdownProps) {
  const counts = Array.from(
    { length: props.startCount - props.endCount + 1 },
    (_, index) => props.endCount + index,
  );
  return (
    <View>
      {counts.map((count) => (
        <CountdownNumber key={count} count={count} {...props} />
      ))}
    </View>
  );
}

function CountdownNumber({
  count,
  startCount,
  endCount,
  elapsedMs,
}: CountdownProps & { count: number }) {
  const isFinal = count === endCount;
  const animatedStyle = useAnimatedStyle(() => {
    const keyframes = [KEYFRAMES.countStarts, KEYFRAMES.countEnds];
    const offset = count - interpolate(elapsedMs.get(), keyframes, [startCount, endCount], 'clamp');
    const clampedOffset = Math.max(-1, Math.min(1, offset));
    return {
      opacity: 1 - Math.abs(clampedOffset),
      transform: [{ translateY: clampedOffset * SLIDE_DISTANCE }],
    };
  });

  return (
    <Animated.View
      aria-hidden={!isFinal}
      style={[!isFinal && StyleSheet.absoluteFill, animatedStyle]}
    >
      <Text variant="title" color="gold" align="center">
        {count}
      </Text>
    </Animated.View>
  );
}
