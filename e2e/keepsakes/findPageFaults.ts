/**
 * Runs in the browser. Returns a description of each paragraph that is wider than its box, leaves
 * the padding of its page, or overlaps another paragraph or a photo.
 */
export async function findPageFaults(): Promise<string[]> {
  await document.fonts.ready;
  const TOLERANCE = 1;
  const isOverlapping = (first: DOMRect, second: DOMRect) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE;

  return Array.from(document.querySelectorAll('.page')).flatMap((page, pageIndex) => {
    const pageRect = page.getBoundingClientRect();
    const contentBottom = pageRect.bottom - parseFloat(getComputedStyle(page).paddingBottom);
    const elements = Array.from(page.querySelectorAll('p, img'));

    return Array.from(page.querySelectorAll('p')).flatMap((paragraph) => {
      const rect = paragraph.getBoundingClientRect();
      const checks = {
        'overflows its box': paragraph.scrollWidth > paragraph.clientWidth + TOLERANCE,
        'leaves the page':
          rect.top < pageRect.top ||
          rect.left < pageRect.left ||
          rect.right > pageRect.right ||
          rect.bottom > contentBottom + TOLERANCE,
        'overlaps another element': elements.some(
          (other) => other !== paragraph && isOverlapping(rect, other.getBoundingClientRect()),
        ),
      };
      return Object.entries(checks)
        .filter(([, hasFailed]) => hasFailed)
        .map(([fault]) => `Page ${pageIndex + 1}: "${paragraph.innerText.slice(0, 40)}" ${fault}`);
    });
  });
}
