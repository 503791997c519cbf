import type { PaperSize } from '@/domain/settings';

import { getPageBox } from './page';
import { estimateTextHeight, fitFontSize, limitLineBreaks, type TextBox } from './textFitting';

/** In CSS pixels. */
export const PAGE_METRICS = {
  sidePadding: 72,
  topPadding: 62,
  bottomPadding: 52,
  headerHeight: 140,
  footerHeight: 52,
  gap: 18,
};

const MAX_LINE_BREAK_COUNT = 8;
/** A page without a story has ruled lines of this height to write on. */
const MIN_STORY_HEIGHT = 120;

/** A story takes the first band that holds it. The photos get the height that it leaves. */
const STORY_BANDS = [
  { typeface: 'handwriting', maxFontSize: 32, lineHeight: 1.2, height: 200 },
  { typeface: 'handwriting', maxFontSize: 27, lineHeight: 1.2, height: 290 },
  { typeface: 'sans', maxFontSize: 17, lineHeight: 1.5, height: 420 },
] as const;

/** In this band the font shrinks until the story fits. */
const LONGEST_STORY_BAND = {
  typeface: 'sans',
  maxFontSize: 15,
  lineHeight: 1.4,
  height: 550,
} as const;

/** Divides a tooth's page between its story and its photos. */
export function layOutBookPage(story: string | null, paperSize: PaperSize) {
  const { sidePadding, topPadding, bottomPadding, headerHeight, footerHeight, gap } = PAGE_METRICS;
  const pageBox = getPageBox(paperSize);
  const width = pageBox.width - 2 * sidePadding;
  const contentHeight =
    pageBox.height - topPadding - headerHeight - 3 * gap - footerHeight - bottomPadding;

  const storyText = limitLineBreaks(story ?? '', MAX_LINE_BREAK_COUNT);
  const storyBox: TextBox = STORY_BANDS.map((band) => ({ ...band, width })).find(
    (box) => estimateTextHeight(storyText, box, box.maxFontSize) <= box.height,
  ) ?? { ...LONGEST_STORY_BAND, width };
  const storyHeight = estimateTextHeight(storyText, storyBox, fitFontSize(storyText, storyBox));
  const photoHeight = Math.floor(contentHeight - Math.max(storyHeight, MIN_STORY_HEIGHT));

  return { storyText, storyBox, photoArea: { width, height: photoHeight } };
}
