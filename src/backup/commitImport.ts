import { replaceJournalRows } from '@/db/backupRepository';
import { insertUnreferencedFiles, listAbandonedFileUris } from '@/db/fileRepository';
import { deleteUnreferencedFiles } from '@/photos/fileCleanup';
import { resolveDocumentUri } from '@/services/files';

import type { BackupDependencies } from './backupDependencies';
import { startProgress, type TaskOptions } from './progress';
import type { StagedImport } from './stageImport';
import { deleteWorkingDirectory } from './workingDirectory';

export interface CommitImportInput extends Pick<TaskOptions, 'onProgress'> {
  stagedImport: StagedImport;
}

/**
 * Replaces the journal with `stagedImport`. The new photos are listed in `unreferenced_files` until
 * one transaction replaces the rows and lists the old files instead. Wherever the app is killed,
 * the next launch therefore finds one complete journal and deletes the files of the other.
 */
export async function commitImport(
  { database, services: { files } }: BackupDependencies,
  { stagedImport: { directoryUri, rows }, onProgress }: CommitImportInput,
): Promise<void> {
  const newFileUris = rows.photos.map((photo) => photo.fileUri);
  try {
    await database.write((session) => insertUnreferencedFiles(session, newFileUris));
    const advanceProgress = startProgress(newFileUris.length, { onProgress });
    for (const fileUri of newFileUris) {
      await files.moveFile(directoryUri + fileUri, resolveDocumentUri(files, fileUri));
      await advanceProgress();
    }
    const oldFileUris = await database.write((session) => replaceJournalRows(session, rows));
    await deleteUnreferencedFiles(database, files, oldFileUris);
  } catch (error) {
    // A COMMIT can take effect and still report an error, so the table decides what is deleted.
    const abandonedUris = await database.read(listAbandonedFileUris);
    const unusedFileUris = newFileUris.filter((fileUri) => abandonedUris.includes(fileUri));
    await deleteUnreferencedFiles(database, files, unusedFileUris);
    throw error;
  } finally {
    await deleteWorkingDirectory(files, directoryUri);
  }
}
