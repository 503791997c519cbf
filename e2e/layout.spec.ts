import { expect, type Page } from '@playwright/test';

import { type Language, LANGUAGES } from '@/domain/language';

import { test } from './fixtures';
import { findBrokenWords, findClippedTexts, findSmallTargets } from './layout/layoutFaults';
import { scaleTexts } from './layout/scaleTexts';
import { SCREEN_SCENARIOS } from './screens';
import { SMALL_VIEWPORT, waitForStableLayout } from './screenScenario';

/** An error message keeps the language in which it appeared, so the scenarios run in a long one. */
const SCENARIO_LANGUAGE = 'de';

test.use({
  locale: SCENARIO_LANGUAGE,
  viewport: SMALL_VIEWPORT,
  contextOptions: { reducedMotion: 'reduce' },
});

async function showLanguage(page: Page, language: Language): Promise<void> {
  await page.evaluate(async (nextLanguage) => {
    globalThis.previewLanguage?.(nextLanguage);
    await new Promise(requestAnimationFrame);
  }, language);
}

async function findFaults(page: Page): Promise<string[]> {
  const faults = [
    ...(await page.evaluate(findClippedTexts)),
    ...(await page.evaluate(findBrokenWords)),
    ...(await page.evaluate(findSmallTargets)),
  ];
  // At twice the size a long word has to break, but nothing may be cut off.
  await page.evaluate(scaleTexts, 2);
  const scaledFaults = await page.evaluate(findClippedTexts);
  await page.evaluate(scaleTexts, 1);
  return [...faults, ...scaledFaults.map((fault) => `${fault} at 200%`)];
}

for (const [scenarioName, runScenario] of Object.entries(SCREEN_SCENARIOS)) {
  test(`${scenarioName} fits a small phone in every language`, async ({ app, page }) => {
    test.slow();
    const faults: string[] = [];

    await runScenario(app, async (screenName) => {
      await waitForStableLayout(page);
      for (const language of LANGUAGES) {
        await showLanguage(page, language);
        const screenFaults = await findFaults(page);
        faults.push(...screenFaults.map((fault) => `${screenName} in ${language}: ${fault}`));
      }
      await showLanguage(page, SCENARIO_LANGUAGE);
    });

    expect(faults).toEqual([]);
  });
}
