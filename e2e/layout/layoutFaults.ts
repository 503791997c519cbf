// These functions run in the page, so each is self-contained.

/** Returns each visible text that is cut off or that leaves a box around it. */
export function findClippedTexts(): string[] {
  const tolerance = 1.5;
  const minExcerptLineCount = 3;

  function isOutside(element: Element, start: 'left' | 'top', end: 'right' | 'bottom'): boolean {
    const bounds = element.getBoundingClientRect();
    for (let box = element.parentElement; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (/auto|scroll/.test(start === 'left' ? style.overflowX : style.overflowY)) return false;
      if (style.display === 'contents') continue;
      const boxBounds = box.getBoundingClientRect();
      if (bounds[start] < boxBounds[start] - tolerance) return true;
      if (bounds[end] > boxBounds[end] + tolerance) return true;
      // An absolutely positioned box may overlap its parent by design.
      if (/absolute|fixed/.test(style.position)) return false;
    }
    return false;
  }

  function isClipped(element: Element): boolean {
    const style = getComputedStyle(element);
    const isExcerpt = Number(style.webkitLineClamp) >= minExcerptLineCount;
    const hasHiddenLines =
      style.overflowY !== 'visible' && element.scrollHeight > element.clientHeight + 4;
    return (
      element.scrollWidth > element.clientWidth + tolerance ||
      (hasHiddenLines && !isExcerpt) ||
      isOutside(element, 'left', 'right') ||
      isOutside(element, 'top', 'bottom')
    );
  }

  return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true }) &&
        /[\p{L}\d]/u.test(element.textContent),
    )
    .filter(isClipped)
    .map((element) => `clipped text "${element.textContent}"`);
}

/** Returns each word that is broken across lines because it is wider than its box. */
export function findBrokenWords(): string[] {
  const faults: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (const match of (node.textContent ?? '').matchAll(/\p{L}+/gu)) {
      const range = document.createRange();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      if (range.getClientRects().length > 1) faults.push(`broken word "${match[0]}"`);
    }
  }
  return faults;
}

/** Returns each control under 44 points. A tap between teeth goes to the nearest, so they are exempt. */
export function findSmallTargets(): string[] {
  const controls = document.querySelectorAll<HTMLElement>(
    ':is([role=button], [role=radio], [role=tab], [role=checkbox], [role=switch]):not(input)',
  );
  return [...controls]
    .filter((control) => control.checkVisibility())
    .filter((control) => !control.closest('[data-testid=mouth-diagram], [aria-label="Dev menu"]'))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => `small target "${control.ariaLabel}"`);
}
