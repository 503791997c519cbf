import { drawScallopedBorder } from './borders';
import { drawStar, GOLD, PALETTES, repeatDrawing, rotateDrawing, translateDrawing } from './shapes';
import { drawSparkle } from './sparkle';
import { getSeededFraction } from './starfield';
import { createSvg } from './svg';

export const CARD_SIZE = { width: 360, height: 450 };

const CONFETTI_SPACING = 45;
const CONFETTI_SHAPES = [
  drawStar(8),
  `<circle r="3.5" fill="${PALETTES.rose.base}"/>`,
  drawSparkle(0, 0, 9, '#fff'),
  `<path d="M-7 0q3.5 -6 7 0t7 0" fill="none" stroke="${PALETTES.lilac.ink}" stroke-width="2" stroke-linecap="round"/>`,
  `<circle r="3" fill="${GOLD.base}"/>`,
];

export function getConfettiSvg(): string {
  const columnCount = CARD_SIZE.width / CONFETTI_SPACING;
  const rowCount = CARD_SIZE.height / CONFETTI_SPACING;
  const confetti = repeatDrawing(columnCount * rowCount, (index) => {
    const jitter = getSeededFraction(index);
    const x = ((index % columnCount) + 0.25 + jitter / 2) * CONFETTI_SPACING;
    const y = (Math.floor(index / columnCount) + 0.75 - jitter / 2) * CONFETTI_SPACING;
    const shape = CONFETTI_SHAPES[index % CONFETTI_SHAPES.length] ?? '';
    return translateDrawing(rotateDrawing(shape, jitter * 180), x, y);
  });
  return createSvg(CARD_SIZE, confetti);
}

/** Returns the border of the letters, without most of the margin that a printer needs. */
export function getScallopedCardSvg(): string {
  const crop = 12;
  const viewBox = { x: crop, y: crop, width: 2 * CARD_SIZE.width, height: 2 * CARD_SIZE.height };
  const page = { width: viewBox.width + 2 * crop, height: viewBox.height + 2 * crop };
  return createSvg(viewBox, drawScallopedBorder(page, PALETTES.rose));
}
