import { join } from 'node:path';

import type { BackupDependencies } from '@/backup/backupDependencies';
import { commitImport } from '@/backup/commitImport';
import { exportBackup, type ExportedBackup, type ExportInput } from '@/backup/exportBackup';
import { stageImport, type StageImportResult } from '@/backup/stageImport';
import { getJournalRows, replaceJournalRows } from '@/db/backupRepository';
import { openDatabase } from '@/db/database';
import { findSettings, insertSettings } from '@/db/settingsRepository';
import type { JournalRows } from '@/domain/journalRows';
import { createDefaultSettings } from '@/domain/settings';
import { resolveDocumentUri } from '@/services/files';

import { copyDocuments, type FakeDocument } from '../fakes/documentPicker.fake';
import { createNodeDatabaseFile } from '../node/nodeDatabaseFile';
import { createNodeFiles } from '../node/nodeFiles';
import { createTemporaryDirectory } from '../node/temporaryDirectory';

export const PHOTO_SIZE = 20_000;

/** Opens the database and the files in `directory`, without a store. */
export async function openDevice(
  directory: string,
  now = '2024-06-15T15:00:00Z',
): Promise<BackupDependencies> {
  const database = await openDatabase(createNodeDatabaseFile(join(directory, 'journal.db')));
  await database.write(async (session) => {
    if (!(await findSettings(session))) await insertSettings(session, createDefaultSettings('en'));
  });
  const clock = { getNow: () => new Date(now) };
  return { database, services: { clock, files: createNodeFiles(directory) } };
}

export async function createDevice(rows?: JournalRows, now?: string): Promise<BackupDependencies> {
  const device = await openDevice(createTemporaryDirectory(), now);
  if (rows) await seedRows(device, rows);
  return device;
}

/** Stores `rows`, with a file of distinct content for each photo. */
export async function seedRows(
  { database, services: { files } }: BackupDependencies,
  rows: JournalRows,
): Promise<void> {
  for (const { id, fileUri } of rows.photos) {
    const content = Buffer.alloc(PHOTO_SIZE, `\xff\xd8\x00${id}`, 'latin1');
    await files.writeBytes(resolveDocumentUri(files, fileUri), content);
  }
  await database.write((session) => replaceJournalRows(session, rows));
}

/** Returns what a round trip must preserve. Each photo has its bytes in place of its `fileUri`. */
export async function readJournal({ database, services: { files } }: BackupDependencies) {
  const rows = await database.read(getJournalRows);
  const photos = await Promise.all(
    rows.photos.map(async ({ fileUri, ...photo }) => ({
      ...photo,
      content: await files.readBase64(resolveDocumentUri(files, fileUri)),
    })),
  );
  return { ...rows, photos, settings: { ...rows.settings, lastExportAt: null } };
}

export async function runExport(
  device: BackupDependencies,
  input: ExportInput = {},
): Promise<ExportedBackup> {
  const result = await exportBackup(device, input);
  if (result.status !== 'exported') throw new Error(`Export ended with status ${result.status}`);
  return result.backup;
}

export async function exportDocuments(
  device: BackupDependencies,
  input?: ExportInput,
): Promise<FakeDocument[]> {
  const { backupFiles } = await runExport(device, input);
  const { files } = device.services;
  return Promise.all(
    backupFiles.map(async ({ name, uri }) => ({ name, bytes: await files.readBytes(uri) })),
  );
}

/** Returns the single ZIP file that a device with `rows` exports at `now`. */
export async function createBackup(rows: JournalRows, now?: string): Promise<FakeDocument> {
  const [backup] = await exportDocuments(await createDevice(rows, now));
  if (!backup) throw new Error('Export wrote no file');
  return backup;
}

/** Stages `documents` and, if they are valid, commits them. */
export async function importDocuments(
  device: BackupDependencies,
  documents: readonly FakeDocument[],
): Promise<StageImportResult> {
  const result = await stageImport(device, { documents: copyDocuments(documents) });
  if (result.status === 'staged') await commitImport(device, result);
  return result;
}
