import { expect } from '@playwright/test';

import { version } from '../../package.json';
import type { AppDriver } from '../appDriver';
import type { ScreenScenario } from '../screenScenario';
import { loadLapsedFamily } from '../storeControls';

/** Closes the sheet or modal that has `title`, and waits until it has gone. */
async function closeOverlay(app: AppDriver, title: string) {
  await app.pressButton(app.t('common.close'));
  await expect(app.getControl('heading', title)).toBeHidden();
}

export const showChildren: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  await app.loadSampleFamily();
  await app.openTab(t('tabs.children'));
  await captureScreen('children');

  await app.pressButton(t('childSwitcher.add'));
  await captureScreen('child-add');
  await closeOverlay(app, t('childSwitcher.add'));

  await app.pressButton(t('children.edit', { name: 'Noah' }));
  await captureScreen('child-edit');
  await app.pressButton(t('deleteChild.action'));
  await app.getControl('button', t('deleteChild.confirm')).waitFor();
  await captureScreen('child-delete');
};

export const showChildWithLongName: ScreenScenario = async (app, captureScreen) => {
  await app.loadCompleteFamily();
  await app.openTab(app.t('tabs.children'));
  await captureScreen('children-long-name');
};

export const showReadOnlyChild: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  await loadLapsedFamily(app);
  await app.openTab(t('tabs.children'));
  await captureScreen('children-read-only');
  await app.pressButton(t('children.edit', { name: 'Noah' }));
  await captureScreen('child-read-only');
};

export const showSettings: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  await app.loadSampleFamily();
  await app.openTab(t('tabs.settings'));
  await captureScreen('settings');

  await app.pressButton(t('settings.reminderTime'));
  await captureScreen('settings-time');
  await closeOverlay(app, t('settings.reminderTimeTitle'));

  const sheetTitles = {
    character: t('settings.toothCharacter.title'),
    numbering: t('numbering.title'),
    appearance: t('settings.appearance.title'),
  };
  for (const [sheetName, title] of Object.entries(sheetTitles)) {
    await app.pressButton(title);
    await captureScreen(`settings-${sheetName}`);
    await closeOverlay(app, title);
  }

  await app.getControl('button', t('about.title')).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');
  await app.pressButton(t('about.title'));
  await app.page.getByText(t('about.version', { version })).waitFor();
  await captureScreen('about');

  for (const page of ['privacy', 'terms'] as const) {
    await app.pressButton(t(`legal.${page}.title`));
    await captureScreen(`legal-${page}`);
    await closeOverlay(app, t(`legal.${page}.title`));
  }
  await app.pressButton(t('legal.licenses.title'));
  await app.pressButton('ISC License');
  await captureScreen('legal-licenses');
};
