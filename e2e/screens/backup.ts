import { resolveLanguage } from '@/domain/language';
import { readFixture } from '@test/backup/readFixture';
import { editData, editEntries, flipBit, zipDocument } from '@test/backup/zipEditing';

import { blockFileWrites, chooseBackup } from '../backup/backupActions';
import type { ScreenScenario } from '../screenScenario';

const BACKUP = { ...readFixture(), name: 'tooth-fairy-journal-2024-06-15.zip' };

async function deleteOnePhotoFile() {
  const cache = await caches.open('files');
  const request = (await cache.keys()).find(({ url }) => url.includes('/documents/photos/'));
  if (request) await cache.delete(request);
}

/** Makes export see photos of 100 MB, so that it writes a numbered set. */
function overrideFileSizes() {
  Object.defineProperty(Blob.prototype, 'size', { value: 100_000_000 });
}

export const showExport: ScreenScenario = async (app, captureScreen) => {
  const { t, page } = app;
  await app.loadSampleFamily();
  await app.openTab(t('tabs.settings'));

  const unblockWrites = await blockFileWrites(page);
  await app.pressButton(t('export.title'));
  await page.getByText(t('backup.progress', { current: 5, total: 5 })).waitFor();
  await captureScreen('export-progress');
  await unblockWrites('ENOSPC');
  await app.getControl('heading', t('export.failed')).waitFor();
  await captureScreen('export-failed');

  await app.pressButton(t('common.retry'));
  await app.getControl('heading', t('export.ready.title')).waitFor();
  await captureScreen('export-ready');
  await app.pressButton(t('export.ready.share'));
  await app.getControl('heading', t('export.question.title')).waitFor();
  await captureScreen('export-question');
  await app.pressButton(t('export.question.confirm'));
  await app.getControl('heading', t('export.saved.title')).waitFor();
  await captureScreen('export-saved');
  await app.pressButton(t('common.done'));

  await page.evaluate(deleteOnePhotoFile);
  await app.pressButton(t('export.title'));
  await app.getControl('heading', t('export.ready.title')).waitFor();
  await captureScreen('export-missing-photo');
  await app.pressButton(t('common.close'));

  await page.evaluate(overrideFileSizes);
  await app.pressButton(t('export.title'));
  await app.pressButton(t('export.ready.sharePart', { partNumber: 1, partCount: 2 }));
  await page.getByText(t('export.ready.sharePart', { partNumber: 2, partCount: 2 })).waitFor();
  await captureScreen('export-parts');
};

export const showImport: ScreenScenario = async (app, captureScreen) => {
  const { t, page } = app;
  // Import also restores the language.
  const language = resolveLanguage([app.formatter.locale]);
  const backup = await editData(BACKUP, (data) => ({
    ...data,
    settings: { ...data.settings, language },
  }));
  await app.pressButton(t('onboarding.restore'));
  await captureScreen('import');

  const unblockWrites = await blockFileWrites(page);
  await chooseBackup(app, t('import.intro.choose'), backup);
  await app.getControl('heading', t('import.checking')).waitFor();
  await captureScreen('import-progress');
  await unblockWrites();
  await app.getControl('heading', t('import.review.restoreTitle')).waitFor();
  await captureScreen('import-review');
  await app.pressButton(t('import.review.restore'));
  await app.getControl('heading', t('import.success.title')).waitFor();
  await captureScreen('import-success');
  await app.pressButton(t('import.success.open'));

  await app.openTab(t('tabs.settings'));
  await app.pressButton(t('import.title'));
  await chooseBackup(app, t('import.intro.choose'), backup);
  await app.getControl('heading', t('import.review.replaceTitle')).waitFor();
  await captureScreen('import-replace');
};

export const showImportRejections: ScreenScenario = async (app, captureScreen) => {
  const { t } = app;
  const partInfo = { backupId: 'backup', partNumber: 1, partCount: 3 };
  const rejectedBackups = [
    ['notZip', { name: 'School photo.jpg', bytes: Buffer.alloc(100) }],
    ['notBackup', await zipDocument({ 'notes.txt': Buffer.from('Milk') })],
    ['truncated', { ...BACKUP, bytes: BACKUP.bytes.subarray(0, -100) }],
    ['corrupt', flipBit(BACKUP, 200)],
    ['newerVersion', await editData(BACKUP, (data) => ({ ...data, schemaVersion: 99 }))],
    ['missingParts', await zipDocument({ 'part.json': Buffer.from(JSON.stringify(partInfo)) })],
    ['missingPhotos', await editEntries(BACKUP, (entries) => entries.slice(0, -1))],
    ['invalidData', await editData(BACKUP, (data) => ({ ...data, teeth: [] }))],
  ] as const;

  await app.pressButton(t('onboarding.restore'));
  for (const [index, [code, backup]] of rejectedBackups.entries()) {
    await chooseBackup(app, t(index === 0 ? 'import.intro.choose' : 'import.chooseAgain'), backup);
    await app.getControl('heading', t(`import.rejections.${code}.title`)).waitFor();
    await captureScreen(`import-rejected-${code}`);
  }
};
