interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page, and scales its texts as a phone's text size setting does. react-native-web
 * ignores the props that limit the scaling, so they are read from React's tree.
 */
export function scaleTexts(fontScale: number): void {
  function getMaxScale(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber = fiberEntry?.[1] as ReactFiber | null; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
    }
    return fontScale;
  }

  // The scaling is a finished animation, which leaves the styles that React set as they are.
  for (const animation of document.getAnimations()) {
    if (animation.id === 'fontScale') animation.cancel();
  }
  if (fontScale === 1) return;

  const scalings = [...document.querySelectorAll('[dir=auto]')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, getMaxScale(element));
    const keyframe: Keyframe = { fontSize: `calc(${fontSize} * ${scale})` };
    if (lineHeight !== 'normal') keyframe.lineHeight = `calc(${lineHeight} * ${scale})`;
    return { element, keyframe };
  });
  for (const { element, keyframe } of scalings) {
    element.animate([keyframe], { id: 'fontScale', fill: 'forwards' });
  }
}
