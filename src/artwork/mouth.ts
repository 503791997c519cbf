import type { Tooth, ToothState } from '@/domain/tooth';
import { TOOTH_POSITIONS, type ToothPosition } from '@/domain/toothPositions';
import type { ColorScheme } from '@/theme/colors';

import { MOUTH_SIZE, TOOTH_PLACEMENTS } from './mouthGeometry';
import { createSvg } from './svg';
import { drawTooth } from './tooth';

export type MouthTooth = Pick<Tooth, 'position' | 'state'>;

const GUM_PATH = 'M42.3 176A128 152 0 0 1 297.7 176M42.3 254A128 152 0 0 0 297.7 254';

const GUM_COLORS: Record<ColorScheme, { edge: string; fill: string }> = {
  light: { edge: '#FBDCE3', fill: '#F5B3C3' },
  dark: { edge: '#6E3A52', fill: '#B06A85' },
};

/** Returns both gums with `teeth` on them. */
export function getMouthSvg(teeth: readonly MouthTooth[], colorScheme: ColorScheme): string {
  const { edge, fill } = GUM_COLORS[colorScheme];
  const drawGums = (stroke: string, strokeWidth: number) =>
    `<path d="${GUM_PATH}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`;
  const teethMarkup = teeth.map(({ position, state }) =>
    drawTooth(TOOTH_PLACEMENTS[position], state),
  );
  return createSvg(MOUTH_SIZE, drawGums(edge, 66) + drawGums(fill, 55) + teethMarkup.join(''));
}

/** Returns 20 teeth of which only the one at `markedPosition` stands out, to show where it is. */
export function markPosition(
  markedPosition: ToothPosition,
  state: ToothState = 'lost',
): MouthTooth[] {
  return TOOTH_POSITIONS.map((position) => ({
    position,
    state: position === markedPosition ? state : 'in',
  }));
}
