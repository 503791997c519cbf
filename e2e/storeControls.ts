import { expect } from '@playwright/test';

import type { AppDriver } from './appDriver';

/** Presses one of the fake store's controls in the dev menu. */
export async function pressStoreControl(
  app: AppDriver,
  role: 'button' | 'radio' | 'switch',
  name: string,
) {
  await app.pressButton('Dev menu');
  await app.pressControl(role, name);
  // The dev menu is last in the document.
  await app.page
    .getByRole('button', { name: app.t('common.close'), exact: true })
    .last()
    .click();
  await expect(app.getControl(role, name)).toBeHidden();
}

export async function loadLapsedFamily(app: AppDriver) {
  await app.loadSampleFamily();
  await pressStoreControl(app, 'button', 'Lapse or refund');
}
