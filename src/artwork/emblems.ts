import type { ToothCharacter } from '@/domain/settings';
import { TOOTH_COUNT } from '@/domain/toothPositions';

import {
  drawCenteredCharacter,
  drawStar,
  drawToothSymbol,
  GOLD,
  type Palette,
  repeatDrawing,
  repeatRadially,
  rotateDrawing,
  translateDrawing,
} from './shapes';
import { createSvg } from './svg';

const EMBLEM_VIEW_BOX = { x: -160, y: -160, width: 320, height: 320 };

/** Returns the character in the engraved rosette of a banknote. */
export function getRosetteSvg(toothCharacter: ToothCharacter, palette: Palette): string {
  return createSvg(
    EMBLEM_VIEW_BOX,
    [
      `<g fill="none" stroke-width=".7">`,
      repeatRadially(18, `<ellipse rx="156" ry="62" stroke="${palette.base}"/>`),
      repeatRadially(18, `<ellipse rx="140" ry="40" stroke="${palette.ink}"/>`),
      `</g>`,
      `<circle r="113" fill="#fff" stroke="${GOLD.dark}" stroke-width="2.5"/>`,
      `<circle r="107" fill="${palette.tint}"/>`,
      drawCenteredCharacter(toothCharacter, 184),
    ].join(''),
  );
}

function drawLaurelBranch(): string {
  const drawLeaf = (degrees: number, fill: string) =>
    rotateDrawing(`<path d="M0 0Q-15 -12 -36 0Q-15 12 0 0Z" fill="${fill}"/>`, degrees);
  const leafPair = translateDrawing(drawLeaf(-26, GOLD.base) + drawLeaf(38, GOLD.dark), 0, 132);
  return [
    `<path d="M0 132A132 132 0 0 1 -66 -114.3" fill="none" stroke="${GOLD.dark}" stroke-width="2"/>`,
    repeatDrawing(11, (index) => rotateDrawing(leafPair, 10 + index * 13)),
    rotateDrawing(translateDrawing(drawLeaf(6, GOLD.base), 0, 132), 148),
  ].join('');
}

/** Returns the character on a sunburst, in a laurel wreath. */
export function getLaurelSvg(toothCharacter: ToothCharacter, palette: Palette): string {
  const branch = drawLaurelBranch();
  return createSvg(
    EMBLEM_VIEW_BOX,
    [
      `<circle r="106" fill="${palette.tint}"/>`,
      repeatRadially(
        16,
        `<path d="M0 0L-10.4 -105.5A106 106 0 0 1 10.4 -105.5Z" fill="${palette.base}" opacity=".5"/>`,
      ),
      `${branch}<g transform="scale(-1 1)">${branch}</g>`,
      translateDrawing(drawStar(21, palette.ink), 0, -135),
      `<circle cy="132" r="7" fill="${palette.ink}"/>`,
      drawCenteredCharacter(toothCharacter, 184),
    ].join(''),
  );
}

/** Returns the character in a ring of one upright `symbol` per milk tooth, for a dark background. */
export function getRingSvg(toothCharacter: ToothCharacter, symbol: 'tooth' | 'star'): string {
  const stepDegrees = 360 / TOOTH_COUNT;
  const markup = symbol === 'tooth' ? drawToothSymbol(25) : drawStar(11);
  const symbols = repeatDrawing(TOOTH_COUNT, (index) => {
    const degrees = index * stepDegrees;
    return rotateDrawing(translateDrawing(rotateDrawing(markup, -degrees), 0, -138), degrees);
  });
  const dot = rotateDrawing(`<circle cy="-138" r="1.6" fill="${GOLD.light}"/>`, stepDegrees / 2);
  return createSvg(
    EMBLEM_VIEW_BOX,
    [
      `<circle r="112" fill="#4B3184" stroke="${GOLD.base}" stroke-width="3"/>`,
      symbols,
      repeatRadially(TOOTH_COUNT, dot),
      drawCenteredCharacter(toothCharacter, 184),
    ].join(''),
  );
}
