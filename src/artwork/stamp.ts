import type { LetterTemplateId } from '@/domain/keepsakeDoc';

import {
  drawMoon,
  drawStar,
  drawToothSymbol,
  GOLD,
  type Palette,
  repeatDrawing,
  rotateDrawing,
  translateDrawing,
} from './shapes';
import { drawSparkle } from './sparkle';
import { createSvg } from './svg';

const TOOTHBRUSH = `
<path d="M-30 6H27" stroke="${GOLD.base}" stroke-width="7" stroke-linecap="round"/>
<path d="M8 1V-7M13.5 1V-7M19 1V-7M24.5 1V-7" stroke="#fff" stroke-width="3.5"/>
<path d="M7 -12q4.5 -4 9 -1t9 -1" fill="none" stroke="#FAC6D3" stroke-width="5" stroke-linecap="round"/>`;
const SHIELD = `<path d="M0 -27Q10 -20 22 -20V0Q22 19 0 29Q-22 19 -22 0V-20Q-10 -20 0 -27Z" fill="${GOLD.base}"/>`;
const MAGNIFIER = `<g fill="none" stroke="${GOLD.base}" stroke-linecap="round"><circle r="17" stroke-width="4"/><path d="M12 14L23 28" stroke-width="6"/></g>`;
const HEART = `<path d="M0 26C-36 2 -26 -22 -11 -22Q-4 -22 0 -15Q4 -22 11 -22C26 -22 36 2 0 26Z" fill="${GOLD.base}"/>`;
const CROWN = `<path d="M-19 12L-23 -14L-10 -3L0 -20L10 -3L23 -14L19 12ZM-19 19H19" fill="${GOLD.base}" stroke="${GOLD.base}" stroke-width="4" stroke-linejoin="round" stroke-linecap="round"/>`;

/** Each is centred on the origin and about 56 units wide. */
const MOTIFS: Record<LetterTemplateId, string> = {
  firstTooth: drawStar(28) + drawToothSymbol(19),
  wellBrushed: rotateDrawing(TOOTHBRUSH, -52),
  brave: SHIELD + drawStar(13, '#fff'),
  late: drawMoon(24) + drawSparkle(13, -8, 8, '#fff'),
  missingTooth: translateDrawing(MAGNIFIER + drawToothSymbol(18), -3, -5),
  keepTooth: HEART + drawToothSymbol(19),
  lastTooth: CROWN + drawSparkle(0, 3, 7, '#fff'),
};

function drawPerforations(): string {
  const drawHole = (x: number, y: number) => `<circle cx="${x}" cy="${y}" r="3.6" fill="#fff"/>`;
  return (
    repeatDrawing(9, (index) => drawHole(index * 12, 0) + drawHole(index * 12, 120)) +
    repeatDrawing(11, (index) => drawHole(0, index * 12) + drawHole(96, index * 12))
  );
}

function drawPostmark(ordinal: number): string {
  const waves = repeatDrawing(3, (index) => `M29 ${index * 9 - 9}q9 -6 18 0t18 0t18 0`);
  return `
<g fill="none" stroke="${GOLD.dark}" stroke-width="1.4">
  <circle r="26" fill="#fff"/><circle r="22" stroke-dasharray="1 3"/><path d="${waves}"/>
</g>
<text y="8" text-anchor="middle" font-size="23" fill="currentColor">${ordinal}</text>`;
}

/** Returns a postage stamp for white paper, postmarked with the tooth's `ordinal`. */
export function getStampSvg(
  templateId: LetterTemplateId,
  palette: Palette,
  ordinal: number,
): string {
  const stamp = [
    `<rect width="96" height="120" fill="${palette.base}"/>`,
    drawPerforations(),
    `<rect x="11" y="11" width="74" height="98" fill="${palette.ink}" stroke="#fff" stroke-width="1.5"/>`,
    translateDrawing(MOTIFS[templateId], 48, 56),
    drawSparkle(22, 23, 5, '#fff'),
    drawSparkle(74, 92, 4, '#fff'),
  ].join('');
  return createSvg(
    { x: -46, y: -6, width: 150, height: 156 },
    rotateDrawing(stamp, 4) + translateDrawing(rotateDrawing(drawPostmark(ordinal), -8), -16, 118),
  );
}
