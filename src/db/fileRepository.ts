import { eq, inArray, isNull, notInArray, or } from 'drizzle-orm';

import { splitIntoBatches } from './batches';
import type { Session } from './database';
import {
  keepsakeDocsTable,
  photosTable,
  teethTable,
  toothDraftsTable,
  unreferencedFilesTable,
} from './schema';

type FileOwner = { childId: string } | { toothId: string };

/** Returns the URIs of the photos and PDFs that belong to `owner`. */
export async function listOwnedFileUris(session: Session, owner: FileOwner): Promise<string[]> {
  const isChild = 'childId' in owner;
  const photos = await session
    .select({ fileUri: photosTable.fileUri })
    .from(photosTable)
    .innerJoin(teethTable, eq(teethTable.id, photosTable.toothId))
    .where(isChild ? eq(teethTable.childId, owner.childId) : eq(teethTable.id, owner.toothId));
  const keepsakeDocs = await session
    .select({ fileUri: keepsakeDocsTable.pdfUri })
    .from(keepsakeDocsTable)
    .where(
      isChild
        ? eq(keepsakeDocsTable.childId, owner.childId)
        : eq(keepsakeDocsTable.toothId, owner.toothId),
    );
  return [...photos, ...keepsakeDocs].map((row) => row.fileUri).filter((uri) => uri !== null);
}

export async function insertUnreferencedFiles(
  session: Session,
  fileUris: readonly string[],
  draftToothId: string | null = null,
): Promise<void> {
  const rows = fileUris.map((fileUri) => ({ fileUri, draftToothId }));
  for (const batch of splitIntoBatches(rows)) {
    await session.insert(unreferencedFilesTable).values(batch).onConflictDoNothing();
  }
}

/** Call it when a row starts to refer to each file, or when the files have been deleted. */
export async function deleteUnreferencedFileRows(
  session: Session,
  fileUris: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(fileUris)) {
    await session
      .delete(unreferencedFilesTable)
      .where(inArray(unreferencedFilesTable.fileUri, batch));
  }
}

export async function listDraftFileUris(session: Session, toothId: string): Promise<string[]> {
  const rows = await session
    .select()
    .from(unreferencedFilesTable)
    .where(eq(unreferencedFilesTable.draftToothId, toothId));
  return rows.map((row) => row.fileUri);
}

/** Returns the unreferenced files that no saved draft needs. */
export async function listAbandonedFileUris(session: Session): Promise<string[]> {
  const { draftToothId } = unreferencedFilesTable;
  const savedDraftIds = session.select({ id: toothDraftsTable.toothId }).from(toothDraftsTable);
  const rows = await session
    .select()
    .from(unreferencedFilesTable)
    .where(or(isNull(draftToothId), notInArray(draftToothId, savedDraftIds)));
  return rows.map((row) => row.fileUri);
}
