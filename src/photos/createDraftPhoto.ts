import { randomUUID } from 'expo-crypto';

import type { Database } from '@/db/database';
import { insertUnreferencedFiles } from '@/db/fileRepository';
import { AppError, toErrorDetails } from '@/domain/errors';
import type { PhotoFields } from '@/domain/photo';
import { resolveDocumentUri } from '@/services/files';
import type { EncodedImage, ImageEncoder, JpegOptions } from '@/services/imageEncoder';
import type { Services } from '@/services/services';

import { getPhotoFileUri } from './photoFile';

const PHOTO_OPTIONS: JpegOptions = { maxLongEdge: 2048, quality: 0.85 };

/** Stores a picked image for the tooth's open form. The file is unreferenced until the save. */
export async function createDraftPhoto(
  database: Database,
  { files, imageEncoder, clock }: Services,
  { toothId, sourceUri }: { toothId: string; sourceUri: string },
): Promise<PhotoFields> {
  const { uri, width, height } = await encodePhoto(imageEncoder, sourceUri);
  const id = randomUUID();
  const fileUri = getPhotoFileUri(id);
  await database.write((session) => insertUnreferencedFiles(session, [fileUri], toothId));
  await files.moveFile(uri, resolveDocumentUri(files, fileUri));
  // The picker's copy of the original still has its location metadata.
  if (sourceUri.startsWith(files.cacheDirectory)) await files.deleteFile(sourceUri);
  return { id, fileUri, width, height, takenAt: clock.getNow().toISOString() };
}

async function encodePhoto(imageEncoder: ImageEncoder, sourceUri: string): Promise<EncodedImage> {
  try {
    return await imageEncoder.encodeJpeg(sourceUri, PHOTO_OPTIONS);
  } catch (cause) {
    const isStorageFull = toErrorDetails(cause).code === 'storageFull';
    throw new AppError({ code: isStorageFull ? 'storageFull' : 'photoUnreadable' }, { cause });
  }
}
