import { drawGoldFrame } from '@/artwork/borders';
import { getCharacterSvg } from '@/artwork/characters';
import { getMouthSvg, markPosition } from '@/artwork/mouth';
import { getCloudSceneSvg, getHangingStarsSvg, GIFT_SVG } from '@/artwork/ornaments';
import { PALETTES } from '@/artwork/shapes';
import { calculateAge } from '@/domain/age';
import type { Book } from '@/domain/keepsake';
import type { Size } from '@/domain/paper';
import type { LostToothRecord } from '@/domain/toothRecord';
import { describeGifts } from '@/i18n/describeGifts';
import type { Localization } from '@/i18n/localization';

import { layOutBookPage, PAGE_METRICS } from './bookPageLayout';
import { renderFittedText } from './fittedText';
import { css, type Html, html } from './html';
import { getPageBox, INK, renderArtwork, renderBackground } from './page';
import type { PhotoSlot } from './photoLayout';
import type { TextBox } from './textFitting';

export interface BookPage {
  record: LostToothRecord;
  photos: { slot: PhotoSlot; dataUri: string }[];
}

const BOXES = {
  title: { typeface: 'display', maxFontSize: 38, lineHeight: 1.12, width: 530, height: 72 },
  gifts: { typeface: 'sans', maxFontSize: 16, lineHeight: 1.25, width: 560, height: 42 },
} satisfies Record<string, TextBox>;

const ORNAMENT_SIZE = 130;
const SCENE_PALETTES = [PALETTES.lilac, PALETTES.blue, PALETTES.rose, PALETTES.mint];

export const BOOK_PAGE_STYLES = css`
  .tooth {
    align-items: stretch;
    padding: ${PAGE_METRICS.topPadding}px ${PAGE_METRICS.sidePadding}px
      ${PAGE_METRICS.bottomPadding}px;
  }
  .tooth header,
  .tooth footer {
    display: flex;
    flex: none;
    align-items: center;
  }
  .tooth header {
    justify-content: space-between;
    height: ${PAGE_METRICS.headerHeight}px;
  }
  .tooth .title {
    margin: 6px 0;
  }
  .date {
    font-size: 18px;
  }
  .mouth {
    width: 110px;
    height: 140px;
  }
  /* If a system font is wider than estimated, the photos shrink and the story stays whole. */
  .photos {
    position: relative;
    min-height: 0;
    margin: ${PAGE_METRICS.gap}px 0;
  }
  .photos img {
    position: absolute;
    border-radius: 16px;
    object-fit: cover;
  }
  .scene {
    height: 100%;
  }
  .ornament {
    position: absolute;
    width: 50%;
    height: ${ORNAMENT_SIZE}px;
  }
  .ornament.top {
    right: 0;
  }
  .ornament.bottom {
    bottom: 0;
  }
  .tooth main {
    display: flex;
    flex: 1 0 auto;
    flex-direction: column;
    justify-content: center;
    margin-bottom: ${PAGE_METRICS.gap}px;
  }
  .tooth main .handwriting {
    text-align: center;
  }
  .tooth hr {
    height: 36px;
    border: 0;
    border-bottom: 1px dotted ${PALETTES.lilac.base};
  }
  .tooth footer {
    height: ${PAGE_METRICS.footerHeight}px;
    border-top: 1px solid ${PALETTES.lilac.tint};
  }
  .gift-icon {
    width: 24px;
    height: 24px;
    margin-right: 12px;
  }
  .page-number {
    margin-left: auto;
    color: ${INK.gold};
    font-size: 17px;
  }
`;

function renderHeader(
  { tooth, ordinal }: LostToothRecord,
  book: Book,
  { t, formatter }: Localization,
): Html {
  const date = formatter.formatLostDate(tooth);
  const age = formatter.formatLongAge(calculateAge(book.child.birthDate, tooth.lostDate));
  return html`<header>
    <div>
      <p class="label">${t('teeth.nth', { count: ordinal, ordinal: true })}</p>
      ${renderFittedText('title', t(`teeth.names.${tooth.position}`), BOXES.title)}
      <p class="date secondary">${t('common.dateAndAge', { date, age })}</p>
    </div>
    ${renderArtwork('mouth', getMouthSvg(markPosition(tooth.position), 'light'))}
  </header>`;
}

function renderPhotos({ record, photos }: BookPage, book: Book, area: Size): Html[] {
  const palette = SCENE_PALETTES[record.ordinal % SCENE_PALETTES.length] ?? PALETTES.lilac;
  if (photos.length === 0) {
    return [renderArtwork('scene', getCloudSceneSvg(area, book.toothCharacter, palette))];
  }
  const toPercent = (length: number) => `${(100 * length) / area.height}%`;
  const images = photos.map(({ slot, dataUri }) => {
    const style = `left: ${slot.x}px; width: ${slot.width}px; top: ${toPercent(slot.y)}; height: ${toPercent(slot.height)}`;
    return html`<img alt="" style="${style}" src="${dataUri}" />`;
  });
  const hasEmptyCorners = photos.length === 2 && photos.some(({ slot }) => slot.y > ORNAMENT_SIZE);
  if (!hasEmptyCorners) return images;
  return [
    ...images,
    renderArtwork('ornament top', getHangingStarsSvg(palette)),
    renderArtwork('ornament bottom', getCharacterSvg(book.toothCharacter)),
  ];
}

function renderGifts({ gifts }: LostToothRecord, book: Book, localization: Localization): Html[] {
  if (!book.includesGifts || gifts.length === 0) return [];
  const text = localization.t(`keepsakes.book.gifts.${book.toothCharacter}`, {
    gifts: describeGifts(gifts, localization),
  });
  return [renderArtwork('gift-icon', GIFT_SVG), renderFittedText('gifts', text, BOXES.gifts)];
}

export function renderBookPage(
  page: BookPage,
  pageNumber: number,
  book: Book,
  localization: Localization,
): Html {
  const pageBox = getPageBox(book.paperSize);
  const { storyText, storyBox, photoArea } = layOutBookPage(
    page.record.tooth.story,
    book.paperSize,
  );
  const ruledLines = Array.from({ length: 3 }, () => html`<hr />`);
  return html`<section class="page tooth">
    ${renderBackground(pageBox, drawGoldFrame(pageBox, 30))}
    ${renderHeader(page.record, book, localization)}
    <div class="photos" style="height: ${photoArea.height}px">
      ${renderPhotos(page, book, photoArea)}
    </div>
    <main>${storyText ? renderFittedText('story', storyText, storyBox) : ruledLines}</main>
    <footer>
      ${renderGifts(page.record, book, localization)}
      <p class="page-number display">${pageNumber}</p>
    </footer>
  </section>`;
}
