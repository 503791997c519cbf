import { randomUUID } from 'expo-crypto';

import { getJournalRows } from '@/db/backupRepository';
import type { Timestamp } from '@/domain/calendarDate';
import { type ChildSummary, type JournalRows, summarizeChildren } from '@/domain/journalRows';
import type { Photo } from '@/domain/photo';
import { getPhotoFileUri } from '@/photos/photoFile';
import type { PickedDocument } from '@/services/documentPicker';
import type { Files } from '@/services/files';

import type { BackupDependencies } from './backupDependencies';
import type { BackupData } from './backupSchema';
import { type ImportRejection, ImportRejectionError } from './importRejection';
import { openBackup } from './openBackup';
import { CancellationError, startProgress, type TaskOptions } from './progress';
import { createWorkingDirectoryUri, deleteWorkingDirectory } from './workingDirectory';

/** A validated backup that waits for confirmation. */
export interface StagedImport {
  /** Holds each photo of `rows` at its `fileUri`. */
  directoryUri: string;
  exportedAt: Timestamp;
  rows: JournalRows;
  replacedChildren: ChildSummary[];
}

export type StageImportResult =
  | { status: 'staged'; stagedImport: StagedImport }
  | { status: 'rejected'; rejection: ImportRejection }
  | { status: 'cancelled' };

export interface StageImportInput extends TaskOptions {
  documents: readonly PickedDocument[];
}

/** Validates `documents` and unpacks them into the cache. It changes no row and no stored file. */
export async function stageImport(
  { database, services: { clock, files } }: BackupDependencies,
  { documents, ...taskOptions }: StageImportInput,
): Promise<StageImportResult> {
  const directoryUri = createWorkingDirectoryUri(files);
  const archiveDirectoryUri = `${directoryUri}archives/`;
  try {
    const archives = await moveDocuments(files, documents, archiveDirectoryUri);
    const { data, photoEntries } = await openBackup(files, archives, clock.getNow());

    const advanceProgress = startProgress(photoEntries.length, taskOptions);
    const photos: Photo[] = [];
    for (const { photo, entry } of photoEntries) {
      const fileUri = getPhotoFileUri(randomUUID());
      await files.writeBytes(directoryUri + fileUri, await entry.readContent());
      photos.push({ ...photo, fileUri });
      await advanceProgress();
    }
    await deleteWorkingDirectory(files, archiveDirectoryUri);

    const stagedImport = {
      directoryUri,
      exportedAt: data.exportedAt,
      rows: toJournalRows({ ...data, photos }),
      replacedChildren: summarizeChildren(await database.read(getJournalRows)),
    };
    return { status: 'staged', stagedImport };
  } catch (error) {
    await deleteWorkingDirectory(files, directoryUri);
    if (error instanceof CancellationError) return { status: 'cancelled' };
    if (error instanceof ImportRejectionError) {
      return { status: 'rejected', rejection: error.rejection };
    }
    throw error;
  }
}

/** Moves the picker's copies to where the next launch deletes them if the app is killed. */
async function moveDocuments(
  files: Files,
  documents: readonly PickedDocument[],
  directoryUri: string,
): Promise<PickedDocument[]> {
  const movedDocuments: PickedDocument[] = [];
  for (const [index, { uri: sourceUri, name }] of documents.entries()) {
    const uri = `${directoryUri}${index}.zip`;
    await files.moveFile(sourceUri, uri);
    movedDocuments.push({ uri, name });
  }
  return movedDocuments;
}

function toJournalRows(data: BackupData): JournalRows {
  return {
    children: [...data.children].sort((first, second) => first.sortOrder - second.sortOrder),
    teeth: data.teeth,
    photos: data.photos,
    gifts: data.gifts,
    keepsakeDocs: data.keepsakeDocs.map((keepsakeDoc) => ({ ...keepsakeDoc, pdfUri: null })),
    settings: {
      ...data.settings,
      freeChildId: null,
      lastExportAt: data.exportedAt,
      unexportedLossCount: 0,
    },
  };
}
