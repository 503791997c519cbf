export type Typeface = 'sans' | 'display' | 'handwriting';

/** Lengths are in CSS pixels. `lineHeight` is a multiple of the font size. */
export interface TextBox {
  typeface: Typeface;
  maxFontSize: number;
  lineHeight: number;
  width: number;
  height: number;
}

/** The height of an empty line, as a fraction of a line of text. */
export const BLANK_LINE_RATIO = 0.5;

const FONT_SIZE_STEP = 0.5;

/** Advance widths in em, near the widest glyph of each class in the bundled fonts. */
const LATIN_WIDTHS = {
  sans: { narrow: 0.27, slim: 0.4, regular: 0.61, capital: 0.77, wide: 1 },
  display: { narrow: 0.33, slim: 0.51, regular: 0.65, capital: 0.86, wide: 1.1 },
  handwriting: { narrow: 0.24, slim: 0.36, regular: 0.43, capital: 0.6, wide: 0.76 },
} satisfies Record<Typeface, object>;

/** Other scripts print in a system font that is not known here, so they count as full-width. */
const FALLBACK_WIDTH = 1.02;
const SYMBOL_WIDTH = 1.35;

function estimateGlyphWidth(character: string, typeface: Typeface): number {
  const widths = LATIN_WIDTHS[typeface];
  if (/[ ijl.,:;!'‘’·]/.test(character)) return widths.narrow;
  if (/[frt]/.test(character)) return widths.slim;
  if (/[mwMW@%&#æœÆŒ—…]/.test(character)) return widths.wide;
  if (/[!-\u017F–“”„]/.test(character)) {
    return character === character.toUpperCase() ? widths.capital : widths.regular;
  }
  return /[\u2190-\u2BFF\uD800-\uDBFF]/.test(character) ? SYMBOL_WIDTH : FALLBACK_WIDTH;
}

/** Wraps as `overflow-wrap: break-word` does: at spaces, and inside a word that fills a line. */
function countWrappedLines(line: string, typeface: Typeface, maxWidthEm: number): number {
  let lineCount = 1;
  let offset = 0;
  for (const word of line.split(' ')) {
    const glyphWidths = Array.from(word, (character) => estimateGlyphWidth(character, typeface));
    const wordWidth = glyphWidths.reduce((sum, width) => sum + width, 0);
    for (const [index, glyphWidth] of glyphWidths.entries()) {
      const requiredWidth = index === 0 ? wordWidth : glyphWidth;
      if (offset > 0 && offset + requiredWidth > maxWidthEm) {
        lineCount += 1;
        offset = 0;
      }
      offset += glyphWidth;
    }
    offset += estimateGlyphWidth(' ', typeface);
  }
  return lineCount;
}

/** Overestimates by design: a document runs no script, so it cannot measure its own text. */
export function estimateTextHeight(text: string, box: TextBox, fontSize: number): number {
  const lineCount = text
    .split('\n')
    .map((line) =>
      line ? countWrappedLines(line, box.typeface, box.width / fontSize) : BLANK_LINE_RATIO,
    )
    .reduce((sum, count) => sum + count, 0);
  return lineCount * box.lineHeight * fontSize;
}

/** Returns the largest font size, up to `box.maxFontSize`, at which `text` fits `box`. */
export function fitFontSize(text: string, box: TextBox): number {
  let fontSize = box.maxFontSize;
  while (estimateTextHeight(text, box, fontSize) > box.height) fontSize -= FONT_SIZE_STEP;
  return fontSize;
}

/**
 * Keeps the first `maxBreakCount` runs of line breaks, each with one blank line at most, and turns
 * every other run of whitespace into a space.
 */
export function limitLineBreaks(text: string, maxBreakCount: number): string {
  let breakCount = 0;
  return text.trim().replace(/[ \t\r\n]+/g, (whitespace) => {
    const newlines = whitespace.replace(/[^\n]/g, '');
    if (newlines === '' || breakCount === maxBreakCount) return ' ';
    breakCount += 1;
    return newlines.slice(0, 2);
  });
}
