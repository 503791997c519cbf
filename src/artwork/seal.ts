import { drawToothSymbol, GOLD, type Palette, repeatRadially, rotateDrawing } from './shapes';
import { createSvg } from './svg';

/** Draws a gold foil seal of radius 56 around the origin. */
export function drawSeal(): string {
  return [
    repeatRadially(24, `<circle cy="-48" r="7.5" fill="${GOLD.dark}"/>`),
    `<circle r="47" fill="${GOLD.base}"/>`,
    `<circle r="43" fill="none" stroke="${GOLD.light}" stroke-width="1.2"/>`,
    repeatRadially(36, '<circle cy="-37.5" r="1.2" fill="#fff"/>'),
    `<circle r="32" fill="${GOLD.dark}"/>`,
    drawToothSymbol(38),
  ].join('');
}

/** Returns the seal on two ribbons. */
export function getSealSvg({ base, ink }: Palette): string {
  const ribbon = `<path d="M-15 0V86L0 75L15 86V0Z" fill="${ink}"/><path d="M-9 0V81M9 0V81" stroke="${base}" stroke-width="1.2"/>`;
  return createSvg(
    { x: -60, y: -60, width: 120, height: 150 },
    rotateDrawing(ribbon, 20) + rotateDrawing(ribbon, -20) + drawSeal(),
  );
}
