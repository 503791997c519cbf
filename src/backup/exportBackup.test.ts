import { resolveDocumentUri } from '@/services/files';
import {
  createBackup,
  createDevice,
  exportDocuments,
  importDocuments,
  PHOTO_SIZE,
  readJournal,
  runExport,
} from '@test/backup/backupDevice';
import { unzipDocument } from '@test/backup/zipEditing';
import { FAMILY_ROWS } from '@test/factories/rows';
import { listFiles } from '@test/node/nodeFiles';
import { setTimeZone } from '@test/node/timeZone';

import { exportBackup } from './exportBackup';

async function createDeviceWithMissingPhoto() {
  const device = await createDevice(FAMILY_ROWS);
  const { files } = device.services;
  await files.deleteFile(resolveDocumentUri(files, 'photos/noah-upperRightCentralIncisor-0.jpg'));
  return device;
}

it('names the file after the local date', async () => {
  setTimeZone('Pacific/Auckland');

  const backup = await createBackup(FAMILY_ROWS, '2024-06-15T15:00:00Z');

  expect(backup.name).toBe('tooth-fairy-journal-2024-06-16.zip');
});

it('writes data.json and the photos', async () => {
  const content = await unzipDocument(await createBackup(FAMILY_ROWS));

  const photoNames = FAMILY_ROWS.photos.map((photo) => photo.fileUri);
  expect(Object.keys(content)).toEqual(['data.json', ...photoNames]);
});

it('writes every entity and the schema version to data.json', async () => {
  const content = await unzipDocument(await createBackup(FAMILY_ROWS));

  expect(JSON.parse(String(content['data.json']))).toMatchObject({
    ...FAMILY_ROWS,
    schemaVersion: 1,
    reminders: [],
    entitlement: { isPlus: false },
  });
});

it('writes each photo to disk before it reads the next', async () => {
  const device = await createDevice(FAMILY_ROWS);
  const { files } = device.services;
  const writtenPhotoCounts: number[] = [];
  async function readBytes(uri: string) {
    const [zipPath] = listFiles(files.cacheDirectory);
    const zipSize = await files.getFileSize(files.cacheDirectory + zipPath);
    writtenPhotoCounts.push(Math.floor(Number(zipSize) / PHOTO_SIZE));
    return files.readBytes(uri);
  }

  await runExport({ ...device, services: { ...device.services, files: { ...files, readBytes } } });

  expect(writtenPhotoCounts).toEqual([0, 1, 2]);
});

it('reports progress for each photo', async () => {
  const onProgress = jest.fn();

  await runExport(await createDevice(FAMILY_ROWS), { onProgress });

  expect(onProgress.mock.calls).toEqual(
    [0, 1, 2, 3].map((completedCount) => [{ completedCount, totalCount: 3 }]),
  );
});

it('leaves no file when it is cancelled', async () => {
  const device = await createDevice(FAMILY_ROWS);
  const controller = new AbortController();

  const result = await exportBackup(device, {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === 2 && controller.abort(),
  });

  expect(result).toEqual({ status: 'cancelled' });
  expect(listFiles(device.services.files.cacheDirectory)).toEqual([]);
});

it('leaves no file when a photo cannot be read', async () => {
  const device = await createDevice(FAMILY_ROWS);
  jest.spyOn(device.services.files, 'readBytes').mockRejectedValue(new Error('EIO'));

  await expect(exportBackup(device, {})).rejects.toThrow('EIO');

  expect(listFiles(device.services.files.cacheDirectory)).toEqual([]);
});

describe('with a missing photo file', () => {
  it('reports the tooth', async () => {
    expect(await runExport(await createDeviceWithMissingPhoto())).toMatchObject({
      missingPhotoCount: 1,
      incompleteTeeth: [{ childName: 'Noah', position: 'upperRightCentralIncisor' }],
    });
  });

  it('writes an archive that imports with the other photos', async () => {
    const device = await createDevice();

    await importDocuments(device, await exportDocuments(await createDeviceWithMissingPhoto()));

    expect((await readJournal(device)).photos).toHaveLength(2);
  });
});

describe('above the part size', () => {
  const maxPartSize = 2.5 * PHOTO_SIZE;

  it('numbers the files', async () => {
    const { backupFiles } = await runExport(await createDevice(FAMILY_ROWS), { maxPartSize });

    expect(backupFiles.map((file) => file.name)).toEqual([
      'tooth-fairy-journal-2024-06-15-part-1-of-2.zip',
      'tooth-fairy-journal-2024-06-15-part-2-of-2.zip',
    ]);
  });

  it('counts the ZIP headers toward the size of a part', async () => {
    const input = { maxPartSize: 2 * PHOTO_SIZE };

    const documents = await exportDocuments(await createDevice(FAMILY_ROWS), input);

    const largestSize = Math.max(...documents.map(({ bytes }) => bytes.length));
    expect(largestSize).toBeLessThanOrEqual(input.maxPartSize);
  });
});
