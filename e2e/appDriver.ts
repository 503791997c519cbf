import { expect, type Page } from '@playwright/test';

import { resolveLanguage } from '@/domain/language';
import { createLocalization } from '@/i18n/localization';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;
type Files = Parameters<ReturnType<Page['locator']>['setInputFiles']>[0];

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Matches a label that lists `firstItem` first. Playwright normalizes no-break spaces in labels. */
export function matchFirstItem(firstItem: string): RegExp {
  return new RegExp(`^${firstItem.replace(/\s/g, ' ')}, `);
}

/** Drives the preview by roles and labels. `t` gives the labels in the browser's `locale`. */
export function createAppDriver(page: Page, locale: string) {
  const { t, formatter } = createLocalization(resolveLanguage([locale]), {
    languageTags: [locale],
    regionCode: new Intl.Locale(locale).region ?? null,
    currencyCode: null,
    uses24HourClock: null,
  });

  /** A closing sheet can briefly repeat a name from the screen, which comes first in the document. */
  const getControl = (role: Role, name: Name) =>
    page.getByRole(role, { name, exact: true }).first();
  const pressControl = (role: Role, name: Name) => getControl(role, name).click();
  const pressButton = (name: Name) => pressControl('button', name);

  async function runDevAction(name: string) {
    await pressButton('Dev menu');
    await pressButton(name);
    await expect(getControl('button', name)).toBeHidden({ timeout: 120_000 });
  }

  return {
    page,
    t,
    formatter,
    getControl,
    pressControl,
    pressButton,
    selectOption: (name: Name) => pressControl('radio', name),
    openTab: (name: Name) => pressControl('tab', name),
    openTooth: (toothName: string) => pressButton(matchFirstItem(toothName)),
    enterText: (label: Name, text: string) => getControl('textbox', label).fill(text),
    /** Both samples come with Plus Lifetime. */
    loadSampleFamily: () => runDevAction('Load a sample family'),
    loadCompleteFamily: () => runDevAction('Load a child with all teeth out'),

    pickDate: async (label: Name, value: string) => {
      const input = page.locator('input[type=date], input[type=time]');
      await pressButton(label);
      await input.fill(value);
      await pressButton(t('common.done'));
      await expect(input).toBeHidden();
    },

    pickFiles: async (buttonName: Name, files: Files) => {
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton(buttonName);
      await (await fileChooser).setFiles(files);
    },
  };
}
