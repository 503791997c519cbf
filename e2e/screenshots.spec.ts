import { test } from './fixtures';
import { SCREEN_SCENARIOS } from './screens';
import { waitForStableLayout } from './screenScenario';

const SMALL_VIEWPORT = { width: 360, height: 640 };

const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  large: { viewport: { width: 430, height: 932 } },
  'small-de': { viewport: SMALL_VIEWPORT, locale: 'de-DE' },
  'small-fi': { viewport: SMALL_VIEWPORT, locale: 'fi-FI' },
  'small-pl': { viewport: SMALL_VIEWPORT, locale: 'pl-PL' },
} as const;

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ deviceScaleFactor: 2, ...options });

    for (const [scenarioName, runScenario] of Object.entries(SCREEN_SCENARIOS)) {
      test(scenarioName, ({ app, page }) =>
        runScenario(app, async (screenName) => {
          await waitForStableLayout(page);
          await page.screenshot({
            path: `screenshots/${variantName}/${screenName}.png`,
            style: '[aria-label="Dev menu"] { visibility: hidden }',
          });
        }),
      );
    }
  });
}
