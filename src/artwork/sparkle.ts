/** Draws a four-pointed star centred on (`x`, `y`). */
export function drawSparkle(x: number, y: number, radius: number, fill = '#F2C14E'): string {
  return `<path transform="translate(${x} ${y}) scale(${radius / 10})" fill="${fill}" d="M0 -10Q1.6 -1.6 10 0Q1.6 1.6 0 10Q-1.6 1.6 -10 0Q-1.6 -1.6 0 -10Z"/>`;
}
