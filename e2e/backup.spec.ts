import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { type DataJson, unzipDocument } from '@test/backup/zipEditing';
import type { FakeDocument } from '@test/fakes/documentPicker.fake';

import type { AppDriver } from './appDriver';
import { chooseBackup } from './backup/backupActions';
import { test } from './fixtures';

async function downloadBackup(app: AppDriver): Promise<FakeDocument> {
  await app.openTab('Settings');
  await app.pressButton('Export everything');
  const downloadEvent = app.page.waitForEvent('download');
  await app.pressButton('Save or send');
  const download = await downloadEvent;
  await app.pressButton('Yes, it’s saved');
  await app.pressButton('Done');
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Returns the family's rows, with each photo's bytes in place of its generated file name. */
async function readBackupContent(backup: FakeDocument) {
  const entries = await unzipDocument(backup);
  const { children, teeth, gifts, photos } = JSON.parse(String(entries['data.json'])) as DataJson;
  return {
    children,
    teeth,
    gifts,
    photos: photos.map(({ fileUri, ...photo }) => ({
      ...photo,
      content: entries[fileUri]?.toString('base64'),
    })),
  };
}

test('restores an exported journal over another one', async ({ app, page }) => {
  await app.loadSampleFamily();
  const backup = await downloadBackup(app);
  await app.loadCompleteFamily();

  await app.openTab('Settings');
  await app.pressButton('Import a backup');
  await chooseBackup(app, 'Choose a backup', backup);
  await app.pressButton('Replace my journal');
  await app.pressButton('Open the chart');

  await expect(page.getByText('4 lost, 16 to go')).toBeVisible();
  const restoredContent = await readBackupContent(await downloadBackup(app));
  expect(restoredContent.photos).toHaveLength(5);
  expect(restoredContent).toEqual(await readBackupContent(backup));
});
