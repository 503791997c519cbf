import type { ToothCharacter } from '@/domain/settings';

import { CHARACTER_SIZE, drawCharacter } from './characters';
import { TOOTH_SILHOUETTE_PATH } from './toothSilhouette';

export const GOLD = { light: '#FFE9AE', base: '#F2C14E', dark: '#D9A12B' };

/** `ink` is dark enough for text on white and on `tint`. */
export interface Palette {
  tint: string;
  base: string;
  ink: string;
}

export const PALETTES = {
  lilac: { tint: '#EEE6FB', base: '#C5ADF0', ink: '#6C47A0' },
  mint: { tint: '#DFF4E9', base: '#93D4B5', ink: '#24705A' },
  coral: { tint: '#FFE7DC', base: '#F7A48B', ink: '#B0432F' },
  blue: { tint: '#E1ECFC', base: '#A3C2F0', ink: '#35549C' },
  teal: { tint: '#DCF2F5', base: '#8FD0DA', ink: '#1D6878' },
  gold: { tint: '#FFF2CF', base: '#F0CB72', ink: '#3B2670' },
  rose: { tint: '#FDE5EE', base: '#F3ADC7', ink: '#AB3A68' },
} satisfies Record<string, Palette>;

/** Moves the origin of `markup` to (`x`, `y`). */
export function translateDrawing(markup: string, x: number, y: number, scale = 1): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${markup}</g>`;
}

export function rotateDrawing(markup: string, degrees: number): string {
  return `<g transform="rotate(${degrees})">${markup}</g>`;
}

export function repeatDrawing(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** Draws `count` copies of `markup`, rotated evenly around the origin. */
export function repeatRadially(count: number, markup: string): string {
  return repeatDrawing(count, (index) => rotateDrawing(markup, (index * 360) / count));
}

/** Draws a tooth that is `height` high and centred on the origin. */
export function drawToothSymbol(height: number, fill = '#fff'): string {
  return `<path transform="scale(${height / 141}) translate(-120 -123)" d="${TOOTH_SILHOUETTE_PATH}" fill="${fill}"/>`;
}

/** Draws the character, `width` wide and centred on the origin. */
export function drawCenteredCharacter(toothCharacter: ToothCharacter, width: number): string {
  const scale = width / CHARACTER_SIZE.width;
  const top = (-CHARACTER_SIZE.height * scale) / 2;
  return translateDrawing(drawCharacter(toothCharacter), -width / 2, top, scale);
}

/** Draws a crescent that fits a circle of `radius` around the origin. */
export function drawMoon(radius: number): string {
  return `<path transform="scale(${radius / 20})" d="M2 -20A20 20 0 1 0 19 7A16 16 0 0 1 2 -20Z" fill="${GOLD.base}"/>`;
}

/** Draws a five-pointed star with rounded tips around the origin. */
export function drawStar(radius: number, fill = GOLD.base): string {
  return `<path transform="scale(${radius / 11})" d="M0 -10L2.9 -4L9.5 -3.1L4.8 1.5L5.9 8.1L0 5L-5.9 8.1L-4.8 1.5L-9.5 -3.1L-2.9 -4Z" fill="${fill}" stroke="${fill}" stroke-width="2" stroke-linejoin="round"/>`;
}
