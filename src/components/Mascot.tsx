import { createContext, use } from 'react';

import { CHARACTER_SIZE, getCharacterSvg } from '@/artwork/characters';
import type { ToothCharacter } from '@/domain/settings';

import { Artwork } from './ui/Artwork';

/** A context rather than a selector, because the launch error screen has no store. */
export const ToothCharacterContext = createContext<ToothCharacter>('fairy');

/** Draws `toothCharacter`, or by default the character chosen in Settings. */
export function Mascot({
  width,
  toothCharacter,
}: {
  width: number;
  toothCharacter?: ToothCharacter;
}) {
  const chosenCharacter = use(ToothCharacterContext);
  return (
    <Artwork
      svg={getCharacterSvg(toothCharacter ?? chosenCharacter)}
      width={width}
      height={(width * CHARACTER_SIZE.height) / CHARACTER_SIZE.width}
    />
  );
}
