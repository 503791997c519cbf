import { type Book, MAX_PHOTOS_PER_PAGE } from '@/domain/keepsake';
import type { Size } from '@/domain/paper';
import type { Photo } from '@/domain/photo';

import { encodePrintPhoto, type PhotoServices } from './encodePrintPhoto';
import { COVER_PHOTO_SIZE } from './templates/bookCover';
import type { BookPage } from './templates/bookPage';
import { layOutBookPage } from './templates/bookPageLayout';
import { arrangePhotos } from './templates/photoLayout';

export interface ProgressOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Returns the book's first readable photo as a data URI. */
export async function loadCoverPhoto(services: PhotoServices, book: Book): Promise<string | null> {
  for (const photo of book.records.flatMap((record) => record.photos)) {
    const dataUri = await encodePrintPhoto(services, photo, COVER_PHOTO_SIZE);
    if (dataUri) return dataUri;
  }
  return null;
}

async function loadPagePhotos(
  services: PhotoServices,
  photos: readonly Photo[],
  photoArea: Size,
): Promise<BookPage['photos']> {
  const slots = arrangePhotos(photos.slice(0, MAX_PHOTOS_PER_PAGE), photoArea);
  const pagePhotos: BookPage['photos'] = [];
  for (const [index, photo] of photos.entries()) {
    const slot = slots[index];
    if (!slot) break;
    const dataUri = await encodePrintPhoto(services, photo, slot);
    if (!dataUri) {
      // The other photos get larger slots, so the page starts again without this one.
      const otherPhotos = photos.filter((candidate) => candidate !== photo);
      return loadPagePhotos(services, otherPhotos, photoArea);
    }
    pagePhotos.push({ slot, dataUri });
  }
  return pagePhotos;
}

/** Encodes one photo at a time, to bound the memory in use. Returns null once it is aborted. */
export async function loadBookPages(
  services: PhotoServices,
  book: Book,
  { signal, onProgress }: ProgressOptions,
): Promise<BookPage[] | null> {
  const pages: BookPage[] = [];
  for (const record of book.records) {
    const { photoArea } = layOutBookPage(record.tooth.story, book.paperSize);
    pages.push({ record, photos: await loadPagePhotos(services, record.photos, photoArea) });
    if (signal.aborted) return null;
    onProgress(pages.length / book.records.length);
  }
  return pages;
}
