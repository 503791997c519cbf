import { use } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CHARACTER_LAYERS, CHARACTER_SIZE } from '@/artwork/characters';
import { createSvg } from '@/artwork/svg';

import { ToothCharacterContext } from './Mascot';
import { Artwork } from './ui/Artwork';
import { useOscillation } from './useOscillation';

const HOVER_DURATION_MS = 1400;
const BEAT_DURATION_MS = { fairy: 240, mouse: 520 };

/** The mascot hovering, with the fairy's wings beating or the mouse's tail swinging. */
export function AnimatedMascot({ width }: { width: number }) {
  const toothCharacter = use(ToothCharacterContext);
  const hover = useOscillation(HOVER_DURATION_MS);
  const beat = useOscillation(BEAT_DURATION_MS[toothCharacter]);
  const layers = CHARACTER_LAYERS[toothCharacter];
  const height = (width * CHARACTER_SIZE.height) / CHARACTER_SIZE.width;

  const hoverStyle = useAnimatedStyle(() => ({ transform: [{ translateY: hover.get() * -8 }] }));
  const sparkleStyle = useAnimatedStyle(() => ({ opacity: 1 - hover.get() * 0.6 }));
  const beatStyle = useAnimatedStyle(() =>
    toothCharacter === 'fairy'
      ? { transform: [{ scaleX: 1 - beat.get() * 0.2 }] }
      : { transform: [{ rotate: `${beat.get() * 7}deg` }] },
  );

  const renderLayer = (markup: string) => (
    <Artwork svg={createSvg(CHARACTER_SIZE, markup)} width={width} height={height} />
  );

  return (
    <Animated.View style={[styles.mascot, hoverStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, beatStyle]}>
        {renderLayer(layers.movingPart)}
      </Animated.View>
      {renderLayer(layers.body)}
      <Animated.View style={[StyleSheet.absoluteFill, sparkleStyle]}>
        {renderLayer(layers.sparkles)}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ mascot: { alignSelf: 'center' } });
