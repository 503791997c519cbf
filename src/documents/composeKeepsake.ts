import type { DeviceLocale } from '@/domain/deviceLocale';
import type { Keepsake } from '@/domain/keepsake';
import { createLocalization, type Localization } from '@/i18n/localization';

import type { PhotoServices } from './encodePrintPhoto';
import { loadBookPages, loadCoverPhoto, type ProgressOptions } from './loadBookContent';
import { renderBook } from './templates/book';
import type { BookPage } from './templates/bookPage';
import { renderCertificate } from './templates/certificate';
import { renderLetter } from './templates/letter';
import type { TemplateOutput } from './templates/page';
import { type DocumentFonts, renderDocument } from './templates/renderDocument';

export interface DocumentContext {
  services: PhotoServices;
  fonts: DocumentFonts;
  deviceLocale: DeviceLocale;
}

async function renderTemplate(
  services: PhotoServices,
  keepsake: Keepsake,
  bookPages: BookPage[],
  localization: Localization,
): Promise<TemplateOutput> {
  switch (keepsake.kind) {
    case 'letter':
      return renderLetter(keepsake, localization);
    case 'certificate':
      return renderCertificate(keepsake, localization);
    case 'book': {
      const coverPhotoDataUri = await loadCoverPhoto(services, keepsake);
      return renderBook(keepsake, { coverPhotoDataUri, pages: bookPages }, localization);
    }
  }
}

async function composeDocument(
  { services, fonts, deviceLocale }: DocumentContext,
  keepsake: Keepsake,
  bookPages: BookPage[],
): Promise<string> {
  const { child, kind, language, paperSize } = keepsake;
  // A saved letter keeps its language, which may no longer be the app's.
  const localization = createLocalization(language, deviceLocale);
  const title = `${child.name} – ${localization.t(`keepsakes.fileNames.${kind}`)}`;
  const output = await renderTemplate(services, keepsake, bookPages, localization);
  return renderDocument(output, { title, language, paperSize, fonts });
}

/** Returns the HTML of a whole letter or certificate, and of a book's cover alone. */
export function composeFirstPage(context: DocumentContext, keepsake: Keepsake): Promise<string> {
  return composeDocument(context, keepsake, []);
}

/** Returns the HTML of every page, or null when `progress.signal` was aborted. */
export async function composeKeepsake(
  context: DocumentContext,
  keepsake: Keepsake,
  progress: ProgressOptions,
): Promise<string | null> {
  if (keepsake.kind !== 'book') return composeFirstPage(context, keepsake);
  const bookPages = await loadBookPages(context.services, keepsake, progress);
  return bookPages && composeDocument(context, keepsake, bookPages);
}
