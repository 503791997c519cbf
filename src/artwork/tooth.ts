import type { ToothState } from '@/domain/tooth';

import { CROWNS, type ToothPlacement } from './mouthGeometry';
import { drawSparkle } from './sparkle';
import { createSvg } from './svg';

/** The side of the square that holds any tooth with its wiggle lines, in mouth coordinates. */
export const TOOTH_FRAME_SIZE = 72;

const LOOSE_TILT_DEGREES = 14;
const WIGGLE_LINES = `<path d="M-13 -25Q0 -29 13 -25M-7 -31Q0 -33 7 -31" fill="none" stroke="#C98A1B" stroke-width="2"/>`;
const CHECK_MARK = `<path d="M-7 1L-2 6L7 -4" fill="none" stroke="#2F7D57" stroke-width="2.8"/>`;

function drawCrown({ crown, rotation }: ToothPlacement, state: ToothState): string {
  const { outlinePath, groovePath } = CROWNS[crown];
  const drawOutline = (fill: string, stroke: string) =>
    `<path d="${outlinePath}" fill="${fill}" stroke="${stroke}"/>`;
  const drawGroove = (stroke: string) => `<path d="${groovePath}" fill="none" stroke="${stroke}"/>`;

  switch (state) {
    case 'in':
      return `<g transform="rotate(${rotation})">${drawOutline('#FFFFFF', '#B8607A')}${drawGroove('#E3D3DE')}</g>`;
    case 'loose':
      return `<g transform="rotate(${rotation + LOOSE_TILT_DEGREES})">${drawOutline('#FFDF8E', '#A8700F')}${drawGroove('#D9A12B')}${WIGGLE_LINES}</g>`;
    case 'lost':
      return `<g transform="rotate(${rotation}) scale(0.92)">${drawOutline('#5B3C8C', '#5B3C8C')}</g>${drawSparkle(0, 0, 10, '#FFD76E')}`;
    case 'adultErupted':
      return `<g transform="rotate(${rotation})">${drawOutline('#D5F3E4', '#2F7D57')}</g>${CHECK_MARK}`;
  }
}

export function drawTooth(placement: ToothPlacement, state: ToothState): string {
  return `<g transform="translate(${placement.x} ${placement.y})" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round">${drawCrown(placement, state)}</g>`;
}

/** Returns one tooth, turned as in the mouth, centred in a square of `TOOTH_FRAME_SIZE`. */
export function getToothSvg(placement: ToothPlacement, state: ToothState): string {
  const center = TOOTH_FRAME_SIZE / 2;
  return createSvg(
    { width: TOOTH_FRAME_SIZE, height: TOOTH_FRAME_SIZE },
    drawTooth({ ...placement, x: center, y: center }, state),
  );
}

/** Returns the square symbol of `state` for legends and pickers. */
export function getToothStateSvg(state: ToothState): string {
  return createSvg(
    { x: -30, y: -35, width: 60, height: 60 },
    drawTooth({ crown: 'centralIncisor', x: 0, y: state === 'loose' ? 0 : -4, rotation: 0 }, state),
  );
}
