import { truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import {
  createBackup,
  createDevice,
  exportDocuments,
  importDocuments,
  PHOTO_SIZE,
  readJournal,
} from '@test/backup/backupDevice';
import {
  editBytes,
  editData,
  editDataText,
  editEntries,
  flipBit,
  unzipDocument,
  zipDocument,
} from '@test/backup/zipEditing';
import { createSingleChildRows, FAMILY_ROWS } from '@test/factories/rows';
import { copyDocuments, type FakeDocument } from '@test/fakes/documentPicker.fake';
import { listFiles } from '@test/node/nodeFiles';

import { MAX_ARCHIVE_SIZE, MAX_ENTRY_SIZE } from './format';
import type { ImportRejection } from './importRejection';
import { stageImport } from './stageImport';
import { DIRECTORY_RECORD } from './zip/records';

type BackupEdit = (backup: FakeDocument) => FakeDocument | Promise<FakeDocument>;

const fileName = 'picked.zip';

/** Sets a field in the central directory record of the first entry. */
const setDirectoryField =
  (fieldOffset: number, value: number): BackupEdit =>
  (backup) =>
    editBytes(backup, (bytes) =>
      bytes.writeUInt32LE(value, bytes.indexOf(DIRECTORY_RECORD.signature) + fieldOffset),
    );

async function exportFourParts() {
  return exportDocuments(await createDevice(FAMILY_ROWS), { maxPartSize: PHOTO_SIZE });
}

/** Asserts that importing `documents` gives `rejection`, changes nothing and leaves no file. */
async function expectRejection(documents: FakeDocument[], rejection: ImportRejection) {
  const device = await createDevice(createSingleChildRows('Ava'));
  const journal = await readJournal(device);

  expect(await importDocuments(device, documents)).toEqual({ status: 'rejected', rejection });

  expect(await readJournal(device)).toEqual(journal);
  expect(listFiles(device.services.files.documentDirectory)).toHaveLength(journal.photos.length);
  expect(listFiles(device.services.files.cacheDirectory)).toEqual([]);
}

it.each<[string, BackupEdit, ImportRejection]>([
  [
    'three photos referenced and two present',
    (backup) => editEntries(backup, (entries) => entries.slice(0, -1)),
    { code: 'missingPhotos', photoCount: 1 },
  ],
  [
    'a flipped bit in the last photo',
    (backup) => flipBit(backup, backup.bytes.length - PHOTO_SIZE / 2),
    { code: 'corrupt', fileName },
  ],
  ['a flipped bit in data.json', (backup) => flipBit(backup, 200), { code: 'corrupt', fileName }],
  [
    'a truncated file',
    (backup) => ({ ...backup, bytes: backup.bytes.subarray(0, -100) }),
    { code: 'truncated', fileName },
  ],
  [
    'an empty file',
    (backup) => ({ ...backup, bytes: new Uint8Array() }),
    { code: 'notZip', fileName },
  ],
  [
    'a PDF',
    (backup) => ({ ...backup, bytes: Buffer.alloc(1000, '%PDF-1.7') }),
    { code: 'notZip', fileName },
  ],
  [
    'the ZIP file of another app',
    () => zipDocument({ 'notes.txt': Buffer.from('Milk') }),
    { code: 'notBackup', fileName },
  ],
  [
    'the data.json of another app',
    () => zipDocument({ 'data.json': Buffer.from('{ "schemaVersion": 7, "recipes": [] }') }),
    { code: 'notBackup', fileName },
  ],
  [
    'an encrypted entry',
    setDirectoryField(DIRECTORY_RECORD.flags, 1),
    { code: 'encrypted', fileName },
  ],
  [
    'a newer schema version',
    (backup) => editData(backup, ({ format }) => ({ format, schemaVersion: 2 })),
    { code: 'newerVersion' },
  ],
  [
    'a syntax error in data.json',
    (backup) => editDataText(backup, (text) => text.slice(0, -1)),
    { code: 'invalidData', location: 'data.json' },
  ],
  [
    'a data.json that is not UTF-8',
    (backup) => editDataText(backup, (text) => text.replace(/’|🦷/gu, ''), 'latin1'),
    { code: 'invalidData', location: 'data.json' },
  ],
  [
    'a child with 19 teeth',
    (backup) => editData(backup, (data) => ({ ...data, teeth: data.teeth.slice(1) })),
    { code: 'invalidData', location: 'data.json: children.0.teeth' },
  ],
  [
    'an entry that is too large for memory',
    setDirectoryField(DIRECTORY_RECORD.size, MAX_ENTRY_SIZE + 1),
    { code: 'tooLarge', fileName },
  ],
  [
    'an entry that inflates past its declared size',
    async (backup) =>
      setDirectoryField(DIRECTORY_RECORD.size, 10)(await zipDocument(await unzipDocument(backup))),
    { code: 'corrupt', fileName },
  ],
])('rejects %s', async (_description, editBackup, rejection) => {
  const { bytes } = await editBackup(await createBackup(FAMILY_ROWS));

  await expectRejection([{ name: fileName, bytes }], rejection);
});

it.each([1, 3])('rejects a numbered set without part %i, and names it', async (partNumber) => {
  const parts = (await exportFourParts()).toSpliced(partNumber - 1, 1);

  await expectRejection(parts, { code: 'missingParts', partNumbers: [partNumber], partCount: 4 });
});

it('rejects parts of different exports', async () => {
  const parts = [...(await exportFourParts()).slice(0, 2), ...(await exportFourParts()).slice(2)];

  await expectRejection(parts, { code: 'mixedBackups' });
});

it('rejects two complete backups', async () => {
  const otherBackup = await createBackup(createSingleChildRows('Leo'));

  await expectRejection([await createBackup(FAMILY_ROWS), otherBackup], { code: 'mixedBackups' });
});

it('refuses a file above the size limit without reading it', async () => {
  const device = await createDevice();
  const documents = copyDocuments([await createBackup(FAMILY_ROWS)]);
  documents.forEach(({ uri }) => truncateSync(fileURLToPath(uri), MAX_ARCHIVE_SIZE + 1));
  const readByteRange = jest.spyOn(device.services.files, 'readByteRange');

  const result = await stageImport(device, { documents });

  expect(result).toMatchObject({ rejection: { code: 'tooLarge' } });
  expect(readByteRange).not.toHaveBeenCalled();
});

it('refuses a file that unpacks to more than the size limit', async () => {
  const archive = await zipDocument({ 'video.mov': Buffer.alloc(1000) });
  const { bytes } = await setDirectoryField(DIRECTORY_RECORD.size, MAX_ARCHIVE_SIZE + 1)(archive);

  await expectRejection([{ name: fileName, bytes }], { code: 'tooLarge', fileName });
});

it('leaves no file when it is cancelled', async () => {
  const device = await createDevice();
  const controller = new AbortController();

  const result = await stageImport(device, {
    documents: copyDocuments([await createBackup(FAMILY_ROWS)]),
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === 2 && controller.abort(),
  });

  expect(result).toEqual({ status: 'cancelled' });
  expect(listFiles(device.services.files.cacheDirectory)).toEqual([]);
});
