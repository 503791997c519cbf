import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getSeededFraction } from '@/artwork/starfield';

import { KEYFRAMES } from './timeline';

const PIECE_COUNT = 48;
const PIECE_COLORS = ['#F2C14E', '#F5A3B9', '#8FDDB8', '#BFA1F2'];
const MAX_DELAY_MS = 2200;
const FALL_DURATION_MS = { min: 2200, max: 3600 };

export function Confetti({ elapsedMs }: { elapsedMs: SharedValue<number> }) {
  return (
    <View aria-hidden testID="confetti" style={styles.layer}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} elapsedMs={elapsedMs} />
      ))}
    </View>
  );
}

function ConfettiPiece({ index, elapsedMs }: { index: number; elapsedMs: SharedValue<number> }) {
  const { width, height } = useWindowDimensions();
  const { min, max } = FALL_DURATION_MS;
  const startMs = KEYFRAMES.toothPops + getSeededFraction(index * 2) * MAX_DELAY_MS;
  const endMs = startMs + min + getSeededFraction(index * 2 + 1) * (max - min);
  const pieceStyle = {
    left: (index / PIECE_COUNT) * width,
    backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
  };

  const animatedStyle = useAnimatedStyle(() => {
    const progress = interpolate(elapsedMs.get(), [startMs, endMs], [0, 1], 'clamp');
    return {
      // A piece fades before it passes behind the text.
      opacity: interpolate(progress, [0.35, 0.5, 1], [1, 0.25, 0], 'clamp'),
      transform: [
        { translateX: Math.sin(progress * 9 + index) * 16 },
        { translateY: progress * (height + 60) },
        { rotate: `${index * 47 + progress * 720}deg` },
      ],
    };
  });

  return <Animated.View style={[styles.piece, pieceStyle, animatedStyle]} />;
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -20, width: 7, height: 13, borderRadius: 3 },
});
