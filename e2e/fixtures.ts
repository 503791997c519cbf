import { expect, test as baseTest } from '@playwright/test';

import { type AppDriver, createAppDriver } from './appDriver';

/** Its `app` is a fresh install on the Welcome screen. A console error fails the test. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    // Without Metro's sockets, a file that is saved during a test does not reload the page.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await page.goto('/');

    await runTest(createAppDriver(page, locale ?? 'en-US'));

    expect(errorMessages).toEqual([]);
  },
});
