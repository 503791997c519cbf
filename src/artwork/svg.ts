interface ViewBox {
  x?: number;
  y?: number;
  width: number;
  height: number;
}

/** Wraps the markup returned by `draw…` functions in a document that fills its container. */
export function createSvg({ x = 0, y = 0, width, height }: ViewBox, markup: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}">${markup}</svg>`.replace(
    />\s+</g,
    '><',
  );
}
