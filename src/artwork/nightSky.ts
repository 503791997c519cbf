import type { Size } from '@/domain/paper';
import { NIGHT_GRADIENT } from '@/theme/colors';

import { PRINT_MARGIN } from './borders';
import { drawClouds } from './ornaments';
import { getStarfieldSvg } from './starfield';

interface NightSkyOptions {
  height: number;
  /** Stars are drawn in this top part only, so that none lies behind the text below it. */
  starfieldHeight: number;
  /** One for each row of clouds at the bottom, from back to front. */
  cloudColors: readonly string[];
}

export function drawNightSky(
  page: Size,
  { height, starfieldHeight, cloudColors }: NightSkyOptions,
): string {
  const width = page.width - 2 * PRINT_MARGIN;
  const stops = NIGHT_GRADIENT.map(
    (color, index) =>
      `<stop offset="${index / (NIGHT_GRADIENT.length - 1)}" stop-color="${color}"/>`,
  );
  const clouds = cloudColors.map((color, index) => {
    const rowsBelow = cloudColors.length - 1 - index;
    return drawClouds(width, height + 8 - rowsBelow * 26, color, index * 20);
  });
  const bounds = `x="${PRINT_MARGIN}" y="${PRINT_MARGIN}" width="${width}" height="${height}"`;
  // The white outline hides the hairline that anti-aliasing leaves where the layers are clipped.
  return `
<svg ${bounds}>
  <linearGradient id="night" x2="0" y2="1">${stops.join('')}</linearGradient>
  <rect width="100%" height="100%" fill="url(#night)"/>
  <svg height="${starfieldHeight}">${getStarfieldSvg(width, starfieldHeight)}</svg>
  ${clouds.join('')}
</svg>
<rect ${bounds} fill="none" stroke="#fff" stroke-width="3"/>`;
}
