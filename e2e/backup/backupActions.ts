import type { Page } from '@playwright/test';

import type { FakeDocument } from '@test/fakes/documentPicker.fake';

import type { AppDriver } from '../appDriver';

export function chooseBackup(app: AppDriver, buttonName: string, { name, bytes }: FakeDocument) {
  return app.pickFiles(buttonName, {
    name,
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  });
}

/** Blocks the preview's file writes. The returned function lets them succeed or fail. */
export async function blockFileWrites(page: Page) {
  const unblockHandle = await page.evaluateHandle(() => {
    const openCache = caches.open.bind(caches);
    const { promise, resolve, reject } = Promise.withResolvers<void>();
    caches.open = (cacheName) => promise.then(() => openCache(cacheName));
    return (errorMessage?: string) => {
      caches.open = openCache;
      if (errorMessage) reject(new Error(errorMessage));
      else resolve();
    };
  });
  return (errorMessage?: string) =>
    unblockHandle.evaluate((unblock, message) => unblock(message), errorMessage);
}
