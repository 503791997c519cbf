import type { ViewStyle } from 'react-native';

import { TOOTH_PLACEMENTS } from '@/artwork/mouthGeometry';
import type { ToothPosition } from '@/domain/toothPositions';

/** Returns a square of `size` points, centred on the tooth in a mouth drawn at `scale`. */
export function getToothFrame(position: ToothPosition, scale: number, size: number): ViewStyle {
  const { x, y } = TOOTH_PLACEMENTS[position];
  return {
    position: 'absolute',
    left: x * scale - size / 2,
    top: y * scale - size / 2,
    width: size,
    height: size,
  };
}
