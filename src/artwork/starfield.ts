import { drawSparkle } from './sparkle';
import { createSvg } from './svg';

const AREA_PER_STAR = 3400;
const SPARKLE_INTERVAL = 6;

/** Returns a fraction in [0, 1) that looks random and is always the same for `seed`. */
export function getSeededFraction(seed: number): number {
  const value = Math.sin(seed * 91.7 + 3.1) * 10_000;
  return value - Math.floor(value);
}

/** Returns stars on a transparent background. */
export function getStarfieldSvg(width: number, height: number): string {
  const stars = Array.from({ length: Math.round((width * height) / AREA_PER_STAR) }, (_, index) => {
    const x = Math.round(getSeededFraction(index * 3) * width);
    const y = Math.round(getSeededFraction(index * 3 + 1) * height);
    const brightness = getSeededFraction(index * 3 + 2);
    if (index % SPARKLE_INTERVAL === 0) {
      return drawSparkle(x, y, Math.round(4 + brightness * 3), '#EBD08F');
    }
    const radius = (0.6 + brightness).toFixed(1);
    const opacity = (0.25 + brightness / 2).toFixed(2);
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="#fff" opacity="${opacity}"/>`;
  });
  return createSvg({ width, height }, stars.join(''));
}
