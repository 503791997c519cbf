import type { ToothCharacter } from '@/domain/settings';

import { FAIRY_LAYERS } from './fairy';
import { MOUSE_LAYERS } from './mouse';
import { createSvg } from './svg';

export const CHARACTER_SIZE = { width: 240, height: 210 };

/** SVG markup in `CHARACTER_SIZE` coordinates, from back to front. */
interface CharacterLayers {
  /** The fairy's wings or the mouse's tail. */
  movingPart: string;
  body: string;
  sparkles: string;
}

export const CHARACTER_LAYERS: Record<ToothCharacter, CharacterLayers> = {
  fairy: FAIRY_LAYERS,
  mouse: MOUSE_LAYERS,
};

export function drawCharacter(toothCharacter: ToothCharacter): string {
  const { movingPart, body, sparkles } = CHARACTER_LAYERS[toothCharacter];
  return movingPart + body + sparkles;
}

export function getCharacterSvg(toothCharacter: ToothCharacter): string {
  return createSvg(CHARACTER_SIZE, drawCharacter(toothCharacter));
}
