import { insertUnreferencedFiles } from '@/db/fileRepository';
import { deleteToothDraft } from '@/db/toothDraftRepository';
import { listPhotos, replacePhotos } from '@/db/toothRecordRepository';
import type { Tooth } from '@/domain/tooth';
import { deleteUnreferencedFiles } from '@/photos/fileCleanup';

import type { StoreContext } from '../storeContext';

export interface RemovePhotoInput {
  tooth: Pick<Tooth, 'id' | 'childId'>;
  photoId: string;
}

/** Deletes one saved photo. It is allowed on every tier. */
export async function removePhoto(
  { database, services }: StoreContext,
  { tooth, photoId }: RemovePhotoInput,
): Promise<void> {
  const fileUris = await database.write(async (session) => {
    const photos = await listPhotos(session, [tooth.id]);
    const keptPhotos = photos.filter((photo) => photo.id !== photoId);
    const removedUris = photos
      .filter((photo) => photo.id === photoId)
      .map((photo) => photo.fileUri);
    await replacePhotos(session, tooth.id, keptPhotos);
    await insertUnreferencedFiles(session, removedUris);
    // A saved draft would bring the photo back without its file.
    await deleteToothDraft(session, tooth.id);
    return removedUris;
  });
  await deleteUnreferencedFiles(database, services.files, fileUris);
}
