import { randomUUID } from 'node:crypto';

import type { Files } from '@/services/files';
import type { ImageEncoder } from '@/services/imageEncoder';
import type { ImagePicker } from '@/services/imagePicker';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Writes a file with unique content that the fake encoder accepts, and returns its URI. */
export async function createImageFile(files: Files): Promise<string> {
  const id = randomUUID();
  const uri = `${files.cacheDirectory}ImagePicker/${id}.jpg`;
  await files.writeBytes(uri, Uint8Array.from([...JPEG_SIGNATURE, ...Buffer.from(id)]));
  return uri;
}

/** Picks one new image. Its functions are Jest mocks, so a test can give another result. */
export function createFakeImagePicker(files: Files): jest.Mocked<ImagePicker> {
  return {
    pickImages: jest.fn(async (_source, _options) => ({
      status: 'picked' as const,
      uris: [await createImageFile(files)],
    })),
    getPendingImageUris: jest.fn(async () => []),
  };
}

/** Copies the bytes, and reports the size of a 4:3 image with the requested long edge. */
export function createFakeImageEncoder(files: Files): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, { maxLongEdge }) {
      const bytes = await files.readBytes(sourceUri);
      if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
        throw new Error(`The file at ${sourceUri} is not an image`);
      }
      const uri = `${files.cacheDirectory}ImageManipulator/${randomUUID()}.jpg`;
      await files.writeBytes(uri, bytes);
      return { uri, width: maxLongEdge, height: Math.round(maxLongEdge * 0.75) };
    },
  };
}
