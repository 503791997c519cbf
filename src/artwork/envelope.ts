import { drawSeal } from './seal';
import { GOLD, PALETTES, rotateDrawing, translateDrawing } from './shapes';
import { drawSparkle } from './sparkle';
import { createSvg } from './svg';

export const ENVELOPE_SIZE = { width: 240, height: 170 };

export function getEnvelopeSvg(): string {
  const { tint, base } = PALETTES.lilac;
  const envelope = `
<g stroke="${base}" stroke-width="2" stroke-linejoin="round">
  <rect x="-90" y="-60" width="180" height="120" rx="8" fill="${tint}"/>
  <path d="M-87 57L0 -8L87 57" fill="none"/>
  <path d="M-82 -60H82Q90 -60 85 -55L0 18L-85 -55Q-90 -60 -82 -60Z" fill="#fff"/>
</g>
<path d="M-70 -53L0 7L70 -53" fill="none" stroke="${GOLD.dark}" stroke-dasharray="1 5" stroke-width="1.6" stroke-linecap="round"/>`;
  return createSvg(
    { x: -ENVELOPE_SIZE.width / 2, y: -ENVELOPE_SIZE.height / 2, ...ENVELOPE_SIZE },
    [
      rotateDrawing(envelope + translateDrawing(drawSeal(), 0, 12, 0.44), -5),
      drawSparkle(106, -66, 11),
      drawSparkle(-108, -40, 7),
      drawSparkle(108, 56, 6),
    ].join(''),
  );
}
