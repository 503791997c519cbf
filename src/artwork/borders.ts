import type { Size } from '@/domain/paper';

import {
  drawStar,
  drawToothSymbol,
  GOLD,
  type Palette,
  repeatDrawing,
  rotateDrawing,
  translateDrawing,
} from './shapes';
import { drawSparkle } from './sparkle';

/** In CSS pixels. Home printers leave about 6 mm along each edge unprinted. */
export const PRINT_MARGIN = 24;

/** Calls `drawEdge` for each side. It draws from its corner along x, and y points into the page. */
function drawEdges(page: Size, inset: number, drawEdge: (length: number) => string): string {
  const [right, bottom] = [page.width - inset, page.height - inset];
  return [
    { x: inset, y: inset, length: right - inset },
    { x: right, y: inset, length: bottom - inset },
    { x: right, y: bottom, length: right - inset },
    { x: inset, y: bottom, length: bottom - inset },
  ]
    .map(({ x, y, length }, index) =>
      translateDrawing(rotateDrawing(drawEdge(length), index * 90), x, y),
    )
    .join('');
}

/** Draws `markup` upright on each corner. */
function drawCorners(page: Size, inset: number, markup: string): string {
  return [inset, page.width - inset]
    .flatMap((x) => [inset, page.height - inset].map((y) => translateDrawing(markup, x, y)))
    .join('');
}

/** Repeats a tile along `length`, stretching it slightly so that the last one ends at the corner. */
function drawTiles(length: number, tileWidth: number, drawTile: (x: number) => string): string {
  const tileCount = Math.round(length / tileWidth);
  const tiles = repeatDrawing(tileCount, (index) => drawTile(index * tileWidth));
  return `<g transform="scale(${length / (tileCount * tileWidth)} 1)">${tiles}</g>`;
}

function drawRule(page: Size, inset: number, stroke: string, strokeWidth: number): string {
  return `<rect x="${inset}" y="${inset}" width="${page.width - 2 * inset}" height="${page.height - 2 * inset}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

/** Draws a double gold rule with a sparkle in each notched corner. */
export function drawGoldFrame(page: Size, inset: number): string {
  return drawEdges(
    page,
    inset,
    (length) => `
<g fill="none" stroke="${GOLD.dark}" stroke-linecap="square">
  <path d="M0 22A22 22 0 0 0 22 0H${length - 22}" stroke-width="1.8"/>
  <path d="M6 27.4A28 28 0 0 0 27.4 6H${length - 27.4}" stroke-width=".7"/>
</g>${drawSparkle(5, 5, 9)}`,
  );
}

export function drawScallopedBorder(page: Size, { tint, base }: Palette): string {
  const radius = 15;
  const inset = PRINT_MARGIN + radius;
  const drawCircles = (attributes: string) =>
    drawEdges(page, inset, (length) =>
      drawTiles(length, 2 * radius - 3, (x) => `<circle cx="${x}" ${attributes}/>`),
    );
  return [
    drawCircles(`r="${radius}" fill="${base}"`),
    drawCircles(`r="${radius - 2}" fill="${tint}"`),
    drawRule(page, inset + 9, tint, 18),
    drawCircles(`r="2.4" fill="${base}"`),
    drawGoldFrame(page, inset + 26),
  ].join('');
}

/** Draws the interlaced waves of a banknote. */
export function drawGuillocheBorder(page: Size, { tint, base, ink }: Palette): string {
  const inset = PRINT_MARGIN + 22;
  const drawWaves = (x: number) =>
    [30, 21, 12].map((peak) => `M${x} 0q16 ${peak} 32 0q-16 ${-peak} -32 0`).join('');
  const waves = drawEdges(page, inset, (length) =>
    drawTiles(
      length,
      32,
      (x) =>
        `<path d="${drawWaves(x - 16)}" stroke="${base}"/><path d="${drawWaves(x)}" stroke="${ink}"/>`,
    ),
  );
  const cornerpiece = `<rect x="-22" y="-22" width="44" height="44" fill="${ink}"/>${drawToothSymbol(22)}`;
  return [
    drawRule(page, inset, ink, 44),
    drawRule(page, inset, tint, 40),
    `<g fill="none" stroke-width=".8">${waves}</g>`,
    drawCorners(page, inset, cornerpiece),
    drawGoldFrame(page, inset + 32),
  ].join('');
}

/** Draws the diagonal stripes of a medal's ribbon. */
export function drawStripedBorder(page: Size, { tint, base, ink }: Palette): string {
  const inset = PRINT_MARGIN + 22;
  const stripes = drawEdges(page, inset, (length) =>
    drawTiles(length, 36, (x) => `<path d="M${x} 13l18 -26h18l-18 26Z" fill="${base}"/>`),
  );
  const cornerpiece = `<circle r="22" fill="${ink}" stroke="#fff" stroke-width="3"/>${drawStar(12)}`;
  return [
    drawRule(page, inset, tint, 26),
    stripes,
    drawCorners(page, inset, cornerpiece),
    drawGoldFrame(page, inset + 26),
  ].join('');
}
