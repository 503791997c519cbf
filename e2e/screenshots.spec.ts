import type { PlaywrightTestOptions } from '@playwright/test';

import { test } from './fixtures';
import { scaleTexts } from './layout/scaleTexts';
import { SCREEN_SCENARIOS } from './screens';
import { SMALL_VIEWPORT, waitForStableLayout } from './screenScenario';

const VARIANTS: Record<string, Partial<PlaywrightTestOptions> & { fontScale?: number }> = {
  light: {},
  dark: { colorScheme: 'dark' },
  large: { viewport: { width: 430, height: 932 } },
  'small-de': { viewport: SMALL_VIEWPORT, locale: 'de-DE' },
  'small-fi': { viewport: SMALL_VIEWPORT, locale: 'fi-FI' },
  'small-pl': { viewport: SMALL_VIEWPORT, locale: 'pl-PL' },
  'text-200': { fontScale: 2 },
};

for (const [variantName, { fontScale = 1, ...options }] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ deviceScaleFactor: 2, ...options });

    for (const [scenarioName, runScenario] of Object.entries(SCREEN_SCENARIOS)) {
      test(scenarioName, ({ app, page }) =>
        runScenario(app, async (screenName) => {
          await waitForStableLayout(page);
          if (fontScale !== 1) {
            await page.evaluate(scaleTexts, fontScale);
            await waitForStableLayout(page);
          }
          await page.screenshot({
            path: `screenshots/${variantName}/${screenName}.png`,
            style: '[aria-label="Dev menu"] { visibility: hidden }',
          });
        }),
      );
    }
  });
}
