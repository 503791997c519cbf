import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { GLOW_SVG, GUM_SVG } from '@/artwork/celebration';
import { getToothSilhouetteSvg } from '@/artwork/toothSilhouette';
import { AnimatedMascot } from '@/components/AnimatedMascot';
import { Artwork } from '@/components/ui/Artwork';

import { KEYFRAMES } from './timeline';

const TOOTH_SVG = getToothSilhouetteSvg('#FFFFFF', '#B79FE0', 3);
const { toothPops, mascotEnters, mascotArrives } = KEYFRAMES;

/** A tooth wiggles in its gum and pops out, and then the mascot flies in. */
export function CelebrationScene({ elapsedMs }: { elapsedMs: SharedValue<number> }) {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const size = Math.min(290, windowHeight * 0.34);

  const toothStyle = useAnimatedStyle(() => {
    const time = elapsedMs.get();
    const flight = interpolate(time, [toothPops, mascotEnters + 200], [0, 1], 'clamp');
    const wiggleDegrees = time < toothPops ? Math.sin(time / 45) * (time / toothPops) * 14 : 0;
    return {
      opacity: interpolate(flight, [0.6, 1], [1, 0], 'clamp'),
      transform: [
        { translateY: -Math.sin((flight * Math.PI) / 2) * size * 0.7 },
        { rotate: `${wiggleDegrees + flight * 400}deg` },
        { scale: 1 - flight * 0.5 },
      ],
    };
  });

  const gumStyle = useAnimatedStyle(() => ({
    opacity: interpolate(elapsedMs.get(), [toothPops + 200, mascotEnters + 100], [1, 0], 'clamp'),
  }));

  const mascotStyle = useAnimatedStyle(() => {
    const distance = Easing.cubic(
      interpolate(elapsedMs.get(), [mascotEnters, mascotArrives], [1, 0], 'clamp'),
    );
    return {
      transform: [
        { translateX: -distance * windowWidth },
        { translateY: Math.sin(distance * Math.PI) * 50 - distance * size * 0.6 },
        { rotate: `${distance * 25}deg` },
        { scale: 1 - distance * 0.6 },
      ],
    };
  });

  return (
    <View style={[styles.scene, { height: size }]}>
      <View style={styles.layer}>
        <Artwork svg={GLOW_SVG} width={size * 1.25} />
      </View>
      <Animated.View style={[styles.layer, toothStyle]}>
        <Artwork svg={TOOTH_SVG} width={size * 0.55} />
      </Animated.View>
      <Animated.View style={[styles.layer, gumStyle]}>
        <Artwork svg={GUM_SVG} width={size} />
      </Animated.View>
      <Animated.View style={mascotStyle}>
        <AnimatedMascot width={size} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
});
