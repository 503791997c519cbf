import { getJournalRows } from '@/db/backupRepository';
import { getCachedEntitlement } from '@/db/entitlementRepository';
import { getSettings } from '@/db/settingsRepository';
import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import {
  createBackup,
  createDevice,
  exportDocuments,
  importDocuments,
  PHOTO_SIZE,
  readJournal,
} from '@test/backup/backupDevice';
import { readFixture } from '@test/backup/readFixture';
import { editData, editDataText, editEntries } from '@test/backup/zipEditing';
import { createSingleChildRows, FAMILY_ROWS } from '@test/factories/rows';
import type { FakeDocument } from '@test/fakes/documentPicker.fake';
import { listFiles } from '@test/node/nodeFiles';
import { setTimeZone } from '@test/node/timeZone';

type BackupEdit = (backup: FakeDocument) => Promise<FakeDocument>;

async function importIntoNewDevice(...documents: FakeDocument[]) {
  const device = await createDevice(createSingleChildRows('Ava'));
  expect(await importDocuments(device, documents)).toMatchObject({ status: 'staged' });
  return device;
}

async function readFamilyJournal() {
  return readJournal(await createDevice(FAMILY_ROWS));
}

const renameEntries =
  (rename: (name: string) => string): BackupEdit =>
  (backup) =>
    editEntries(backup, (entries) => entries.map(([name, bytes]) => [rename(name), bytes]));

const zipOnMacOs: BackupEdit = (backup) =>
  editEntries(backup, (entries) =>
    entries.flatMap(([name, bytes]) => [
      [`__MACOSX/Zähne/${name.replace(/[^/]+$/, '._$&')}`, Buffer.from('resource fork')],
      [`Zähne/${name}`, bytes],
    ]),
  );

it.each<[string, BackupEdit]>([
  ['zipped again on macOS', zipOnMacOs],
  ['zipped again on Windows', renameEntries((name) => `backup (1)/${name}`)],
  ['zipped again in PowerShell', renameEntries((name) => `backup/${name}`.replaceAll('/', '\\'))],
  ['with a byte order mark', (backup) => editDataText(backup, (text) => `\uFEFF${text}`)],
  ['with CRLF', (backup) => editDataText(backup, (text) => text.replaceAll('\n', '\r\n'))],
  ['with tabs', (backup) => editDataText(backup, (text) => text.replace(/^ +/gm, '\t'))],
  [
    'with another key order',
    (backup) => editData(backup, (data) => Object.fromEntries(Object.entries(data).reverse())),
  ],
])('imports a backup %s as the original', async (_description, editBackup) => {
  const device = await importIntoNewDevice(await editBackup(await createBackup(FAMILY_ROWS)));

  expect(await readJournal(device)).toEqual(await readFamilyJournal());
});

it.each(['backup-v1.zip', 'backup-v1-zip64.zip'])('imports the fixture %s', async (name) => {
  const device = await importIntoNewDevice(readFixture(name));

  const { photos, ...rows } = FAMILY_ROWS;
  const jpegBase64: unknown = expect.stringMatching(/^\/9j\//);
  expect(await readJournal(device)).toMatchObject({
    ...rows,
    photos: photos.map(({ id, toothId }) => ({ id, toothId, content: jpegBase64 })),
  });
});

it('imports a backup without photos', async () => {
  const rows = { ...FAMILY_ROWS, photos: [] };

  const device = await importIntoNewDevice(await createBackup(rows));

  expect(await readJournal(device)).toEqual(rows);
});

it('imports a numbered set in any order and under any names', async () => {
  const parts = await exportDocuments(await createDevice(FAMILY_ROWS), { maxPartSize: PHOTO_SIZE });
  const renamedParts = parts.reverse().map((part) => ({ ...part, name: 'download' }));

  const device = await importIntoNewDevice(...renamedParts);

  expect(await readJournal(device)).toEqual(await readFamilyJournal());
});

it('imports a loss dated today in Auckland where it is still yesterday', async () => {
  const now = '2024-06-15T20:00:00Z';
  setTimeZone('Pacific/Auckland');
  const backup = await createBackup(createSingleChildRows('Mila', '2024-06-16'), now);
  setTimeZone('America/Los_Angeles');

  const result = await importDocuments(await createDevice(undefined, now), [backup]);

  expect(result.status).toBe('staged');
});

it('imports on a phone whose clock is years behind', async () => {
  const device = await createDevice(undefined, '2015-01-01T00:00:00Z');

  const result = await importDocuments(device, [await createBackup(FAMILY_ROWS)]);

  expect(result.status).toBe('staged');
});

it('stores photos under generated names, whatever the entry names are', async () => {
  const toTraversal = (text: string) => text.replaceAll('photos/', 'photos/../../');
  const backup = await editDataText(await createBackup(FAMILY_ROWS), toTraversal);

  const { services } = await importIntoNewDevice(await renameEntries(toTraversal)(backup));

  const generatedName: unknown = expect.stringMatching(/^photos\/[0-9a-f-]{36}\.jpg$/);
  expect(listFiles(services.files.documentDirectory)).toEqual(Array(3).fill(generatedName));
});

it('leaves no temporary file', async () => {
  const { services } = await importIntoNewDevice(await createBackup(FAMILY_ROWS));

  expect(listFiles(services.files.cacheDirectory)).toEqual([]);
});

it('clears pdfUri', async () => {
  const keepsakeDocs = FAMILY_ROWS.keepsakeDocs.map((row) => ({ ...row, pdfUri: 'letter.pdf' }));

  const device = await importIntoNewDevice(await createBackup({ ...FAMILY_ROWS, keepsakeDocs }));

  expect(await device.database.read(getJournalRows)).toMatchObject({
    keepsakeDocs: [{ pdfUri: null }],
  });
});

it('does not grant Plus', async () => {
  const entitlement = { ...FREE_ENTITLEMENT, isPlus: true, productType: 'lifetime' };
  const backup = await createBackup(FAMILY_ROWS);

  const device = await importIntoNewDevice(
    await editData(backup, (data) => ({ ...data, entitlement })),
  );

  expect(await device.database.read(getCachedEntitlement)).toEqual(FREE_ENTITLEMENT);
});

it('lets the parent choose the free child again', async () => {
  const settings = { ...FAMILY_ROWS.settings, freeChildId: 'noah' };

  const device = await importIntoNewDevice(await createBackup({ ...FAMILY_ROWS, settings }));

  expect(await device.database.read(getSettings)).toMatchObject({ freeChildId: null });
});

it('records the backup as the last export', async () => {
  const exportedAt = '2024-06-12T08:00:00.000Z';
  const rows = { ...FAMILY_ROWS, settings: { ...FAMILY_ROWS.settings, unexportedLossCount: 3 } };

  const device = await importIntoNewDevice(await createBackup(rows, exportedAt));

  expect(await device.database.read(getSettings)).toMatchObject({
    lastExportAt: exportedAt,
    unexportedLossCount: 0,
  });
});
