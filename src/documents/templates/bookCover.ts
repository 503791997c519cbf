import { drawGoldFrame, PRINT_MARGIN } from '@/artwork/borders';
import { getCharacterSvg } from '@/artwork/characters';
import { getRingSvg } from '@/artwork/emblems';
import { drawNightSky } from '@/artwork/nightSky';
import { DIVIDER_SVG } from '@/artwork/ornaments';
import type { Book } from '@/domain/keepsake';
import type { Localization } from '@/i18n/localization';
import { NIGHT_COLORS } from '@/theme/colors';

import { renderFittedText } from './fittedText';
import { css, type Html, html } from './html';
import { getPageBox, renderArtwork, renderBackground } from './page';
import type { TextBox } from './textFitting';

/** In CSS pixels. The photo covers the character inside the ring of stars. */
export const COVER_PHOTO_SIZE = { width: 374, height: 374 };

const RING_SIZE = 540;
const PHOTO_INSET = (RING_SIZE - COVER_PHOTO_SIZE.width) / 2;
const CLOUD_COLORS = ['#7653AD', '#8967BE', '#A183D2'];

const BOXES = {
  name: { typeface: 'display', maxFontSize: 100, lineHeight: 1.15, width: 600, height: 130 },
  title: { typeface: 'handwriting', maxFontSize: 58, lineHeight: 1.1, width: 600, height: 66 },
} satisfies Record<string, TextBox>;

export const BOOK_COVER_STYLES = css`
  .cover {
    justify-content: center;
    padding-bottom: 70px;
    color: ${NIGHT_COLORS.text};
    text-align: center;
  }
  .portrait,
  .ring {
    position: relative;
    width: ${RING_SIZE}px;
    height: ${RING_SIZE}px;
  }
  .portrait img {
    position: absolute;
    top: ${PHOTO_INSET}px;
    left: ${PHOTO_INSET}px;
    width: ${COVER_PHOTO_SIZE.width}px;
    height: ${COVER_PHOTO_SIZE.height}px;
    border-radius: 50%;
    object-fit: cover;
  }
  .cover .character {
    position: absolute;
    right: 62px;
    bottom: 62px;
    width: 160px;
    height: 140px;
  }
  .cover .name {
    margin-top: 14px;
  }
  .cover .title {
    margin-bottom: 16px;
    color: ${NIGHT_COLORS.gold};
  }
  .period {
    margin-top: 16px;
    color: ${NIGHT_COLORS.textSecondary};
    font-size: 20px;
  }
`;

/** Returns "June 2024 – April 2025", or one month when the book spans no more. */
function formatPeriod({ records }: Book, { formatter }: Localization): string {
  const months = records.map(({ tooth }) => formatter.formatMonthYear(tooth.lostDate));
  return [...new Set([months[0], months.at(-1)])].join(' – ');
}

export function renderBookCover(
  book: Book,
  photoDataUri: string | null,
  localization: Localization,
): Html {
  const pageBox = getPageBox(book.paperSize);
  const sky = drawNightSky(pageBox, {
    height: pageBox.height - 2 * PRINT_MARGIN,
    starfieldHeight: 620,
    cloudColors: CLOUD_COLORS,
  });
  return html`<section class="page cover">
    ${renderBackground(pageBox, sky + drawGoldFrame(pageBox, 44))}
    <div class="portrait">
      ${renderArtwork('ring', getRingSvg(book.toothCharacter, 'star'))}
      ${photoDataUri && html`<img alt="" src="${photoDataUri}" />`}
    </div>
    ${photoDataUri && renderArtwork('character', getCharacterSvg(book.toothCharacter))}
    ${renderFittedText('name', book.child.name, BOXES.name)}
    ${renderFittedText('title', localization.t('keepsakes.book.title'), BOXES.title)}
    ${renderArtwork('divider', DIVIDER_SVG)}
    <p class="period">${formatPeriod(book, localization)}</p>
  </section>`;
}
