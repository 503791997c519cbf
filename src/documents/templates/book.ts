import type { Book } from '@/domain/keepsake';
import type { Localization } from '@/i18n/localization';

import { BOOK_COVER_STYLES, renderBookCover } from './bookCover';
import { BOOK_PAGE_STYLES, type BookPage, renderBookPage } from './bookPage';
import { html } from './html';
import type { TemplateOutput } from './page';

interface BookContent {
  coverPhotoDataUri: string | null;
  pages: BookPage[];
}

export function renderBook(
  book: Book,
  content: BookContent,
  localization: Localization,
): TemplateOutput {
  return {
    styles: html`${BOOK_COVER_STYLES}${BOOK_PAGE_STYLES}`,
    pages: [
      renderBookCover(book, content.coverPhotoDataUri, localization),
      ...content.pages.map((page, index) => renderBookPage(page, index + 1, book, localization)),
    ],
  };
}
