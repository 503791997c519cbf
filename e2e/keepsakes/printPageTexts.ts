import type { Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { PAGE_SIZES } from '@/domain/paper';
import type { PaperSize } from '@/domain/settings';

const POINTS_PER_INCH = 72;

/** Prints the loaded document as a phone does, on given paper, and returns each PDF page's text. */
export async function printPageTexts(page: Page, paperSize: PaperSize): Promise<string[]> {
  const { width, height } = PAGE_SIZES[paperSize];
  const pdf = await page.pdf({
    width: `${width / POINTS_PER_INCH}in`,
    height: `${height / POINTS_PER_INCH}in`,
  });
  const { text } = await extractText(await getDocumentProxy(new Uint8Array(pdf), { verbosity: 0 }));
  // A PDF maps some ideographs to the Kangxi radical with the same glyph, which NFKC maps back.
  return text.map((pageText) => pageText.normalize('NFKC').replace(/\s+/g, ' '));
}
