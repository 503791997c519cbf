import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { TOOTH_PLACEMENTS } from '@/artwork/mouthGeometry';
import { getToothSvg, TOOTH_FRAME_SIZE } from '@/artwork/tooth';
import type { ToothPosition } from '@/domain/toothPositions';

import { Artwork } from '../ui/Artwork';
import { useOscillation } from '../useOscillation';
import { getToothFrame } from './getToothFrame';

const SWING_DURATION_MS = 520;
const SWING_DEGREES = -18;

export function LooseTooth({ position, scale }: { position: ToothPosition; scale: number }) {
  const oscillation = useOscillation(SWING_DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${oscillation.get() * SWING_DEGREES}deg` }],
  }));
  const size = TOOTH_FRAME_SIZE * scale;

  return (
    <Animated.View style={[getToothFrame(position, scale, size), animatedStyle]}>
      <Artwork svg={getToothSvg(TOOTH_PLACEMENTS[position], 'loose')} width={size} />
    </Animated.View>
  );
}
