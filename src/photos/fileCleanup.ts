import type { Database } from '@/db/database';
import { deleteUnreferencedFileRows, listAbandonedFileUris } from '@/db/fileRepository';
import { type Files, resolveDocumentUri } from '@/services/files';

/**
 * Deletes files that are listed in `unreferenced_files`. It never rejects: the caller's transaction
 * has already been committed, and the next launch deletes whatever is still listed.
 */
export async function deleteUnreferencedFiles(
  database: Database,
  files: Files,
  fileUris: readonly string[],
): Promise<void> {
  if (fileUris.length === 0) return;
  try {
    for (const fileUri of fileUris) await files.deleteFile(resolveDocumentUri(files, fileUri));
    await database.write((session) => deleteUnreferencedFileRows(session, fileUris));
  } catch (error) {
    console.warn(`Failed to delete ${fileUris.length} unreferenced files`, error);
  }
}

/** Deletes what an interrupted operation left. Call it at launch, before any operation starts. */
export async function deleteAbandonedFiles(database: Database, files: Files): Promise<void> {
  await deleteUnreferencedFiles(database, files, await database.read(listAbandonedFileUris));
}
