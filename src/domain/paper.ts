import type { PaperSize } from './settings';

export type Orientation = 'portrait' | 'landscape';

export interface PageSize {
  width: number;
  height: number;
}

const PORTRAIT_SIZES: Record<PaperSize, PageSize> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** The regions for which Unicode CLDR lists US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4';
}

/** Returns the size in points. */
export function getPageSize(paperSize: PaperSize, orientation: Orientation): PageSize {
  const { width, height } = PORTRAIT_SIZES[paperSize];
  return orientation === 'portrait' ? { width, height } : { width: height, height: width };
}
