import type { Size } from '@/domain/paper';
import type { ToothCharacter } from '@/domain/settings';

import {
  drawCenteredCharacter,
  drawMoon,
  drawStar,
  GOLD,
  type Palette,
  repeatDrawing,
  translateDrawing,
} from './shapes';
import { drawSparkle } from './sparkle';
import { getSeededFraction } from './starfield';
import { createSvg } from './svg';

const HANGING_STARS_SIZE = { width: 150, height: 170 };

export const DIVIDER_SVG = createSvg(
  { x: -120, y: -9, width: 240, height: 18 },
  `<path d="M-120 0H-30M30 0H120" stroke="${GOLD.dark}" stroke-width=".9"/>` +
    drawSparkle(-19, 0, 4) +
    drawSparkle(0, 0, 9) +
    drawSparkle(19, 0, 4),
);

export const GIFT_SVG = createSvg(
  { width: 24, height: 24 },
  `<path d="M3 8H21V12H3ZM5 12V21H19V12M12 8V21M12 8C4 8 7 -1 12 8C17 -1 20 8 12 8" fill="none" stroke="${GOLD.dark}" stroke-width="1.5" stroke-linejoin="round"/>`,
);

/** Draws a moon and stars that hang on threads from y = 0. */
function drawHangingStars({ base }: Palette): string {
  return [
    { x: 14, y: 66, markup: drawStar(11, base) },
    { x: 52, y: 132, markup: translateDrawing(drawMoon(24), -2, 12) },
    { x: 94, y: 88, markup: drawStar(14) },
    { x: 132, y: 44, markup: drawStar(9, base) },
  ]
    .map(
      ({ x, y, markup }) =>
        `<path d="M${x} 0V${y - 8}" stroke="${GOLD.dark}" stroke-width=".8"/>${translateDrawing(markup, x, y)}`,
    )
    .join('');
}

export function getHangingStarsSvg(palette: Palette): string {
  return createSvg(HANGING_STARS_SIZE, drawHangingStars(palette));
}

/** Draws a row of overlapping circles whose centres are at `y`. */
export function drawClouds(width: number, y: number, fill: string, seed: number): string {
  const intervalCount = Math.round(width / 66);
  return repeatDrawing(intervalCount + 1, (index) => {
    const radius = Math.round(40 + getSeededFraction(seed + index) * 22);
    const x = Math.round((index * width) / intervalCount);
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
  });
}

/** Returns the character above white clouds, for where there is no photo. */
export function getCloudSceneSvg(
  { width, height }: Size,
  toothCharacter: ToothCharacter,
  palette: Palette,
): string {
  const ornamentScale = Math.min(width / 600, height / 340);
  const stars = translateDrawing(drawHangingStars(palette), 24, 0, ornamentScale);
  const clouds = drawClouds(width / ornamentScale, 4, '#fff', 3);
  const character = drawCenteredCharacter(toothCharacter, Math.min(width * 0.6, height * 0.8));
  return createSvg(
    { width, height },
    [
      `<rect width="${width}" height="${height - 1}" rx="16" fill="${palette.tint}"/>`,
      stars,
      drawSparkle(width * 0.86, height * 0.16, 16 * ornamentScale),
      drawSparkle(width * 0.77, height * 0.09, 8 * ornamentScale, palette.base),
      drawSparkle(width * 0.92, height * 0.36, 10 * ornamentScale, palette.base),
      translateDrawing(clouds, 0, height, ornamentScale),
      translateDrawing(character, width / 2, height * 0.5),
    ].join(''),
  );
}
