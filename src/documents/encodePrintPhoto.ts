import { toErrorDetails } from '@/domain/errors';
import type { Size } from '@/domain/paper';
import type { Photo } from '@/domain/photo';
import { resolveDocumentUri } from '@/services/files';
import type { Services } from '@/services/services';

export type PhotoServices = Pick<Services, 'files' | 'imageEncoder'>;

/** 216 dots per inch. */
const IMAGE_PIXELS_PER_CSS_PIXEL = 2.25;
const JPEG_QUALITY = 0.7;
/** A page has at most 420,000 CSS pixels of photos, so a whole book has about 18 MB at most. */
const MAX_BASE64_LENGTH_PER_CSS_PIXEL = 2.1;
/** A grainy photo compresses badly, and is encoded again at the next scale. */
const SCALES = [1, 0.8, 0.6, 0.4];

async function encodeBase64(
  { files, imageEncoder }: PhotoServices,
  photo: Photo,
  maxLongEdge: number,
): Promise<string> {
  const sourceUri = resolveDocumentUri(files, photo.fileUri);
  const { uri } = await imageEncoder.encodeJpeg(sourceUri, { maxLongEdge, quality: JPEG_QUALITY });
  try {
    return await files.readBase64(uri);
  } finally {
    await files.deleteFile(uri);
  }
}

/**
 * Returns a data URI of `photo` that is just large enough to cover `printedSize`, which is in CSS
 * pixels. Returns null when the file is missing or damaged.
 */
export async function encodePrintPhoto(
  services: PhotoServices,
  photo: Photo,
  printedSize: Size,
): Promise<string | null> {
  const coverRatio = Math.max(printedSize.width / photo.width, printedSize.height / photo.height);
  const longEdge = Math.max(photo.width, photo.height) * coverRatio * IMAGE_PIXELS_PER_CSS_PIXEL;
  const maxLength = printedSize.width * printedSize.height * MAX_BASE64_LENGTH_PER_CSS_PIXEL;
  try {
    let base64 = '';
    for (const scale of SCALES) {
      base64 = await encodeBase64(services, photo, Math.ceil(longEdge * scale));
      if (base64.length <= maxLength) break;
    }
    return `data:image/jpeg;base64,${base64}`;
  } catch (error) {
    // A full disk would otherwise produce a book without any photo.
    if (toErrorDetails(error).code === 'storageFull') throw error;
    return null;
  }
}
