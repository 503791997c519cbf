import type { PaperSize } from './settings';

export interface Size {
  width: number;
  height: number;
}

export const CSS_PIXELS_PER_POINT = 96 / 72;

/** In points. */
export const PAGE_SIZES: Record<PaperSize, Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}
