import { createSvg } from './svg';

/** A whole tooth with its roots: the fairy's body, in the characters' coordinates. */
export const TOOTH_SILHOUETTE_PATH =
  'M120 62C108 62 100 52 85 53C64 54 54 72 56 95C58 115 68 126 71 148C74 172 79 194 92 194C107 194 104 158 120 158C136 158 133 194 148 194C161 194 166 172 169 148C172 126 182 115 184 95C186 72 176 54 155 53C140 52 132 62 120 62Z';

/** Returns the silhouette in a square. */
export function getToothSilhouetteSvg(fill: string, stroke: string, strokeWidth: number): string {
  return createSvg(
    { x: 40, y: 43, width: 160, height: 160 },
    `<path d="${TOOTH_SILHOUETTE_PATH}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
}
