import type { Page } from '@playwright/test';

import type { AppDriver } from './appDriver';

/** Goes through a feature's screens in any language, and calls `captureScreen` in each state. */
export type ScreenScenario = (
  app: AppDriver,
  captureScreen: (name: string) => Promise<void>,
) => Promise<void>;

export const SMALL_VIEWPORT = { width: 360, height: 640 };

const SAMPLE_INTERVAL_MS = 150;

/** Runs in the page. Returns the position of each text, or null while an image is loading. */
function describeTextLayout(): string | null {
  const textElements = [...document.querySelectorAll('[dir=auto]')];
  // An image below the viewport does not load until it is scrolled to.
  const pendingImages = [...document.images].filter(
    (image) =>
      !image.complete && image.checkVisibility() && image.getBoundingClientRect().top < innerHeight,
  );
  if (pendingImages.length > 0) return null;
  const positions = textElements.map((element) =>
    Math.round(element.getBoundingClientRect().y * 4),
  );
  return positions.join();
}

/** Waits until every image has loaded and no text moves any more. */
export async function waitForStableLayout(page: Page): Promise<void> {
  let previousLayout: string | null;
  let layout = await page.evaluate(describeTextLayout);
  do {
    previousLayout = layout;
    await page.waitForTimeout(SAMPLE_INTERVAL_MS);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    layout = await page.evaluate(describeTextLayout);
  } while (layout === null || layout !== previousLayout);
}
